import { perVenue } from '@/features/venue-index/perVenue';
import type { Endpoint } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { doorsOf } from './findPath';
import { arcCosts, isBarrier } from './graph/costs';
import { Search } from './graph/dijkstra';
import { connectedParts, networkOf } from './graph/network';
import { joinsOf, type Join } from './join';
import { hasBarrier, lengthOf, tidy } from './legs';

/** What the route to a space would come to. */
export interface Reach {
  cost: number;
  metres: number;
  stepFree: boolean;
}

export type ReachLookup = (spaceId: string) => Reach | null;

function searchEverywhere(map: VenueMap, starts: Join[], stepFree: boolean): ReachLookup {
  const { graph, doors } = networkOf(map);
  const arcs = arcCosts(map, stepFree);
  const search = new Search(graph, arcs.cost, starts, 'forward');
  search.settleAll();
  const { cost, via } = search;

  const metres = new Float64Array(cost.length).fill(-1);
  const barrier = new Uint8Array(cost.length);
  for (const start of starts) {
    if (start.cost !== cost[start.node]) continue;
    metres[start.node] = lengthOf(start.legs);
    barrier[start.node] = hasBarrier(start.legs) ? 1 : 0;
  }

  /** Goes back only as far as a node measured before, so all lookups together cost one pass. */
  function measure(door: number): void {
    const trail: number[] = [];
    let node = door;
    for (; metres[node]! < 0; node = graph.target[via[node]! ^ 1]!) trail.push(node);
    while (trail.length > 0) {
      const next = trail.pop()!;
      metres[next] = metres[node]! + arcs.metres[via[next]!]!;
      barrier[next] = barrier[node]! | arcs.hasBarrier[via[next]!]!;
      node = next;
    }
  }

  const cheaper = (a: number, b: number): number => (cost[b]! < cost[a]! ? b : a);
  return (spaceId) => {
    const door = doors.get(spaceId)?.reduce(cheaper);
    if (door === undefined || cost[door] === Infinity) return null;
    measure(door);
    return {
      cost: Math.round(cost[door]! * 1000) / 1000,
      metres: tidy(metres[door]!),
      stepFree: !barrier[door],
    };
  };
}

/** The cost and length of the route from one start to every space, as `planRoute` would find it. */
export function reachFrom(map: VenueMap, from: Endpoint, accessible: boolean): ReachLookup {
  const onDemand = (stepFree: boolean): ReachLookup => {
    let lookup: ReachLookup | undefined;
    return (spaceId) => {
      lookup ??= searchEverywhere(map, joinsOf(map, from, 'start', stepFree), stepFree);
      return lookup(spaceId);
    };
  };
  const stepFree = onDemand(true);
  const usual = onDemand(false);
  return (spaceId) => {
    if (from.kind === 'space' && from.spaceId === spaceId)
      return { cost: 0, metres: 0, stepFree: true };
    return (accessible ? stepFree(spaceId) : null) ?? usual(spaceId);
  };
}

function inLargestStepFreePart(map: VenueMap): (spaceId: string) => boolean {
  const parts = connectedParts(networkOf(map), (edge) => !isBarrier(edge));
  const sizes = new Int32Array(parts.length);
  let largest = 0;
  parts.forEach((part) => {
    if (++sizes[part]! > sizes[largest]!) largest = part;
  });
  return (spaceId) => doorsOf(map, spaceId).some(({ node }) => parts[node] === largest);
}

const stepFreeSpaces = perVenue((map) => {
  const entrances = map.spaces
    .filter((space) => space.isEntrance && space.accessible !== false)
    .flatMap(({ id }) => joinsOf(map, { kind: 'space', spaceId: id }, 'start', true));
  if (entrances.length === 0) return inLargestStepFreePart(map);
  const reach = searchEverywhere(map, entrances, true);
  return (spaceId: string) => reach(spaceId) !== null;
});

/**
 * For when no start is known: whether a step-free route leads to the space from an entrance or, in
 * a location that marks none, from its largest step-free area.
 */
export const hasStepFreeWay = (map: VenueMap, spaceId: string): boolean =>
  stepFreeSpaces(map)(spaceId);
