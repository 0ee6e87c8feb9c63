import { venuePlane, type PlanShape } from '@/features/floor-plan/floorShapes';
import { metresBetween } from '@/features/geometry/plane';
import type { Space, VenueMap } from '@/types/venue';

import { angleBetween, bearing, distance } from '../vectors';
import { DOORWAY_M, inSight, isInside, nearestWall } from '../walls';
import type { Gap } from './instruction';
import { bearingOver, firstBearing, lineOf, markAt, metresInside, type Line } from './line';
import type { Stage } from './stages';

/** What a walk adjoins: another stage, the space that the route starts or ends at, or a spot. */
export type Neighbour = Stage | Space | null;

/** Where a walk meets its neighbour. */
export interface Threshold {
  /** How much of the walk lies within the stairwell, lift car or room. */
  depthM: number;
  /** The bearing that leads from the walk into the neighbour; null if the map does not show it. */
  inward: number | null;
  gap?: Gap;
}

/** How deep in its room a node usually lies. A longer way through one needs directions of its own. */
export const ROOM_DEPTH_M = 8;
const BESIDE_M = { inSight: 10, hidden: 4 };
/** A straight flight covers most of its length on the plan. One that doubles back does not. */
const STRAIGHT_FLIGHT = { share: 0.7, metres: 2.5 };

const UNKNOWN: Threshold = { depthM: 0, inward: null };

export const isStage = (neighbour: Neighbour): neighbour is Stage =>
  neighbour !== null && 'legs' in neighbour;

/** People pass a doorway square to its wall, however the surveyed line slants through it. */
function throughDoorway(away: Line, shapes: PlanShape[], depthM: number): Threshold {
  const square = nearestWall(shapes, markAt(away, depthM))!.inward;
  const surveyed = bearingOver(away, depthM + DOORWAY_M, depthM - DOORWAY_M) ?? square;
  return { depthM, inward: Math.abs(angleBetween(surveyed, square)) < 70 ? square : surveyed };
}

function showsItsDirection({ kind, ride }: Stage): boolean {
  if (!ride) return true;
  const ground = metresBetween(ride.from.point, ride.to.point);
  const least = kind === 'stairs' ? STRAIGHT_FLIGHT.metres : 0;
  return kind !== 'lift' && ground >= Math.max(least, STRAIGHT_FLIGHT.share * ride.metres);
}

function ofStage(map: VenueMap, walls: PlanShape[], away: Line, stage: Stage): Threshold {
  const shapes = walls.filter((shape) => shape.kind === stage.kind);
  const depthM = metresInside(away, shapes);
  if (depthM > DOORWAY_M) return throughDoorway(away, shapes, depthM);
  const onward = lineOf(venuePlane(map), stage.legs);
  return { depthM: 0, inward: showsItsDirection(stage) ? firstBearing(onward) : null };
}

function ofSpace(map: VenueMap, walls: PlanShape[], away: Line, space: Space): Threshold {
  const shapes = walls.filter((shape) => shape.spaceId === space.id);
  const depthM = metresInside(away, shapes);
  if (depthM > ROOM_DEPTH_M) return UNKNOWN;
  if (depthM > DOORWAY_M) return throughDoorway(away, shapes, depthM);

  const door = away[0]!;
  const wall = nearestWall(shapes, door);
  if (wall && wall.metres <= DOORWAY_M) return { depthM: 0, inward: wall.inward };
  if (isInside(shapes, door)) return UNKNOWN;
  const target = wall?.point ?? venuePlane(map).project(space.point);
  const gap = { metres: distance(door, target), bearing: bearing(door, target) };
  if (gap.metres <= DOORWAY_M) return UNKNOWN;
  const isSeen = !wall || inSight(walls, door, target);
  if (gap.metres <= (isSeen ? BESIDE_M.inSight : BESIDE_M.hidden)) {
    return { depthM: 0, inward: gap.bearing };
  }
  // With no shape, the space's point may be the middle of a whole building.
  return wall ? { ...UNKNOWN, gap } : UNKNOWN;
}

/** `away` is the walk, and a stage's legs run the other way: both begin where the two meet. */
export function thresholdOf(
  map: VenueMap,
  walls: PlanShape[],
  away: Line,
  neighbour: Neighbour,
): Threshold {
  if (!neighbour) return UNKNOWN;
  return isStage(neighbour)
    ? ofStage(map, walls, away, neighbour)
    : ofSpace(map, walls, away, neighbour);
}
