import type { VenueMap } from '@/types/venue';

import { perVenue } from './perVenue';

type ForFloor<T> = (map: VenueMap, floorId: string) => T;

/** Like `perVenue`, but each floor is built only when it is first asked for. */
export function perFloor<T>(build: ForFloor<T>): ForFloor<T> {
  const built = perVenue(() => new Map<string, T>());
  return (map, floorId) => {
    const floors = built(map);
    if (!floors.has(floorId)) floors.set(floorId, build(map, floorId));
    return floors.get(floorId)!;
  };
}
