/**
 * Screens read what is held in memory, which starts as the offline copy. The live queries ask the
 * server, and replace what is held only with a complete and confirmed answer.
 */
import type { UseQueryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { translator } from '@/i18n/translator';
import { hasServer } from '@/lib/backend';
import { Failure, valueOf } from '@/lib/failures';
import { queries, queryKeys } from '@/lib/queries';
import { fetchNews, type LiveNews } from '@/services/newsService';
import * as copies from '@/services/snapshotService';
import { sampleNews, sampleVenue } from '@/services/venueSample';
import { downloadMap, fetchStatus, type VenueStatus } from '@/services/venueService';

import { endAccess, forgetContent, noteRestricted, tokenFor } from './accessStore';
import { notify } from './noticeStore';

export const useDownloadStore = create(() => ({ percent: 0 }));

export const heldMap = (locationId: string): UseQueryOptions<copies.MapCopy | null> => ({
  queryKey: queryKeys.venue(locationId, 'held', 'map'),
  queryFn: () => (hasServer ? copies.readMapCopy(locationId) : null),
  staleTime: Infinity,
});

export const heldNews = (locationId: string): UseQueryOptions<copies.NewsCopy | null> => ({
  queryKey: queryKeys.venue(locationId, 'held', 'news'),
  queryFn: () => (hasServer ? copies.readNewsCopy(locationId) : null),
  staleTime: Infinity,
});

function hold<T>({ queryKey }: UseQueryOptions<T>, content: T): void {
  // A slow read of the stored copy must not land on top of newer content.
  void queries.cancelQueries({ queryKey });
  queries.setQueryData(queryKey, content);
}

/** Map and news ask together and so share one call. */
function checkStatus(locationId: string): Promise<VenueStatus> {
  return queries.fetchQuery({
    queryKey: queryKeys.venue(locationId, 'live', 'status'),
    queryFn: async ({ signal }) =>
      valueOf(await fetchStatus(locationId, { token: tokenFor(locationId), signal })),
  });
}

async function renewMap(locationId: string, signal: AbortSignal): Promise<null> {
  if (!hasServer) {
    const map = sampleVenue();
    if (map.location.id !== locationId) throw new Failure('gone');
    hold(heldMap(locationId), { map, revision: 'bundled', updatedAt: Date.now() });
    return null;
  }

  useDownloadStore.setState({ percent: 0 });
  const [status, held] = await Promise.all([
    checkStatus(locationId),
    queries.ensureQueryData(heldMap(locationId)),
    copies.touchCopy(locationId),
  ]);
  if (signal.aborted) return null;
  noteRestricted(locationId, status.location.restricted);
  if (held?.revision === status.revision) {
    hold(heldMap(locationId), { ...held, updatedAt: Date.now() });
    void copies.touchCopy(locationId, held.revision);
    return null;
  }

  const fresh = valueOf(
    await downloadMap(status, { token: tokenFor(locationId), signal }, (fraction) =>
      useDownloadStore.setState({ percent: Math.round(fraction * 100) }),
    ),
  );
  if (signal.aborted) return null;
  hold(heldMap(locationId), fresh);
  void copies.keepMap(fresh.map, fresh.revision).then((kept) => {
    if (!kept) notify(translator.t('venues.mapNotKept'));
  });
  return null;
}

async function renewNews(locationId: string, signal: AbortSignal): Promise<LiveNews['ids'] | null> {
  const caller = { token: tokenFor(locationId), signal };
  const { items, ids } = hasServer
    ? valueOf(await fetchNews(await checkStatus(locationId), caller))
    : sampleNews();
  if (signal.aborted) return null;
  hold(heldNews(locationId), { items, updatedAt: Date.now() });
  if (hasServer) {
    void copies.keepNews(locationId, items).then((kept) => {
      if (!kept) notify(translator.t('venues.newsNotKept'));
    });
  }
  return ids;
}

function actOnRefusal(locationId: string, { kind }: Failure): void {
  if (kind === 'denied') endAccess(locationId);
  if (kind !== 'gone' || !hasServer) return;
  hold(heldMap(locationId), null);
  hold(heldNews(locationId), null);
  forgetContent(locationId);
  noteRestricted(locationId, false);
}

function live<T>(
  name: string,
  renew: (locationId: string, signal: AbortSignal) => Promise<T | null>,
): (locationId: string) => UseQueryOptions<T | null> {
  return (locationId) => ({
    queryKey: queryKeys.venue(locationId, 'live', name),
    queryFn: ({ signal }) =>
      renew(locationId, signal).catch((error: unknown) => {
        if (error instanceof Failure && !signal.aborted) actOnRefusal(locationId, error);
        throw error;
      }),
    // A query with no data forgets its error while it tries again, and the badge would blink.
    initialData: null,
  });
}

export const liveMap = live('map', renewMap);
/** Its data is the ids of the news that the server last listed. */
export const liveNews = live('news', renewNews);

/** Asks the server again about the open location. A download under way carries on. */
export async function refreshVenue(locationId: string): Promise<void> {
  await Promise.all([
    queries.refetchQueries(liveMap(locationId), { cancelRefetch: false }),
    queries.refetchQueries(liveNews(locationId)),
  ]);
}
