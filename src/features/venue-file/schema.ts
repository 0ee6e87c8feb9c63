import * as z from 'zod/mini';

import { CATEGORY_KEYS, EDGE_KINDS, NEWS_TYPES, SHAPE_KINDS, VENUE_TYPES } from '@/types/venue';
import type { MapLayer, NewsItem, Profile, VenueFile } from '@/types/venue';

import {
  flag,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  numberIn,
  oneOf,
  optional,
  required,
  ring,
  text,
  timeUpTo,
  timeZone,
  whole,
} from './fields';
import { isRecord } from './problem';

const point = z.object({ lat: required(latitude), lon: required(longitude) });

export const listingSchema = z.object({
  id: required(id),
  name: required(text),
  type: required(oneOf(VENUE_TYPES)),
  city: optional(text, ''),
  restricted: required(flag),
});

const location = z.extend(listingSchema, {
  defaultBuildingId: required(id),
  timezone: required(timeZone),
  attribution: optional(text, null),
});

const category = z.object({
  id: required(id),
  key: required(oneOf(CATEGORY_KEYS)),
  label: required(text),
  icon: optional(text, ''),
  sortOrder: required(whole(numberIn(-(2 ** 31), 2 ** 31 - 1, 'a whole number'))),
});

const building = z.object({ id: required(id), name: required(text) });

const floor = z.object({
  id: required(id),
  buildingId: required(id),
  level: required(numberIn(-1000, 1000)),
  label: required(text),
  mapLayerRef: required(id),
});

const polygon = z.array(required(ring)).check(z.minLength(1, 'is empty; expected an outer ring'));

const mapLayer: z.ZodMiniType<MapLayer> = z.object({
  type: required(oneOf(['FeatureCollection'] as const)),
  features: listOf(
    z.object({
      type: required(oneOf(['Feature'] as const)),
      properties: z.object({ kind: required(oneOf(SHAPE_KINDS)), spaceId: optional(id, null) }),
      geometry: z.discriminatedUnion(
        'type',
        [
          z.object({ type: z.literal('Polygon'), coordinates: polygon }),
          z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
        ],
        'must be Polygon or MultiPolygon',
      ),
    }),
  ),
});

/** Read through a Map, because z.record would drop a layer named `__proto__`. */
const mapLayers = z.pipe(
  z.pipe(
    z.transform((value: unknown): unknown =>
      isRecord(value) ? new Map(Object.entries(value)) : (value ?? new Map()),
    ),
    z.map(z.string(), mapLayer),
  ),
  z.transform((layers) => Object.fromEntries(layers)),
);

const openingSpan = z.object({
  day: required(whole(numberIn(0, 6, 'a day (0 is Sunday)'))),
  open: required(timeUpTo('23:59')),
  close: required(timeUpTo('24:00')),
});

const profile: z.ZodMiniType<Profile | null> = z._default(
  z.nullable(
    z.object({
      hours: z._default(z.nullable(z.array(openingSpan)), null),
      description: optional(text, null),
      facilities: listOf(required(text)),
      accessibility: optional(text, null),
      phone: optional(text, null),
      email: optional(text, null),
      instructions: optional(text, null),
      links: listOf(z.object({ label: required(text), url: required(text) })),
    }),
  ),
  null,
);

const space = z.object({
  id: required(id),
  floorId: required(id),
  name: required(text),
  categoryId: optional(id, null),
  landmark: optional(text, null),
  point,
  isLandmark: optional(flag, false),
  profile,
  code: optional(text, null),
  aliases: listOf(required(text)),
  accessible: optional(flag, null),
  isEntrance: optional(flag, false),
});

const graphNode = z.object({
  id: required(id),
  floorId: required(id),
  point,
  spaceId: optional(id, null),
});

const graphEdge = z.object({
  id: required(id),
  from: required(id),
  to: required(id),
  lengthM: required(numberIn(0, 1_000_000, 'metres')),
  kind: required(oneOf(EDGE_KINDS)),
  accessible: required(flag),
  crossFloor: optional(flag, false),
  oneWay: optional(flag, false),
  closed: optional(flag, false),
});

export const newsSchema: z.ZodMiniType<NewsItem> = z.object({
  id: required(id),
  categoryId: required(id),
  type: required(oneOf(NEWS_TYPES)),
  title: required(text),
  body: optional(text, ''),
  publishedAt: required(instant),
  eventStart: optional(instant, null),
  spaceId: optional(id, null),
  withdrawn: optional(flag, false),
});

export const venueSchema = z.object({
  formatVersion: required<1>({
    expected: '1, the format that this release reads',
    read: (value) => (text.read(value) === '1' ? 1 : undefined),
  }),
  location,
  categories: listOf(category),
  buildings: listOf(building),
  floors: listOf(floor),
  mapLayers,
  spaces: listOf(space),
  graphNodes: listOf(graphNode),
  graphEdges: listOf(graphEdge),
  newsItems: listOf(newsSchema),
}) satisfies z.ZodMiniType<VenueFile>;

export function soundRows<T>(schema: z.ZodMiniType<T>, rows: unknown[]): T[] {
  return rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

/** The same schema, but a malformed profile or news row costs only itself. */
export const lenientVenueSchema = z.extend(venueSchema, {
  spaces: listOf(z.extend(space, { profile: z.catch(profile, null) })),
  newsItems: z.pipe(
    listOf(z.unknown()),
    z.transform((rows) => soundRows(newsSchema, rows)),
  ),
});
