import { eachInSteps, perVenueInSteps, type Steps } from '@/features/venue-index/inSteps';
import type { EdgeKind, GraphEdge, VenueMap } from '@/types/venue';

import { networkOf } from './network';

const PENALTY_M: Record<EdgeKind, number> = {
  lift: 15,
  stairs: 10,
  walk: 0,
  ramp: 0,
  escalator: 0,
  door: 0,
};

/**
 * Micrometres that only settle ties, so that every search picks alike among routes of one cost:
 * fewer lifts and stairs, then fewer barriers, then no idle loop over edges of no length.
 */
const TIE_BREAK = { penalty: 1 + 1e-7, barrier: 1e-8, noLength: 1e-10 };

/** Stairs and escalators count whatever their `accessible` flag says. */
export const isBarrier = ({ kind, accessible }: GraphEdge): boolean =>
  !accessible || kind === 'stairs' || kind === 'escalator';

export function edgeCost(edge: GraphEdge, stepFree: boolean, metres: number): number {
  const cost = (metres || TIE_BREAK.noLength) + PENALTY_M[edge.kind] * TIE_BREAK.penalty;
  if (!isBarrier(edge)) return cost;
  return stepFree ? Infinity : cost + TIE_BREAK.barrier;
}

/** The best way along each arc of the folded graph, under one policy. */
export interface ArcCosts {
  /** Infinite where the arc may not be used. */
  cost: Float64Array;
  metres: Float64Array;
  hasBarrier: Uint8Array;
  /** Where that way's two parts are listed in `shortcuts`; -1 if it is a single edge. */
  shortcut: Int32Array;
  edge: Int32Array;
}

const SHORTCUTS_IN_A_STEP = 1000;

function* priceArcs(map: VenueMap, stepFree: boolean): Steps<ArcCosts> {
  const { edges, graph } = yield* networkOf.steps(map);
  const { target, edgeArc, shortcuts } = graph;
  const cost = new Float64Array(target.length).fill(Infinity);
  const metres = new Float64Array(target.length);
  const hasBarrier = new Uint8Array(target.length);
  const shortcut = new Int32Array(target.length).fill(-1);
  const edge = new Int32Array(target.length);

  yield* eachInSteps(edges, (way, index) => {
    const forward = edgeArc[index]!;
    if (forward < 0) return;
    const price = edgeCost(way, stepFree, way.lengthM);
    for (let reversed = way.oneWay ? 0 : 1; reversed >= 0; reversed--) {
      const arc = forward ^ reversed;
      if (price >= cost[arc]!) continue;
      cost[arc] = price;
      metres[arc] = way.lengthM;
      hasBarrier[arc] = isBarrier(way) ? 1 : 0;
      edge[arc] = index;
    }
  });

  function priceShortcuts(start: number, end: number): void {
    for (let at = start; at < end; at += 3) {
      for (let reversed = 0; reversed <= 1; reversed++) {
        const arc = shortcuts[at]! ^ reversed;
        const a = shortcuts[at + 1]! ^ reversed;
        const b = shortcuts[at + 2]! ^ reversed;
        const price = cost[a]! + cost[b]!;
        if (price >= cost[arc]!) continue;
        cost[arc] = price;
        metres[arc] = metres[a]! + metres[b]!;
        hasBarrier[arc] = hasBarrier[a]! | hasBarrier[b]!;
        shortcut[arc] = at;
      }
    }
  }
  for (let at = 0; at < shortcuts.length; at += 3 * SHORTCUTS_IN_A_STEP) {
    priceShortcuts(at, Math.min(at + 3 * SHORTCUTS_IN_A_STEP, shortcuts.length));
    yield;
  }
  return { cost, metres, hasBarrier, shortcut, edge };
}

export const usualCosts = perVenueInSteps((map) => priceArcs(map, false));
export const stepFreeCosts = perVenueInSteps((map) => priceArcs(map, true));

export const arcCosts = (map: VenueMap, stepFree: boolean): ArcCosts =>
  stepFree ? stepFreeCosts(map) : usualCosts(map);
