import type { Barrier, FloorPoint } from '@/types/route';
import type { EdgeKind, GraphEdge } from '@/types/venue';

import { isBarrier } from './graph/costs';

/** A straight piece of a route, in walking order. */
export interface Leg {
  from: FloorPoint;
  to: FloorPoint;
  metres: number;
  /** Null between a spot and the graph. */
  edge: GraphEdge | null;
  /** The place of `to` in `map.graphNodes`, on a leg between two nodes. */
  toNode?: number;
}

export const kindOf = (leg: Leg): EdgeKind => leg.edge?.kind ?? 'walk';

export const hasBarrier = (legs: readonly Leg[]): boolean =>
  legs.some(({ edge }) => edge !== null && isBarrier(edge));

export function barriersOf(legs: readonly Leg[]): Barrier[] {
  const barriers: Barrier[] = [];
  let open: Barrier | undefined;
  for (const { edge, from, to } of legs) {
    if (!edge || !isBarrier(edge)) open = undefined;
    else if (open?.kind === edge.kind) open.toFloorId = to.floorId;
    else {
      open = { kind: edge.kind, fromFloorId: from.floorId, toFloorId: to.floorId };
      barriers.push(open);
    }
  }
  return barriers;
}

export const lengthOf = (legs: readonly Leg[]): number =>
  legs.reduce((sum, leg) => sum + leg.metres, 0);

/** Drops the noise of adding decimals, which could tip 72 m over into a second minute. */
export const tidy = (metres: number): number => Math.round(metres * 1e9) / 1e9;

export const reversed = (legs: readonly Leg[]): Leg[] =>
  legs.map(({ from, to, metres, edge }) => ({ from: to, to: from, metres, edge })).reverse();

export const floorPoint = ({ floorId, point }: FloorPoint): FloorPoint => ({ floorId, point });
