import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { paths } from '@/constants/paths';
import { routeIfPossible } from '@/features/journey/course';
import { plannedStart } from '@/features/journey/knownStart';
import { endpointExists } from '@/features/wayfinding/planRoute';
import { changePlan, moveAlong } from '@/stores/journeyStore';
import { recordUsage } from '@/stores/usageStore';
import type { Endpoint, Route } from '@/types/route';

import { useAccessibleMode } from './useAccessibleMode';
import { useDotStart } from './useDot';
import { useJourney } from './useJourney';
import { useKnownStart } from './useKnownStart';
import { useShareLink } from './useShareLink';
import { useVenueMap } from './useVenueMap';

export interface Planner {
  from: Endpoint | null;
  to: Endpoint | null;
  /** A destination was chosen, and a refresh has removed it. */
  destinationGone: boolean;
  accessible: boolean;
  route: Route | null;
  setAccessible: (accessible: boolean) => void;
  swap: () => void;
  /** Each is null while it cannot be done. */
  setOff: (() => void) | null;
  share: (() => void) | null;
}

export function usePlanner(): Planner {
  const { t } = useTranslation();
  const map = useVenueMap();
  const locationId = map.location.id;
  const plan = useJourney((journey) => journey.plan);
  const usualMode = useAccessibleMode();
  const shareLink = useShareLink();

  const from = plannedStart(map, plan, useKnownStart(), useDotStart());
  const to = plan.to && endpointExists(map, plan.to) ? plan.to : null;
  const accessible = plan.accessible ?? usualMode;
  const route = useMemo(
    () => routeIfPossible(map, from, to, accessible, t),
    [map, from, to, accessible, t],
  );

  return {
    from,
    to,
    destinationGone: plan.to !== null && to === null,
    accessible,
    route,
    setAccessible: (value) => changePlan(locationId, { accessible: value }),
    swap: () => changePlan(locationId, { from: to, to: from }),
    setOff:
      from && to && route?.steps.length
        ? () => {
            moveAlong(locationId, { from, to, accessible }, route, { from: -1, to: 0 });
            router.navigate(paths.guidance);
            recordUsage('route_started', locationId);
          }
        : null,
    share:
      to && to.kind !== 'position'
        ? () => void shareLink({ locationId, kind: 'route', from, to, accessible })
        : null,
  };
}
