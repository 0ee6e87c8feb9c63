import { useShallow } from 'zustand/react/shallow';

import type { Journey } from '@/features/journey/journeySchema';
import { journeyIn, useJourneyStore } from '@/stores/journeyStore';

import { useVenueMap } from './useVenueMap';

/** A part of the open location's journey. */
export function useJourney<T>(select: (journey: Journey) => T): T {
  const { id } = useVenueMap().location;
  return useJourneyStore(useShallow((state) => select(journeyIn(state, id))));
}
