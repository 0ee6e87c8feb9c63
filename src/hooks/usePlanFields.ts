import { locateEndpoint } from '@/features/journey/endpoints';
import { plannedStart } from '@/features/journey/knownStart';
import type { Endpoint } from '@/types/route';

import { useAccessibleMode } from './useAccessibleMode';
import { useDotStart } from './useDot';
import { useJourney } from './useJourney';
import { useKnownStart } from './useKnownStart';
import { useVenueMap } from './useVenueMap';

export interface PlanFields {
  from: Endpoint | null;
  to: Endpoint | null;
  /** A destination was chosen, and a refresh has removed it. */
  destinationGone: boolean;
  accessible: boolean;
}

/** What the planner's fields hold, with their defaults filled in. */
export function usePlanFields(): PlanFields {
  const map = useVenueMap();
  const plan = useJourney((journey) => journey.plan);
  const usualMode = useAccessibleMode();
  const from = plannedStart(map, plan, useKnownStart(), useDotStart());
  const to = plan.to && locateEndpoint(map, plan.to) ? plan.to : null;
  return { from, to, destinationGone: plan.to !== to, accessible: plan.accessible ?? usualMode };
}
