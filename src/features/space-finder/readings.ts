import { perVenue } from '@/features/venue-index/perVenue';

import { buildingPhrases } from './buildingPhrases';
import { COST } from './costs';
import { floorPhrase, type PlacePhrase } from './floorPhrase';
import type { Query } from './query';
import { joined, split } from './respacing';
import type { TypedWord } from './typedWord';
import { wordsOf } from './words';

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
    readings.push({ words, cost, floorIds, buildingIds });
    const fewer = joined(query, words);
    if (fewer) readings.push({ words: fewer, cost: cost + COST.reread, floorIds, buildingIds });
    const more = split(query, words);
    if (more) readings.push({ words: more, cost: cost + COST.runTogether, floorIds, buildingIds });
  }

  function addBuildings(words: TypedWord[], cost: number, floorIds: Ids): void {
    addSpacings(words, cost, floorIds, null);
    buildingPhrases(words, query.beingTyped).forEach((phrase) =>
      addSpacings(without(words, phrase), cost + phrase.cost + COST.reread, floorIds, phrase.ids),
    );
  }

  addBuildings(typed, 0, null);
  const floor = floorPhrase(query.map, typed, query.lexicon);
  if (floor) addBuildings(without(typed, floor), COST.reread, floor.ids);
  return readings;
}

const labelWords = perVenue((map) =>
  Array.from(new Set(map.floors.map((floor) => floor.label))).flatMap(wordsOf),
);

/** The last word is on its way to naming a floor or being a filler, as in "toilet lev". */
export function endsUnfinished({ map, beingTyped, lexicon }: Query): boolean {
  if (!beingTyped) return false;
  const isMeant = (word: string): boolean => word.startsWith(beingTyped.word.spelling);
  return lexicon.connecting.some(isMeant) || labelWords(map).some(isMeant);
}
