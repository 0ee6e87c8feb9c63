import { metresBetween } from '@/features/geometry/plane';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Endpoint } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { locateEndpoint, sameSpace, spaceEndpoint } from './endpoints';

const entrances = perVenue((map) => map.spaces.filter((space) => space.isEntrance));

/** The entrances that are landmarks come first, then those nearest to the destination. */
export function entrancesFor(map: VenueMap, destination: Endpoint | null): Space[] {
  const goal = destination && locateEndpoint(map, destination);
  const away = (space: Space): number => (goal ? metresBetween(space.point, goal.point) : 0);
  return entrances(map)
    .filter((space) => !sameSpace(spaceEndpoint(space), destination))
    .sort((a, b) => Number(b.isLandmark) - Number(a.isLandmark) || away(a) - away(b));
}
