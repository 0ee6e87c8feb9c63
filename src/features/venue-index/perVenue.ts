import type { VenueMap } from '@/types/venue';

/** Builds a derived structure on first use and keeps it for as long as that revision is in use. */
export function perVenue<T extends object>(build: (map: VenueMap) => T): (map: VenueMap) => T {
  const built = new WeakMap<VenueMap, T>();
  return (map) => {
    let value = built.get(map);
    if (!value) {
      value = build(map);
      built.set(map, value);
    }
    return value;
  };
}
