import { metresBetween } from '@/features/geometry/plane';
import { groupBy, spacesByFloor } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Endpoint, FloorPoint } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { locateEndpoint, sameSpace, spaceEndpoint } from './endpoints';
import type { Trip } from './journeySchema';

/** A landmark is noticed from this many times as far away as a door. */
const LANDMARK_REACH = 3;

const entrances = perVenue((map) => map.spaces.filter((space) => space.isEntrance));

export const otherThan = (spaces: Space[], place: Endpoint | null): Space[] =>
  spaces.filter((space) => !sameSpace(spaceEndpoint(space), place));

/** The entrances that are landmarks come first, then those nearest to the destination. */
export function entrancesFor(map: VenueMap, destination: Endpoint | null): Space[] {
  const goal = destination && locateEndpoint(map, destination);
  const away = (space: Space): number => (goal ? metresBetween(space.point, goal.point) : 0);
  return otherThan(entrances(map), destination).sort(
    (a, b) => Number(b.isLandmark) - Number(a.isLandmark) || away(a) - away(b),
  );
}

/** Where the current step begins, or the destination after the last. */
export function lastSeenAt(map: VenueMap, { from, to, progress }: Trip): FloorPoint | null {
  if (!progress) return locateEndpoint(map, from);
  return locateEndpoint(map, progress.reached ? { kind: 'spot', ...progress.reached } : to);
}

/** What a lost visitor may have in sight. One "Shop" of many tells nothing, so it is left out. */
export function sightsAround(
  map: VenueMap,
  { floorId, point }: FloorPoint,
  destination: Endpoint | null,
): Space[] {
  const alike = groupBy(spacesByFloor(map).get(floorId) ?? [], ({ code, name }) => code ?? name);
  const away = (space: Space): number =>
    metresBetween(space.point, point) / (space.isLandmark ? LANDMARK_REACH : 1);
  const telling = [...alike.values()].flatMap((spaces) => (spaces.length === 1 ? spaces : []));
  return otherThan(telling, destination).sort((a, b) => away(a) - away(b));
}
