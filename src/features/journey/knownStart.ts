import { metresBetween } from '@/features/geometry/plane';
import { isFresh, WORST_ACCURACY_M } from '@/features/positioning/dot';
import type { Endpoint, FloorPoint } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { locateEndpoint } from './endpoints';
import type { Plan, Whereabouts } from './journeySchema';

export const WHEREABOUTS_LIFE_MS = 30 * 60_000;

/**
 * Where a route starts unless the visitor says otherwise. A start that they picked beats the dot.
 * So does a scanned code or an arrival, being more exact, until the dot has left that place.
 */
export function knownStart(
  map: VenueMap,
  whereabouts: Whereabouts | null,
  dot: (Endpoint & FloorPoint) | null,
  now: number,
): Endpoint | null {
  if (!whereabouts || !isFresh(whereabouts.at, WHEREABOUTS_LIFE_MS, now)) return dot;
  const place = locateEndpoint(map, whereabouts.endpoint);
  if (!place) return dot;
  if (!dot || whereabouts.chosen) return whereabouts.endpoint;
  const stillThere =
    dot.floorId === place.floorId && metresBetween(dot.point, place.point) <= WORST_ACCURACY_M;
  return stillThere ? whereabouts.endpoint : dot;
}

/** What the planner's Start field holds. */
export function plannedStart(
  map: VenueMap,
  { from }: Plan,
  known: Endpoint | null,
  dot: Endpoint | null,
): Endpoint | null {
  if (from === 'known') return known;
  if (from?.kind === 'position') return dot;
  return from && locateEndpoint(map, from) ? from : null;
}
