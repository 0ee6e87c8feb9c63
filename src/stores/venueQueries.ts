/**
 * Screens read what is held in memory, which starts as the offline copy. The live queries ask the
 * server, and replace what is held only with a complete and confirmed answer.
 */
import type { UseQueryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { translator } from '@/i18n/translator';
import { hasServer } from '@/lib/backend';
import { Failure, failureKind, valueOf } from '@/lib/failures';
import { queries, cacheKeys } from '@/lib/queries';
import { downloadMap, type Download } from '@/services/mapDownload';
import { fetchNews, type LiveNews } from '@/services/newsService';
import * as copies from '@/services/snapshotService';
import { sampleNews, sampleVenue } from '@/services/venueSample';
import { fetchStatus, type VenueStatus } from '@/services/venueService';
import type { VenueListing, VenueMap } from '@/types/venue';

import { forgetContent, loseAccess, noteRestricted, tokenFor } from './accessStore';
import { pendingLink, setPendingLink } from './entryStore';
import { notify } from './noticeStore';

export const useDownloadStore = create(() => ({ percent: 0 }));

export const heldMap = (locationId: string): UseQueryOptions<copies.MapCopy | null> => ({
  queryKey: cacheKeys.venue(locationId, 'held', 'map'),
  queryFn: () => (hasServer ? copies.readMapCopy(locationId) : null),
  staleTime: Infinity,
});

export const heldNews = (locationId: string): UseQueryOptions<copies.NewsCopy | null> => ({
  queryKey: cacheKeys.venue(locationId, 'held', 'news'),
  queryFn: () => (hasServer ? copies.readNewsCopy(locationId) : null),
  staleTime: Infinity,
});

function hold<T>({ queryKey }: UseQueryOptions<T>, content: T): void {
  // A slow read of the stored copy must not land on top of newer content.
  void queries.cancelQueries({ queryKey });
  queries.setQueryData(queryKey, content);
}

/** Map and news ask together, and so share one call. */
function checkStatus(locationId: string): Promise<VenueStatus> {
  const token = tokenFor(locationId);
  return queries.fetchQuery({
    // With the token in the key, a new session never joins a call made without it.
    queryKey: [...cacheKeys.venue(locationId, 'live', 'status'), token],
    queryFn: async ({ signal }) => valueOf(await fetchStatus(locationId, { token, signal })),
  });
}

/** The user has been told of these, and packing them again at each check would be in vain. */
const unkept = new WeakSet<VenueMap>();
const toldOfUnkeptNews = new Set<string>();

async function ensureNewsKept(locationId: string): Promise<void> {
  const copy = queries.getQueryData<copies.NewsCopy>(heldNews(locationId).queryKey);
  if (!copy || (await copies.keepNews(locationId, copy))) return;
  if (!toldOfUnkeptNews.has(locationId)) notify(translator.t('venues.newsNotKept'));
  toldOfUnkeptNews.add(locationId);
}

/** Also brings back a copy that was evicted while its map stayed in memory. */
async function ensureMapKept(copy: copies.MapCopy): Promise<void> {
  if (unkept.has(copy.map)) return;
  const { id } = copy.map.location;
  if (!(await copies.keepMap(copy))) {
    unkept.add(copy.map);
    notify(translator.t('venues.mapNotKept'));
  } else if (await copies.lacksNews(id)) {
    // News that came first had no map to be kept beside.
    await ensureNewsKept(id);
  }
}

/** The pages of a download that failed stay in memory for a while, and the next try carries on. */
async function download(status: VenueStatus, signal: AbortSignal): Promise<copies.MapCopy> {
  const { id } = status.location;
  const queryKey = cacheKeys.venue(id, 'held', 'pages');
  const soFar = queries.setQueryData<Download>(queryKey, (earlier = {}) => earlier)!;
  const copy = valueOf(
    await downloadMap(status, soFar, { token: tokenFor(id), signal }, (fraction) =>
      useDownloadStore.setState({ percent: Math.round(fraction * 100) }),
    ),
  );
  queries.removeQueries({ queryKey });
  return copy;
}

async function renewMap(locationId: string, signal: AbortSignal): Promise<null> {
  useDownloadStore.setState({ percent: 0 });
  void copies.touchCopy(locationId);
  const [status, held] = await Promise.all([
    checkStatus(locationId),
    queries.ensureQueryData(heldMap(locationId)),
  ]);
  if (signal.aborted) return null;

  const current =
    held?.revision === status.revision
      ? { ...held, updatedAt: Date.now() }
      : await download(status, signal);
  if (signal.aborted) return null;

  noteRestricted(locationId, current.map.location.restricted);
  hold(heldMap(locationId), current);
  void ensureMapKept(current);
  return null;
}

async function renewNews(locationId: string, signal: AbortSignal): Promise<LiveNews['ids'] | null> {
  const caller = { token: tokenFor(locationId), signal };
  const { items, ids } = valueOf(await fetchNews(await checkStatus(locationId), caller));
  if (signal.aborted) return null;
  const copy = { items, updatedAt: Date.now() };
  hold(heldNews(locationId), copy);
  void ensureNewsKept(locationId);
  return ids;
}

async function openSampleMap(locationId: string): Promise<null> {
  const map = sampleVenue();
  if (map.location.id !== locationId) throw new Failure('gone');
  hold(heldMap(locationId), { map, revision: 'bundled', updatedAt: Date.now() });
  return null;
}

async function openSampleNews(locationId: string): Promise<LiveNews['ids']> {
  const { items, ids } = sampleNews();
  hold(heldNews(locationId), { items, updatedAt: Date.now() });
  return ids;
}

function actOnRefusal(locationId: string, error: unknown, sentToken: string | undefined): void {
  const kind = failureKind(error);
  const signedInSince = ![sentToken, undefined].includes(tokenFor(locationId));
  if (kind === 'denied' && !signedInSince) loseAccess(locationId);
  if (kind !== 'gone') return;
  // A dead link must not take over the next launch.
  if (pendingLink()?.locationId === locationId) setPendingLink(null);
  if (!hasServer) return;
  hold(heldMap(locationId), null);
  hold(heldNews(locationId), null);
  forgetContent(locationId);
  noteRestricted(locationId, false);
  // The guard learns why it has no map from the map's own request.
  void queries.invalidateQueries(liveMap(locationId), { cancelRefetch: false });
}

/**
 * The picker's list hints that a kept location was deleted or restricted, which would otherwise go
 * unnoticed until it is opened. Only the status call's answer removes a copy.
 */
export async function checkCopiesAgainst(listings: VenueListing[]): Promise<void> {
  for (const { id, restricted } of await copies.listCopies()) {
    if (listings.some((row) => row.id === id && row.restricted === restricted)) continue;
    const token = tokenFor(id);
    await checkStatus(id).catch((error: unknown) => actOnRefusal(id, error, token));
  }
}

function live<T>(
  name: string,
  renew: (locationId: string, signal: AbortSignal) => Promise<T | null>,
): (locationId: string) => UseQueryOptions<T | null> {
  return (locationId) => ({
    queryKey: cacheKeys.venue(locationId, 'live', name),
    queryFn: ({ signal }) => {
      const token = tokenFor(locationId);
      return renew(locationId, signal).catch((error: unknown) => {
        if (!signal.aborted) actOnRefusal(locationId, error, token);
        throw error;
      });
    },
    // A query with no data forgets its error while it tries again, and the badge would blink.
    initialData: null,
  });
}

export const liveMap = live('map', hasServer ? renewMap : openSampleMap);
/** Its data is the ids of the news that the server last listed. */
export const liveNews = live('news', hasServer ? renewNews : openSampleNews);

/** Asks the server again about the open location. A download under way carries on. */
export async function refreshVenue(locationId: string): Promise<void> {
  await Promise.all([
    queries.refetchQueries(liveMap(locationId), { cancelRefetch: false }),
    queries.refetchQueries(liveNews(locationId)),
  ]);
}
