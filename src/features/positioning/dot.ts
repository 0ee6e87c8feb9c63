import { metresBetween } from '@/features/geometry/plane';
import { floorsById } from '@/features/venue-index/lookups';
import type { FloorPoint } from '@/types/route';
import type { Outcome } from '@/types/outcome';
import type { Point, VenueMap } from '@/types/venue';

import { isNearFloor } from './floorExtent';

export const WORST_ACCURACY_M = 15;
export const FIX_LIFE_MS = 30_000;
export const STATED_FLOOR_LIFE_MS = 10 * 60_000;
const JITTER_M = 5;

/** What the device reports. It has no floor. */
export interface Fix {
  point: Point;
  accuracyM: number | null;
  at: number;
}

export interface StatedFloor {
  locationId: string;
  floorId: string;
  at: number;
}

export interface Evidence {
  fix: Fix | null;
  statedFloor: StatedFloor | null;
}

export type Dot = FloorPoint & { accuracyM: number };
export type NoDot = 'noFloor' | 'noFix' | 'vague' | 'elsewhere';

/** A time far in the future means that the clock was changed, so it is not trusted either. */
export const isFresh = (at: number, lifeMs: number, now: number): boolean =>
  Math.abs(now - at) < lifeMs;

export function knownFloorId(
  map: VenueMap,
  stated: StatedFloor | null,
  now: number,
): string | null {
  if (map.floors.length === 1) return map.floors[0]!.id;
  const holds =
    stated?.locationId === map.location.id &&
    isFresh(stated.at, STATED_FLOOR_LIFE_MS, now) &&
    floorsById(map).has(stated.floorId);
  return holds ? stated.floorId : null;
}

/** The dot, or the first reason why there is none. */
export function placeDot(map: VenueMap, evidence: Evidence, now: number): Outcome<Dot, NoDot> {
  const floorId = knownFloorId(map, evidence.statedFloor, now);
  if (floorId === null) return { ok: false, failure: 'noFloor' };
  const { fix } = evidence;
  if (!fix || !isFresh(fix.at, FIX_LIFE_MS, now)) return { ok: false, failure: 'noFix' };
  // Devices report an unknown accuracy as null, zero or a negative number.
  const accuracyM = fix.accuracyM ?? 0;
  if (!(accuracyM > 0 && accuracyM <= WORST_ACCURACY_M)) return { ok: false, failure: 'vague' };
  if (!isNearFloor(map, floorId, fix.point)) return { ok: false, failure: 'elsewhere' };
  return { ok: true, value: { floorId, point: fix.point, accuracyM } };
}

/** Ignores jitter, so that routes and nearest-first lists hold still while the visitor does. */
export function steadyPoint(previous: Point | null, next: Point): Point {
  return previous && metresBetween(previous, next) < JITTER_M ? previous : next;
}
