import type { PlanePoint } from '@/features/geometry/plane';
import { leftness } from '@/features/wayfinding/vectors';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Shape {
  /** The outer ring, anticlockwise, then its holes, clockwise: merged shapes then fill rightly. */
  rings: PlanePoint[][];
  bounds: Bounds;
  /** Square metres inside the outer ring. */
  area: number;
}

export function boundsOf(points: readonly PlanePoint[], margin = 0): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  const { minX, minY, maxX, maxY } = bounds;
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export const cornersOf = ({ minX, minY, maxX, maxY }: Bounds): PlanePoint[] => [
  { x: minX, y: minY },
  { x: maxX, y: maxY },
];

export const middleOf = ({ minX, minY, maxX, maxY }: Bounds): PlanePoint => ({
  x: (minX + maxX) / 2,
  y: (minY + maxY) / 2,
});

export const within = (bounds: Bounds, { x, y }: PlanePoint): boolean =>
  x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;

export const overlap = (a: Bounds, b: Bounds, clearance = 0): boolean =>
  a.minX - clearance < b.maxX &&
  b.minX < a.maxX + clearance &&
  a.minY - clearance < b.maxY &&
  b.minY < a.maxY + clearance;

function signedArea(ring: PlanePoint[]): number {
  let twice = 0;
  let previous = ring[ring.length - 1]!;
  for (const point of ring) {
    twice += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return twice / 2;
}

/** Takes over `rings`, the outer one first, and winds them. */
export function shapeOf(rings: PlanePoint[][]): Shape {
  const areas = rings.map(signedArea);
  rings.forEach((ring, index) => {
    if (index === 0 ? areas[0]! < 0 : areas[index]! > 0) ring.reverse();
  });
  return { rings, bounds: boundsOf(rings[0]!), area: Math.abs(areas[0]!) };
}

const CIRCLE_SIDES = 48;

export function circleOf({ x, y }: PlanePoint, radius: number): Shape {
  const ring = Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const angle = (2 * Math.PI * side) / CIRCLE_SIDES;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
  return shapeOf([ring]);
}

/** Where the west-to-east line at `y` meets the shape's walls. */
function crossings({ rings }: Shape, y: number): number[] {
  const found: number[] = [];
  for (const ring of rings) {
    let a = ring[ring.length - 1]!;
    for (const b of ring) {
      if (a.y > y !== b.y > y) found.push(a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x));
      a = b;
    }
  }
  return found;
}

export const contains = (shape: Shape, point: PlanePoint): boolean =>
  within(shape.bounds, point) &&
  crossings(shape, point.y).filter((x) => x < point.x).length % 2 === 1;

/** A central point that is inside even a bent or hollow shape. */
export function innerPoint(shape: Shape): PlanePoint {
  const point = middleOf(shape.bounds);
  const walls = crossings(shape, point.y).sort((a, b) => a - b);
  let widest = 0;
  for (let index = 0; index + 1 < walls.length; index += 2) {
    const span = walls[index + 1]! - walls[index]!;
    if (span <= widest) continue;
    widest = span;
    point.x = walls[index]! + span / 2;
  }
  return point;
}

/** Whether any part of `line` passes through `box`. */
export function crosses(line: PlanePoint[], box: Bounds): boolean {
  const { x, y } = middleOf(box);
  const halfWidth = box.maxX - x;
  const halfHeight = box.maxY - y;
  return line.some((b, index) => {
    const a = line[index - 1] ?? b;
    const across = Math.abs(b.x - a.x);
    const down = Math.abs(b.y - a.y);
    // They are apart if there is a gap along either axis, or square to the segment.
    return (
      Math.abs((a.x + b.x) / 2 - x) < halfWidth + across / 2 &&
      Math.abs((a.y + b.y) / 2 - y) < halfHeight + down / 2 &&
      Math.abs(leftness(a, b, { x, y })) <= halfWidth * down + halfHeight * across
    );
  });
}
