import { useIsFocused } from 'expo-router';

import { knownStart } from '@/features/journey/knownStart';
import { journeyIn } from '@/stores/journeyStore';
import type { Endpoint } from '@/types/route';

import { useDotStart } from './useDot';
import { useLapsing } from './useLapsing';
import { useVenueMap } from './useVenueMap';

/** Where the visitor is, if known. It is always on the current map, and keeps its identity. */
export function useKnownStart(): Endpoint | null {
  const map = useVenueMap();
  const dot = useDotStart();
  return useLapsing(
    (moment) => knownStart(map, journeyIn(moment, map.location.id).whereabouts, dot, moment.now),
    useIsFocused(),
  );
}
