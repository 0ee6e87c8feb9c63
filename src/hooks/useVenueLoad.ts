import { useQuery } from '@tanstack/react-query';

import { hasServer } from '@/lib/backend';
import { failureKind, type FailureKind } from '@/lib/failures';
import { refetchInterval } from '@/lib/queries';
import { heldMap, liveMap, liveNews } from '@/stores/venueQueries';
import type { VenueMap } from '@/types/venue';

/** Whether the server has said that the map on show is its latest. */
export type Freshness = 'checking' | 'confirmed' | 'unconfirmed';

type VenueLoad =
  | { state: 'reading' | 'downloading' }
  | { state: 'failed'; failure: FailureKind }
  | { state: 'ready'; map: VenueMap; freshness: Freshness };

/** Opens a location from its copy at once, and keeps it current for as long as it stays open. */
export function useVenueLoad(locationId: string): VenueLoad {
  const { data: copy, isPending } = useQuery(heldMap(locationId));
  const { error, isFetching } = useQuery({
    ...liveMap(locationId),
    refetchInterval,
    enabled: !isPending,
  });
  useQuery({ ...liveNews(locationId), refetchInterval, enabled: !!copy, notifyOnChangeProps: [] });

  const freshness = isFetching ? 'checking' : error ? 'unconfirmed' : 'confirmed';
  if (copy) return { state: 'ready', map: copy.map, freshness };
  if (error && !isFetching) return { state: 'failed', failure: failureKind(error) };
  return { state: isPending || !hasServer ? 'reading' : 'downloading' };
}
