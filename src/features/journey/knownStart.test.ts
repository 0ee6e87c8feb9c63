import { at } from '../../../tests/support/makeVenue';
import { space, tower } from '../../../tests/support/tower';
import { entrancesFor, sightsAround } from './likelyStarts';
import { NO_JOURNEY } from './journeySchema';
import { knownStart, plannedStart } from './knownStart';
import { chooseStart, headFor, setOutFrom, turnUpAt } from './transitions';

const MINUTE = 60_000;
const map = tower();
const gate = space('gate');
const dotAt = (x, floorId = 'f0') => ({ kind: 'position', floorId, point: at(x) });
const startOf = (journey, dot = null, now = 0) => knownStart(map, journey.whereabouts, dot, now);

test('with nothing known the start is the dot, if there is one', () => {
  expect(startOf(NO_JOURNEY)).toBeNull();
  expect(startOf(NO_JOURNEY, dotAt(40))).toEqual(dotAt(40));
});

test.each([chooseStart, turnUpAt])('a start lapses after half an hour', (place) => {
  const journey = place(NO_JOURNEY, gate, 0);
  expect(startOf(journey, null, 29 * MINUTE)).toBe(gate);
  expect(startOf(journey, null, 30 * MINUTE)).toBeNull();
});

test('a start that is no longer on the map is not known', () => {
  expect(startOf(chooseStart(NO_JOURNEY, space('demolished'), 0))).toBeNull();
});

test('a picked start beats the dot, until the dot is picked', () => {
  const picked = chooseStart(NO_JOURNEY, gate, 0);
  expect(startOf(picked, dotAt(40))).toBe(gate);
  expect(startOf(chooseStart(picked, dotAt(40), 0), dotAt(55))).toEqual(dotAt(55));
});

test('a scanned code holds until the dot has left it', () => {
  const scanned = turnUpAt(NO_JOURNEY, gate, 0);
  expect(startOf(scanned, dotAt(10))).toBe(gate);
  expect(startOf(scanned, dotAt(20))).toEqual(dotAt(20));
  expect(startOf(scanned, dotAt(0, 'f1'))).toEqual(dotAt(0, 'f1'));
});

test('a position swapped back into Start follows the dot again', () => {
  const plan = { from: dotAt(5) };
  expect(plannedStart(map, plan, gate, dotAt(50))).toEqual(dotAt(50));
  expect(plannedStart(map, plan, gate, null)).toBeNull();
});

test('"Go here" does not inherit the start or mode of an earlier plan', () => {
  const earlier = { ...NO_JOURNEY, plan: { from: gate, to: space('cafe'), accessible: false } };
  expect(headFor(earlier, space('studio')).plan).toEqual({
    from: 'known',
    to: space('studio'),
    accessible: null,
  });
});

test('"Start from here" keeps the destination, unless it is that place', () => {
  const heading = headFor(NO_JOURNEY, space('studio'));
  expect(setOutFrom(heading, gate, 0).plan.to).toEqual(space('studio'));
  expect(setOutFrom(heading, space('studio'), 0).plan.to).toBeNull();
});

test('entrances are offered landmarks first, then nearest the destination, never itself', () => {
  const doors = [
    { id: 'main', point: at(500), isLandmark: true },
    { id: 'side', point: at(25) },
  ].map((door) => ({ ...door, isEntrance: true }));
  const venue = tower((parts) => ({ ...parts, spaces: [...parts.spaces, ...doors] }));
  const offered = (to) => entrancesFor(venue, to).map(({ id }) => id);
  expect(offered(space('studio'))).toEqual(['main', 'side', 'gate']);
  expect(offered(gate)).toEqual(['main', 'side']);
});

test('a lost visitor is offered places on their floor that they can tell apart', () => {
  const more = [
    { id: 'shop1', name: 'Shop', point: at(49) },
    { id: 'shop2', name: 'Shop', point: at(51) },
    { id: 'shop3', name: 'Shop', code: 'G-3', point: at(45) },
  ];
  const venue = tower((parts) => ({ ...parts, spaces: [...parts.spaces, ...more] }));
  const sights = sightsAround(venue, dotAt(50), gate);
  expect(sights.map(({ id }) => id)).toEqual(['shop3', 'cafe', 'vault']);
});
