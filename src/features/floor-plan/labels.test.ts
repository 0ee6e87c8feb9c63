import fc from 'fast-check';

import { translator } from '@/i18n/translator';

import { at, makeVenue, rectangle } from '../../../tests/support/makeVenue';
import { signForms } from './labelForms';
import { placeLabels } from './labels';
import { textWidth, wrapText } from './lettering';
import { buildScene } from './scene';
import { overlap } from './shapes';

const everywhere = { minX: -1e4, minY: -1e4, maxX: 1e4, maxY: 1e4 };
function labelsAt(map, resolution, input = {}, most = 500) {
  const { candidates } = buildScene(map, { floorId: 'f0', ...input }, translator.t);
  return placeLabels(candidates, everywhere, resolution, most);
}
const texts = (labels) => labels.map(({ form }) => form.lines.join(' ') || `<${form.mark}>`);

test('labels never overlap, at any zoom and whatever is selected or marked', () => {
  const space = fc.record({
    name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
    point: fc.tuple(fc.nat(60), fc.nat(60)).map(([x, y]) => at(x, y)),
    code: fc.option(fc.nat(999).map(String)),
    categoryId: fc.constantFrom(null, 'food'),
    isLandmark: fc.boolean(),
  });
  const zoom = fc.double({ min: 0.025, max: 3, noNaN: true });
  fc.assert(
    fc.property(fc.array(space, { minLength: 20, maxLength: 60 }), zoom, (spaces, resolution) => {
      const input = { selectedSpaceId: 's3', markedSpaceIds: ['s1', 's2', 's3'] };
      const labels = labelsAt(makeVenue({ spaces }), resolution, input);
      expect(labels[0].candidate.spaceId).toBe('s3');
      expect(new Set(labels.map(({ candidate }) => candidate.key)).size).toBe(labels.length);
      expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a.box, b.box)))).toEqual(
        [],
      );
    }),
    { seed: 11 },
  );
});

describe('a floor with a landmark, a service, stairs and rooms', () => {
  const map = makeVenue({
    spaces: [
      { name: 'Room 104', code: '104', point: at(0, 0) },
      { name: 'Optics', code: 'K-105', point: at(200, 0) },
      { name: 'Café', categoryId: 'food', point: at(400, 0) },
      { name: 'Atrium', isLandmark: true, point: at(600, 0) },
    ],
    mapLayers: {
      f0: {
        features: [
          rectangle('room', -2, -2, 4, 4, 's0'),
          rectangle('room', 195, -5, 10, 10, 's1'),
          rectangle('stairs', 100, 0, 3, 6),
        ],
      },
    },
  });

  test.each([
    [1, ['Atrium', '<badge>']],
    [0.28, ['Atrium', 'Café', '<tile>', 'Optics']],
    [0.15, ['Atrium', 'Café', '<tile>', 'Optics K-105', '104']],
    [0.05, ['Atrium', 'Café', '<tile>', 'Optics K-105', 'Room 104']],
  ])('at %f m to a point shows %j', (resolution, expected) => {
    expect(texts(labelsAt(map, resolution)).sort()).toEqual([...expected].sort());
  });

  test('keeps the most important when their number is capped', () => {
    expect(texts(labelsAt(map, 0.05, {}, 3)).sort()).toEqual(['<tile>', 'Atrium', 'Café']);
  });
});

test('names wrap at spaces, and scripts with none wrap anywhere', () => {
  expect(wrapText(' Student  Advice\nCentre')).toEqual(['Student Advice', 'Centre']);
  expect(wrapText('Hauptbibliotheken')).toEqual(['Hauptbibliotheken']);
  expect(wrapText('新宿駅西口地下広場総合案内所')).toEqual(['新宿駅西口地下広場総', '合案内所']);
  expect(wrapText('word '.repeat(50))[2]).toMatch(/…$/);
});

test('any name gives at most three short lines of whole characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (name) => {
      const lines = wrapText(name);
      expect(lines.length).toBeLessThanOrEqual(3);
      expect(lines.filter((line) => textWidth(line) > 145 || !line.isWellFormed())).toEqual([]);
    }),
    { seed: 3 },
  );
});

describe('a name steps aside', () => {
  const spaces = [{ name: 'Atrium Café', categoryId: 'food', isLandmark: true, point: at(0, 0) }];
  const sidesAmong = (clutter) => {
    const { candidates } = buildScene(makeVenue({ spaces }), { floorId: 'f0' }, translator.t);
    const around = { screen: everywhere, controls: [], route: [], ...clutter };
    return placeLabels(candidates, everywhere, 0.1, 9, around).map(({ form }) => form.side);
  };

  test.each([
    ['nothing', {}, 'below'],
    [
      'the route',
      {
        route: [
          [
            { x: -50, y: -2 },
            { x: 50, y: -2 },
          ],
        ],
      },
      'right',
    ],
    ['the edge of the screen', { screen: { ...everywhere, maxX: 2 } }, 'left'],
    ['a control', { controls: [{ ...everywhere, maxX: -2 }] }, 'right'],
  ])('for %s', (_name, clutter, side) => expect(sidesAmong(clutter)).toEqual([side]));

  test('for a lift', () => {
    const mapLayers = { f0: { features: [rectangle('lift', -1, -4, 2, 2)] } };
    const labels = labelsAt(makeVenue({ spaces, mapLayers }), 0.1);
    expect(texts(labels)).toEqual(['<tile>', 'Atrium Café']);
  });
});

test.each([
  [1, 'below'],
  [-1, 'above'],
])('a sign on a route that hooks round to a lift leaves the turns in view', (north, side) => {
  const sign = { key: 'sign', at: { x: 0, y: 0 }, rank: 0, forms: signForms(['To Level 2']) };
  const hook = [{ x: 1, y: -30 * north }, { x: 1, y: 2 * north }, { x: 0, y: 2 * north }, sign.at];
  const clutter = { screen: everywhere, controls: [], route: [hook] };
  expect(placeLabels([sign], everywhere, 0.1, 9, clutter)[0].form.side).toBe(side);
});

test('a match right beside the visitor keeps its mark', () => {
  const map = makeVenue({ spaces: [{ categoryId: 'restrooms', point: at(0, 0) }] });
  const dot = { floorId: 'f0', point: at(3, 0), accuracyM: 5 };
  expect(texts(labelsAt(map, 0.5, { dot, markedSpaceIds: ['s0'] }))).toEqual(['<dot>', '<match>']);
});
