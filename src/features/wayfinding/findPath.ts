import type { GraphEdge, VenueMap } from '@/types/venue';

import { arcCosts } from './graph/costs';
import { meet, Search, type Terminal } from './graph/dijkstra';
import { networkOf } from './graph/network';

export interface Path {
  /** Metres plus the penalties for lifts and stairs. */
  cost: number;
  /** Places in `map.graphNodes`, in walking order: one more than there are edges. */
  nodes: number[];
  edges: GraphEdge[];
}

export function doorsOf(map: VenueMap, spaceId: string): Terminal[] {
  return (networkOf(map).doors.get(spaceId) ?? []).map((node) => ({ node, cost: 0 }));
}

/** The cheapest path from any start to any end. With `stepFree`, it has no barrier. */
export function pathBetween(
  map: VenueMap,
  starts: readonly Terminal[],
  ends: readonly Terminal[],
  stepFree: boolean,
): Path | null {
  const { graph, edges } = networkOf(map);
  const { target, shortcuts } = graph;
  const { cost, shortcut, edge } = arcCosts(map, stepFree);
  const forward = new Search(graph, cost, starts, 'forward');
  const backward = new Search(graph, cost, ends, 'backward');
  const meeting = meet(forward, backward);
  if (meeting < 0) return null;

  const arcsBack = ({ via }: Search): number[] => {
    const arcs: number[] = [];
    for (let arc = via[meeting]!; arc >= 0; arc = via[target[arc ^ 1]!]!) arcs.push(arc);
    return arcs;
  };
  // A stack with the first arc of the walk on top.
  const pending = arcsBack(backward)
    .map((arc) => arc ^ 1)
    .reverse()
    .concat(arcsBack(forward));

  const path: Path = {
    cost: forward.cost[meeting]! + backward.cost[meeting]!,
    nodes: [pending.length > 0 ? target[pending[pending.length - 1]! ^ 1]! : meeting],
    edges: [],
  };
  while (pending.length > 0) {
    const arc = pending.pop()!;
    const at = shortcut[arc]!;
    if (at < 0) {
      path.nodes.push(target[arc]!);
      path.edges.push(edges[edge[arc]!]!);
    } else if (shortcuts[at] === arc) pending.push(shortcuts[at + 2]!, shortcuts[at + 1]!);
    else pending.push(shortcuts[at + 1]! ^ 1, shortcuts[at + 2]! ^ 1);
  }
  return path;
}

/** The cheapest path between two spaces, through whichever of their doors is best. */
export function findPath(
  map: VenueMap,
  fromId: string,
  toId: string,
  stepFree = false,
): Path | null {
  return pathBetween(map, doorsOf(map, fromId), doorsOf(map, toId), stepFree);
}
