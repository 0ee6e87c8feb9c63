import type { Category, Floor, PlanFeature, Ring, Space, VenueMap } from '@/types/venue';

import { perVenue } from './perVenue';

export function byId<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  const index = new Map<string, T>();
  for (const item of items) index.set(item.id, item);
  return index;
}

export function addToGroup<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export const spacesById = perVenue((map) => byId(map.spaces));
export const floorsById = perVenue((map) => byId(map.floors));
export const buildingsById = perVenue((map) => byId(map.buildings));
export const categoriesById = perVenue((map) => byId(map.categories));
export const spacesByFloor = perVenue((map) => groupBy(map.spaces, (space) => space.floorId));

/** Highest level first, as a floor switcher reads. */
export const floorsByBuilding = perVenue((map) =>
  groupBy(
    [...map.floors].sort((a, b) => b.level - a.level),
    (floor) => floor.buildingId,
  ),
);

/** The categories that hold at least one space, in the location's order. */
export const activeCategories = perVenue((map): Category[] => {
  const used = new Set(map.spaces.map((space) => space.categoryId));
  return map.categories.filter(({ id }) => used.has(id)).sort((a, b) => a.sortOrder - b.sortOrder);
});

/** The floor nearest to level 0; above ground wins a tie. */
export function groundFloor(map: VenueMap, buildingId: string): Floor | undefined {
  return floorsByBuilding(map)
    .get(buildingId)
    ?.reduce((best, floor) => (Math.abs(floor.level) < Math.abs(best.level) ? floor : best));
}

export function planFeatures(map: VenueMap, floor: Floor): PlanFeature[] {
  return map.mapLayers[floor.mapLayerRef]?.features ?? [];
}

export const polygonsOf = ({ geometry }: PlanFeature): Ring[][] =>
  (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).filter(
    (rings) => rings[0]?.length,
  );

export const buildingName = (map: VenueMap, floorId: string): string =>
  buildingsById(map).get(floorsById(map).get(floorId)!.buildingId)!.name;

export function categoryOf(map: VenueMap, space: Space): Category | undefined {
  return space.categoryId === null ? undefined : categoriesById(map).get(space.categoryId);
}

/** The door code, unless the name already holds it. */
export const codeBesideName = ({ name, code }: Space): string | null =>
  code && !name.includes(code) ? code : null;
