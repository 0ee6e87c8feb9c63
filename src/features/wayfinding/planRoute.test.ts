import { translator } from '@/i18n/translator';

import { rectangle } from '../../../tests/support/makeVenue';
import { plan, sketch, spot, trail } from '../../../tests/support/sketch';
import { barrierNotice } from './barrierNotice';
import { routingSteps } from './prepareRouting';
import { hasStepFreeWay } from './reach';
import { walkingMinutes } from './walkingMinutes';

const A = [0, 0, 'f0', 'A'];
const B = [10, 0, 'f0', 'B'];
const ABOVE = [0, 0, 'f1', 'B'];
const kinds = (route) => route.steps.map((step) => step.kind);
const notice = (map, route) => barrierNotice(map, route, translator.t);
const either = (to, ...ways) => sketch(ways.map((way) => [A, way, to]));

describe('costs', () => {
  test.each([
    ['lift', 19.9, 'ramp'],
    ['lift', 20.1, 'lift'],
    ['stairs', 14.9, 'ramp'],
    ['stairs', 15.1, 'stairs'],
    ['escalator', 5.1, 'escalator'],
  ])('5 m of %s or %d m of ramp: the %s', (kind, rampM, chosen) => {
    const route = plan(either(ABOVE, { kind, lengthM: 5 }, { kind: 'ramp', lengthM: rampM }));
    expect(kinds(route)).toEqual([chosen]);
    expect(route.totalM).toBe(chosen === 'ramp' ? rampM : 5);
  });

  test('minutes are rounded up, but not by the noise of adding decimals', () => {
    const points = Array.from({ length: 241 }, (_, index) => `${index * 0.3},0`);
    expect(walkingMinutes(plan(sketch([trail(points.join(' '))])).totalM)).toBe(1);
    expect(walkingMinutes(72.1)).toBe(2);
  });
});

test('an up-only escalator is taken up, and the stairs after a swap', () => {
  const escalator = { kind: 'escalator', lengthM: 8, oneWay: true };
  const map = either(ABOVE, escalator, { kind: 'stairs', lengthM: 12 });
  expect(kinds(plan(map))).toEqual(['escalator']);
  expect(kinds(plan(map, { from: 'B', to: 'A' }))).toEqual(['stairs']);
});

test.each([false, true])('a closed lift is never used (accessible: %s)', (accessible) => {
  const lift = (id, x, closed) => [A, [x, 0], { id, kind: 'lift', closed }, [x, 0, 'f1'], ABOVE];
  const withFar = (closed) => sketch([lift('near', 5, true), lift('far', 50, closed)]);
  expect(plan(withFar(false), { accessible }).edgeIds).toContain('far');
  expect(plan(withFar(true), { accessible })).toBeNull();
});

test('a space with several doors is left and entered by the best', () => {
  const route = plan(sketch([[A, [4, 0, 'f0', 'A'], B, [15, 0, 'f0', 'B']]]));
  expect(route).toMatchObject({ startNodeId: '4,0,f0', endNodeId: '10,0,f0', totalM: 6 });
});

test('there is no route between unconnected rooms, or to a space off the graph', () => {
  const map = sketch([[A], [B]], { spaces: [{ id: 'C' }] });
  expect(plan(map)).toBeNull();
  expect(plan(map, { to: 'C' })).toBeNull();
});

test.each(['A', 'C', spot(3, 3)])('from %j to itself there are no steps', (end) => {
  const map = sketch([[A, B]], { spaces: [{ id: 'C' }] });
  expect(plan(map, { from: end, to: end })).toMatchObject({ steps: [], totalM: 0 });
});

test('an unknown id is an error that names it', () => {
  expect(() => plan(sketch([[A, B]]), { to: 'Z' })).toThrow('Test Campus has no space "Z".');
});

test('a route is the same however much of the preparation was done before it', () => {
  const map = sketch([trail('0,0 5,0 10,0 10,10 20,10')]);
  const expected = plan(map);
  for (let done = 0; done <= [...routingSteps({ ...map })].length; done++) {
    const copy = { ...map };
    const steps = routingSteps(copy);
    for (let step = 0; step < done; step++) steps.next();
    expect(plan(copy)).toEqual(expected);
  }
});

