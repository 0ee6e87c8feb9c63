import type { Space } from '@/types/venue';

import { FOUND, type Hits } from './hits';
import type { TieOrder } from './visitor';

/** Past this share of all spaces, one pass over the tie order is quicker than a sort. */
const SORTED_SHARE = 1 / 32;

/** Cheapest first, and equals in the tie order. */
export function ranked(all: Space[], { spaces, scores }: Hits, ties: TieOrder): Space[] {
  const { spaces: order, ranks } = ties;
  if (spaces.length < all.length * SORTED_SHARE) {
    return spaces
      .slice()
      .sort((a, b) => scores[a]! - scores[b]! || ranks[a]! - ranks[b]!)
      .map((space) => all[space]!);
  }
  const byScore = new Map<number, Space[]>();
  const distinct: number[] = [];
  let equals: Space[] = [];
  let previous = 0;
  for (let rank = 0, end = order.length; rank < end; rank++) {
    const space = order[rank]!;
    const score = scores[space]!;
    if (score < FOUND) continue;
    if (score !== previous) {
      previous = score;
      if (!byScore.has(score)) {
        byScore.set(score, []);
        distinct.push(score);
      }
      equals = byScore.get(score)!;
    }
    equals.push(all[space]!);
  }
  return distinct
    .sort((a, b) => a - b)
    .map((score) => byScore.get(score)!)
    .reduce(append);
}

function append(list: Space[], more: Space[]): Space[] {
  for (let at = 0, end = more.length; at < end; at++) list.push(more[at]!);
  return list;
}
