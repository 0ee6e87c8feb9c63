import { floorsByBuilding } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

import { COST } from './costs';
import { FOUND, intersect, type Hits } from './hits';
import type { Query } from './query';
import type { Reading } from './readings';
import { spaceIndexOf, type SpaceList } from './spaceIndex';
import type { Finds, TypedWord } from './typedWord';
import { favourWholePhrases } from './wholePhrases';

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
  { map, text }: Query,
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
  // "room" is part of the name in "the room 12", and "at" is part of the code in "room at1".
  const keepingOne = optional.map((kept) =>
    words.filter((word) => word === kept || required.includes(word)),
  );
  const wordings = [required, ...keepingOne, ...(optional.length > 1 ? [words] : [])];
  favourWholePhrases(scores, wordings, text);
  return hits;
}

/** Everything in the place that a reading names with no other word, its entrances first. */
export function matchPlace(
  map: VenueMap,
  reading: Reading,
  categoryId: string | null,
): Hits | null {
  if (!reading.floorIds && !reading.buildingIds) return null;
  // "seat" is a slip away from the start of "Station", which is too little to list a building on.
  if (reading.cost >= COST.slip + COST.prefix) return null;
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
