import { venuePlane, type PlanShape } from '@/features/floor-plan/floorShapes';
import { contains } from '@/features/floor-plan/shapes';
import { metresBetween } from '@/features/geometry/plane';
import type { Space, VenueMap } from '@/types/venue';

import { kindOf, lengthOf, type Leg } from '../legs';
import { bearing, between, distance } from '../vectors';
import { DOORWAY_M, inSight, nearestWall } from '../walls';
import { bearingOver, lineOf } from './line';
import type { Stage } from './stages';

/** What a walk adjoins: another stage, the space that the route starts or ends at, or a spot. */
export type Neighbour = Stage | Space | null;

/** How a walk meets its neighbour, for someone going towards it. */
export interface Threshold {
  /** How many of the walk's last legs are already in the stairwell, lift car or room. */
  legsInside: number;
  /** The bearing that leads in; null if the map does not show it. */
  inward: number | null;
}

const ROOM_DEPTH_M = 8;
const FIRST_STRIDES_M = 2.5;
const WITHIN_VIEW_M = 15;
/** A straight flight covers most of its length on the plan. One that doubles back does not. */
const STRAIGHT_FLIGHT = 0.7;

export const isStage = (neighbour: Neighbour): neighbour is Stage =>
  neighbour !== null && 'legs' in neighbour;

function firstBearing(map: VenueMap, legs: readonly Leg[]): number | null {
  return bearingOver(lineOf(venuePlane(map), legs), 0, FIRST_STRIDES_M);
}

function lastLegsIn(map: VenueMap, legs: readonly Leg[], shapes: PlanShape[], lift = false): Leg[] {
  const { project } = venuePlane(map);
  const isInside = (leg: Leg): boolean => {
    const middle = between(project(leg.from.point), project(leg.to.point), 0.5);
    return (lift && kindOf(leg) === 'lift') || shapes.some((shape) => contains(shape, middle));
  };
  let first = legs.length;
  while (first > 0 && isInside(legs[first - 1]!)) first--;
  return legs.slice(first);
}

function showsItsDirection({ kind, ride }: Stage): boolean {
  if (!ride) return true;
  const ground = metresBetween(ride.from.point, ride.to.point);
  return kind !== 'lift' && ground >= Math.max(FIRST_STRIDES_M, STRAIGHT_FLIGHT * ride.metres);
}

function intoStage(map: VenueMap, walls: PlanShape[], legs: Leg[], stage: Stage): Threshold {
  const shapes = walls.filter((shape) => shape.kind === stage.kind);
  const inside = lastLegsIn(map, legs, shapes, stage.kind === 'lift');
  const onward = showsItsDirection(stage) ? inside.concat(stage.legs) : inside;
  return { legsInside: inside.length, inward: onward.length > 0 ? firstBearing(map, onward) : null };
}

function intoSpace(map: VenueMap, walls: PlanShape[], legs: Leg[], space: Space): Threshold {
  const shapes = walls.filter((shape) => shape.spaceId === space.id);
  const inside = lastLegsIn(map, legs, shapes);
  if (lengthOf(inside) > ROOM_DEPTH_M) return { legsInside: 0, inward: null };
  if (lengthOf(inside) > DOORWAY_M) {
    return { legsInside: inside.length, inward: firstBearing(map, inside) };
  }

  const { project } = venuePlane(map);
  const door = project(legs[legs.length - 1]!.to.point);
  const wall = nearestWall(shapes, door);
  if (wall && (wall.metres <= DOORWAY_M || shapes.some((shape) => contains(shape, door)))) {
    return { legsInside: 0, inward: wall.metres <= DOORWAY_M ? wall.inward : null };
  }
  const target = wall?.point ?? project(space.point);
  const away = distance(door, target);
  const isClear =
    away > DOORWAY_M && away <= WITHIN_VIEW_M && (!wall || inSight(walls, door, target));
  return { legsInside: 0, inward: isClear ? bearing(door, target) : null };
}

/** `legs` lead towards the neighbour, and a neighbouring stage leads on from them. */
export function thresholdOf(
  map: VenueMap,
  walls: PlanShape[],
  legs: Leg[],
  neighbour: Neighbour,
): Threshold {
  if (!neighbour) return { legsInside: 0, inward: null };
  return isStage(neighbour)
    ? intoStage(map, walls, legs, neighbour)
    : intoSpace(map, walls, legs, neighbour);
}
