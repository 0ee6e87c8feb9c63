import { metresBetween } from '@/features/geometry/plane';
import { floorsById, groupBy, planFeatures, polygonsOf } from '@/features/venue-index/lookups';
import type { Point, VenueMap } from '@/types/venue';

import { problemWith, type ListName, type Problem } from './problem';

/** Wider than any building or its grounds. */
const MAX_SPREAD_M = 20_000;

interface Placed {
  list: ListName;
  id: string;
  field: string;
  floorId: string;
  points: Point[];
}

function placedItems(map: VenueMap): Placed[] {
  const pins = (['spaces', 'graphNodes'] as const).flatMap((list) =>
    map[list].map(({ id, floorId, point }) => ({
      list,
      id,
      field: 'point',
      floorId,
      points: [point],
    })),
  );
  const shapes = map.floors.flatMap((floor) =>
    planFeatures(map, floor).map((feature, index): Placed => ({
      list: 'mapLayers',
      id: floor.mapLayerRef,
      field: `features[${index}]`,
      floorId: floor.id,
      points: polygonsOf(feature)
        .flat(2)
        .map(([lon, lat]) => ({ lat, lon })),
    })),
  );
  return [...pins, ...shapes];
}

const median = (values: number[]): number =>
  Float64Array.from(values).sort()[values.length >> 1] ?? 0;

/** Coordinates that are on Earth but cannot be right: swapped, or left at 0, 0. */
export function strayPoints(map: VenueMap): Problem[] {
  const floors = floorsById(map);
  const buildings = groupBy(placedItems(map), ({ floorId }) => floors.get(floorId)?.buildingId);
  buildings.delete(undefined);
  return [...buildings.values()].flatMap((items) => {
    const anchors = items.flatMap(({ points }) => points.slice(0, 1));
    const centre = {
      lat: median(anchors.map(({ lat }) => lat)),
      lon: median(anchors.map(({ lon }) => lon)),
    };
    return items.flatMap(({ list, id, field, points }) => {
      const stray = points.find((point) => metresBetween(point, centre) > MAX_SPREAD_M);
      if (!stray) return [];
      const km = Math.round(metresBetween(stray, centre) / 1000);
      const swapped = metresBetween({ lat: stray.lon, lon: stray.lat }, centre) <= MAX_SPREAD_M;
      const hint = swapped ? '; latitude and longitude look swapped' : '';
      return problemWith(
        list,
        id,
        `${field} has coordinates ${km} km from the rest of its building${hint}`,
      );
    });
  });
}
