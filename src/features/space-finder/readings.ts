import { buildingPhrases } from './buildingPhrases';
import { COST } from './costs';
import { floorPhrase, type PlacePhrase } from './floorPhrase';
import type { Query } from './query';
import { isWholeWord, joined, split } from './respacing';
import type { TypedWord } from './typedWord';
import { isLoneLetter } from './words';

/** One way to understand a query: words to find in a space, and where that space must be. */
export interface Reading {
  words: TypedWord[];
  cost: number;
  floorIds: Set<string> | null;
  buildingIds: Set<string> | null;
}

const without = (words: TypedWord[], { start, end }: PlacePhrase): TypedWord[] =>
  words.slice(0, start).concat(words.slice(end));

/** "science lab" is a space of that name, and also any lab in the Science building. */
export function readingsOf(query: Query, typed = query.words): Reading[] {
  const readings: Reading[] = [];
  type Ids = Set<string> | null;

  function addSpacings(words: TypedWord[], cost: number, floorIds: Ids, buildingIds: Ids): void {
    const fewer = joined(query, words);
    // "w.c." is not the Writing Centre, nor "rest room" the Restaurant.
    const speltOut = fewer?.[0]?.namesCategory && !words.some((word) => isWholeWord(query, word));
    readings.push({
      words,
      cost: speltOut ? cost + COST.everydayWord : cost,
      floorIds,
      buildingIds,
    });
    if (fewer) readings.push({ words: fewer, cost: cost + COST.reread, floorIds, buildingIds });
    const more = split(query, words);
    if (more) readings.push({ words: more, cost: cost + COST.runTogether, floorIds, buildingIds });
  }

  function addBuildings(words: TypedWord[], cost: number, floorIds: Ids): void {
    addSpacings(words, cost, floorIds, null);
    buildingPhrases(words, query.beingTyped).forEach((phrase) => {
      // The "b" of "theatre b" is not a half-typed "Building" that every building has.
      const isLetter = isLoneLetter(words[phrase.start]!.word.text) && phrase.cost !== COST.exact;
      if (isLetter && phrase.ids.size === query.map.buildings.length) return;
      addSpacings(without(words, phrase), cost + phrase.cost + COST.reread, floorIds, phrase.ids);
    });
  }

  addBuildings(typed, 0, null);
  const floor = floorPhrase(query.map, typed, query.lexicon);
  if (floor) addBuildings(without(typed, floor), COST.reread, floor.ids);
  return readings;
}
