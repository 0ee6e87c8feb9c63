import type { TFunction } from 'i18next';

import { metresBetween } from '@/features/geometry/plane';
import { locateEndpoint } from '@/features/journey/endpoints';
import type { Endpoint, Route } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { writeSteps } from './directions/writeSteps';
import { doorsOf, pathBetween } from './findPath';
import { joinsOf, sharedEdge } from './join';
import { barriersOf, floorPoint, hasBarrier, lengthOf, tidy, type Leg } from './legs';

interface Way {
  nodes: number[];
  legs: Leg[];
}

const SAME_SPOT_M = 1;

function requireEndpoint(map: VenueMap, endpoint: Endpoint): void {
  if (locateEndpoint(map, endpoint)) return;
  const missing =
    endpoint.kind === 'space' ? `space "${endpoint.spaceId}"` : `floor "${endpoint.floorId}"`;
  throw new Error(`${map.location.name} has no ${missing}.`);
}

function standingStill(map: VenueMap, from: Endpoint, to: Endpoint): Way | null {
  if (from.kind === 'space') {
    if (to.kind !== 'space' || to.spaceId !== from.spaceId) return null;
    const [door] = doorsOf(map, from.spaceId);
    return { nodes: door ? [door.node] : [], legs: [] };
  }
  if (to.kind === 'space' || to.floorId !== from.floorId) return null;
  return metresBetween(from.point, to.point) < SAME_SPOT_M ? { nodes: [], legs: [] } : null;
}

function bestWay(map: VenueMap, from: Endpoint, to: Endpoint, stepFree: boolean): Way | null {
  const starts = joinsOf(map, from, 'start', stepFree);
  const ends = joinsOf(map, to, 'end', stepFree);
  const path = pathBetween(map, starts, ends, stepFree);
  const direct = sharedEdge(map, from, to, stepFree);
  if (direct && direct.cost < (path?.cost ?? Infinity)) {
    return { nodes: [direct.node], legs: direct.legs };
  }
  if (!path) return null;

  const { nodes, edges } = path;
  const points = nodes.map((node) => floorPoint(map.graphNodes[node]!));
  const middle = edges.map((edge, index): Leg => ({
    from: points[index]!,
    to: points[index + 1]!,
    metres: edge.lengthM,
    edge,
    toNode: nodes[index + 1],
  }));
  const start = starts.find(({ node }) => node === nodes[0])!;
  const end = ends.find(({ node }) => node === nodes[edges.length])!;
  return { nodes, legs: start.legs.concat(middle, end.legs) };
}

/**
 * The best route with its directions, or null if there is none. In accessible mode it is step-free
 * if any route is; otherwise it is the usual route, with `fullyAccessible` false.
 */
export function planRoute(
  map: VenueMap,
  from: Endpoint,
  to: Endpoint,
  accessible: boolean,
  t: TFunction,
): Route | null {
  requireEndpoint(map, from);
  requireEndpoint(map, to);
  const way =
    standingStill(map, from, to) ??
    (accessible ? bestWay(map, from, to, true) : null) ??
    bestWay(map, from, to, false);
  if (!way) return null;

  const { legs } = way;
  const nodeIds = way.nodes.map((node) => map.graphNodes[node]!.id);
  return {
    startNodeId: nodeIds[0] ?? '',
    endNodeId: nodeIds[nodeIds.length - 1] ?? '',
    accessible,
    fullyAccessible: !hasBarrier(legs),
    barriers: barriersOf(legs),
    steps: writeSteps(map, legs, from, to, t),
    totalM: tidy(lengthOf(legs)),
    edgeIds: legs.flatMap(({ edge }) => (edge ? [edge.id] : [])),
  };
}
