import { perVenue } from '@/features/venue-index/perVenue';

import { buildingPhrases } from './buildingPhrases';
import { COST } from './costs';
import { floorPhrase, type PlacePhrase } from './floorPhrase';
import { hasNumber, type Query } from './query';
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
  const standsAlone = ({ word: { text }, costOfLacking }: TypedWord): boolean =>
    text.length > 1 && !costOfLacking && query.index.vocabulary.byText.has(text);

  function addSpacings(words: TypedWord[], cost: number, floorIds: Ids, buildingIds: Ids): void {
    const fewer = joined(query, words);
    // "w.c." is not the Writing Centre, nor "rest room" the Restaurant.
    const speltOut = fewer?.[0]?.namesCategory && !words.some(standsAlone);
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
function endsUnfinished({ map, beingTyped, lexicon }: Query): boolean {
  if (!beingTyped) return false;
  const isMeant = (word: string): boolean => word.startsWith(beingTyped.word.spelling);
  return lexicon.connecting.some(isMeant) || labelWords(map).some(isMeant);
}

/**
 * What to try when a query finds nothing: "toilet lev" without its unfinished word, and "coffee shop"
 * as the service that it names. Numbers and buildings are never given up, nor is an unknown word.
 */
export function simplerWords(query: Query): TypedWord[] | null {
  const { words } = query;
  if (endsUnfinished(query)) return words.slice(0, -1);
  const service = words.find((word) => word.namesCategory && word.costOfLacking === undefined);
  if (!service || hasNumber(words) || buildingPhrases(words).length > 0) return null;
  const dropped = words.filter((word) => word !== service && word.costOfLacking === undefined);
  if (dropped.length === 0 || dropped.some((word) => word.finds.length === 0)) return null;
  return words.filter((word) => !dropped.includes(word));
}
