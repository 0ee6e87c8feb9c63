import type { PlanePoint } from '@/features/geometry/plane';

export function distance(a: PlanePoint, b: PlanePoint): number {
  const x = b.x - a.x;
  const y = b.y - a.y;
  return Math.sqrt(x * x + y * y);
}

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

/** The point `metres` along a bearing. */
export const moved = ({ x, y }: PlanePoint, heading: number, metres: number): PlanePoint => ({
  x: x + metres * Math.sin((heading * Math.PI) / 180),
  y: y + metres * Math.cos((heading * Math.PI) / 180),
});

/** Where `point` lies for someone at `from` who faces `heading`. `right` is negative to the left. */
export function seenFrom(
  from: PlanePoint,
  heading: number,
  point: PlanePoint,
): { ahead: number; right: number } {
  const angle = ((bearing(from, point) - heading) * Math.PI) / 180;
  const metres = distance(from, point);
  return { ahead: metres * Math.cos(angle), right: metres * Math.sin(angle) };
}
