import { router } from 'expo-router';
import { useMemo } from 'react';

import { paths } from '@/constants/paths';
import { spaceEndpoint } from '@/features/journey/endpoints';
import { headFor, setOutFrom } from '@/features/journey/transitions';
import { changeJourney } from '@/stores/journeyStore';
import type { Space } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

/** Each fills one of the planner's fields and opens it. */
export function useJourneyActions(): Record<'goHere' | 'startHere', (space: Space) => void> {
  const { id } = useVenueMap().location;
  return useMemo(
    () => ({
      goHere(space) {
        changeJourney(id, (journey) => headFor(journey, spaceEndpoint(space)));
        router.navigate(paths.planRoute);
      },
      startHere(space) {
        changeJourney(id, (journey, now) => setOutFrom(journey, spaceEndpoint(space), now));
        router.navigate(paths.planRoute);
      },
    }),
    [id],
  );
}
