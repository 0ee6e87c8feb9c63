import type { VenueMap } from '@/types/venue';

import { arcCosts } from './graph/costs';

/** Does ahead of time the work that a location's first route would otherwise wait for. */
export function prepareRouting(map: VenueMap): void {
  arcCosts(map, false);
  arcCosts(map, true);
}
