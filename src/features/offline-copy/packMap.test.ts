import fc from 'fast-check';

import { EDGE_KINDS, SHAPE_KINDS } from '@/types/venue';

import { makeVenue } from '../../../tests/support/makeVenue';
import { packMap, unpackMap } from './packMap';

function mapOf(parts) {
  const map = makeVenue(parts);
  delete map.formatVersion;
  delete map.newsItems;
  return map;
}

const stored = (map) =>
  [...packMap(map)].map((slice) => jest.fn(() => JSON.parse(JSON.stringify(slice))));

const degrees = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((n) => n / 1e7);
const point = fc.record({ lat: degrees(90), lon: degrees(180) });
const polygon = fc.array(fc.array(fc.tuple(degrees(180), degrees(90))), { maxLength: 2 });
const feature = fc.record({
  type: fc.constant('Feature'),
  properties: fc.record({ kind: fc.constantFrom(...SHAPE_KINDS) }),
  geometry: fc.oneof(
    fc.record({ type: fc.constant('Polygon'), coordinates: polygon }),
    fc.record({ type: fc.constant('MultiPolygon'), coordinates: fc.array(polygon) }),
  ),
});
const parts = fc.record({
  mapLayers: fc.dictionary(
    fc.constantFrom('f0', '10', '2', '__proto__', 'constructor'),
    fc.record({ type: fc.constant('FeatureCollection'), features: fc.array(feature) }),
  ),
  spaces: fc.array(fc.record({ name: fc.string(), accessible: fc.option(fc.boolean()), point })),
  graphNodes: fc.array(fc.record({ point }), { minLength: 3 }),
  graphEdges: fc.array(
    fc.record({
      from: fc.constantFrom('n0', 'n1', 'n2'),
      to: fc.constantFrom('n0', 'n1', 'n2'),
      kind: fc.constantFrom(...EDGE_KINDS),
      oneWay: fc.boolean(),
      closed: fc.boolean(),
    }),
  ),
});

test('any map comes back as it was', () => {
  fc.assert(
    fc.property(parts.map(mapOf), (map) => {
      expect(unpackMap(stored(map))).toEqual(map);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('edges find their nodes across slices', () => {
  const map = mapOf({
    spaces: Array(1001).fill({ point: { lat: 1, lon: 2 } }),
    graphNodes: Array(2500).fill({ point: { lat: 1, lon: 2 } }),
    graphEdges: Array.from({ length: 2000 }, (_, n) => ({ from: `n${n}`, to: `n${2499 - n}` })),
  });
  expect(unpackMap(stored(map))).toEqual(map);
});

test('the graph and the plans are read once, and only when asked for', () => {
  const empty = { type: 'FeatureCollection', features: [] };
  const slices = stored(mapOf({ mapLayers: { f0: empty, f1: empty } }));
  const reads = () => slices.map((read) => read.mock.calls.length);
  const map = unpackMap(slices);
  expect(reads()).toEqual([1, 0, 0, 1, 0, 0]);
  expect(map.mapLayers.f1).toBe(map.mapLayers.f1);
  expect(map.graphEdges).toBe(map.graphEdges);
  expect(reads()).toEqual([1, 0, 1, 1, 1, 1]);
});
