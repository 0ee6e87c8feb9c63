import type { VenueMap } from '@/types/venue';

import type { SpaceList } from './spaceIndex';
import type { Finds } from './typedWord';

/** A space's score holds the number of conditions that it has met so far, above their cost. */
const ONE_CONDITION = 2 ** 25;
/** The score of a space that has met them all, before its cost is added. */
export const FOUND = 2 ** 30;

export interface Hits {
  spaces: SpaceList;
  /** By position in `map.spaces`. */
  scores: Int32Array;
}

/** Adds `step` and its cost to each space in `finds` that has met just `met` conditions so far. */
function advance(
  scores: Int32Array,
  finds: Finds,
  met: number,
  step: number,
  advanced: SpaceList | null,
): void {
  const lowest = met * ONE_CONDITION;
  const tooHigh = lowest + ONE_CONDITION;
  for (let find = 0; find < finds.length; find++) {
    const { cost, lists } = finds[find]!;
    for (let list = 0; list < lists.length; list++) {
      const spaces = lists[list]!;
      for (let at = 0, end = spaces.length; at < end; at++) {
        const space = spaces[at]!;
        const score = scores[space]!;
        if (score < lowest || score >= tooHigh) continue;
        scores[space] = score + step + cost;
        if (advanced) advanced.push(space);
      }
    }
  }
}

/** The spaces that meet every condition, each at `baseCost` plus its cheapest way to meet each. */
export function intersect(map: VenueMap, conditions: Finds[], baseCost: number): Hits | null {
  if (conditions.some((finds) => finds.length === 0)) return null;
  const scores = new Int32Array(map.spaces.length);
  const spaces: SpaceList = [];
  const last = conditions.length - 1;
  for (let met = 0; met < last; met++) advance(scores, conditions[met]!, met, ONE_CONDITION, null);
  advance(scores, conditions[last]!, last, FOUND + baseCost - last * ONE_CONDITION, spaces);
  return spaces.length > 0 ? { spaces, scores } : null;
}

/** Each space at the cost of the reading that suits it best. */
export function merge(all: Hits | null, more: Hits | null): Hits | null {
  if (!all || !more) return all ?? more;
  if (more.spaces.length > all.spaces.length) return merge(more, all);
  const { spaces, scores } = all;
  for (let at = 0, end = more.spaces.length; at < end; at++) {
    const space = more.spaces[at]!;
    const score = scores[space]!;
    if (score < FOUND) spaces.push(space);
    if (score < FOUND || more.scores[space]! < score) scores[space] = more.scores[space]!;
  }
  return all;
}
