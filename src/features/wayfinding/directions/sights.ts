import { venuePlane, type PlanShape } from '@/features/floor-plan/floorShapes';
import { boundsOf, overlap, within } from '@/features/floor-plan/shapes';
import type { PlanePoint } from '@/features/geometry/plane';
import { eachInSteps, perVenueInSteps } from '@/features/venue-index/inSteps';
import { groupBy, spacesByFloor } from '@/features/venue-index/lookups';
import { perFloor } from '@/features/venue-index/perFloor';
import type { Space, VenueMap } from '@/types/venue';

import { networkOf } from '../graph/network';
import { distance } from '../vectors';
import { DOORWAY_M, isInside, nearestWall, wallsOn } from '../walls';
import { markAt, metresInside, type Line } from './line';

type Fixture = 'stairs' | 'lift' | 'escalator';

/** Something that directions can point at. */
export type Landmark = Space | Fixture;

/** One door of a space, or one stop of a lift, stairs or escalator. */
export interface Sight {
  landmark: Landmark;
  /** The same for landmarks that a stranger could not tell apart. */
  name: string;
  point: PlanePoint;
  /** -1 for a space that is off the graph. */
  node: number;
}

/** What stands round one walk. */
export interface Surroundings {
  walls: PlanShape[];
  /** The plan has no rooms or outline, only buildings to walk round. */
  isOutdoors: boolean;
  /** Each at its node. */
  sights: Sight[];
  /** The sight where a passer-by meets it. */
  atDoorway: (sight: Sight) => Sight;
}

const SURROUNDINGS_M = 40;

/** The stops of lifts, stairs and escalators, and each node's neighbours on its own level. */
export const nodeRoles = perVenueInSteps(function* (map) {
  const { edges, from, to } = yield* networkOf.steps(map);
  const fixtures = new Map<number, Fixture>();
  // Each node's edge ends are chained: end 2i is the `from` of edge i, and 2i + 1 its `to`.
  const lastEnd = new Int32Array(map.graphNodes.length).fill(-1);
  const endBefore = new Int32Array(2 * edges.length);
  yield* eachInSteps(edges, ({ kind, crossFloor }, index) => {
    const a = from[index]!;
    const b = to[index]!;
    if (!crossFloor) {
      endBefore[2 * index] = lastEnd[a]!;
      lastEnd[a] = 2 * index;
      endBefore[2 * index + 1] = lastEnd[b]!;
      lastEnd[b] = 2 * index + 1;
    } else if (kind === 'stairs' || kind === 'lift' || kind === 'escalator') {
      fixtures.set(a, kind).set(b, kind);
    }
  });
  const fixturesByFloor = groupBy(Array.from(fixtures), ([node]) => map.graphNodes[node]!.floorId);

  function neighboursOf(node: number): number[] {
    const nodes: number[] = [];
    for (let end = lastEnd[node] ?? -1; end >= 0; end = endBefore[end]!) {
      nodes.push((end % 2 === 0 ? to : from)[end >> 1]!);
    }
    return nodes;
  }
  return { fixturesByFloor, neighboursOf };
});

export const placeOf = (map: VenueMap, node: number): PlanePoint =>
  venuePlane(map).project(map.graphNodes[node]!.point);

const sightsOn = perFloor((map, floorId) => {
  const sights: Sight[] = [];
  for (const [node, kind] of nodeRoles(map).fixturesByFloor.get(floorId) ?? []) {
    sights.push({ landmark: kind, name: kind, point: placeOf(map, node), node });
  }
  for (const space of spacesByFloor(map).get(floorId) ?? []) {
    for (const node of networkOf(map).doors.get(space.id) ?? [-1]) {
      if (node >= 0 && map.graphNodes[node]!.floorId !== floorId) continue;
      const point = node < 0 ? venuePlane(map).project(space.point) : placeOf(map, node);
      sights.push({ landmark: space, name: space.name, point, node });
    }
  }
  return sights;
});

export const isShapeOf = (landmark: Landmark, shape: PlanShape): boolean =>
  typeof landmark === 'string' ? shape.kind === landmark : shape.spaceId === landmark.id;

/** A node may lie deep in its room or out in the corridor, but what a walker sees is the doorway. */
function doorwayOf(
  map: VenueMap,
  walls: PlanShape[],
  { landmark, point, node }: Sight,
): PlanePoint {
  const shapes = walls.filter((shape) => isShapeOf(landmark, shape));
  if (!isInside(shapes, point)) {
    return typeof landmark === 'string' ? point : (nearestWall(shapes, point)?.point ?? point);
  }
  const [next] = nodeRoles(map).neighboursOf(node);
  if (next === undefined || nearestWall(shapes, point)!.metres <= DOORWAY_M) return point;
  const outside = placeOf(map, next);
  const way = [
    { ...point, at: 0 },
    { ...outside, at: distance(point, outside) },
  ];
  return markAt(way, metresInside(way, shapes));
}

export function surroundingsOf(map: VenueMap, floorId: string, line: Line): Surroundings {
  const area = boundsOf(line, SURROUNDINGS_M);
  const walls = wallsOn(map, floorId).filter((shape) => overlap(shape.bounds, area));
  return {
    walls,
    isOutdoors: walls.length > 0 && walls.every(({ kind }) => kind === 'obstacle'),
    sights: sightsOn(map, floorId).filter(({ point }) => within(area, point)),
    atDoorway: (sight) => ({ ...sight, point: doorwayOf(map, walls, sight) }),
  };
}
