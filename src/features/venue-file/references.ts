import {
  buildingsById,
  byId,
  categoriesById,
  floorsById,
  floorsByBuilding,
  spacesById,
} from '@/features/venue-index/lookups';
import type { VenueFile } from '@/types/venue';

import { nodesById } from './levels';
import { problemWith, quote, type ListName, type Problem } from './problem';

const dangling = (list: ListName, id: string, field: string, target: string): Problem =>
  problemWith(list, id, `${field} ${quote(target)} does not exist`);

function repeatedIds(
  list: ListName,
  items: { id: string }[],
  index: Map<string, unknown>,
): Problem[] {
  if (index.size === items.length) return [];
  const repeated = new Set(items.filter((item) => index.get(item.id) !== item).map(({ id }) => id));
  return Array.from(repeated, (id) => problemWith(list, id, `id is repeated in ${list}`));
}

function danglingIn<K extends string>(
  list: ListName,
  items: ({ id: string } & Record<NoInfer<K>, string | null>)[],
  field: K,
  targets: Map<string, unknown>,
): Problem[] {
  const problems: Problem[] = [];
  for (const item of items) {
    const target: string | null = item[field];
    if (target !== null && !targets.has(target))
      problems.push(dangling(list, item.id, field, target));
  }
  return problems;
}

function defaultBuildingErrors(venue: VenueFile): Problem[] {
  const id = venue.location.defaultBuildingId;
  const exists = buildingsById(venue).has(id);
  if (exists && floorsByBuilding(venue).has(id)) return [];
  const cause = exists ? 'has no floors' : 'does not exist';
  return [{ item: 'location', message: `defaultBuildingId ${quote(id)} ${cause}` }];
}

/** Repeated and dangling ids that leave the map or the graph unusable. */
export function structureErrors(venue: VenueFile): Problem[] {
  const nodes = nodesById(venue);
  return [
    repeatedIds('categories', venue.categories, categoriesById(venue)),
    repeatedIds('buildings', venue.buildings, buildingsById(venue)),
    repeatedIds('floors', venue.floors, floorsById(venue)),
    repeatedIds('spaces', venue.spaces, spacesById(venue)),
    repeatedIds('graphNodes', venue.graphNodes, nodes),
    repeatedIds('graphEdges', venue.graphEdges, byId(venue.graphEdges)),
    repeatedIds('newsItems', venue.newsItems, byId(venue.newsItems)),
    danglingIn('floors', venue.floors, 'buildingId', buildingsById(venue)),
    defaultBuildingErrors(venue),
    danglingIn('spaces', venue.spaces, 'floorId', floorsById(venue)),
    danglingIn('spaces', venue.spaces, 'categoryId', categoriesById(venue)),
    danglingIn('graphNodes', venue.graphNodes, 'floorId', floorsById(venue)),
    danglingIn('graphNodes', venue.graphNodes, 'spaceId', spacesById(venue)),
    danglingIn('graphEdges', venue.graphEdges, 'from', nodes),
    danglingIn('graphEdges', venue.graphEdges, 'to', nodes),
  ].flat();
}

/** Dangling ids in plans and news. The app does without such a link, so only files fail on them. */
export function looseEnds(venue: VenueFile): Problem[] {
  const spaces = spacesById(venue);
  return [
    Object.entries(venue.mapLayers).flatMap(([ref, { features }]) =>
      features.flatMap(({ properties: { spaceId } }, index) =>
        spaceId && !spaces.has(spaceId)
          ? [dangling('mapLayers', ref, `features[${index}].properties.spaceId`, spaceId)]
          : [],
      ),
    ),
    danglingIn('newsItems', venue.newsItems, 'categoryId', categoriesById(venue)),
    danglingIn('newsItems', venue.newsItems, 'spaceId', spaces),
  ].flat();
}
