import { knownStart } from '@/features/journey/knownStart';
import type { Endpoint } from '@/types/route';

import { useDotStart } from './useDot';
import { useJourney } from './useJourney';
import { useLapsing } from './useLapsing';
import { useVenueMap } from './useVenueMap';

/** Where the visitor is, if known. It is always on the current map, and keeps its identity. */
export function useKnownStart(): Endpoint | null {
  const map = useVenueMap();
  const whereabouts = useJourney((journey) => journey.whereabouts);
  const dot = useDotStart();
  return useLapsing(({ now }) => knownStart(map, whereabouts, dot, now));
}
