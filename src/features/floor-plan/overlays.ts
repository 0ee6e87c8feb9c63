import type { Plane, PlanePoint } from '@/features/geometry/plane';
import type { Paint, Pen } from '@/theme/plan';

import { allRound, boundsInView, type Camera, type Size } from './camera';
import type { Layer } from './floorPlan';
import type { Stroke } from './routeLines';
import { cornersOf } from './shapes';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** One polygon or line on the platform's map. */
export type Overlay = { key: string; coordinates: Coordinate[] } & (
  { paint: Paint; holes: Coordinate[][] } | { pen: Pen }
);

export function coordinateOf(plane: Plane, point: PlanePoint): Coordinate {
  const { lat, lon } = plane.unproject(point);
  return { latitude: lat, longitude: lon };
}

export const placeOf = (plane: Plane, { latitude, longitude }: Coordinate): PlanePoint =>
  plane.project({ lat: latitude, lon: longitude });

/** It has the view's own proportions, so the platform's map shows exactly that camera. */
export function regionOf(plane: Plane, camera: Camera, size: Size): MapRegion {
  const [low, high] = cornersOf(boundsInView(camera, size, allRound(0))).map(plane.unproject);
  return {
    ...coordinateOf(plane, camera),
    latitudeDelta: high!.lat - low!.lat,
    longitudeDelta: high!.lon - low!.lon,
  };
}

export function cameraOf(plane: Plane, region: MapRegion, size: Size): Camera {
  const middle = placeOf(plane, region);
  const across = placeOf(plane, { ...region, longitude: region.longitude + region.longitudeDelta });
  return { ...middle, resolution: (across.x - middle.x) / size.width };
}

/**
 * Neither platform's map honours a polygon's z-index: each stacks overlays in the order that they were added
 * or restyled. So a key sums up its overlay and all below it, starting from the stamp `beneath`.
 * An overlay is then never updated, and a change mounts everything above it again, in order.
 */
export function stackOverlays(
  plane: Plane,
  parts: (Layer | Stroke)[],
  beneath = 0,
): { overlays: Overlay[]; stamp: number } {
  const overlays: Overlay[] = [];
  let stamp = beneath;
  const mix = (value: number): void => {
    stamp = (Math.imul(stamp, 1_000_003) + Math.round(value)) | 0;
  };
  const take = (points: PlanePoint[]): Coordinate[] =>
    points.map((point) => {
      mix(point.x * 100);
      mix(point.y * 100);
      return coordinateOf(plane, point);
    });
  const nextKey = (): string => `${overlays.length}:${stamp}`;

  for (const part of parts) {
    for (const letter of part.key) mix(letter.charCodeAt(0));
    if ('pen' in part) {
      for (const line of part.lines) {
        overlays.push({ coordinates: take(line), pen: part.pen, key: nextKey() });
      }
    } else {
      for (const { rings } of part.shapes) {
        const [coordinates = [], ...holes] = rings.map(take);
        overlays.push({ coordinates, holes, paint: part.paint, key: nextKey() });
      }
    }
  }
  return { overlays, stamp };
}
