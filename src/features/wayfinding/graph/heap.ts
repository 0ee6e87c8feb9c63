/** A binary min-heap of nodes by cost, in parallel arrays so that no entry is an object. */
export class NodeHeap {
  private size = 0;
  private readonly nodes: number[] = [];
  private readonly costs: number[] = [];

  /** Infinite when the heap is empty. */
  lowestCost(): number {
    return this.size > 0 ? this.costs[0]! : Infinity;
  }

  push(node: number, cost: number): void {
    const { nodes, costs } = this;
    let slot = this.size++;
    while (slot > 0) {
      const parent = (slot - 1) >> 1;
      if (costs[parent]! <= cost) break;
      nodes[slot] = nodes[parent]!;
      costs[slot] = costs[parent]!;
      slot = parent;
    }
    nodes[slot] = node;
    costs[slot] = cost;
  }

  pop(): number {
    const { nodes, costs } = this;
    const lowest = nodes[0]!;
    const last = --this.size;
    const cost = costs[last]!;
    let slot = 0;
    for (let child = 1; child < last; child = 2 * slot + 1) {
      if (child + 1 < last && costs[child + 1]! < costs[child]!) child++;
      if (cost <= costs[child]!) break;
      nodes[slot] = nodes[child]!;
      costs[slot] = costs[child]!;
      slot = child;
    }
    nodes[slot] = nodes[last]!;
    costs[slot] = cost;
    return lowest;
  }
}
