import type { Point } from '@/types/venue';

/** Metres east (x) and north (y) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface Plane {
  project(point: Point): PlanePoint;
  unproject(point: PlanePoint): Point;
}

const METRES_PER_DEGREE = 111_195;

const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** A flat approximation of the ground around `origin`, good for the few kilometres of a campus. */
export function planeAround(origin: Point): Plane {
  const east = metresPerDegreeEast(origin.lat);
  return {
    project: ({ lat, lon }) => ({
      x: (lon - origin.lon) * east,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: origin.lon + x / east,
    }),
  };
}

export function metresBetween(a: Point, b: Point): number {
  return Math.hypot(
    (b.lon - a.lon) * metresPerDegreeEast((a.lat + b.lat) / 2),
    (b.lat - a.lat) * METRES_PER_DEGREE,
  );
}
