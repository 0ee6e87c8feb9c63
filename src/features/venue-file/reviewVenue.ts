import { webLink } from '@/features/contact/contactLinks';
import { floorsByBuilding, floorsById, groupBy } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

import { graphWarnings } from './graphWarnings';
import { levelMismatches } from './levels';
import { problemWith, quote, type Problem } from './problem';

function missingLayers(map: VenueMap): Problem[] {
  const layers = new Set(Object.keys(map.mapLayers));
  return map.floors
    .filter(({ mapLayerRef }) => !layers.has(mapLayerRef))
    .map(({ id, mapLayerRef }) =>
      problemWith('floors', id, `map layer ${quote(mapLayerRef)} is missing, so it has no plan`),
    );
}

const emptyBuildings = (map: VenueMap): Problem[] =>
  map.buildings
    .filter(({ id }) => !floorsByBuilding(map).has(id))
    .map(({ id }) => problemWith('buildings', id, 'has no floors'));

/** Two buildings may each have a room 101: results name the building. */
function repeatedCodes(map: VenueMap): Problem[] {
  const doors = groupBy(
    map.spaces.filter(({ code }) => code),
    ({ floorId, code }) =>
      JSON.stringify([floorsById(map).get(floorId)?.buildingId, code?.toLowerCase()]),
  );
  return [...doors.values()].flatMap(([first, ...others]) =>
    others.map(({ id, code }) =>
      problemWith(
        'spaces',
        id,
        `door code ${quote(code)} is repeated: space ${quote(first?.id)} has it too`,
      ),
    ),
  );
}

const needlessCrossFloor = (map: VenueMap): Problem[] =>
  levelMismatches(map).map(({ edge, from }) =>
    problemWith('graphEdges', edge.id, `is crossFloor but stays on ${quote(from.label)}`),
  );

const unopenableLinks = (map: VenueMap): Problem[] =>
  map.spaces.flatMap(({ id, profile }) =>
    (profile?.links ?? [])
      .filter(({ url }) => !webLink(url))
      .map(({ url }) =>
        problemWith(
          'spaces',
          id,
          `link ${quote(url)} will not open: it must start with https:// or http://`,
        ),
      ),
  );

/** What is allowed in a valid location, but is probably a mistake. */
export function reviewVenue(map: VenueMap): Problem[] {
  return [
    missingLayers,
    emptyBuildings,
    graphWarnings,
    needlessCrossFloor,
    repeatedCodes,
    unopenableLinks,
  ].flatMap((review) => review(map));
}
