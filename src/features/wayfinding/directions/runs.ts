import { metresBetween } from '@/features/geometry/plane';
import { floorsById } from '@/features/venue-index/lookups';
import type { RouteStep } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { lengthOf, type Leg } from '../legs';
import type { Stage } from './stages';

const LANDING_M = 8;
/** Some surveys draw each flight as a walk round the stairwell, back to where the last began. */
const STAIRWELL_M = { round: 40, offset: 3 };

/** Levels compare only within a building. */
export function directionOf(map: VenueMap, ride: Leg | null): RouteStep['direction'] {
  if (!ride) return null;
  const from = floorsById(map).get(ride.from.floorId)!;
  const to = floorsById(map).get(ride.to.floorId)!;
  if (from.buildingId !== to.buildingId || from.level === to.level) return null;
  return to.level > from.level ? 'up' : 'down';
}

/** Whether the walk between two flights only circles their stairwell. */
export const circlesStairwell = (before: Stage, walk: Stage, after: Stage): boolean =>
  before.kind === 'stairs' &&
  lengthOf(walk.legs) <= STAIRWELL_M.round &&
  metresBetween(before.ride!.from.point, after.ride!.from.point) <= STAIRWELL_M.offset;

/** The stage that carries on the floor change at `index` in the same lift or stairs, or -1. */
export function continuation(map: VenueMap, stages: readonly Stage[], index: number): number {
  const stage = stages[index];
  if (!stage?.ride || stage.kind === 'walk' || stage.kind === 'door') return -1;
  const goesOn = (other: Stage | undefined): other is Stage =>
    other?.kind === stage.kind &&
    other.ride !== null &&
    directionOf(map, other.ride) === directionOf(map, stage.ride);
  if (goesOn(stages[index + 1])) return index + 1;

  const landing = stages[index + 1];
  const flight = stages[index + 2];
  // A walk between two lift rides is a change of lifts.
  if (stage.kind === 'lift' || landing?.kind !== 'walk' || landing.ride || !goesOn(flight))
    return -1;
  return lengthOf(landing.legs) <= LANDING_M || circlesStairwell(stage, landing, flight)
    ? index + 2
    : -1;
}
