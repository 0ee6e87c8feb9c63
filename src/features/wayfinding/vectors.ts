import { planeAround, type PlanePoint } from '@/features/geometry/plane';
import { perVenue } from '@/features/venue-index/perVenue';

/** The one plane on which a location's routes, walls and landmarks are compared. */
export const planeOf = perVenue((map) =>
  planeAround(map.graphNodes[0]?.point ?? { lat: 0, lon: 0 }),
);

export const distance = (a: PlanePoint, b: PlanePoint): number => Math.hypot(b.x - a.x, b.y - a.y);

export const between = (a: PlanePoint, b: PlanePoint, share: number): PlanePoint => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** How far from `a` (0) to `b` (1) the segment comes nearest to `point`. */
export function nearestShare(a: PlanePoint, b: PlanePoint, point: PlanePoint): number {
  const x = b.x - a.x;
  const y = b.y - a.y;
  const share = ((point.x - a.x) * x + (point.y - a.y) * y) / (x * x + y * y);
  return share > 1 ? 1 : share > 0 ? share : 0;
}

/** Positive when `point` lies to the left of the line from `a` to `b`, negative to its right. */
export const leftness = (a: PlanePoint, b: PlanePoint, point: PlanePoint): number =>
  (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);

/** Degrees clockwise from north. */
export const bearing = (from: PlanePoint, to: PlanePoint): number =>
  (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;

/** The turn from one bearing to another, from -180 (left) to 180 (right). */
export const angleBetween = (before: number, after: number): number =>
  ((after - before + 540) % 360) - 180;
