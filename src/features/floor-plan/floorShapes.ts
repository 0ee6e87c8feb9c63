import { planeAround, type Plane } from '@/features/geometry/plane';
import { floorsByBuilding, groundFloor, planFeatures } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Building, Floor, PlanFeature, Ring, ShapeKind, VenueMap } from '@/types/venue';

import { shapeOf, type Shape } from './shapes';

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

const polygonsOf = ({ geometry }: PlanFeature): Ring[][] =>
  (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).filter(
    (rings) => rings[0]?.length,
  );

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

/** The ground floor's outline, for each building that has one. */
export const footprints = perVenue((map): Footprint[] =>
  map.buildings.flatMap((building) => {
    const floor = groundFloor(map, building.id);
    if (!floor) return [];
    const outlines = planFeatures(map, floor).filter((each) => each.properties.kind === 'outline');
    const shapes = shapesOf(map, outlines);
    return shapes.length > 0 ? [{ building, groundFloorId: floor.id, shapes }] : [];
  }),
);

/** The nearest floor of the same building that has a plan; the lower one wins a tie. */
export function nearestDrawnFloor(map: VenueMap, floor: Floor): Floor | undefined {
  const away = (other: Floor): number => Math.abs(other.level - floor.level);
  return floorsByBuilding(map)
    .get(floor.buildingId)
    ?.filter((other) => planFeatures(map, other).length > 0)
    .sort((a, b) => away(a) - away(b) || a.level - b.level)[0];
}
