import { planRoute } from '@/features/wayfinding/planRoute';
import { translator } from '@/i18n/translator';

import { at, makeVenue } from '../../../tests/support/makeVenue';
import { arrowStrokes } from './routeLines';
import { buildScene } from './scene';

const { t } = translator;
// 20 m east, a lift up two floors, 10 m north, then a bridge into another building.
const map = makeVenue({
  floors: [{ level: 0 }, { level: 1 }, { level: 2 }, { id: 'x', buildingId: 'x', level: 2 }],
  spaces: [{ point: at(0, 0) }, { floorId: 'x', point: at(50, 10) }],
  graphNodes: [
    { point: at(0, 0), spaceId: 's0' },
    { point: at(20, 0) },
    { point: at(20, 0), floorId: 'f1' },
    { point: at(20, 0), floorId: 'f2' },
    { point: at(20, 10), floorId: 'f2' },
    { point: at(30, 10), floorId: 'x' },
    { point: at(50, 10), floorId: 'x', spaceId: 's1' },
  ],
  graphEdges: ['walk', 'lift', 'lift', 'walk', 'walk', 'walk'].map((kind, index) => ({
    kind,
    from: `n${index}`,
    to: `n${index + 1}`,
  })),
});
const { steps } = planRoute(
  map,
  { kind: 'space', spaceId: 's0' },
  { kind: 'space', spaceId: 's1' },
  false,
  t,
);
const sceneOf = (floorId, currentIndex = -1) =>
  buildScene(map, { floorId, route: { steps, currentIndex } }, t);
const parts = (scene) => scene.strokes.map(({ key }) => key);

test.each([
  ['f0', ['To Level 2', 'start']],
  ['f1', ['To Level 2']],
  ['f2', ['To Building X', 'From Level 0']],
  ['x', ['pin', 'From Building B']],
])('floor %s is marked %j', (floorId, expected) => {
  const marked = sceneOf(floorId).candidates.filter(({ rank }) => rank < 1);
  expect(marked.map(({ forms: [form] }) => form.lines[0] ?? form.mark)).toEqual(expected);
});

test("the flag carries the destination's name, and a pin shows beside the start", () => {
  const route = { steps, currentIndex: 0 };
  const [flag] = buildScene(map, { floorId: 'x', route, selectedSpaceId: 's1' }, t).candidates;
  expect([flag.symbol, flag.forms[0].lines]).toEqual(['finish', ['Space 1']]);
  const pin = { floorId: 'f0', point: at(9, 0) };
  const { candidates } = buildScene(map, { floorId: 'f0', route, pin }, t);
  expect(candidates.map(({ key }) => key)).toEqual(expect.arrayContaining(['start', 'pin']));
});

test('walked, current and coming parts are separate strokes', () => {
  expect(parts(sceneOf('f2'))).toEqual(['casing', 'current']);
  expect(parts(sceneOf('f0', 0))).toEqual(['casing', 'current']);
  expect(parts(sceneOf('f2', 0))).toEqual(['casing', 'coming']);
  expect(parts(sceneOf('f0', 1))).toEqual(['walked']);
  expect(parts(sceneOf('f1', 1))).toEqual([]);
  expect(parts(sceneOf('x', steps.length))).toEqual(['walked']);
});

test('arrows point the way of the walk, and keep their spacing on the screen', () => {
  const view = { minX: -99, maxX: 99, minY: -99, maxY: 99 };
  const arrowsAt = (resolution) =>
    arrowStrokes(sceneOf('f0', 0).strokes, view, resolution)[0].lines;
  expect(arrowsAt(0.1)).toHaveLength(5);
  expect(arrowsAt(0.05)).toHaveLength(9);
  for (const [left, tip, right] of arrowsAt(0.1)) {
    expect(tip.x).toBeGreaterThan(Math.max(left.x, right.x));
  }
});
