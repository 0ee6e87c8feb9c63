import type { TFunction } from 'i18next';

import type { VenueMap } from '@/types/venue';

import { COST } from './costs';
import { fold } from './fold';
import { lexiconOf, type Lexicon } from './lexicon';
import { spaceIndexOf, type SpaceIndex } from './spaceIndex';
import { readTypedWord, type TypedWord } from './typedWord';
import { isNumber, wordsOf } from './words';

/** Longer text is cut here. What is left still finds a name that starts with it. */
export const LONGEST_QUERY = 200;
export const MOST_WORDS = 16;

export interface Query {
  map: VenueMap;
  index: SpaceIndex;
  lexicon: Lexicon;
  /** Folded, with its spacing and punctuation. */
  text: string;
  words: TypedWord[];
  /** The last word, if it stands apart as in "204 s" and unlike "204s". */
  beingTyped: TypedWord | undefined;
}

const ENDS_IN_LOOSE_WORD = /\s[^\s\d]+\s*$/;

export const hasNumber = (words: TypedWord[]): boolean =>
  words.some(({ word }) => isNumber(word.text));

export function readQuery(map: VenueMap, text: string, t: TFunction): Query {
  const index = spaceIndexOf(map);
  const lexicon = lexiconOf(t);
  const kept = text.slice(0, LONGEST_QUERY);
  const words = wordsOf(kept)
    .slice(0, MOST_WORDS)
    .map((word, at, all) => readTypedWord(word, index, lexicon, at === all.length - 1));
  if (words.length > 1 && !hasNumber(words)) {
    for (const typed of words.slice(0, -1)) {
      if (lexicon.fillerLetters.has(typed.word.spelling)) typed.costOfLacking = COST.missingFiller;
    }
  }
  const standsApart = words.length > 1 && ENDS_IN_LOOSE_WORD.test(kept);
  return {
    map,
    index,
    lexicon,
    text: fold(kept.trim()),
    words,
    beingTyped: standsApart ? words[words.length - 1] : undefined,
  };
}
