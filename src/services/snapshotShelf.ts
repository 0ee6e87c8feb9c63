/**
 * Where offline copies lie. Content goes into chunks under a new name, and one small record per
 * location is then pointed at them. That last write is the only one that changes what a reader
 * sees, so a copy is replaced whole or not at all. Callers run one operation at a time.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';

import { checksum } from '@/lib/squeeze';
import { isStorageFull, keysUnder, parseStored, type TextStorage } from '@/lib/storage';
import { restrictedStorage } from '@/lib/vault';
import { VENUE_TYPES, type VenueListing } from '@/types/venue';

const RECORD = 'indoor.copy.';
const CHUNK = 'indoor.chunk.';

const partSchema = z.object({
  name: z.string(),
  chunks: z.int(),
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

export type Part = z.infer<typeof partSchema>;
export type CopyRecord = z.infer<typeof recordSchema>;

const recordKey = (locationId: string): string => RECORD + encodeURIComponent(locationId);
const chunkPrefix = (part: Part): string => `${CHUNK}${part.name}.`;
const chunkStorage = ({ restricted }: VenueListing): TextStorage =>
  restricted ? restrictedStorage : AsyncStorage;

async function recordAt(key: string): Promise<CopyRecord | null> {
  const record = recordSchema.safeParse(parseStored(await AsyncStorage.getItem(key))).data;
  return record && recordKey(record.listing.id) === key ? record : null;
}

export function readRecord(locationId: string): Promise<CopyRecord | null> {
  return recordAt(recordKey(locationId));
}

/** Most recently used first. */
export async function readRecords(): Promise<CopyRecord[]> {
  const records = await Promise.all((await keysUnder(AsyncStorage, RECORD)).map(recordAt));
  return records.filter((record) => record !== null).sort((a, b) => b.usedAt - a.usedAt);
}

/** Removes the chunks that no record points at: those replaced, and those of unfinished writes. */
export async function sweep(): Promise<void> {
  const parts = (await readRecords()).flatMap(({ map, news }) => (news ? [map, news] : [map]));
  const wanted = new Set(parts.map(chunkPrefix));
  for (const storage of new Set([AsyncStorage, restrictedStorage])) {
    for (const key of await keysUnder(storage, CHUNK)) {
      if (!wanted.has(key.replace(/\d+$/, ''))) await storage.removeItem(key);
    }
  }
}

export async function removeRecord(locationId: string): Promise<void> {
  await AsyncStorage.removeItem(recordKey(locationId));
  await sweep();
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
    const oldest = (await readRecords()).findLast(
      ({ listing }) => listing.id !== sparedId && chunkStorage(listing) === storage,
    );
    if (!oldest) throw error;
    await removeRecord(oldest.listing.id);
    await writeMakingRoom(storage, key, text, sparedId);
  }
}

export function writeRecord(record: CopyRecord): Promise<void> {
  const { id } = record.listing;
  const text = JSON.stringify(recordSchema.parse(record));
  return writeMakingRoom(AsyncStorage, recordKey(id), text, id);
}

export async function writePart(listing: VenueListing, pieces: string[]): Promise<Part> {
  const part = {
    name: randomUUID(),
    chunks: pieces.length,
    checksum: checksum(pieces),
    updatedAt: Date.now(),
  };
  for (const [index, piece] of pieces.entries()) {
    await writeMakingRoom(chunkStorage(listing), chunkPrefix(part) + index, piece, listing.id);
  }
  return part;
}

/** Null when a chunk is missing or changed. */
export async function readPart(listing: VenueListing, part: Part): Promise<string[] | null> {
  const pieces: string[] = [];
  while (pieces.length < part.chunks) {
    const piece = await chunkStorage(listing).getItem(chunkPrefix(part) + pieces.length);
    if (piece === null) return null;
    pieces.push(piece);
  }
  return checksum(pieces) === part.checksum ? pieces : null;
}
