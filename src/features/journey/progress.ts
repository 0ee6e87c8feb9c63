import { isFresh } from '@/features/positioning/dot';
import type { Route, RouteStep } from '@/types/route';

import type { Trip } from './journeySchema';

export const TRIP_LIFE_MS = 8 * 60 * 60_000;

/** The trip, unless it was left so long ago that nobody is still following it. */
export const liveTrip = (trip: Trip | null, now: number): Trip | null =>
  trip && isFresh(trip.at, TRIP_LIFE_MS, now) ? trip : null;

export const hasArrived = (trip: Trip): boolean => trip.progress?.reached === null;

export const unfinishedTrip = (trip: Trip | null, now: number): Trip | null =>
  trip && !hasArrived(trip) ? liveTrip(trip, now) : null;

/** Leaves out names and ids, which a location can change without changing the way. */
export const routeKey = (route: Route): string =>
  JSON.stringify(route.steps.map((step) => [step.kind, step.distanceM, step.path[0]]));

export function progressAt(route: Route, index: number): NonNullable<Trip['progress']> {
  const stepIndex = Math.min(Math.max(index, 0), route.steps.length);
  const start = route.steps[stepIndex]?.path[0];
  const reached = start ? { floorId: start.floorId, point: start.point } : null;
  return { routeKey: routeKey(route), stepIndex, reached };
}

/** The step that an unfinished trip has reached, if `route` is its route; otherwise the first. */
export function stepToResume(trip: Trip | null, route: Route): number {
  const progress = trip?.progress;
  return progress?.reached && progress.routeKey === routeKey(route) ? progress.stepIndex : 0;
}

/** From the beginning of step `index` to the destination. */
export const metresLeft = (steps: RouteStep[], index: number): number =>
  steps.slice(index).reduce((sum, step) => sum + step.distanceM, 0);

/** Whether going from one step to another, in either direction, takes the visitor off a floor. */
export function leavesFloor(
  steps: RouteStep[],
  from: number,
  to: number,
  floorId: string,
): boolean {
  const entered = to > from ? steps.slice(from + 1, to + 1) : steps.slice(to, from);
  return entered.some((step) => step.floorId !== floorId);
}
