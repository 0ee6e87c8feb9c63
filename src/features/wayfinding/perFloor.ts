import { perVenue } from '@/features/venue-index/perVenue';
import type { VenueMap } from '@/types/venue';

type ForFloor<T> = (map: VenueMap, floorId: string) => T;

/** Like `perVenue`, but a route pays only for the floors that it crosses. */
export function perFloor<T>(build: ForFloor<T>): ForFloor<T> {
  const built = perVenue(() => new Map<string, T>());
  return (map, floorId) => {
    const floors = built(map);
    if (!floors.has(floorId)) floors.set(floorId, build(map, floorId));
    return floors.get(floorId)!;
  };
}
