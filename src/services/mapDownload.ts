import { VENUE_LIMITS } from '@/constants/limits';
import { keptPoint } from '@/features/offline-copy/packLists';
import { LIST_NAMES } from '@/features/venue-file/problem';
import { mapErrors } from '@/features/venue-file/readVenue';
import { lenientVenueSchema } from '@/features/venue-file/schema';
import { sizeErrors } from '@/features/venue-file/sizeErrors';
import type { Caller, Reading, Row } from '@/lib/database';
import { attempt, Failure, valueOf } from '@/lib/failures';
import type { Outcome } from '@/types/outcome';
import type { Point, VenueFile, VenueMap } from '@/types/venue';

import type { MapCopy } from './snapshotService';
import { fetchStatus, type VenueStatus } from './venueService';
import { readList, TABLES } from './venueTables';

/** A download starts again when a publish overtakes it. */
const MAX_STARTS = 3;

const MAP_LISTS = LIST_NAMES.filter((list) => list !== 'newsItems');

type MapList = (typeof MAP_LISTS)[number];
type Readings = Record<MapList, Reading<unknown>>;

/** What has arrived of one revision. It starts empty, and `downloadMap` fills it in. */
export interface Download {
  revision?: string;
  readings?: Readings;
}

const eachList = <T>(value: (list: MapList) => T): Record<MapList, T> =>
  Object.fromEntries(MAP_LISTS.map((list) => [list, value(list)])) as Record<MapList, T>;

function validated(part: MapList | 'location', data: unknown): object {
  if (sizeErrors({ [part]: data }).length > 0) throw new Failure('tooLarge');
  const parsed = lenientVenueSchema.shape[part].safeParse(data);
  if (!parsed.success) throw new Failure('invalid');
  return parsed.data;
}

/** Pages are validated as they come, because a whole campus at once would freeze the open map. */
function readPage(list: MapList, rows: Row[]): unknown[] {
  if (list === 'mapLayers') {
    const layers = Object.fromEntries(rows.map(({ id, geojson }) => [id, geojson]));
    return Object.entries(validated(list, layers));
  }
  if (list !== 'spaces' && list !== 'graphNodes') return validated(list, rows) as unknown[];
  for (const row of rows) row.point = { lat: row.lat, lon: row.lon };
  const items = validated(list, rows) as { point: Point }[];
  // A route begun on the download must be the same route when it is resumed on the copy.
  for (const item of items) item.point = keptPoint(item.point);
  return items;
}

function fractionRead(readings: Readings): number {
  const pages = (rows: (reading: Reading<unknown>) => number): number =>
    MAP_LISTS.reduce((sum, list) => sum + rows(readings[list]) / TABLES[list].pageRows, 0);
  return Math.min(1, pages(({ items }) => items.length) / pages(({ wanted }) => wanted));
}

/** Reads the lists side by side. The first failure stops the others. */
async function readLists(
  locationId: string,
  readings: Readings,
  { token, signal }: Caller,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const lists = new AbortController();
  signal?.addEventListener('abort', () => lists.abort());
  const reads = MAP_LISTS.map((list) =>
    readList(list, locationId, readings[list], { token, signal: lists.signal }, (rows) => {
      onProgress(fractionRead(readings));
      return readPage(list, rows);
    }).then(() => onProgress(fractionRead(readings))),
  );
  await Promise.all(reads).finally(() => lists.abort());
}

function assembleMap(location: Row, readings: Readings): VenueMap {
  const venue = {
    formatVersion: 1,
    location: validated('location', location),
    ...eachList((list) => readings[list].items),
    mapLayers: Object.fromEntries(readings.mapLayers.items as [string, unknown][]),
    newsItems: [],
  } as VenueFile;
  if (mapErrors(venue).length > 0) throw new Failure('invalid');
  return venue;
}

/** A whole map of one revision, or a failure: never a part or a mixture. */
export function downloadMap(
  firstStatus: VenueStatus,
  download: Download,
  caller: Caller,
  onProgress: (fraction: number) => void,
): Promise<Outcome<MapCopy, Failure>> {
  return attempt(async () => {
    let status = firstStatus;
    for (let start = 0; start < MAX_STARTS; start++) {
      const { location, counts, revision } = status;
      if (MAP_LISTS.some((list) => counts[list] > VENUE_LIMITS[list])) {
        throw new Failure('tooLarge');
      }
      // A revision never comes back, so pages read while it stood all belong together.
      if (download.revision !== revision) download.readings = undefined;
      download.revision = revision;
      const readings = (download.readings ??= eachList((list) => ({
        wanted: counts[list],
        items: [],
      })));

      await readLists(location.id, readings, caller, onProgress);
      status = valueOf(await fetchStatus(location.id, caller));
      if (status.revision !== revision) continue;
      download.readings = undefined;
      if (MAP_LISTS.some((list) => readings[list].items.length !== counts[list])) break;
      return { map: assembleMap(location, readings), revision, updatedAt: Date.now() };
    }
    throw new Failure('server');
  });
}
