import { byId, floorsById } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Floor, GraphEdge, VenueMap } from '@/types/venue';

export const nodesById = perVenue((map) => byId(map.graphNodes));

interface LevelMismatch {
  edge: GraphEdge;
  from: Floor;
  to: Floor;
}

/** Edges within one building whose `crossFloor` disagrees with the levels that they join. */
export function levelMismatches(map: VenueMap): LevelMismatch[] {
  const floors = floorsById(map);
  const nodes = nodesById(map);
  const mismatches: LevelMismatch[] = [];
  for (const edge of map.graphEdges) {
    const from = floors.get(nodes.get(edge.from)?.floorId ?? '');
    const to = floors.get(nodes.get(edge.to)?.floorId ?? '');
    if (!from || !to || from.buildingId !== to.buildingId) continue;
    if (edge.crossFloor === (from.level === to.level)) mismatches.push({ edge, from, to });
  }
  return mismatches;
}
