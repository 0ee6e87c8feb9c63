import { COST } from './costs';
import type { EverydayWord, Lexicon } from './lexicon';
import type { SpaceIndex, SpaceList, Term } from './spaceIndex';
import type { Matches } from './vocabulary';
import { isLoneLetter, isNumber, readWord, type Word } from './words';

/** The spaces that meet a condition, cheapest first. A space may come more than once. */
export type Finds = { cost: number; lists: SpaceList[] }[];

/** One word of a query, with all that it may mean in this location. */
export interface TypedWord {
  word: Word;
  terms: Matches<Term>;
  finds: Finds;
  /** What a space pays for lacking it, or undefined if it must not lack it. */
  costOfLacking: number | undefined;
  /** It is, or starts, a word of the location. */
  isLocal: boolean;
  namesCategory: boolean;
}

/** A complete everyday word is not also the start of another: "men" is not "mensa". */
function everydayMeanings(word: Word, { everyday }: Lexicon): Matches<EverydayWord> {
  const exact = everyday.exact(word);
  return exact.size > 0 || isNumber(word.text) ? exact : everyday.direct(word);
}

/** A word this short is a slip away from too many others. */
const SHORT_WORD = 4;

/** A wrong guess lists a whole category, so "east" is not "eat", nor "pool" the start of "police". */
function addEverydaySlips(meanings: Matches<EverydayWord>, word: Word, lexicon: Lexicon): void {
  const isShort = word.text.length <= SHORT_WORD;
  lexicon.everyday.addLoose(meanings, word, !isShort);
  if (!isShort) return;
  meanings.forEach((_, meant) => {
    if (meant.text.length < SHORT_WORD || meant.text[0] !== word.text[0]) meanings.delete(meant);
  });
}

export function readTypedWord(
  text: string,
  index: SpaceIndex,
  lexicon: Lexicon,
  isFinished = false,
  isAlone = false,
): TypedWord {
  const word = readWord(text);
  const terms = index.vocabulary.direct(word, isFinished);
  const isLocal = terms.size > 0;
  const costOfLacking = lexicon.optional.get(text);
  // The letter of "k214" must not stand for every category with a word that starts so.
  const isLetter = isLoneLetter(text);
  const everyday = isLetter ? null : everydayMeanings(word, lexicon);
  const unknown =
    !isLocal && lexicon.everyday.exact(word).size === 0 && costOfLacking === undefined;
  index.vocabulary.addLoose(terms, word, unknown);
  if (isAlone && isLocal && text.length >= SHORT_WORD) {
    // "roof" does not list every Room, though "oak roof" finds one.
    terms.forEach((cost, term) => {
      if (cost >= COST.slip && lexicon.optional.has(term.key)) terms.delete(term);
    });
  }
  if (everyday?.size === 0 && unknown) addEverydaySlips(everyday, word, lexicon);

  const finds: Finds = [];
  let namesCategory = false;
  function add(spaces: SpaceList, cost: number): void {
    if (spaces.length === 0) return;
    let at = 0;
    while (at < finds.length && finds[at]!.cost < cost) at++;
    if (at < finds.length && finds[at]!.cost === cost) finds[at]!.lists.push(spaces);
    else finds.splice(at, 0, { cost, lists: [spaces] });
  }
  function addCategory(spaces: SpaceList | undefined, cost: number): void {
    if (!spaces?.length) return;
    namesCategory = true;
    if (!finds.some((find) => find.cost <= cost && find.lists.includes(spaces))) add(spaces, cost);
  }

  everyday?.forEach((cost, { synonyms, categories, meansAccessible }) => {
    synonyms.forEach((synonym) => {
      // Only "seven" is 7: not "se", and not "sever".
      if (cost !== COST.exact && isNumber(synonym.text)) return;
      index.vocabulary.addSame(terms, synonym, cost + COST.synonym);
    });
    categories.forEach((named) =>
      addCategory(index.byCategoryKey.get(named.key), cost + named.cost),
    );
    if (meansAccessible) add(index.accessible, costOfLacking ? cost : cost + COST.synonym);
  });
  // "dean's" means the Dean's Office before Dean Hall, but any Toilet will do for "toilets".
  const stem = !namesCategory && text === `${word.key}s` ? word.key : null;
  terms.forEach((cost, { text: held, spaces, categories }) => {
    add(spaces, held === stem ? cost + COST.respelt : cost);
    const isWildGuess = cost > COST.slip && text.length <= SHORT_WORD;
    if (categories && !isLetter && !isWildGuess)
      categories.forEach((list) => addCategory(list, cost + COST.synonym));
  });

  return { word, terms, finds, costOfLacking, isLocal, namesCategory };
}
