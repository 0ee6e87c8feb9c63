import { floorsById, groundFloor } from '@/features/venue-index/lookups';
import { useVenueStore } from '@/stores/venueStore';
import type { Floor } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

/** The floor that the Map shows. */
export function useShownFloor(): Floor {
  const map = useVenueMap();
  const floorId = useVenueStore((view) => view.floorId);
  const chosen = floorId === null ? undefined : floorsById(map).get(floorId);
  // Validation refuses a location whose default building has no floor.
  return chosen ?? groundFloor(map, map.location.defaultBuildingId)!;
}
