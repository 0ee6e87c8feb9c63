import { translator } from '@/i18n/translator';

import { at, makeVenue, rectangle } from '../../../tests/support/makeVenue';
import { isInView } from './framing';
import { hitTest } from './hitTest';
import { placeLabels } from './labels';
import { buildScene } from './scene';
import { contains, innerPoint } from './shapes';

const hollow = rectangle('room', 100, 0, 60, 60, 'gallery');
hollow.geometry.coordinates.push(rectangle('room', 110, 10, 40, 40).geometry.coordinates[0]);
const wings = {
  properties: { kind: 'room', spaceId: 'wings' },
  geometry: {
    type: 'MultiPolygon',
    coordinates: [200, 230].map((x) => rectangle('room', x, 0, 10, 10).geometry.coordinates),
  },
};
const map = makeVenue({
  floors: [{ level: 0 }, { level: 0.5 }, { level: 1 }, { id: 'annex0', buildingId: 'x', level: 0 }],
  spaces: [
    { id: 'hall', point: at(0, 0), categoryId: 'common_areas' },
    { id: '__proto__', point: at(12, 12) },
    { id: 'desk', point: at(-10, -10) },
    { id: 'gallery', point: at(105, 5) },
    { id: 'wings', point: at(205, 5) },
    { id: 'unlinked', point: at(41, 1) },
  ],
  mapLayers: {
    f0: {
      features: [
        rectangle('room', 10, 10, 4, 4, '__proto__'),
        rectangle('room', -20, -20, 40, 40, 'hall'),
        rectangle('room', 40, 0, 20, 20),
        hollow,
        wings,
        rectangle('outline', -30, -30, 300, 100),
      ],
    },
    f1: { features: [rectangle('outline', 0, 0, 9, 9)] },
    annex0: { features: [rectangle('outline', 0, 200, 20, 20)] },
  },
});
const sceneOf = (input = {}, venue = map) =>
  buildScene(venue, { floorId: 'f0', ...input }, translator.t);

test.each([
  ['a hall', 5, -15, 'hall'],
  ['a kiosk inside the hall', 10.5, 10.5, '__proto__'],
  ['the hall, right beside the kiosk', 9.9, 12, 'hall'],
  ['a desk that has no shape', -11, -10, 'desk'],
  ['a room with a hole', 155, 55, 'gallery'],
  ['the hole', 130, 30, null],
  ['the second part of a room', 238, 8, 'wings'],
  ['a room that only holds the point of a space', 58, 18, 'unlinked'],
  ['open floor', 80, 50, null],
])('a tap on %s', (_name, x, y, spaceId) => {
  expect(hitTest(sceneOf(), [], { x, y }, 0.1)).toEqual({
    point: at(x, y),
    spaceId,
    floorId: null,
  });
});

test('a tap on the name of another building leads to its ground floor', () => {
  const scene = sceneOf();
  const labels = placeLabels(
    scene.candidates,
    { minX: -50, maxX: 50, minY: 190, maxY: 230 },
    0.5,
    9,
  );
  expect(hitTest(scene, labels, { x: 10, y: 210 }, 0.5).floorId).toBe('annex0');
});

test('small rooms are drawn over large ones, whatever the order in the file', () => {
  const drawn = sceneOf().plan.layers.flatMap(({ shapes }) =>
    shapes.map((shape) => shape.spaceId ?? shape.kind),
  );
  expect(drawn.lastIndexOf('outline')).toBeLessThan(drawn.indexOf('hall'));
  expect(drawn.indexOf('hall')).toBeLessThan(drawn.indexOf('__proto__'));
});

test('a selection is its own layer, and leaves the plan as it was', () => {
  const scene = sceneOf({ selectedSpaceId: 'wings', markedSpaceIds: ['hall', 'wings'] });
  expect(scene.plan).toBe(sceneOf().plan);
  expect(scene.highlights.map(({ key, shapes }) => [key, shapes.length])).toEqual([
    ['marked', 1],
    ['selected', 2],
  ]);
  expect(sceneOf({ floorId: 'f1', selectedSpaceId: 'wings' }).highlights).toEqual([]);
});

test('the middle of a hollow shape is not in its hole', () => {
  const [shape] = sceneOf().plan.shapesBySpace.get('gallery');
  expect(contains(shape, innerPoint(shape))).toBe(true);
});

test('a landing with no plan shows the floor below it faintly', () => {
  const { plan } = sceneOf({ floorId: 'f0.5' });
  expect(plan.standIn.floor.id).toBe('f0');
  expect(plan.layers.map(({ key }) => key)).toEqual(['context']);
  expect(isInView(plan, { minX: 0, maxX: 5, minY: 0, maxY: 5 })).toBe(true);
  expect(isInView(plan, { minX: 0, maxX: 5, minY: 500, maxY: 505 })).toBe(false);
});

test('a location with nothing in it still has finite bounds', () => {
  expect(Object.values(sceneOf({}, makeVenue()).plan.bounds)).toEqual([0, 0, 0, 0]);
});

test('the dot and its accuracy show on their own floor only', () => {
  const dot = { floorId: 'f1', point: at(3, 3), accuracyM: 6 };
  const there = sceneOf({ floorId: 'f1', dot });
  expect(there.candidates[0].key).toBe('dot');
  expect(there.accuracy[0].shapes[0].bounds.maxX).toBeCloseTo(9);
  expect(sceneOf({ dot }).candidates.map(({ key }) => key)).not.toContain('dot');
  expect(sceneOf({ dot }).accuracy).toEqual([]);
});

test('a loft, and a floor of scattered exits, lie over the outline of a fuller floor', () => {
  const outlines = (...boxes) => ({ features: boxes.map((box) => rectangle('outline', ...box)) });
  const underlay = (floorId, mapLayers) => {
    const [first] = sceneOf({ floorId }, makeVenue({ mapLayers })).plan.layers;
    return first.key === 'context' ? first.shapes.map(({ area }) => Math.round(area)) : [];
  };
  const hall = outlines([0, 0, 100, 100]);
  const exits = outlines([0, 0, 4, 4], [90, 90, 4, 4]);
  expect(underlay('f1', { f0: hall, f1: outlines([0, 0, 20, 20]) })).toEqual([10_000]);
  expect(underlay('f0', { f0: exits, f2: hall })).toEqual([10_000]);
  expect(underlay('f2', { f0: exits, f2: hall })).toEqual([]);
});
