import { shapesOf, type PlanShape } from '@/features/floor-plan/floorShapes';
import { boundsOf, contains, overlap, type Shape } from '@/features/floor-plan/shapes';
import type { PlanePoint } from '@/features/geometry/plane';
import { floorsById, planFeatures } from '@/features/venue-index/lookups';
import { perFloor } from '@/features/venue-index/perFloor';

import { bearing, between, distance, leftness, nearestShare } from './vectors';

/** A door's node is surveyed on its wall, give or take this much. */
export const DOORWAY_M = 0.6;

/** Corridors and ramps open onto each other; the rooms and outline beside them are the walls. */
export const wallsOn = perFloor((map, floorId) =>
  shapesOf(
    map,
    planFeatures(map, floorsById(map).get(floorId)!).filter(
      ({ properties: { kind } }) => kind !== 'corridor' && kind !== 'ramp',
    ),
  ),
);

export const isInside = (shapes: readonly Shape[], point: PlanePoint): boolean =>
  shapes.some((shape) => contains(shape, point));

function someWall({ rings }: PlanShape, test: (a: PlanePoint, b: PlanePoint) => boolean): boolean {
  return rings.some((ring) =>
    ring.some((b, at) => test(ring[at - 1] ?? ring[ring.length - 1]!, b)),
  );
}

/** Whether no wall lies between two points. Either of them may stand in a doorway. */
export function inSight(
  walls: readonly PlanShape[],
  from: PlanePoint,
  to: PlanePoint,
  seeThrough?: (shape: PlanShape) => boolean,
): boolean {
  const bounds = boundsOf([from, to]);
  const length = distance(from, to);
  const blocks = (a: PlanePoint, b: PlanePoint): boolean => {
    const start = leftness(a, b, from);
    const end = leftness(a, b, to);
    if (start > 0 === end > 0 || leftness(from, to, a) > 0 === leftness(from, to, b) > 0) {
      return false;
    }
    const metres = (length * start) / (start - end);
    return metres > DOORWAY_M && metres < length - DOORWAY_M;
  };
  return !walls.some(
    (shape) => overlap(shape.bounds, bounds) && !seeThrough?.(shape) && someWall(shape, blocks),
  );
}

export interface WallPoint {
  point: PlanePoint;
  metres: number;
  /** The bearing that leads straight through the wall into its shape. */
  inward: number;
}

export function nearestWall(shapes: readonly PlanShape[], from: PlanePoint): WallPoint | null {
  let nearest: WallPoint | null = null;
  for (const ring of shapes.flatMap((shape) => shape.rings)) {
    let a = ring[ring.length - 1]!;
    for (const b of ring) {
      const point = between(a, b, nearestShare(a, b, from));
      const metres = distance(from, point);
      if (distance(a, b) > 0 && (!nearest || metres < nearest.metres)) {
        // Rings are wound with their inside on the left.
        nearest = { point, metres, inward: bearing(a, b) - 90 };
      }
      a = b;
    }
  }
  return nearest;
}
