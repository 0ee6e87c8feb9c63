import type { FoldedGraph } from './fold';
import { NodeHeap } from './heap';

/** A node where a search may begin or end, and the cost between it and the true endpoint. */
export interface Terminal {
  node: number;
  cost: number;
}

/**
 * Dijkstra's search, one junction at a time. It begins by following the few shortcuts from its
 * terminals out to the junctions; it never has to enter a folded part again.
 */
export class Search {
  /** The lowest cost found to each node, and the arc that reached it (-1 at a terminal). */
  readonly cost: Float64Array;
  readonly via: Int32Array;
  /** The nodes whose cost has dropped, for the caller to take. */
  readonly improved: number[] = [];
  readonly junctions = new NodeHeap();
  private readonly wayOut = new NodeHeap();
  private readonly graph: FoldedGraph;
  private readonly arcCost: Float64Array;
  private readonly reversed: number;

  /** A backward search finds the cost of getting to its terminals. */
  constructor(
    graph: FoldedGraph,
    arcCost: Float64Array,
    terminals: readonly Terminal[],
    direction: 'forward' | 'backward',
  ) {
    this.graph = graph;
    this.arcCost = arcCost;
    this.reversed = direction === 'backward' ? 1 : 0;
    this.cost = new Float64Array(graph.isJunction.length).fill(Infinity);
    this.via = new Int32Array(graph.isJunction.length);

    for (const { node, cost } of terminals) if (cost < this.cost[node]!) this.reach(node, cost, -1);
    while (this.wayOut.lowestCost() < Infinity) this.settleNext(this.wayOut);
  }

  settleNext(heap = this.junctions): void {
    const { cost, arcCost, reversed } = this;
    const { exits, exitStart, exitEnd, target } = this.graph;
    const soFar = heap.lowestCost();
    const node = heap.pop();
    const settledBefore = soFar > cost[node]!;
    if (settledBefore) return;
    for (let i = exitStart[node]!, end = exitEnd[node]!; i < end; i++) {
      const arc = exits[i]!;
      const next = target[arc]!;
      const total = soFar + arcCost[arc ^ reversed]!;
      if (total < cost[next]!) this.reach(next, total, arc);
    }
  }

  /** Settles every junction, then unfolds the other nodes from their settled neighbours. */
  settleAll(): void {
    while (this.junctions.lowestCost() < Infinity) this.settleNext();
    const { cost, via, arcCost } = this;
    const { folded, exits, exitStart, exitEnd, target } = this.graph;
    for (let place = folded.length - 1; place >= 0; place--) {
      const node = folded[place]!;
      for (let i = exitStart[node]!, end = exitEnd[node]!; i < end; i++) {
        const exit = exits[i]!;
        const total = cost[target[exit]!]! + arcCost[exit ^ 1]!;
        if (total >= cost[node]!) continue;
        cost[node] = total;
        via[node] = exit ^ 1;
      }
    }
  }

  private reach(node: number, cost: number, arc: number): void {
    this.cost[node] = cost;
    this.via[node] = arc;
    this.improved.push(node);
    (this.graph.isJunction[node] ? this.junctions : this.wayOut).push(node, cost);
  }
}

/** Runs two searches towards each other. Gives a node on the best path, or -1 if there is none. */
export function meet(forward: Search, backward: Search): number {
  let meeting = -1;
  let best = Infinity;
  for (let search = forward; ; search.settleNext()) {
    while (search.improved.length > 0) {
      const node = search.improved.pop()!;
      const total = forward.cost[node]! + backward.cost[node]!;
      if (total >= best) continue;
      best = total;
      meeting = node;
    }
    const ahead = forward.junctions.lowestCost();
    const behind = backward.junctions.lowestCost();
    if (ahead + behind >= best) return meeting;
    search = ahead <= behind ? forward : backward;
  }
}
