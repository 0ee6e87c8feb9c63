import { eachInSteps, type Steps } from '@/features/venue-index/inSteps';

/**
 * Folds away the nodes that leave a search nothing to decide: dead ends, points along a corridor
 * and simple forks. Shortcuts join a folded node's neighbours, so no distance changes.
 *
 * An arc is one direction of a link between two nodes; `arc ^ 1` is the other direction.
 */
export interface FoldedGraph {
  /** The node that each arc leads to. */
  target: Int32Array;
  /** For each edge, the arc from its first node to its second; -1 for a loop. */
  edgeArc: Int32Array;
  /** Arcs in threes: a shortcut, then the two that it stands for. Parts come before wholes. */
  shortcuts: Int32Array;
  /** The folded nodes, in the order of folding. */
  folded: Int32Array;
  /** 1 for each node that remains. */
  isJunction: Uint8Array;
  /** A node's arcs to the nodes that outlasted it lie in `exits`, from `exitStart` to `exitEnd`. */
  exits: Int32Array;
  exitStart: Int32Array;
  exitEnd: Int32Array;
}

const MOST_NEIGHBOURS_TO_FOLD = 4;

function* packed(numbers: number[]): Steps<Int32Array> {
  yield;
  return new Int32Array(numbers);
}

export function* foldGraph(
  nodeCount: number,
  from: readonly number[],
  to: readonly number[],
): Steps<FoldedGraph> {
  const target: number[] = [];
  const olderArc: number[] = [];
  const newestArc = new Int32Array(nodeCount).fill(-1);
  const neighbourCount = new Int32Array(nodeCount);

  function arcBetween(a: number, b: number): number {
    // Looking from the quieter end keeps a hall with thousands of doors from being scanned for each.
    if (neighbourCount[a]! > neighbourCount[b]!) return arcBetween(b, a) ^ 1;
    for (let arc = newestArc[a]!; arc >= 0; arc = olderArc[arc]!) {
      if (target[arc] === b) return arc;
    }
    const arc = target.length;
    target.push(b, a);
    olderArc.push(newestArc[a]!, newestArc[b]!);
    newestArc[a] = arc;
    newestArc[b] = arc + 1;
    neighbourCount[a]!++;
    neighbourCount[b]!++;
    return arc;
  }

  const edgeArc = new Int32Array(from.length);
  yield* eachInSteps(from, (a, edge) => {
    edgeArc[edge] = a === to[edge] ? -1 : arcBetween(a, to[edge]!);
  });

  const isJunction = new Uint8Array(nodeCount).fill(1);
  const exits: number[] = [];
  const exitStart = new Int32Array(nodeCount);
  const exitEnd = new Int32Array(nodeCount);

  function listExits(node: number): void {
    exitStart[node] = exits.length;
    for (let arc = newestArc[node]!; arc >= 0; arc = olderArc[arc]!) {
      if (isJunction[target[arc]!]) exits.push(arc);
    }
    exitEnd[node] = exits.length;
  }

  // A folded node's neighbours go to the back of the queue. A corridor then halves in each round,
  // and any point on it is only a few shortcuts from its ends.
  const nodes = Array.from({ length: nodeCount }, (_, node) => node);
  const placeInQueue = nodes.slice();
  const queue = nodes.slice();
  const folded: number[] = [];
  const shortcuts: number[] = [];

  function fold(node: number, place: number): void {
    if (placeInQueue[node] !== place || neighbourCount[node]! > MOST_NEIGHBOURS_TO_FOLD) return;
    folded.push(node);
    isJunction[node] = 0;
    listExits(node);
    for (let i = exitStart[node]!; i < exits.length; i++) {
      const neighbour = target[exits[i]!]!;
      neighbourCount[neighbour]!--;
      placeInQueue[neighbour] = queue.push(neighbour) - 1;
      for (let j = i + 1; j < exits.length; j++) {
        shortcuts.push(arcBetween(neighbour, target[exits[j]!]!), exits[i]! ^ 1, exits[j]!);
      }
    }
  }

  for (let done = 0; done < queue.length;) {
    const round = queue.slice(done);
    yield* eachInSteps(round, (node, place) => fold(node, done + place));
    done += round.length;
  }
  yield* eachInSteps(nodes, (node) => {
    if (isJunction[node]) listExits(node);
  });

  return {
    target: yield* packed(target),
    edgeArc,
    shortcuts: yield* packed(shortcuts),
    folded: yield* packed(folded),
    isJunction,
    exits: yield* packed(exits),
    exitStart,
    exitEnd,
  };
}
