import { useShallow } from 'zustand/react/shallow';

import type { Journey, Trip } from '@/features/journey/journeySchema';
import { liveTrip } from '@/features/journey/progress';
import { journeyIn, useJourneyStore } from '@/stores/journeyStore';

import { useLapsing } from './useLapsing';
import { useVenueMap } from './useVenueMap';

/** A part of the open location's journey. */
export function useJourney<T>(select: (journey: Journey) => T): T {
  const { id } = useVenueMap().location;
  return useJourneyStore(useShallow((state) => select(journeyIn(state, id))));
}

/** The route being followed, if any. */
export function useTrip(): Trip | null {
  const trip = useJourney((journey) => journey.trip);
  return useLapsing(({ now }) => liveTrip(trip, now));
}
