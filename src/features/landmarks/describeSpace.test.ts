import fc from 'fast-check';

import { metresBetween } from '@/features/geometry/plane';
import { translator } from '@/i18n/translator';

import { at, makeVenue } from '../../../tests/support/makeVenue';
import { describeSpace } from './describeSpace';
import { nearest, southToNorth } from './nearest';

const wc = (x, y, rest = {}) => ({ name: 'WC', point: at(x, y), ...rest });
const landmark = (name, x, y, rest = {}) => ({ name, point: at(x, y), isLandmark: true, ...rest });

/** The landmark text of each WC. A shaft is `[kind, x, y]`, from the first floor to the second. */
function landmarksOf(spaces, shafts = []) {
  const map = makeVenue({
    spaces,
    graphNodes: shafts.flatMap(([, x, y], shaft) =>
      ['f0', 'f1'].map((floorId) => ({ id: shaft + floorId, floorId, point: at(x, y) })),
    ),
    graphEdges: shafts.map(([kind], shaft) => ({ kind, from: `${shaft}f0`, to: `${shaft}f1` })),
  });
  return map.spaces
    .filter(({ name }) => name === 'WC')
    .map((space) => describeSpace(map, space, translator.t).landmark);
}

describe('landmarks', () => {
  test("the location's own wording comes first", () => {
    expect(
      landmarksOf([wc(0, 0, { landmark: 'Behind the stage' }), landmark('Café', 1, 0)]),
    ).toEqual(['Behind the stage']);
  });

  test('otherwise it is the nearest landmark on the same floor', () => {
    const others = [
      landmark('Library', 0, 0, { floorId: 'f1' }),
      landmark('Gym', 30, 0),
      landmark('Café', 0, 20),
      { name: 'Office', point: at(1, 0) },
    ];
    expect(landmarksOf([wc(0, 0), ...others])).toEqual(['Near Café']);
  });

  test('it is never the space itself or a namesake', () => {
    const spaces = [
      landmark('WC', 0, 0, { code: '1' }),
      landmark('WC', 1, 0, { code: '2' }),
      landmark('Café', 40, 0),
    ];
    expect(landmarksOf(spaces)).toEqual(['Near Café', 'Near Café']);
  });

  test('a floor with no landmark uses the nearest lift or stairs', () => {
    expect(
      landmarksOf(
        [wc(0, 12), wc(47, -3), wc(0, 0)],
        [
          ['lift', 0, 0],
          ['stairs', 50, 0],
        ],
      ),
    ).toEqual(['12 m north of the lift', '4 m south-west of the stairs', 'Beside the lift']);
  });

  test('only rows that would read the same get distance and direction', () => {
    const spaces = [
      wc(10, 0),
      wc(-10, 0),
      wc(95, 0),
      landmark('Café', 0, 0),
      landmark('Gym', 100, 0),
    ];
    expect(landmarksOf(spaces)).toEqual(['10 m east of Café', '10 m west of Café', 'Near Gym']);
  });

  test('the same offset from two staircases gets a second reference', () => {
    expect(
      landmarksOf(
        [wc(0, 5), wc(80, 5)],
        [
          ['stairs', 0, 0],
          ['stairs', 80, 0],
          ['lift', 30, 5],
        ],
      ),
    ).toEqual([
      '5 m north of the stairs · 30 m west of the lift',
      '5 m north of the stairs · 50 m east of the lift',
    ]);
  });

  test.each(['{{place}}', '$t(common.back)', '<b>$&'])('a landmark named %s stays text', (name) => {
    expect(landmarksOf([wc(0, 0), landmark(name, 5, 0)])).toEqual([`Near ${name}`]);
  });

  const spot = fc.tuple(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -4, max: 4 }));

  test('twins always read differently, however they crowd', () => {
    const twin = fc.tuple(spot, fc.constantFrom(null, null, 'Café', 'By the door'));
    fc.assert(
      fc.property(
        fc.array(twin, { minLength: 2, maxLength: 40 }),
        fc.array(spot, { maxLength: 2 }),
        fc.array(spot, { maxLength: 2 }),
        (twins, cafes, stairs) => {
          const texts = landmarksOf(
            [
              ...twins.map(([[x, y], own]) => wc(x, y, { landmark: own })),
              ...cafes.map(([x, y]) => landmark('Café', x, y)),
            ],
            stairs.map(([x, y]) => ['stairs', x, y]),
          );
          expect(new Set(texts).size).toBe(twins.length);
        },
      ),
      { seed: 32, numRuns: 100 },
    );
  });

  test('the nearest place is the one that measuring them all gives', () => {
    fc.assert(
      fc.property(fc.array(spot, { minLength: 1, maxLength: 30 }), spot, (spots, [x, y]) => {
        const places = spots.map((place) => ({ point: at(...place) }));
        const metresTo = ({ point }) => metresBetween(at(x, y), point);
        expect(metresTo(nearest(southToNorth(places), at(x, y)))).toBe(
          Math.min(...places.map(metresTo)),
        );
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
