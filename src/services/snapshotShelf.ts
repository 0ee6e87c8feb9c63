/**
 * Where offline copies lie. Content goes into chunks under a new name, and one small record per
 * location is then pointed at them. That last write is the only one that changes what a reader
 * sees, so a copy is replaced whole or not at all. Callers run one operation at a time.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { bstr as checksum } from 'crc-32';
import * as z from 'zod/mini';

import { runsOf } from '@/features/offline-copy/columns';
import { randomId } from '@/lib/randomId';
import { isStorageFull, keysUnder, parseStored, type TextStorage } from '@/lib/storage';
import { restrictedStorage } from '@/lib/vault';
import { VENUE_TYPES, type VenueListing } from '@/types/venue';

const RECORD = 'indoor.copy.';
const CHUNK = 'indoor.chunk.';
/** Far below the 2 MB that Android can read from one row. */
const CHUNK_LENGTH = 256 * 1024;
const MAX_CHUNKS = 100;
/** A browser's 5 MB, less room for settings and saved news. */
const SHELF_LENGTH = 4_900_000;

/** On phones these are one and the same. */
const STORAGES = [...new Set([restrictedStorage, AsyncStorage])];

const partSchema = z.object({
  name: z.string(),
  chunks: z.int().check(z.maximum(MAX_CHUNKS)),
  length: z.int(),
  /** Finds damage before any line is inflated. fflate does not check gzip's own. */
  checksum: z.int(),
  /** When the server last confirmed it. */
  updatedAt: z.int(),
});

const recordSchema = z.object({
  formatVersion: z.literal(1),
  listing: z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(VENUE_TYPES),
    city: z.string(),
    restricted: z.boolean(),
  }),
  revision: z.string(),
  usedAt: z.int(),
  map: partSchema,
  news: z.nullable(partSchema),
});

type Part = z.infer<typeof partSchema>;
type CopyRecord = z.infer<typeof recordSchema>;

const recordKey = (locationId: string): string => RECORD + encodeURIComponent(locationId);
const chunkKeys = ({ name, chunks }: Part): string[] =>
  Array.from({ length: chunks }, (_, index) => `${CHUNK}${name}.${index}`);
const allChunkKeys = ({ map, news }: CopyRecord): string[] =>
  (news ? [map, news] : [map]).flatMap(chunkKeys);
const storageFor = ({ restricted }: VenueListing): TextStorage =>
  restricted ? restrictedStorage : AsyncStorage;

async function recordAt(storage: TextStorage, key: string): Promise<CopyRecord | null> {
  const record = recordSchema.safeParse(parseStored(await storage.getItem(key))).data;
  return record && recordKey(record.listing.id) === key ? record : null;
}

/** Most recently used first. */
async function recordsIn(storage: TextStorage): Promise<CopyRecord[]> {
  const keys = await keysUnder(storage, RECORD);
  const records = await Promise.all(keys.map((key) => recordAt(storage, key)));
  return records.filter((record) => record !== null).sort((a, b) => b.usedAt - a.usedAt);
}

export async function readRecord(locationId: string): Promise<CopyRecord | null> {
  const key = recordKey(locationId);
  const records = await Promise.all(STORAGES.map((storage) => recordAt(storage, key)));
  return records.find(Boolean) ?? null;
}

export async function readRecords(): Promise<CopyRecord[]> {
  return (await Promise.all(STORAGES.map(recordsIn))).flat();
}

/** Removes the chunks that no record points at: those replaced, and those of unfinished writes. */
export async function sweep(): Promise<void> {
  for (const storage of STORAGES) {
    const wanted = new Set((await recordsIn(storage)).flatMap(allChunkKeys));
    for (const key of await keysUnder(storage, CHUNK)) {
      if (!wanted.has(key)) await storage.removeItem(key);
    }
  }
}

export async function removeRecord(locationId: string): Promise<void> {
  for (const storage of STORAGES) await storage.removeItem(recordKey(locationId));
  await sweep();
}

/** False when giving up every other location would not make room beside what `earlier` holds. */
export function couldFit(text: string, earlier: CopyRecord | null): boolean {
  return text.length + (earlier?.map.length ?? 0) + (earlier?.news?.length ?? 0) <= SHELF_LENGTH;
}

/** While `storage` is full, gives up the least recently used location other than `sparedId`. */
export async function writeMakingRoom(
  storage: TextStorage,
  key: string,
  text: string,
  sparedId?: string,
): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    const oldest = (await recordsIn(storage)).findLast(({ listing }) => listing.id !== sparedId);
    if (!oldest) throw error;
    // Not a sweep, which would also take the chunks written so far for the new copy.
    for (const spare of [recordKey(oldest.listing.id), ...allChunkKeys(oldest)]) {
      await storage.removeItem(spare);
    }
    await writeMakingRoom(storage, key, text, sparedId);
  }
}

export async function writeRecord(record: CopyRecord): Promise<void> {
  const { id } = record.listing;
  const storage = storageFor(record.listing);
  await writeMakingRoom(storage, recordKey(id), JSON.stringify(recordSchema.parse(record)), id);
  // A location that became open or restricted has moved.
  for (const other of STORAGES) if (other !== storage) await other.removeItem(recordKey(id));
}

export async function writePart(
  listing: VenueListing,
  text: string,
  updatedAt: number,
): Promise<Part> {
  const chunks = runsOf(text, CHUNK_LENGTH);
  const part = {
    name: randomId(),
    chunks: chunks.length,
    length: text.length,
    checksum: checksum(text),
    updatedAt,
  };
  for (const [index, key] of chunkKeys(part).entries()) {
    await writeMakingRoom(storageFor(listing), key, chunks[index]!, listing.id);
  }
  return part;
}

/** Null when a chunk is missing, changed or unreadable. */
export async function readPart(listing: VenueListing, part: Part): Promise<string | null> {
  const reads = chunkKeys(part).map((key) => storageFor(listing).getItem(key));
  const text = (await Promise.all(reads).catch(() => [])).join('');
  return checksum(text) === part.checksum ? text : null;
}
