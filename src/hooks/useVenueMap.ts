import { createContext, use } from 'react';

import type { VenueMap } from '@/types/venue';

export const VenueMapContext = createContext<VenueMap | null>(null);

/** The open location. Only screens inside the `(venue)` guard have one. */
export function useVenueMap(): VenueMap {
  const map = use(VenueMapContext);
  if (!map) throw new Error('useVenueMap was called outside the (venue) guard.');
  return map;
}
