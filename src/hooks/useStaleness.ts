import { useQuery } from '@tanstack/react-query';

import { hasServer } from '@/lib/backend';
import { failureKind, type FailureKind } from '@/lib/failures';
import { heldMap, heldNews, liveMap, liveNews } from '@/stores/venueQueries';

import { useOnline } from './useOnline';
import { useVenueMap } from './useVenueMap';

interface Staleness {
  cause: FailureKind;
  updatedAt: number;
}

/** Why the open location may be out of date, and since when. Null when all is well. */
export function useStaleness(): Staleness | null {
  const locationId = useVenueMap().location.id;
  const online = useOnline();
  const parts = [
    {
      error: useQuery({ ...liveMap(locationId), enabled: false }).error,
      copy: useQuery(heldMap(locationId)).data,
    },
    {
      error: useQuery({ ...liveNews(locationId), enabled: false }).error,
      copy: useQuery(heldNews(locationId)).data,
    },
  ] as const;
  const mapUpdatedAt = parts[0].copy?.updatedAt;
  const stale = parts.filter(({ error }) => error || !online);
  if (!hasServer || !stale[0] || mapUpdatedAt === undefined) return null;
  return {
    cause: online ? failureKind(stale[0].error) : 'unreachable',
    updatedAt: Math.min(...stale.map(({ copy }) => copy?.updatedAt ?? mapUpdatedAt)),
  };
}
