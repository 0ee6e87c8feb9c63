import { venuePlane } from '@/features/floor-plan/floorShapes';
import type { PlanePoint } from '@/features/geometry/plane';
import { eachInSteps, perVenueInSteps } from '@/features/venue-index/inSteps';
import { groupBy } from '@/features/venue-index/lookups';
import { perFloor } from '@/features/venue-index/perFloor';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Endpoint, FloorPoint } from '@/types/route';
import type { GraphEdge, VenueMap } from '@/types/venue';

import { doorsOf } from './findPath';
import { edgeCost } from './graph/costs';
import type { Terminal } from './graph/dijkstra';
import { connectedParts, networkOf } from './graph/network';
import { floorPoint, reversed, type Leg } from './legs';
import { between, distance, nearestShare } from './vectors';
import { inSight, wallsOn } from './walls';

/** A way between an endpoint and a node, with its legs in walking order. */
export interface Join extends Terminal {
  legs: Leg[];
}

/** Where a walker can step onto the graph: anywhere along `edge`, or else at one node. */
interface Lane {
  from: number;
  to: number;
  a: PlanePoint;
  b: PlanePoint;
  edge: GraphEdge | null;
}

interface Foothold {
  lane: Lane;
  share: number;
  /** From the spot to the lane. */
  approach: Leg;
}

/** How much further than the nearest path a spot looks for one in sight, or one that connects. */
const DETOUR_M = 20;

export const partsOf = perVenue((map) => connectedParts(networkOf(map), () => true));

/** The edges that touch each floor. */
export const edgesByFloor = perVenueInSteps(function* (map) {
  const { from, to } = yield* networkOf.steps(map);
  const edges = new Map(map.floors.map(({ id }): [string, number[]] => [id, []]));
  yield* eachInSteps(from, (node, edge) => {
    const first = map.graphNodes[node]!.floorId;
    const second = map.graphNodes[to[edge]!]!.floorId;
    edges.get(first)!.push(edge);
    if (second !== first) edges.get(second)!.push(edge);
  });
  return edges;
});

const lanesOn = perFloor((map, floorId) => {
  const network = networkOf(map);
  const plane = venuePlane(map);
  const lanes: Lane[] = [];
  const here = (node: number): boolean => map.graphNodes[node]!.floorId === floorId;
  const place = (node: number): PlanePoint => plane.project(map.graphNodes[node]!.point);
  const add = (from: number, to: number, edge: GraphEdge | null): void => {
    lanes.push({ from, to, a: place(from), b: place(to), edge });
  };
  edgesByFloor(map)
    .get(floorId)
    ?.forEach((index) => {
      const edge = network.edges[index]!;
      const from = network.from[index]!;
      const to = network.to[index]!;
      if (here(from) && here(to) && (edge.kind === 'walk' || edge.kind === 'ramp')) {
        add(from, to, edge);
        return;
      }
      if (here(from)) add(from, from, null);
      if (here(to)) add(to, to, null);
    });
  return lanes;
});

/** The best foothold on each connected part nearby, so that a cut-off island traps no one. */
function footholds(map: VenueMap, { floorId, point }: FloorPoint): Foothold[] {
  const plane = venuePlane(map);
  const spot = plane.project(point);
  const all = lanesOn(map, floorId).map((lane) => {
    const share = nearestShare(lane.a, lane.b, spot);
    const foot = between(lane.a, lane.b, share);
    return { lane, share, foot, metres: distance(spot, foot) };
  });
  const limit = all.reduce((least, { metres }) => Math.min(least, metres), Infinity) + DETOUR_M;
  const nearby = all.filter(({ metres }) => metres <= limit).sort((a, b) => a.metres - b.metres);

  return Array.from(groupBy(nearby, ({ lane }) => partsOf(map)[lane.from]).values(), (options) => {
    const { lane, share, foot, metres } =
      options.find((option) => inSight(wallsOn(map, floorId), spot, option.foot)) ?? options[0]!;
    const to = { floorId, point: plane.unproject(foot) };
    return { lane, share, approach: { from: { floorId, point }, to, metres, edge: null } };
  });
}

/** From a foothold along its edge. `shares` is negative towards the edge's first node. */
function along({ lane: { edge }, approach }: Foothold, to: FloorPoint, shares: number): Leg[] {
  if (!edge || Math.abs(shares) < 1e-6) return [];
  return [{ from: approach.to, to: floorPoint(to), metres: edge.lengthM * Math.abs(shares), edge }];
}

const isWrongWay = (legs: Leg[], shares: number): boolean => shares < 0 && !!legs[0]?.edge?.oneWay;

const costOf = (legs: readonly Leg[], stepFree: boolean): number =>
  legs.reduce(
    (sum, { edge, metres }) => sum + (edge ? edgeCost(edge, stepFree, metres) : metres),
    0,
  );

export function joinsOf(
  map: VenueMap,
  endpoint: Endpoint,
  role: 'start' | 'end',
  stepFree: boolean,
): Join[] {
  if (endpoint.kind === 'space') {
    return doorsOf(map, endpoint.spaceId).map((door) => ({ ...door, legs: [] }));
  }
  return footholds(map, endpoint).flatMap((foothold) =>
    [foothold.lane.from, foothold.lane.to].flatMap((node, end): Join[] => {
      const shares = end - foothold.share;
      const onEdge = along(foothold, map.graphNodes[node]!, shares);
      if (isWrongWay(onEdge, role === 'start' ? shares : -shares)) return [];
      const legs = [foothold.approach, ...onEdge];
      return [
        { node, cost: costOf(legs, stepFree), legs: role === 'start' ? legs : reversed(legs) },
      ];
    }),
  );
}

/** The walk between two spots beside one edge, which passes no node; `node` is the nearest. */
export function sharedEdge(
  map: VenueMap,
  from: Endpoint,
  to: Endpoint,
  stepFree: boolean,
): Join | null {
  if (from.kind === 'space' || to.kind === 'space') return null;
  const ends = footholds(map, to);
  for (const start of footholds(map, from)) {
    const end = ends.find(({ lane }) => lane === start.lane);
    if (!end) continue;
    const onEdge = along(start, end.approach.to, end.share - start.share);
    if (isWrongWay(onEdge, end.share - start.share)) continue;
    const legs = [start.approach, ...onEdge, ...reversed([end.approach])];
    const node = start.share < 0.5 ? start.lane.from : start.lane.to;
    return { node, cost: costOf(legs, stepFree), legs };
  }
  return null;
}
