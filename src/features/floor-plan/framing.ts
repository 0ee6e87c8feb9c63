import type { Space, VenueMap } from '@/types/venue';

import { floorPlan, type FloorPlan } from './floorPlan';
import { venuePlane } from './floorShapes';
import { cornersOf, overlap, type Bounds } from './shapes';

const LEAST_RADIUS_M = 18;
const AROUND = 1.4;
/** On campus grounds, a space's surroundings are the next buildings and not the next doors. */
const SHARE_OF_FLOOR = 1 / 24;

/** How far round a space's point to look, to take in all of it and its neighbours. */
export function surroundingsM(map: VenueMap, space: Space): number {
  const { project } = venuePlane(map);
  const { bounds, shapesBySpace } = floorPlan(map, space.floorId);
  const { x, y } = project(space.point);
  const across = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  return (shapesBySpace.get(space.id) ?? [])
    .flatMap((shape) => cornersOf(shape.bounds))
    .reduce(
      (most, corner) =>
        Math.max(most, AROUND * Math.abs(corner.x - x), AROUND * Math.abs(corner.y - y)),
      Math.max(LEAST_RADIUS_M, across * SHARE_OF_FLOOR),
    );
}

export function isInView(plan: FloorPlan, view: Bounds): boolean {
  const shapes = plan.standIn?.shapes ?? plan.shapes;
  return (shapes.length > 0 ? shapes : [plan]).some(({ bounds }) => overlap(bounds, view));
}
