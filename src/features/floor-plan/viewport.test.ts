import fc from 'fast-check';

import { placeAt } from './camera';
import { boundsOf, within } from './shapes';
import { frameClear, hiddenGround } from './viewport';

const viewport = {
  width: 390,
  height: 780,
  top: 150,
  bottom: 160,
  leading: { width: 90, height: 200 },
  trailing: { width: 56, height: 208 },
};

test('no framed point lies under a control, the header or the sheet', () => {
  const metres = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(fc.array(fc.record({ x: metres, y: metres }), { minLength: 1 }), (points) => {
      const hidden = hiddenGround(frameClear(boundsOf(points), points, viewport), viewport);
      expect(points.filter((point) => hidden.some((part) => within(part, point)))).toEqual([]);
    }),
    { seed: 5 },
  );
});

test('one space is centred between the header and the sheet', () => {
  const points = [{ x: 40, y: -7 }];
  const camera = frameClear(boundsOf(points, 18), points, viewport);
  expect(placeAt(camera, viewport, { x: 195, y: 385 })).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(-7),
  });
});
