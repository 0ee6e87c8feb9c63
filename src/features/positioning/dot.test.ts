import fc from 'fast-check';

import { metresBetween } from '@/features/geometry/plane';

import { at } from '../../../tests/support/makeVenue';
import { groundFloorOnly, tower } from '../../../tests/support/tower';
import { placeDot, steadyPoint } from './dot';

const NOW = 1_800_000_000_000;
const map = tower();
const evidence = (fix = {}, stated = {}) => ({
  fix: fix && { point: at(10), accuracyM: 5, at: NOW, ...fix },
  statedFloor: stated && { locationId: 'test', floorId: 'f1', at: NOW, ...stated },
});

test('the dot is on the stated floor', () => {
  expect(placeDot(map, evidence(), NOW).value).toEqual({
    floorId: 'f1',
    point: at(10),
    accuracyM: 5,
  });
});

test('a location with one floor needs no statement', () => {
  expect(placeDot(tower(groundFloorOnly), evidence({}, null), NOW).value.floorId).toBe('f0');
});

test.each([
  ['an accuracy of exactly 15 m', evidence({ accuracyM: 15 })],
  ['a fix that is 29 s old', evidence({ at: NOW - 29_000 })],
  ['a floor stated just under ten minutes ago', evidence({}, { at: NOW - 599_000 })],
  ['a fix just outside the door', evidence({ point: at(-20) })],
])('%s gives a dot', (_name, given) => {
  expect(placeDot(map, given, NOW).ok).toBe(true);
});

test.each([
  ['no stated floor', evidence({}, null), 'noFloor'],
  ['a floor stated ten minutes ago', evidence({}, { at: NOW - 600_000 }), 'noFloor'],
  [
    'a floor stated before the clock was put back',
    evidence({}, { at: NOW + 3_600_000 }),
    'noFloor',
  ],
  ['the same floor id in another location', evidence({}, { locationId: 'other' }), 'noFloor'],
  ['a floor that a refresh removed', evidence({}, { floorId: 'f9' }), 'noFloor'],
  ['no fix', evidence(null), 'noFix'],
  ['a fix that is 30 s old', evidence({ at: NOW - 30_000 }), 'noFix'],
  ['a fix down the road', evidence({ point: at(-200) }), 'elsewhere'],
  ['a fix with no coordinates', evidence({ point: { lat: NaN, lon: NaN } }), 'elsewhere'],
  ...[15.01, 16, null, 0, -1, NaN].map((accuracyM) => [
    `an accuracy of ${accuracyM}`,
    evidence({ accuracyM }),
    'vague',
  ]),
])('%s gives no dot', (_name, given, failure) => {
  expect(placeDot(map, given, NOW)).toEqual({ ok: false, failure });
});

test('jitter leaves the steady point as it is', () => {
  const point = at(0);
  expect([at(2, 1), at(-3, 2), at(0, -4)].reduce(steadyPoint, point)).toBe(point);
});

test('the steady point never lags 5 m behind a walk', () => {
  const stride = fc.double({ min: -8, max: 8, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(stride, stride)), (strides) => {
      let [x, y, steady] = [0, 0, null];
      for (const [east, north] of strides) {
        const fix = at((x += east), (y += north));
        steady = steadyPoint(steady, fix);
        expect(metresBetween(steady, fix)).toBeLessThan(5);
      }
    }),
    { seed: 4 },
  );
});
