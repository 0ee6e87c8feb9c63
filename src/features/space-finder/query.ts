import type { TFunction } from 'i18next';

import type { VenueMap } from '@/types/venue';

import { COST } from './costs';
import { fold } from './fold';
import { lexiconOf, type Lexicon } from './lexicon';
import { spaceIndexOf, type SpaceIndex } from './spaceIndex';
import { readTypedWord, type TypedWord } from './typedWord';
import { isLoneLetter, isNumber, readWord, wordsOf } from './words';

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
  const texts = wordsOf(kept).slice(0, MOST_WORDS);
  const standsApart = texts.length > 1 && ENDS_IN_LOOSE_WORD.test(kept);

  /** People cut words short, but not the "2" of "2f", nor the "k" of "k216" where doors have a K. */
  function isFinished(word: string, at: number): boolean {
    const next = texts[at + 1];
    if (!isLoneLetter(word)) return next !== undefined && isNumber(word);
    if (next === undefined && standsApart) return false;
    const inCode = isNumber(texts[at - 1] ?? '') || isNumber(next ?? '');
    return inCode && index.vocabulary.exact(readWord(word)).size > 0;
  }

  const words = texts.map((word, at) =>
    readTypedWord(word, index, lexicon, isFinished(word, at), texts.length === 1),
  );
  if (words.length > 1 && !hasNumber(words)) {
    for (const typed of words.slice(0, -1)) {
      if (lexicon.fillerLetters.has(typed.word.spelling)) typed.costOfLacking = COST.missingFiller;
    }
  }
  return {
    map,
    index,
    lexicon,
    text: fold(kept.trim()),
    words,
    beingTyped: standsApart ? words[words.length - 1] : undefined,
  };
}
