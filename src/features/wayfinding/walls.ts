import type { PlanePoint } from '@/features/geometry/plane';
import { floorsById, planFeatures } from '@/features/venue-index/lookups';
import type { PlanFeature, VenueMap } from '@/types/venue';

import { Grid } from './grid';
import { perFloor } from './perFloor';
import { distance, leftness, planeOf } from './vectors';

type Shape = PlanFeature['properties'];

interface Wall {
  a: PlanePoint;
  b: PlanePoint;
  shape: Shape;
}

/** A door's node is surveyed on its wall, give or take this much. */
const DOORWAY_M = 0.6;

const wallsOn = perFloor((map, floorId) => {
  const plane = planeOf(map);
  const walls = new Grid<Wall>();
  for (const { geometry, properties: shape } of planFeatures(map, floorsById(map).get(floorId)!)) {
    // Corridors and ramps open onto each other; the rooms and outline beside them are the walls.
    if (shape.kind === 'corridor' || shape.kind === 'ramp') continue;
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    for (const ring of rings) {
      const corners = ring.map((corner) => plane.project({ lon: corner[0], lat: corner[1] }));
      corners.forEach((b, index) => {
        const a = corners[index - 1];
        if (a) walls.add({ a, b, shape }, a, b);
      });
    }
  }
  return walls;
});

/** The walls that a straight line passes through, each with its distance from the line's start. */
export function wallsCrossed(
  map: VenueMap,
  floorId: string,
  from: PlanePoint,
  to: PlanePoint,
): { shape: Shape; metres: number }[] {
  const crossed = [];
  for (const { a, b, shape } of wallsOn(map, floorId).near(from, to, 0)) {
    const start = leftness(a, b, from);
    const end = leftness(a, b, to);
    if (start > 0 === end > 0 || leftness(from, to, a) > 0 === leftness(from, to, b) > 0) continue;
    crossed.push({ shape, metres: (distance(from, to) * start) / (start - end) });
  }
  return crossed;
}

/** Whether no wall hides `to`, other than those of the space that it belongs to. */
export function inSight(
  map: VenueMap,
  floorId: string,
  from: PlanePoint,
  to: PlanePoint,
  spaceId?: string,
): boolean {
  const doorway = distance(from, to) - DOORWAY_M;
  return wallsCrossed(map, floorId, from, to).every(
    ({ shape, metres }) => metres > doorway || (spaceId !== undefined && shape.spaceId === spaceId),
  );
}
