import { eachInSteps, perVenueInSteps, type Steps } from '@/features/venue-index/inSteps';
import { addToGroup } from '@/features/venue-index/lookups';
import type { GraphEdge } from '@/types/venue';

import { foldGraph, type FoldedGraph } from './fold';

/** A location's open edges. Nodes are numbered by their place in `map.graphNodes`. */
export interface Network {
  edges: GraphEdge[];
  from: number[];
  to: number[];
  /** The nodes of each space. */
  doors: Map<string, number[]>;
  graph: FoldedGraph;
}

export const networkOf = perVenueInSteps(function* (map): Steps<Network> {
  const numbers = new Map<string, number>();
  const doors = new Map<string, number[]>();
  yield* eachInSteps(map.graphNodes, ({ id, spaceId }, node) => {
    numbers.set(id, node);
    if (spaceId !== null) addToGroup(doors, spaceId, node);
  });

  const edges: GraphEdge[] = [];
  const from: number[] = [];
  const to: number[] = [];
  yield* eachInSteps(map.graphEdges, (edge) => {
    if (edge.closed) return;
    edges.push(edge);
    from.push(numbers.get(edge.from)!);
    to.push(numbers.get(edge.to)!);
  });
  return { edges, from, to, doors, graph: yield* foldGraph(map.graphNodes.length, from, to) };
});

/** Labels the nodes so that two share a label when usable edges link them, in either direction. */
export function connectedParts(network: Network, usable: (edge: GraphEdge) => boolean): Int32Array {
  const parent = new Int32Array(network.graph.isJunction.length).map((_, node) => node);
  const rootOf = (node: number): number => {
    while (parent[node] !== node) node = parent[node] = parent[parent[node]!]!;
    return node;
  };
  network.edges.forEach((edge, index) => {
    if (usable(edge)) parent[rootOf(network.to[index]!)] = rootOf(network.from[index]!);
  });
  return parent.map(rootOf);
}
