import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { runsOf } from '@/features/offline-copy/columns';
import { packMap, unpackMap } from '@/features/offline-copy/packMap';
import { squeeze, unsqueeze } from '@/lib/squeeze';
import type { NewsItem, VenueListing, VenueMap } from '@/types/venue';

import * as shelf from './snapshotShelf';

const NEWS_PER_SLICE = 50;

export interface MapCopy {
  map: VenueMap;
  revision: string;
  /** When the server last confirmed it, in epoch milliseconds. */
  updatedAt: number;
}

export interface NewsCopy {
  items: NewsItem[];
  updatedAt: number;
}

const inTurn = pLimit(1);

/** Storage may fail at any time, and the app carries on without it. */
function onShelf<T>(fallback: T, job: () => Promise<T>): Promise<T> {
  return inTurn(job).catch(() => fallback);
}

/** Sweeps before `write`, to free what a killed app left, and after, whichever copy is spare. */
async function replacing(write: () => Promise<void>): Promise<true> {
  await shelf.sweep();
  await write().finally(shelf.sweep);
  return true;
}

/** The locations that open offline. */
export function listCopies(): Promise<VenueListing[]> {
  return onShelf([], async () => (await shelf.readRecords()).map(({ listing }) => listing));
}

export function readMapCopy(locationId: string): Promise<MapCopy | null> {
  return onShelf(null, async () => {
    const record = await shelf.readRecord(locationId);
    if (!record) return null;
    const text = await shelf.readPart(record.listing, record.map);
    if (text === null) {
      await shelf.removeRecord(locationId);
      return null;
    }
    // It was validated before it was stored, and the checksum shows that it has not changed.
    const map = unpackMap(unsqueeze(text));
    return { map, revision: record.revision, updatedAt: record.map.updatedAt };
  });
}

export function readNewsCopy(locationId: string): Promise<NewsCopy | null> {
  return onShelf(null, async () => {
    const record = await shelf.readRecord(locationId);
    if (!record?.news) return null;
    const text = await shelf.readPart(record.listing, record.news);
    if (text === null) return null;
    const items = unsqueeze(text).flatMap((read) => read() as NewsItem[]);
    return { items, updatedAt: record.news.updatedAt };
  });
}

export function lacksNews(locationId: string): Promise<boolean> {
  return onShelf(false, async () => (await shelf.readRecord(locationId))?.news === null);
}

/** False when it could not be kept; an earlier copy then stays as it was. */
export function keepMap({ map, revision, updatedAt }: MapCopy): Promise<boolean> {
  return onShelf(false, async () => {
    const listing = map.location;
    const earlier = await shelf.readRecord(listing.id);
    if (earlier?.revision === revision) {
      await shelf.writeRecord({ ...earlier, map: { ...earlier.map, updatedAt } });
      return true;
    }
    const text = await squeeze(packMap(map));
    if (!shelf.couldFit(text, earlier)) return false;
    return replacing(async () =>
      shelf.writeRecord({
        formatVersion: 1,
        listing,
        revision,
        usedAt: Date.now(),
        map: await shelf.writePart(listing, text, updatedAt),
        // Open and restricted chunks lie in different places.
        news: earlier?.listing.restricted === listing.restricted ? earlier.news : null,
      }),
    );
  });
}

/** News is kept only beside a map. False when there is one and the news could not be kept. */
export function keepNews(locationId: string, { items, updatedAt }: NewsCopy): Promise<boolean> {
  return onShelf(false, async () => {
    const record = await shelf.readRecord(locationId);
    if (!record) return true;
    const { listing, news } = record;
    const text = await squeeze(runsOf(items, NEWS_PER_SLICE));
    if (news && (await shelf.readPart(listing, news)) === text) {
      await shelf.writeRecord({ ...record, news: { ...news, updatedAt } });
      return true;
    }
    if (!shelf.couldFit(text, record)) return false;
    return replacing(async () =>
      shelf.writeRecord({ ...record, news: await shelf.writePart(listing, text, updatedAt) }),
    );
  });
}

/** Notes that the location is in use, which puts it last in line for eviction. */
export function touchCopy(locationId: string): Promise<void> {
  return onShelf(undefined, async () => {
    const record = await shelf.readRecord(locationId);
    if (record) await shelf.writeRecord({ ...record, usedAt: Date.now() });
  });
}

export function removeCopy(locationId: string): Promise<void> {
  return onShelf(undefined, () => shelf.removeRecord(locationId));
}

/** Stores the user's own data. It cannot be fetched again, so offline copies give way to it. */
export async function writeOverCopies(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await inTurn(async () => {
      await shelf.sweep();
      await shelf.writeMakingRoom(AsyncStorage, key, text);
    });
  }
}
