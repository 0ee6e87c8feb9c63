import type { TFunction } from 'i18next';

import { COST } from './costs';
import { Vocabulary } from './vocabulary';
import { MINUS, readWord, wordsOf, type Word } from './words';

export interface EverydayWord extends Word {
  synonyms: Word[];
  categories: { key: string; cost: number }[];
  meansAccessible: boolean;
}

/** The translation's lists of what visitors type, as folded words. */
export interface Lexicon {
  everyday: Vocabulary<EverydayWord>;
  /** The words that a space may lack, with the cost of lacking each. */
  optional: Map<string, number>;
  fillerLetters: Set<string>;
  vague: Set<string>;
  near: Set<string>;
  floorWords: Set<string>;
  basement: string;
  /** "second" and "two" give "2". */
  floorNumbers: Map<string, string>;
  ordinalEndings: Set<string>;
  /** Fillers, vague words and the words for floors. */
  connecting: string[];
}

function readLexicon(t: TFunction): Lexicon {
  const lists = t('finder.words', { returnObjects: true });
  const everyday = new Map<string, EverydayWord>();
  const entriesOf = (list: string): EverydayWord[] =>
    wordsOf(list).map((text) => {
      if (!everyday.has(text)) {
        everyday.set(text, {
          ...readWord(text),
          synonyms: [],
          categories: [],
          meansAccessible: false,
        });
      }
      return everyday.get(text)!;
    });

  for (const group of lists.synonyms.map(entriesOf)) {
    for (const word of group) word.synonyms.push(...group.filter((other) => other !== word));
  }
  for (const [key, list] of Object.entries(lists.categories)) {
    const words = entriesOf(list);
    for (const word of words) {
      const namesIt = word === words[0] || word.synonyms.includes(words[0]!);
      word.categories.push({ key, cost: namesIt ? COST.synonym : COST.everydayWord });
    }
  }
  const optional = new Map<string, number>([[MINUS, COST.missingFiller]]);
  for (const word of wordsOf(lists.filler)) optional.set(word, COST.missingFiller);
  for (const word of entriesOf(lists.accessible)) {
    word.meansAccessible = true;
    optional.set(word.text, COST.notAccessible);
  }

  return {
    everyday: new Vocabulary(everyday),
    optional,
    fillerLetters: new Set(lists.fillerLetters.split(' ')),
    vague: new Set(wordsOf(lists.vague)),
    near: new Set(wordsOf(lists.near)),
    floorWords: new Set(wordsOf(lists.floor)),
    basement: lists.basement,
    floorNumbers: new Map(
      [lists.floorNames, lists.floorCounts].flatMap((list) =>
        wordsOf(list).map((name, level) => [name, String(level)] as const),
      ),
    ),
    ordinalEndings: new Set(wordsOf(lists.ordinalEndings)),
    connecting: [
      lists.floor,
      lists.floorNames,
      lists.basement,
      lists.filler,
      lists.vague,
      lists.near,
    ].flatMap(wordsOf),
  };
}

const lexicons = new WeakMap<TFunction, Lexicon>();

export function lexiconOf(t: TFunction): Lexicon {
  if (!lexicons.has(t)) lexicons.set(t, readLexicon(t));
  return lexicons.get(t)!;
}

export function asksForWayUp(query: string, t: TFunction): boolean {
  const keysOf = (text: string): string[] => wordsOf(text).map((word) => readWord(word).key);
  const waysUp = keysOf(t('finder.words.waysUp'));
  return keysOf(query).some((key) => waysUp.includes(key));
}
