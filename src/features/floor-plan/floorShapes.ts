import { planeAround, type Plane } from '@/features/geometry/plane';
import {
  floorsByBuilding,
  groundFloor,
  planFeatures,
  polygonsOf,
} from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Building, Floor, PlanFeature, ShapeKind, VenueMap } from '@/types/venue';

import { boundsOf, cornersOf, shapeOf, type Shape } from './shapes';

export interface PlanShape extends Shape {
  kind: ShapeKind;
  spaceId: string | null;
}

export interface Footprint {
  building: Building;
  groundFloorId: string;
  /** Largest first. */
  shapes: PlanShape[];
}

/** Every floor is drawn on one plane, so that the view holds still between them. */
export const venuePlane = perVenue((map): Plane => {
  const known = map.spaces[0] ?? map.graphNodes[0];
  if (known) return planeAround(known.point);
  const polygons = map.floors.flatMap((floor) => planFeatures(map, floor)).flatMap(polygonsOf);
  const [lon, lat] = polygons[0]?.[0]?.[0] ?? [0, 0];
  return planeAround({ lat, lon });
});

/** Largest first. */
export function shapesOf(map: VenueMap, features: PlanFeature[]): PlanShape[] {
  const { project } = venuePlane(map);
  const shapes: PlanShape[] = [];
  for (const feature of features) {
    const { kind, spaceId = null } = feature.properties;
    for (const polygon of polygonsOf(feature)) {
      const { rings, bounds, area } = shapeOf(
        polygon.map((ring) => ring.map((pair) => project({ lat: pair[1], lon: pair[0] }))),
      );
      shapes.push({ rings, bounds, area, kind, spaceId });
    }
  }
  return shapes.sort((a, b) => b.area - a.area);
}

const outlinesOf = (map: VenueMap, floor: Floor): PlanShape[] =>
  shapesOf(
    map,
    planFeatures(map, floor).filter((each) => each.properties.kind === 'outline'),
  );

const areaOf = (shapes: Shape[]): number => shapes.reduce((sum, { area }) => sum + area, 0);

/** The ground floor's outline, for each building that has one. */
export const footprints = perVenue((map): Footprint[] =>
  map.buildings.flatMap((building) => {
    const floor = groundFloor(map, building.id);
    if (!floor) return [];
    const shapes = outlinesOf(map, floor);
    return shapes.length > 0 ? [{ building, groundFloorId: floor.id, shapes }] : [];
  }),
);

/** The building's floors, nearest first; the lower one wins a tie. */
function floorsAround(map: VenueMap, floor: Floor): Floor[] {
  const away = (other: Floor): number => Math.abs(other.level - floor.level);
  const floors = [...floorsByBuilding(map).get(floor.buildingId)!];
  return floors.sort((a, b) => away(a) - away(b) || a.level - b.level);
}

/** A floor that covers less of its own extent than this is scattered, like a station's exits. */
const SCATTERED = 0.05;
const MUCH_LARGER = 3;

/** The outline that places a loft or a scattered floor in its building. Few plans are read for it. */
export function underlayOf(map: VenueMap, floor: Floor, outlines: Shape[]): Shape[] {
  if (outlines.length === 0) return [];
  const { minX, maxX, minY, maxY } = boundsOf(outlines.flatMap(({ bounds }) => cornersOf(bounds)));
  const area = areaOf(outlines);
  if (area < (maxX - minX) * (maxY - minY) * SCATTERED) {
    for (const other of floorsAround(map, floor)) {
      const shapes = outlinesOf(map, other);
      if (areaOf(shapes) > area * MUCH_LARGER) return shapes;
    }
  }
  const own = footprints(map).find(({ building }) => building.id === floor.buildingId);
  return own && areaOf(own.shapes) > area ? own.shapes : [];
}

/** The nearest floor of the same building that has a plan. */
export function nearestDrawnFloor(map: VenueMap, floor: Floor): Floor | undefined {
  return floorsAround(map, floor).find((other) => planFeatures(map, other).length > 0);
}
