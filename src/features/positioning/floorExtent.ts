import { metresBetween } from '@/features/geometry/plane';
import { planFeatures, polygonsOf } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Point, VenueMap } from '@/types/venue';

/** Room for the error of a fix, and for someone who stands just outside the door. */
const MARGIN_M = 30;

type Extent = Record<'south' | 'north' | 'west' | 'east', number>;

const floorExtents = perVenue((map) => {
  const extents = new Map<string, Extent>();
  const include = (floorId: string, lat: number, lon: number): void => {
    const box = extents.get(floorId);
    if (!box) {
      extents.set(floorId, { south: lat, north: lat, west: lon, east: lon });
      return;
    }
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  };
  for (const { floorId, point } of map.spaces) include(floorId, point.lat, point.lon);
  for (const { floorId, point } of map.graphNodes) include(floorId, point.lat, point.lon);
  for (const floor of map.floors) {
    const corners = planFeatures(map, floor).flatMap(polygonsOf).flat(2);
    for (const corner of corners) include(floor.id, corner[1], corner[0]);
  }
  return extents;
});

export function isNearFloor(map: VenueMap, floorId: string, point: Point): boolean {
  const box = floorExtents(map).get(floorId);
  if (!box) return false;
  const nearest = {
    lat: Math.min(Math.max(point.lat, box.south), box.north),
    lon: Math.min(Math.max(point.lon, box.west), box.east),
  };
  return metresBetween(point, nearest) <= MARGIN_M;
}
