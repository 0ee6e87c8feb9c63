import fc from 'fast-check';

import { planeAround } from '@/features/geometry/plane';

import { boundsInView, CLOSEST, frame, placeAt, zoomAbout } from './camera';
import { cameraOf, regionOf } from './overlays';
import { boundsOf, middleOf } from './shapes';

const size = { width: 390, height: 700 };
const number = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ x: number(-900, 900), y: number(-900, 900) });
const cameras = fc.record({
  x: number(-900, 900),
  y: number(-900, 900),
  resolution: number(CLOSEST, 4),
});
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7 });

test('a zoom keeps the place under the finger, even at the limits', () => {
  const finger = fc.record({ x: number(0, 390), y: number(0, 700) });
  check(cameras, finger, number(0.01, 100), (camera, screen, factor) => {
    const before = placeAt(camera, size, screen);
    const zoomed = zoomAbout(camera, before, factor, 4);
    expect(placeAt(zoomed, size, screen)).toEqual({
      x: expect.closeTo(before.x),
      y: expect.closeTo(before.y),
    });
    expect(zoomed.resolution).toBeGreaterThanOrEqual(CLOSEST);
    expect(zoomed.resolution).toBeLessThanOrEqual(4);
  });
});

test('zooming out never zooms in, though a smaller floor has a nearer limit', () => {
  const camera = { x: 0, y: 0, resolution: 3 };
  expect(zoomAbout(camera, { x: 5, y: 5 }, 0.5, 1)).toEqual(camera);
});

test('a frame holds its points, centred in the part that a sheet leaves free', () => {
  check(fc.array(place, { minLength: 1 }), number(0, 400), (points, bottom) => {
    const edges = { top: 120, bottom, left: 16, right: 60 };
    const wanted = boundsOf(points);
    const view = boundsInView(frame(wanted, size, edges), size, edges);
    expect(middleOf(view).x).toBeCloseTo(middleOf(wanted).x);
    expect(middleOf(view).y).toBeCloseTo(middleOf(wanted).y);
    expect(view.maxX + 1e-6).toBeGreaterThan(wanted.maxX);
    expect(view.maxY + 1e-6).toBeGreaterThan(wanted.maxY);
  });
});

test("a camera survives the trip through the platform map's region", () => {
  check(cameras, number(-70, 70), (camera, lat) => {
    const plane = planeAround({ lat, lon: 30 });
    expect(cameraOf(plane, regionOf(plane, camera, size), size)).toEqual({
      x: expect.closeTo(camera.x),
      y: expect.closeTo(camera.y),
      resolution: expect.closeTo(camera.resolution, 5),
    });
  });
});
