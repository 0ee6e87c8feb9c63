import { finish, type Steps } from '@/features/venue-index/inSteps';
import { spacesByFloor, spacesById } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

import { nodeRoles } from './directions/sights';
import { stepFreeCosts, usualCosts } from './graph/costs';
import { edgesByFloor, partsOf } from './join';

/** Does ahead of time the work that a location's first route would otherwise wait for. */
export function* routingSteps(map: VenueMap): Steps {
  for (const index of [usualCosts, nodeRoles, stepFreeCosts, edgesByFloor]) yield* index.steps(map);
  for (const index of [partsOf, spacesById, spacesByFloor]) {
    index(map);
    yield;
  }
}

export const prepareRouting = (map: VenueMap): void => finish(routingSteps(map));
