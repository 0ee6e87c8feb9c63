import { venuePlane, type PlanShape } from '@/features/floor-plan/floorShapes';
import { contains } from '@/features/floor-plan/shapes';
import type { PlanePoint } from '@/features/geometry/plane';
import { groupBy, spacesByFloor } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { GraphNode, Space } from '@/types/venue';

import { networkOf } from '../graph/network';
import { perFloor } from '../perFloor';
import { nearestWall } from '../walls';

export type Fixture = 'stairs' | 'lift' | 'escalator';

/** Something that directions can point at. */
export type Landmark = Space | Fixture;

/** A landmark where a passer-by meets it: at a door, or at the foot of the stairs. */
export interface Sight {
  landmark: Landmark;
  /** The same for landmarks that a stranger could not tell apart. */
  name: string;
  point: PlanePoint;
}

export const fixturesByFloor = perVenue((map) => {
  const { edges, from, to } = networkOf(map);
  const stops: { kind: Fixture; node: GraphNode }[] = [];
  const seen = new Set<number>();
  edges.forEach(({ kind, crossFloor }, index) => {
    if (!crossFloor || (kind !== 'stairs' && kind !== 'lift' && kind !== 'escalator')) return;
    for (const node of [from[index]!, to[index]!]) {
      if (!seen.has(node)) stops.push({ kind, node: map.graphNodes[node]! });
      seen.add(node);
    }
  });
  return groupBy(stops, ({ node }) => node.floorId);
});

/** Each door of each space as the graph has it, and each stop of a lift, stairs or escalator. */
export const sightsOn = perFloor((map, floorId) => {
  const { project } = venuePlane(map);
  const { doors } = networkOf(map);
  const sights = (fixturesByFloor(map).get(floorId) ?? []).map(
    ({ kind, node }): Sight => ({ landmark: kind, name: kind, point: project(node.point) }),
  );
  for (const space of spacesByFloor(map).get(floorId) ?? []) {
    const points = doors.get(space.id)?.map((node) => map.graphNodes[node]!.point) ?? [space.point];
    for (const point of points) {
      sights.push({ landmark: space, name: space.name, point: project(point) });
    }
  }
  return sights;
});

/** A space's node may lie out in the corridor. What a walker sees is the wall nearest to it. */
export function atItsWall(walls: readonly PlanShape[], sight: Sight): Sight {
  const { landmark, point } = sight;
  if (typeof landmark === 'string') return sight;
  const shapes = walls.filter((shape) => shape.spaceId === landmark.id);
  if (shapes.some((shape) => contains(shape, point))) return sight;
  return { ...sight, point: nearestWall(shapes, point)?.point ?? point };
}
