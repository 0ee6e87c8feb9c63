import type { TFunction } from 'i18next';

import { compassPoint } from '@/features/geometry/compass';
import { planeAround } from '@/features/geometry/plane';
import { groupBy, spacesByFloor } from '@/features/venue-index/lookups';
import { perFloor } from '@/features/venue-index/perFloor';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Space, VenueMap } from '@/types/venue';

import { floorMiddle, nearestLandmark, nearestLiftAndStairs, type Reference } from './references';

export interface Landmark {
  /** "Café", the location's own wording, or "12 m north of Café". */
  text: string;
  /** The text is only another space's name, so a sentence needs "Near" before it. */
  isName: boolean;
}

function offsetFrom(reference: Reference, space: Space, t: TFunction): string {
  const { x, y } = planeAround(reference.point).project(space.point);
  const metres = Math.round(Math.hypot(x, y));
  if (metres === 0) return t('finder.landmark.beside', { place: reference.name });
  const bearing = (Math.atan2(x, y) * 180) / Math.PI;
  const direction = t(`finder.landmark.compass.${compassPoint(bearing)}`);
  return t('finder.landmark.offset', { metres, direction, place: reference.name });
}

function briefLandmark(map: VenueMap, space: Space, t: TFunction): Landmark | null {
  if (space.landmark) return { text: space.landmark, isName: false };
  const landmark = nearestLandmark(map, space);
  if (landmark) return { text: landmark.name, isName: true };
  const [stop] = nearestLiftAndStairs(map, space, t);
  return stop ? { text: offsetFrom(stop, space, t), isName: false } : null;
}

/** Distance and direction from `count` references, after the location's own wording. */
function measuredLandmark(map: VenueMap, space: Space, count: number, t: TFunction): Landmark {
  const landmark = nearestLandmark(map, space);
  const references: Reference[] = landmark ? [landmark] : [];
  if (references.length < count) references.push(...nearestLiftAndStairs(map, space, t));
  if (references.length < count) references.push(floorMiddle(map, space, t));
  const parts = references.slice(0, count).map((reference) => offsetFrom(reference, space, t));
  if (space.landmark && space.landmark !== landmark?.name) parts.unshift(space.landmark);
  return { text: parts.join(' · '), isName: false };
}

const landmarks = perVenue(() => new Map<Space, Landmark | null>());
const rowOf = ({ name, code, categoryId }: Space): string => `${name}\n${code}\n${categoryId}`;
const twinsOn = perFloor((map, floorId) => groupBy(spacesByFloor(map).get(floorId) ?? [], rowOf));

/** The spaces on this floor, itself included, whose rows differ by their landmark alone. */
export const twinsOf = (map: VenueMap, space: Space): Space[] =>
  twinsOn(map, space.floorId).get(rowOf(space)) ?? [];

/** The briefest text that places a space on its floor and tells it from its twins there. */
export function landmarkOf(map: VenueMap, space: Space, t: TFunction): Landmark | null {
  const known = landmarks(map);
  if (!known.has(space)) {
    const twins = twinsOf(map, space);
    const clashes = (): Space[][] =>
      Array.from(groupBy(twins, (twin) => known.get(twin)?.text).values()).filter(
        (alike) => alike.length > 1,
      );

    for (const twin of twins) known.set(twin, briefLandmark(map, twin, t));
    for (const count of [1, 2]) {
      for (const twin of clashes().flat()) known.set(twin, measuredLandmark(map, twin, count, t));
    }
    for (const alike of clashes()) {
      alike.forEach((twin, index) => {
        const which = t('finder.landmark.numbered', { number: index + 1, total: alike.length });
        known.set(twin, { text: `${known.get(twin)!.text} ${which}`, isName: false });
      });
    }
  }
  return known.get(space) ?? null;
}
