import { perVenue } from '@/features/venue-index/perVenue';
import type { GraphEdge, GraphNode, VenueMap } from '@/types/venue';

interface Junction {
  node: GraphNode;
  ways: { edge: GraphEdge; isForward: boolean; to: Junction }[];
  /** The last flood that came here. */
  wetBy: object | null;
}

const junctionsOf = perVenue((map) => {
  const junctions = new Map<string, Junction>();
  for (const node of map.graphNodes) junctions.set(node.id, { node, ways: [], wetBy: null });
  for (const edge of map.graphEdges) {
    if (edge.closed) continue;
    const from = junctions.get(edge.from)!;
    const to = junctions.get(edge.to)!;
    from.ways.push({ edge, isForward: true, to });
    to.ways.push({ edge, isForward: false, to: from });
  }
  return junctions;
});

export type Passable = (edge: GraphEdge, isForward: boolean) => boolean;

/** The nodes of a valid location that can be reached from `starts` over open, passable edges. */
export function flood(map: VenueMap, starts: GraphNode[], passable: Passable): GraphNode[] {
  const reached = starts.map(({ id }) => junctionsOf(map).get(id)!);
  for (const start of reached) start.wetBy = reached;
  for (const { ways } of reached) {
    for (const { edge, isForward, to } of ways) {
      if (to.wetBy === reached || !passable(edge, isForward)) continue;
      to.wetBy = reached;
      reached.push(to);
    }
  }
  return reached.map(({ node }) => node);
}
