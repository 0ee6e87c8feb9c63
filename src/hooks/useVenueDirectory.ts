import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasServer } from '@/lib/backend';
import { failureKind, valueOf, type FailureKind } from '@/lib/failures';
import { cacheKeys, refetchInterval } from '@/lib/queries';
import { listCopies } from '@/services/snapshotService';
import { sampleVenue } from '@/services/venueSample';
import { fetchListings } from '@/services/venueService';
import { checkCopiesAgainst } from '@/stores/venueQueries';
import type { VenueListing } from '@/types/venue';

import { useOnline } from './useOnline';

const NONE: VenueListing[] = [];

interface VenueDirectory {
  /** The server's list or, until it comes and while offline, the locations kept on the device. */
  listings: VenueListing[];
  /** The locations that open with no connection. */
  keptIds: ReadonlySet<string>;
  loading: boolean;
  /** `listings` came from the server since this screen opened. */
  current: boolean;
  failure: FailureKind | null;
  retry: () => void;
}

export function useVenueDirectory(): VenueDirectory {
  const offline = !useOnline() && hasServer;
  const kept = useQuery({ queryKey: cacheKeys.copies, queryFn: listCopies, gcTime: 0 });
  const served = useQuery({
    queryKey: cacheKeys.listings,
    queryFn: async ({ signal }): Promise<VenueListing[]> => {
      if (!hasServer) return [sampleVenue().location];
      const listings = valueOf(await fetchListings(signal));
      void checkCopiesAgainst(listings).then(() => kept.refetch());
      return listings;
    },
    initialData: NONE,
    refetchInterval,
  });
  const failure = offline ? 'unreachable' : served.isError ? failureKind(served.error) : null;
  // An empty answer proves nothing, so it does not hide what is kept.
  const useServed = !failure && served.data.length > 0;
  const keptListings = (hasServer ? kept.data : null) ?? NONE;

  return {
    listings: useServed ? served.data : keptListings,
    keptIds: useMemo(() => new Set(keptListings.map(({ id }) => id)), [keptListings]),
    loading: kept.isPending || served.isFetching,
    current: useServed && served.isFetchedAfterMount,
    failure,
    retry: () => void served.refetch(),
  };
}
