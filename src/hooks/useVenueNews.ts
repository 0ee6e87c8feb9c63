import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { hasServer } from '@/lib/backend';
import { failureKind, type FailureKind } from '@/lib/failures';
import { heldNews, liveNews, refreshVenue } from '@/stores/venueQueries';
import type { NewsItem } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

const NO_NEWS: NewsItem[] = [];

export interface VenueNews {
  items: NewsItem[];
  /** Why the last request failed. `items` is then the offline copy, if there is one. */
  failure: FailureKind | null;
  /** A call of `refresh` is under way. */
  refreshing: boolean;
  refresh: () => void;
  /** Epoch milliseconds. Null for the bundled sample and before any news has come. */
  updatedAt: number | null;
  /** `items` is the server's complete, current list. */
  confirmed: boolean;
  /** True only when the server has confirmed that it no longer lists the item. */
  isWithdrawn: (newsId: string) => boolean;
}

/** The open location's news. The guard does the fetching. */
export function useVenueNews(): VenueNews {
  const locationId = useVenueMap().location.id;
  const { data: copy } = useQuery(heldNews(locationId));
  const { data: ids, error } = useQuery({ ...liveNews(locationId), enabled: false });
  const [refreshing, setRefreshing] = useState(false);
  const confirmedIds = error ? null : ids;

  return {
    items: copy?.items ?? NO_NEWS,
    failure: error && failureKind(error),
    refreshing,
    refresh: useCallback(() => {
      setRefreshing(true);
      void refreshVenue(locationId).finally(() => setRefreshing(false));
    }, [locationId]),
    updatedAt: hasServer && copy ? copy.updatedAt : null,
    confirmed: !!confirmedIds,
    isWithdrawn: useCallback((newsId) => confirmedIds?.has(newsId) === false, [confirmedIds]),
  };
}
