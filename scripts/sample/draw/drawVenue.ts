import { groupBy } from '@/features/venue-index/lookups';
import type { Floor, MapLayer, VenueFile } from '@/types/venue';

import type { Blueprint, Shaft } from './blueprint';
import { drawFloor, type Landing } from './drawFloor';
import { neighbours } from './runs';
import { Sheet } from './sheet';

const METRES_PER_LEVEL: Record<Shaft, number> = { stairs: 8, escalator: 9, lift: 4 };

const floorIdOf = (buildingId: string, level: number): string => `${buildingId}-${level}`;

const allPairs = <T>(items: T[]): [T, T][] =>
  items.flatMap((a, index) => items.slice(index + 1).map((b): [T, T] => [a, b]));

function joinShaft(sheet: Sheet, landings: Landing[]): void {
  const { kind } = landings[0]!;
  for (const [lower, upper] of kind === 'lift' ? allPairs(landings) : neighbours(landings)) {
    sheet.join(lower.node, upper.node, kind, {
      lengthM: (upper.level - lower.level) * METRES_PER_LEVEL[kind],
      crossFloor: true,
      oneWay: kind === 'escalator',
    });
  }
}

/** Works out a location's plans, door codes and walking graph from its blueprint. */
export function drawVenue(blueprint: Blueprint): VenueFile {
  const sheet = new Sheet(blueprint.profiles);
  const floors: Floor[] = [];
  const mapLayers: Record<string, MapLayer> = {};

  for (const building of blueprint.buildings) {
    const landings = building.floors.flatMap((_, level) => {
      const id = floorIdOf(building.id, level);
      const floor = {
        id,
        buildingId: building.id,
        level,
        label: `Level ${level}`,
        mapLayerRef: id,
      };
      const drawn = drawFloor(sheet, building, floor, blueprint.waypointEveryM);
      floors.push(floor);
      mapLayers[id] = drawn.layer;
      return drawn.landings;
    });
    for (const shaft of groupBy(landings, ({ bay }) => bay).values()) joinShaft(sheet, shaft);
  }
  for (const { between, level, at } of blueprint.links ?? []) {
    const [from, to] = between.map((id) => sheet.node(floorIdOf(id, level), at));
    sheet.join(from!, to!, 'door', { lengthM: 1 });
  }

  return {
    formatVersion: 1,
    location: blueprint.location,
    categories: blueprint.categories.map((category, sortOrder) => ({
      ...category,
      icon: category.key,
      sortOrder,
    })),
    buildings: blueprint.buildings.map(({ id, name }) => ({ id, name })),
    floors,
    mapLayers,
    spaces: sheet.spaces,
    graphNodes: [...sheet.nodes.values()],
    graphEdges: sheet.edges,
    newsItems: (blueprint.news ?? []).map(
      ({ eventStart = null, spaceId = null, withdrawn = false, ...item }) => ({
        ...item,
        eventStart,
        spaceId,
        withdrawn,
      }),
    ),
  };
}
