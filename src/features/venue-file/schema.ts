import * as z from 'zod/mini';

import { CATEGORY_KEYS, EDGE_KINDS, NEWS_TYPES, VENUE_TYPES } from '@/types/venue';
import type { NewsItem, Profile, VenueFile } from '@/types/venue';

import {
  flag,
  id,
  listOf,
  numberIn,
  oneOf,
  optional,
  required,
  text,
  texts,
  whole,
} from './fields';
import { mapLayers, point } from './planSchema';
import { hasClearClose, instant, timeUpTo, timeZone, weekday } from './timeFields';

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

const openingSpan = z.pipe(
  z.custom(hasClearClose, 'has a close that could be am or pm; write it as 17:00 or 05:00'),
  z.object({
    day: required(weekday),
    open: required(timeUpTo('23:59')),
    close: required(timeUpTo('24:00')),
  }),
);

const hours = z.pipe(
  listOf(openingSpan),
  z.transform((spans) => (spans.length > 0 ? spans : null)),
);

const note = optional(text, null);

const link = z.object({ label: required(text), url: required(text) });

const profile = z.object({
  hours,
  description: note,
  facilities: required(texts),
  accessibility: note,
  phone: note,
  email: note,
  instructions: note,
  links: listOf(link),
}) satisfies z.ZodMiniType<Profile>;

const space = z.object({
  id: required(id),
  floorId: required(id),
  name: required(text),
  categoryId: optional(id, null),
  landmark: optional(text, null),
  point,
  isLandmark: optional(flag, false),
  profile: z._default(z.nullable(profile), null),
  code: optional(text, null),
  aliases: required(texts),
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

function soundList<T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> {
  return required({
    expected: 'a list',
    read: (rows) => soundRows(item, Array.isArray(rows) ? rows : []),
  });
}

const soundNote = z.catch(note, null);

/** Hours go whole or not at all: with a span missing, an open space would show as closed. */
const soundProfile = z.object({
  hours: z.catch(hours, null),
  description: soundNote,
  facilities: soundList(required(text)),
  accessibility: soundNote,
  phone: soundNote,
  email: soundNote,
  instructions: soundNote,
  links: soundList(link),
}) satisfies z.ZodMiniType<Profile>;

/** The same schema, but a malformed news row or section of a profile costs only itself. */
export const lenientVenueSchema = z.extend(venueSchema, {
  // An old phone may not know a zone that the operator's machine did.
  location: z.extend(location, { timezone: required(text) }),
  spaces: listOf(
    z.extend(space, { profile: z._default(z.catch(z.nullable(soundProfile), null), null) }),
  ),
  newsItems: soundList(newsSchema),
});
