import type { TFunction } from 'i18next';

import { metresBetween } from '@/features/geometry/plane';
import { planRoute } from '@/features/wayfinding/planRoute';
import type { Outcome } from '@/types/outcome';
import type { Endpoint, FloorPoint, Route, RouteStep } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { locateEndpoint } from './endpoints';
import type { Trip } from './journeySchema';
import { routeKey } from './progress';

/** A trip laid on the current map. */
export interface Course {
  from: Endpoint;
  to: Endpoint;
  route: Route;
  /** The current step: -1 before setting off, and the number of steps on arrival. */
  index: number;
}

interface LaidCourse extends Course {
  /** The stored progress belongs to another route, or to none. */
  replanned: boolean;
}

const SAME_PLACE_M = 0.5;

/** Null also when an end is not chosen or no longer on the map. */
export function routeIfPossible(
  map: VenueMap,
  from: Endpoint | null,
  to: Endpoint | null,
  accessible: boolean,
  t: TFunction,
): Route | null {
  const possible = from && to && locateEndpoint(map, from) && locateEndpoint(map, to);
  return possible ? planRoute(map, from, to, accessible, t) : null;
}

const beginsAt = ({ path: [start] }: RouteStep, place: FloorPoint): boolean =>
  start?.floorId === place.floorId && metresBetween(start.point, place.point) < SAME_PLACE_M;

/**
 * Finds the visitor's place on `route`, which is today's way between the trip's ends. If the way
 * no longer passes where they had got to, it is planned again from there.
 */
export function layCourse(
  map: VenueMap,
  { from, to, accessible, progress }: Trip,
  route: Route | null,
  t: TFunction,
): Outcome<LaidCourse, 'gone' | 'noRoute'> {
  if (!locateEndpoint(map, to)) return { ok: false, failure: 'gone' };
  const on = (
    way: Route | null,
    start: Endpoint,
    index: number,
    replanned: boolean,
  ): Outcome<LaidCourse, 'noRoute'> =>
    way
      ? { ok: true, value: { from: start, to, route: way, index, replanned } }
      : { ok: false, failure: 'noRoute' };

  if (!progress) return on(route, from, 0, true);
  if (route && routeKey(route) === progress.routeKey) {
    return on(route, from, progress.stepIndex, false);
  }
  const { reached } = progress;
  if (!reached) return on(planRoute(map, to, to, accessible, t), to, 0, false);

  const index = route?.steps.findIndex((step) => beginsAt(step, reached)) ?? -1;
  if (index >= 0) return on(route, from, index, true);
  // A point that came from the dot stays a position, which links never carry.
  const here: Endpoint = { kind: from.kind === 'position' ? 'position' : 'spot', ...reached };
  return on(routeIfPossible(map, here, to, accessible, t), here, 0, true);
}
