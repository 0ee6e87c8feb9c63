import fc from 'fast-check';

import { linkPath } from '@/features/links/venueLink';
import { translator } from '@/i18n/translator';

import { at } from '../../../tests/support/makeVenue';
import { closing, removing, space, tower } from '../../../tests/support/tower';
import { layCourse, routeIfPossible } from './course';
import { journeySchema, NO_JOURNEY } from './journeySchema';
import { leavesFloor, liveTrip, metresLeft, stepToResume } from './progress';
import { floorStops, stepView, stopOfStep } from './routeViews';
import { endTrip, reachStep, restartFrom, turnUpAt } from './transitions';

const { t } = translator;
const HOUR = 3_600_000;
const map = tower();
const ends = { from: space('gate'), to: space('studio'), accessible: false };
const routeOn = (venue, { from, to, accessible }) =>
  routeIfPossible(venue, from, to, accessible, t);
// Walk, stairs to Level 1, stairs to Level 2, walk.
const route = routeOn(map, ends);
const atStep = (index, trip = ends) => reachStep(NO_JOURNEY, trip, routeOn(map, trip), index, 0);
const courseOn = (venue, { trip }) => layCourse(venue, trip, routeOn(venue, trip), t);
const kinds = ({ steps }) => steps.map(({ kind }) => kind);

describe('where the visitor is', () => {
  test('the start on the first step, unknown on the way, the destination on arrival', () => {
    const places = [0, 1, 3, 4].map((index) => atStep(index).whereabouts?.endpoint);
    expect(places).toEqual([ends.from, undefined, undefined, ends.to]);
  });

  test('a route ended early offers its destination without assuming it', () => {
    expect(endTrip(atStep(3))).toMatchObject({
      trip: null,
      whereabouts: null,
      lastDestination: ends.to,
    });
  });

  test('turning up elsewhere replans to the same destination in the same mode', () => {
    const journey = turnUpAt(atStep(1, { ...ends, accessible: true }), space('office'), 0);
    const { value } = courseOn(map, journey);
    expect(value).toMatchObject({
      from: space('office'),
      index: 0,
      route: { endNodeId: 'studio' },
    });
    expect(kinds(value.route)).toEqual(['walk', 'lift', 'walk']);
  });

  test('a visitor can still be lost after the last step', () => {
    const { value } = courseOn(map, restartFrom(atStep(4), space('office'), 0));
    expect(value).toMatchObject({ from: space('office'), to: ends.to, index: 0 });
  });

  test('only the same, unfinished route can be resumed from the planner', () => {
    expect(stepToResume(atStep(2).trip, route)).toBe(2);
    expect(stepToResume(atStep(4).trip, route)).toBe(0);
    expect(stepToResume(atStep(2).trip, routeOn(map, { ...ends, accessible: true }))).toBe(0);
  });

  test("neither a finished route nor yesterday's is revived", () => {
    expect(turnUpAt(atStep(4), space('office'), 0).trip).toBeNull();
    expect(turnUpAt(atStep(1), space('office'), 20 * HOUR).trip).toBeNull();
    expect(liveTrip(atStep(1).trip, 2 * HOUR)).not.toBeNull();
  });
});

describe('after the map has changed', () => {
  test('a rename keeps the step and changes its words', () => {
    const renamed = tower((parts) => ({
      ...parts,
      spaces: parts.spaces.map((room) => (room.id === 'studio' ? { ...room, name: 'Loft' } : room)),
    }));
    const { value } = courseOn(renamed, atStep(3));
    expect(value).toMatchObject({ index: 3, replanned: false });
    expect(value.route.steps[3].text).toContain('Loft');
  });

  test('closed stairs send the visitor on from where they had got to', () => {
    const { value } = courseOn(tower(closing('stairs')), atStep(2));
    expect(value).toMatchObject({
      from: { kind: 'spot', floorId: 'f1', point: at(30) },
      index: 0,
      replanned: true,
    });
    expect(kinds(value.route)).toEqual(['walk', 'lift', 'walk']);
  });

  test.each([
    ['a closure', closing('stairs', 'lift')],
    ['a vanished start', removing('gate')],
  ])('%s behind the visitor does not send them back', (_name, change) => {
    const { value } = courseOn(tower(change), atStep(3));
    expect(metresLeft(value.route.steps, value.index)).toBeCloseTo(25);
  });

  test('a visitor who has not left keeps their named start', () => {
    expect(courseOn(tower(closing('stairs')), atStep(0)).value.from).toEqual(ends.from);
  });

  test('a visitor who has arrived stays there', () => {
    const { value } = courseOn(tower(closing('stairs', 'lift')), atStep(4));
    expect(value.index).toBe(value.route.steps.length);
  });

  test('a vanished destination and a cut way are told apart', () => {
    expect(courseOn(tower(removing('studio')), atStep(1)).failure).toBe('gone');
    expect(courseOn(tower(closing('stairs', 'lift')), atStep(1)).failure).toBe('noRoute');
  });

  test('a route from the dot still shares no coordinates', () => {
    const journey = atStep(1, {
      ...ends,
      from: { kind: 'position', floorId: 'f0', point: at(9, 1) },
    });
    const { from } = courseOn(tower(closing('stairs')), journey).value;
    expect(linkPath({ ...ends, locationId: 'test', kind: 'route', from })).toBe(
      'go?location=test&to=studio',
    );
  });
});

test('a stated floor is left at a floor change, in either direction and over skipped steps', () => {
  expect(leavesFloor(route.steps, -1, 0, 'f0')).toBe(false);
  expect(leavesFloor(route.steps, -1, 0, 'f1')).toBe(true);
  expect(leavesFloor(route.steps, 0, 1, 'f0')).toBe(true);
  expect(leavesFloor(route.steps, 0, 3, 'f0')).toBe(true);
  expect(leavesFloor(route.steps, 2, 4, 'f2')).toBe(false);
  expect(leavesFloor(route.steps, 2, 1, 'f2')).toBe(true);
});

test('any step of any route survives storage, and the strip and the map agree on its floor', () => {
  const end = fc.oneof(
    fc.constantFrom('gate', 'cafe', 'office', 'studio').map(space),
    fc.record({
      kind: fc.constant('spot'),
      floorId: fc.constantFrom('f0', 'f1', 'f2'),
      point: fc.nat(60).map((x) => at(x)),
    }),
  );
  fc.assert(
    fc.property(
      fc.record({ from: end, to: end, accessible: fc.boolean() }),
      fc.nat(5),
      (trip, wanted) => {
        const { steps, totalM } = routeOn(map, trip);
        const index = Math.min(wanted, steps.length);
        const stored = journeySchema.parse(JSON.parse(JSON.stringify(atStep(wanted, trip))));
        expect(courseOn(tower(), stored).value).toMatchObject({ index, replanned: false });
        expect(metresLeft(steps, 0)).toBeCloseTo(totalM);

        const stops = floorStops(steps);
        steps.forEach((step, order) => {
          expect(stops[stopOfStep(stops, order)].floorId).toBe(step.floorId);
          expect(stepView(step).points).not.toHaveLength(0);
        });
      },
    ),
    { seed: 7 },
  );
});
