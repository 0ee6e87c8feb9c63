import * as z from 'zod/mini';

import type { NewsItem } from '@/types/venue';

import { createDeviceStore } from './deviceStore';

/** Counted over all locations. */
export const MOST_SAVED = 500;
/** More than a row shows, and little enough that a full list always fits its store. */
const KEPT_TITLE_LENGTH = 300;

const entrySchema = z.object({
  newsId: z.string(),
  locationId: z.string(),
  title: z.string(),
  savedAt: z.iso.datetime(),
});

export type SavedNews = z.infer<typeof entrySchema>;

/** Entries are in the order they were saved, newest first, whatever the clock said. */
export const useReadingListStore = createDeviceStore<{ entries: SavedNews[] }>(
  'readingList',
  z.object({ entries: z.array(entrySchema) }),
  () => ({ entries: [] }),
);

export function isEntryFor(locationId: string, newsId: string): (entry: SavedNews) => boolean {
  return (entry) => entry.newsId === newsId && entry.locationId === locationId;
}

/** False, with nothing changed, when the list is full and `dropOldest` is not set. */
export function saveNews(locationId: string, item: NewsItem, dropOldest = false): boolean {
  const { entries } = useReadingListStore.getState();
  if (entries.some(isEntryFor(locationId, item.id))) return true;
  if (entries.length >= MOST_SAVED && !dropOldest) return false;
  const title = item.title.slice(0, KEPT_TITLE_LENGTH);
  const entry = { newsId: item.id, locationId, title, savedAt: new Date().toISOString() };
  useReadingListStore.setState({ entries: [entry, ...entries].slice(0, MOST_SAVED) });
  return true;
}

export function unsaveNews(locationId: string, newsId: string): void {
  const unwanted = isEntryFor(locationId, newsId);
  useReadingListStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => !unwanted(entry)),
  }));
}
