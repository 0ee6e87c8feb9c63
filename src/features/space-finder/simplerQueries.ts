import { perVenue } from '@/features/venue-index/perVenue';

import { buildingPhrases } from './buildingPhrases';
import { floorPhrase } from './floorPhrase';
import { hasNumber, type Query } from './query';
import { isWholeWord } from './respacing';
import type { TypedWord } from './typedWord';
import { isNumber, wordsOf } from './words';

/** Shorter numbers count things ("Annex 2"), and shorter words may be the letters of a code. */
const SHORTEST_DOOR_NUMBER = 3;
const SHORTEST_NOUN = 3;
const FEWEST_WITH_A_COMMON_NOUN = 20;

const labelWords = perVenue((map) =>
  Array.from(new Set(map.floors.map((floor) => floor.label))).flatMap(wordsOf),
);

/** The "lev" of "toilet lev", on its way to a word that no space needs to hold. */
function unfinishedWord({ map, beingTyped, lexicon }: Query): TypedWord[] {
  if (!beingTyped) return [];
  const isMeant = (word: string): boolean => word.startsWith(beingTyped.word.spelling);
  return lexicon.connecting.some(isMeant) || labelWords(map).some(isMeant) ? [beingTyped] : [];
}

const isDoor = ({ word }: TypedWord): boolean =>
  isNumber(word.text) && word.spelling.length >= SHORTEST_DOOR_NUMBER;

/** The "office" of "finance office" and "office 214", but not the "hall" of "hall 9". */
function vagueWords({ words, lexicon }: Query): TypedWord[] {
  const vague = words.filter(({ word }) => lexicon.vague.has(word.key));
  const isEnough = (typed: TypedWord): boolean =>
    isDoor(typed) || !(isNumber(typed.word.key) || typed.costOfLacking || vague.includes(typed));
  return words.some(isEnough) ? vague : [];
}

/** The location's own word for a room, in any language: many names hold it, and it is no code. */
function isCommonNoun({ index }: Query, { word, namesCategory }: TypedWord): boolean {
  const term = index.vocabulary.byText.get(word.text);
  if (!term || namesCategory || term.spaces.length < FEWEST_WITH_A_COMMON_NOUN) return false;
  return !index.codes[term.spaces[0]!]?.terms.includes(term);
}

/** The "raum" of "raum 214": it singles nothing out, and the door is enough. */
function wordsBesideDoor(query: Query): TypedWord[] {
  if (!query.words.some(isDoor)) return [];
  return query.words.filter(
    (typed) =>
      !isNumber(typed.word.key) &&
      typed.word.text.length >= SHORTEST_NOUN &&
      (!isWholeWord(query, typed) || isCommonNoun(query, typed)) &&
      buildingPhrases([typed]).length === 0,
  );
}

/** The "shop" of "coffee shop". An unknown word may name a place that is not here, so it stays. */
function wordsBesideService({ words }: Query): TypedWord[] {
  const required = words.filter((word) => word.costOfLacking === undefined);
  const service = required.find((word) => word.namesCategory);
  if (!service || hasNumber(words) || buildingPhrases(words).length > 0) return [];
  const others = required.filter((word) => word !== service);
  return others.some((word) => word.finds.length === 0) ? [] : others;
}

/** What to try, in turn, when a query finds nothing. Numbers and floors are never given up. */
export function simplerQueries(query: Query): TypedWord[][] {
  const { map, words, lexicon } = query;
  const floor = floorPhrase(map, words, lexicon);
  const place = floor ? words.slice(floor.start, floor.end) : [];
  const saysWhat = (word: TypedWord): boolean => !word.costOfLacking && !place.includes(word);
  return [unfinishedWord, vagueWords, wordsBesideDoor, wordsBesideService]
    .map((spareWords) => spareWords(query))
    .map((spare) => words.filter((word) => place.includes(word) || !spare.includes(word)))
    .filter((kept) => kept.length < words.length && kept.some(saysWhat));
}
