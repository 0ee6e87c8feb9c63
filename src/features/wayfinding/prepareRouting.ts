import { finish, perVenueInSteps, type Steps } from '@/features/venue-index/inSteps';
import { spacesByFloor, spacesById } from '@/features/venue-index/lookups';
import { translator } from '@/i18n/translator';
import type { Endpoint } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { nodeRoles } from './directions/sights';
import { stepFreeCosts, usualCosts } from './graph/costs';
import { edgesByFloor, partsOf } from './join';
import { planRoute } from './planRoute';

/** A browser runs code several times slower at first, so that is spent on ever longer trial routes. */
const rehearsal = perVenueInSteps(function* (map) {
  const space = (index: number): Endpoint => ({ kind: 'space', spaceId: map.spaces[index]!.id });
  for (let apart = 1; apart < map.spaces.length; apart *= 3) {
    planRoute(map, space(0), space(apart), false, translator.t);
    yield;
  }
});

/** Does ahead of time the work that a location's first route would otherwise wait for. */
export function* routingSteps(map: VenueMap): Steps {
  for (const index of [usualCosts, nodeRoles, stepFreeCosts, edgesByFloor]) yield* index.steps(map);
  for (const index of [partsOf, spacesById, spacesByFloor]) {
    index(map);
    yield;
  }
  yield* rehearsal.steps(map);
}

export const prepareRouting = (map: VenueMap): void => finish(routingSteps(map));
