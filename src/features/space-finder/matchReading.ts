import { floorsByBuilding } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

import { COST } from './costs';
import type { Reading } from './readings';
import { spaceIndexOf, type SpaceList } from './spaceIndex';
import type { Finds, TypedWord } from './typedWord';
import { forWholePhrases } from './wholePhrases';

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
function intersect(map: VenueMap, conditions: Finds[], baseCost: number): Hits | null {
  if (conditions.some((finds) => finds.length === 0)) return null;
  const scores = new Int32Array(map.spaces.length);
  const spaces: SpaceList = [];
  const last = conditions.length - 1;
  for (let met = 0; met < last; met++) advance(scores, conditions[met]!, met, ONE_CONDITION, null);
  advance(scores, conditions[last]!, last, FOUND + baseCost - last * ONE_CONDITION, spaces);
  return spaces.length > 0 ? { spaces, scores } : null;
}

/** The chip's category and the reading's place, as conditions that cost nothing. */
function bounds(
  map: VenueMap,
  { floorIds, buildingIds }: Reading,
  categoryId: string | null,
): Finds[] {
  const conditions: Finds[] = [];
  if (categoryId !== null) {
    conditions.push([{ cost: 0, lists: [spaceIndexOf(map).byCategory.get(categoryId) ?? []] }]);
  }
  if (floorIds || buildingIds) {
    const { byFloor } = spaceIndexOf(map);
    const lists: SpaceList[] = [];
    const add = (floorId: string): void => {
      if (!floorIds || floorIds.has(floorId)) lists.push(byFloor.get(floorId)!);
    };
    if (!buildingIds) floorIds?.forEach(add);
    const floors = floorsByBuilding(map);
    buildingIds?.forEach((id) => floors.get(id)?.forEach((floor) => add(floor.id)));
    conditions.push([{ cost: 0, lists }]);
  }
  return conditions;
}

/** Gives back what the spaces that do have an optional word were charged for lacking it. */
function refund(scores: Int32Array, { finds, costOfLacking = 0 }: TypedWord): void {
  const refunded = new Uint8Array(scores.length);
  for (const { cost, lists } of finds) {
    // "science of" may be on its way to "Science Office".
    const amount = Math.max(costOfLacking - cost, cost === COST.prefix ? costOfLacking / 2 : 0);
    if (amount === 0) return;
    for (const spaces of lists) {
      for (let at = 0, end = spaces.length; at < end; at++) {
        const space = spaces[at]!;
        if (scores[space]! < FOUND || refunded[space]) continue;
        refunded[space] = 1;
        scores[space]! -= amount;
      }
    }
  }
}

/** With nothing else to go on, "accessible" or the last filler is what is being looked for. */
function requiredWords(words: TypedWord[]): TypedWord[] {
  const required = words.filter((word) => word.costOfLacking === undefined);
  if (required.length > 0 || words.length === 0) return required;
  return [words.reduce((a, b) => (b.costOfLacking! >= a.costOfLacking! ? b : a))];
}

/**
 * The spaces that fit one reading, with their costs. Where `anyWillDo`, the name of a service does
 * not favour a space that happens to be called just that.
 */
export function matchReading(
  map: VenueMap,
  reading: Reading,
  categoryId: string | null,
  anyWillDo: boolean,
): Hits | null {
  const { words } = reading;
  const required = requiredWords(words);
  if (required.length === 0) return null;
  const optional = words.filter((word) => !required.includes(word));
  const charges = optional.reduce(
    (sum, word) => sum + word.costOfLacking!,
    reading.cost + COST.notWhole,
  );

  const conditions = required.map((word) => word.finds).concat(bounds(map, reading, categoryId));
  const hits = intersect(map, conditions, charges);
  if (!hits) return null;

  const { scores } = hits;
  optional.forEach((word) => refund(scores, word));
  if (anyWillDo && required.every((word) => word.namesCategory)) return hits;
  const refunds = new Uint8Array(scores.length);
  const refundWhole = (space: number, cost: number): void => {
    const more = COST.notWhole - cost - refunds[space]!;
    if (more <= 0 || scores[space]! < FOUND) return;
    refunds[space]! += more;
    scores[space]! -= more;
  };
  forWholePhrases(words, refundWhole);
  if (optional.length > 0) forWholePhrases(required, refundWhole);
  return hits;
}

/** Everything in the place that a reading names with no other word, its entrances first. */
export function matchPlace(
  map: VenueMap,
  reading: Reading,
  categoryId: string | null,
): Hits | null {
  if (!reading.floorIds && !reading.buildingIds) return null;
  if (reading.words.some((word) => word.costOfLacking !== COST.missingFiller)) return null;
  const hits = intersect(map, bounds(map, reading, categoryId), reading.cost + COST.notWhole);
  hits?.spaces.forEach((space) => {
    if (map.spaces[space]!.isEntrance) hits.scores[space]! -= COST.notWhole;
  });
  return hits;
}

export function matchCategory(map: VenueMap, categoryId: string): Hits | null {
  const anywhere = { words: [], cost: 0, floorIds: null, buildingIds: null };
  return intersect(map, bounds(map, anywhere, categoryId), 0);
}
