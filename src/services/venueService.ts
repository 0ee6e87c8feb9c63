import * as z from 'zod/mini';

import { VENUE_LIMITS } from '@/constants/limits';
import { readListings, readVenue } from '@/features/venue-file/readVenue';
import { backend } from '@/lib/backend';
import { readPages, send, type Caller, type Row } from '@/lib/database';
import { attempt, Failure } from '@/lib/failures';
import type { Outcome } from '@/types/outcome';
import type { VenueListing, VenueMap } from '@/types/venue';

import type { MapCopy } from './snapshotService';
import { readList, TABLES, type ListName } from './venueTables';

const MAX_LISTINGS = 20_000;
/** A download starts again when a publish overtakes it. */
const MAX_DOWNLOADS = 3;

const LISTS = Object.keys(TABLES) as ListName[];
const MAP_LISTS = LISTS.filter((list) => list !== 'newsItems');

type MapRows = Record<(typeof MAP_LISTS)[number], Row[]>;

const statusSchema = z.union([
  z.object({ state: z.literal('gone') }),
  z.object({
    state: z.literal('ok'),
    revision: z.string(),
    location: z.looseObject({ id: z.string(), restricted: z.boolean() }),
    counts: z.record(z.enum(LISTS), z.int()),
  }),
]);

export type VenueStatus = Extract<z.infer<typeof statusSchema>, { state: 'ok' }>;

async function readStatus(locationId: string, caller: Caller): Promise<VenueStatus> {
  const request = backend().rpc('location_status', { location_id: locationId });
  const status = statusSchema.parse(await send(request, caller));
  if (status.state === 'gone') throw new Failure('gone');
  return status;
}

export function fetchStatus(
  locationId: string,
  caller: Caller,
): Promise<Outcome<VenueStatus, Failure>> {
  return attempt(() => readStatus(locationId, caller));
}

/** The picker's rows. They are public, so no token is sent and a bad one cannot affect them. */
export function fetchListings(signal?: AbortSignal): Promise<Outcome<VenueListing[], Failure>> {
  return attempt(async () => {
    const rows = await readPages(
      (last) => {
        const all = backend().from('locations').select('id,name,type,city,restricted');
        return (last ? all.gt('id', last.id) : all).order('id').limit(1000);
      },
      MAX_LISTINGS + 1,
      { signal },
    );
    if (rows.length > MAX_LISTINGS) throw new Failure('tooLarge');
    return readListings(rows);
  });
}

/** Reads the lists side by side. The first failure stops the others. */
async function readMapRows(
  { location, counts }: VenueStatus,
  { token, signal }: Caller,
  onProgress: (fraction: number) => void,
): Promise<MapRows> {
  const pages = MAP_LISTS.reduce((sum, list) => sum + counts[list] / TABLES[list].pageRows, 0);
  let pagesRead = 0;
  const lists = new AbortController();
  signal?.addEventListener('abort', () => lists.abort());
  const caller = { token, signal: lists.signal };
  const reads = MAP_LISTS.map(async (list) => [
    list,
    await readList(list, location.id, counts[list], caller, (rows) => {
      pagesRead += rows / TABLES[list].pageRows;
      onProgress(Math.min(1, pagesRead / pages));
    }),
  ]);
  return Object.fromEntries(await Promise.all(reads).finally(() => lists.abort())) as MapRows;
}

function assembleMap(location: Row, rows: MapRows): VenueMap {
  for (const row of rows.spaces.concat(rows.graphNodes)) row.point = { lat: row.lat, lon: row.lon };
  const mapLayers = Object.fromEntries(rows.mapLayers.map(({ id, geojson }) => [id, geojson]));
  const read = readVenue({ formatVersion: 1, location, ...rows, mapLayers }, { lenient: true });
  if (read.ok) return read.value.venue;
  throw new Failure(read.failure.some(({ tooLarge }) => tooLarge) ? 'tooLarge' : 'invalid');
}

/** A whole map of one revision, or a failure: never a part or a mixture. */
export function downloadMap(
  firstStatus: VenueStatus,
  caller: Caller,
  onProgress: (fraction: number) => void = () => {},
): Promise<Outcome<MapCopy, Failure>> {
  return attempt(async () => {
    let status = firstStatus;
    for (let download = 0; download < MAX_DOWNLOADS; download++) {
      const { location, counts, revision } = status;
      if (MAP_LISTS.some((list) => counts[list] > VENUE_LIMITS[list]))
        throw new Failure('tooLarge');
      const rows = await readMapRows(status, caller, onProgress);
      status = await readStatus(location.id, caller);
      if (status.revision !== revision) continue;
      if (MAP_LISTS.some((list) => rows[list].length !== counts[list])) break;
      return { map: assembleMap(location, rows), revision, updatedAt: Date.now() };
    }
    throw new Failure('server');
  });
}
