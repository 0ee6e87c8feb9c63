import * as z from 'zod/mini';

import { SHAPE_KINDS, type MapLayer, type Ring } from '@/types/venue';

import { id, listOf, mismatch, numberIn, oneOf, optional, required, type Kind } from './fields';
import { isRecord } from './problem';

const latitude = numberIn(-90, 90, 'a latitude');
const longitude = numberIn(-180, 180, 'a longitude');

export const point = z.object({ lat: required(latitude), lon: required(longitude) });

/** Drops the height, which GIS tools often export. */
function readCorner(corner: unknown): Ring[number] | undefined {
  if (!Array.isArray(corner)) return undefined;
  const lon = longitude.read(corner[0]);
  const lat = latitude.read(corner[1]);
  return lon === undefined || lat === undefined ? undefined : [lon, lat];
}

/** Closes a ring that was left open. */
const ring: Kind<Ring> = {
  expected: 'a ring of three or more [longitude, latitude] coordinates',
  read(value) {
    if (!Array.isArray(value)) return undefined;
    const corners = value.map(readCorner);
    if (!corners.every((corner) => corner !== undefined)) return undefined;
    const first = corners[0];
    const last = corners[corners.length - 1];
    if (first && last && (first[0] !== last[0] || first[1] !== last[1])) corners.push(first);
    return corners.length > 3 ? corners : undefined;
  },
  fault(value) {
    const corners: unknown[] = Array.isArray(value) ? value : [];
    const at = corners.findIndex((corner) => !readCorner(corner));
    if (at < 0) return undefined;
    return `corner ${at + 1} ${mismatch(corners[at], '[longitude, latitude] in degrees')}`;
  },
};

const polygon = z.array(required(ring)).check(z.minLength(1, 'is empty; expected an outer ring'));

const geometryType = oneOf(['Polygon', 'MultiPolygon']);

const geometry = z.pipe(
  z.transform((value: unknown): unknown =>
    isRecord(value) ? { ...value, type: geometryType.read(value.type) } : value,
  ),
  z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
    ],
    'must be Polygon or MultiPolygon',
  ),
);

const mapLayer: z.ZodMiniType<MapLayer> = z.object({
  type: required(oneOf(['FeatureCollection'] as const)),
  features: listOf(
    z.object({
      type: required(oneOf(['Feature'] as const)),
      properties: z.object({ kind: required(oneOf(SHAPE_KINDS)), spaceId: optional(id, null) }),
      geometry,
    }),
  ),
});

/** Read through a Map, because z.record would drop a layer named `__proto__`. */
export const mapLayers = z.pipe(
  z.pipe(
    z.transform((value: unknown): unknown =>
      isRecord(value) ? new Map(Object.entries(value)) : (value ?? new Map()),
    ),
    z.map(required(id), mapLayer),
  ),
  z.transform((layers) => Object.fromEntries(layers)),
);