describe('accessible mode', () => {
  const accessible = true;
  const narrowDoor = { kind: 'door', lengthM: 2, accessible: false };

  test('takes a long ramp rather than a door that is not accessible', () => {
    const map = either(B, narrowDoor, { kind: 'ramp', lengthM: 30 });
    const route = plan(map, { accessible });
    expect(route).toMatchObject({ fullyAccessible: true, steps: [{ kind: 'ramp' }] });
    expect(notice(map, route)).toBeNull();
  });

  test('falls back to that door, marks its step and names it', () => {
    const map = either(B, narrowDoor);
    const route = plan(map, { accessible });
    expect(route).toMatchObject({ fullyAccessible: false, steps: [{ barrier: true }] });
    expect(notice(map, route)).toEqual({
      title: 'This route is not fully accessible',
      body: 'On the way: a door that is not accessible on Level 0.',
    });
  });

  test.each(['stairs', 'escalator'])('avoids same-floor %s wrongly marked accessible', (kind) => {
    const map = either(B, { kind, accessible: true }, { lengthM: 80 });
    expect(kinds(plan(map))).toEqual([kind]);
    expect(kinds(plan(map, { accessible }))).toEqual(['walk']);
  });

  test('names each barrier and its floor, and only to those who asked', () => {
    const stairs = { kind: 'stairs', lengthM: 6 };
    const flights = [[9, 0], stairs, [9, 0, 'f1'], stairs, [9, 0, 'f2', 'B']];
    const map = sketch([[A, stairs, [2, 0], ...flights]]);
    expect(notice(map, plan(map, { accessible }))).toEqual({
      title: 'We could not fully avoid stairs',
      body: 'On the way: stairs on Level 0; stairs from Level 0 to Level 2.',
    });
    expect(notice(map, plan(map))).toBeNull();
  });

  test.each([true, false])(
    'knows which spaces have a step-free way (entrance: %s)',
    (isEntrance) => {
      const map = sketch([[A, [5, 0], B, { kind: 'stairs' }, [10, 0, 'f1', 'Attic']]], {
        spaces: [{ id: 'A', isEntrance }],
      });
      expect(hasStepFreeWay(map, 'B')).toBe(true);
      expect(hasStepFreeWay(map, 'Attic')).toBe(false);
    },
  );
});

describe('a spot on the map', () => {
  test('joins the middle of the nearest edge on its own floor', () => {
    const map = sketch([trail('0,0 100,0'), [ABOVE, [40, 3, 'f1']]]);
    expect(plan(map, { from: spot(40, 3) }).totalM).toBeCloseTo(63);
    expect(plan(map, { to: spot(40, 3) }).totalM).toBeCloseTo(43);
    expect(plan(map, { from: spot(40, 3, 'f2') })).toBeNull();
  });

  test('reaches another beside the same edge directly, but not against a one-way', () => {
    const map = either([100, 0, 'f0', 'B'], { oneWay: true });
    expect(plan(map, { from: spot(40, 1), to: spot(60, 1) }).totalM).toBeCloseTo(22);
    expect(plan(map, { from: spot(60, 1), to: spot(40, 1) })).toBeNull();
  });

  test('prefers a path in sight to a nearer one behind a wall', () => {
    const shapes = { f0: [rectangle('obstacle', -5, 1, 30, 0.3)] };
    const map = sketch([trail('0,8 30,8 30,0 0,0')], { shapes });
    expect(plan(map, { from: spot(10, 3) }).totalM).toBeCloseTo(5 + 20 + 8 + 30);
  });

  test('is not trapped by a scrap of path that leads nowhere', () => {
    const map = sketch([
      trail('0,0 100,0'),
      [
        [39, 6],
        [41, 6],
      ],
    ]);
    expect(plan(map, { from: spot(40, 5) }).totalM).toBeCloseTo(65);
  });
});
