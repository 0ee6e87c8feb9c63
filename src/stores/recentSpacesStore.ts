import * as z from 'zod/mini';

import { createDeviceStore } from './deviceStore';

const MOST_PER_LOCATION = 10;

const schema = z.object({
  /** Newest first. */
  recent: z.array(z.object({ locationId: z.string(), spaceId: z.string() })),
});

export const useRecentSpacesStore = createDeviceStore<z.infer<typeof schema>>(
  'recentSpaces',
  schema,
  () => ({ recent: [] }),
);

export function rememberSpace(locationId: string, spaceId: string): void {
  useRecentSpacesStore.setState(({ recent }) => {
    const here = recent.filter((row) => row.locationId === locationId && row.spaceId !== spaceId);
    const elsewhere = recent.filter((row) => row.locationId !== locationId);
    return {
      recent: [{ locationId, spaceId }, ...here.slice(0, MOST_PER_LOCATION - 1), ...elsewhere],
    };
  });
}

export function clearRecentSpaces(locationId: string): void {
  useRecentSpacesStore.setState(({ recent }) => ({
    recent: recent.filter((row) => row.locationId !== locationId),
  }));
}
