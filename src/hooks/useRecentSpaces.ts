import { useMemo } from 'react';

import { spacesById } from '@/features/venue-index/lookups';
import { useRecentSpacesStore } from '@/stores/recentSpacesStore';
import type { Space } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

/** The spaces last picked in this location that still exist, newest first. */
export function useRecentSpaces(): Space[] {
  const map = useVenueMap();
  const recent = useRecentSpacesStore((state) => state.recent);
  return useMemo(
    () =>
      recent
        .filter((row) => row.locationId === map.location.id)
        .flatMap((row) => spacesById(map).get(row.spaceId) ?? []),
    [map, recent],
  );
}
