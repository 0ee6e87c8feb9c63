import { firstWhere } from '@/features/venue-index/firstWhere';

import { COST } from './costs';
import { isWithinSlips, letterBits, slipsForgiven } from './slips';
import { isNumber, isUnspaced, singular, type Word } from './words';

/** The words that a typed word may mean, each with its cost. */
export type Matches<T> = Map<T, number>;

/** Shorter pieces would find "men" in "women" and "art" in "department". */
const SHORTEST_PART = 3;

function file<T>(lists: Map<string, T[]>, key: string, term: T): void {
  const list = lists.get(key);
  if (list) list.push(term);
  else lists.set(key, [term]);
}

function isPartOf(typed: string, spelling: string): boolean {
  const at = spelling.lastIndexOf(typed);
  if (at < 1) return false;
  if (isUnspaced(typed)) return true;
  return at >= SHORTEST_PART && (typed.length > SHORTEST_PART || spelling.endsWith(typed));
}

/** A set of distinct words, and the ways to find one from what was typed. */
export class Vocabulary<T extends Word> {
  private readonly spellings: string[];
  private readonly bySpelling = new Map<string, T[]>();
  private readonly byKey = new Map<string, T[]>();
  /** "3.214" is filed under "214". */
  private readonly byDigitGroup = new Map<string, T[]>();
  /** Numbers and numerals are left out of these two, so they are never corrected. */
  private readonly lettered: T[] = [];
  private readonly letters: number[] = [];

  constructor(terms: Map<string, T>) {
    terms.forEach((term) => {
      const { spelling, key, otherKey } = term;
      file(this.bySpelling, spelling, term);
      file(this.byKey, key, term);
      if (otherKey !== null) {
        file(this.byKey, otherKey, term);
        for (const group of key.split('.').slice(1)) file(this.byDigitGroup, group, term);
      } else if (!isNumber(key)) {
        this.lettered.push(term);
        this.letters.push(letterBits(spelling));
      }
    });
    this.spellings = Array.from(this.bySpelling.keys()).sort();
  }

  hasSpelling(spelling: string): boolean {
    return this.bySpelling.has(spelling);
  }

  withKey(key: string): T[] | undefined {
    return this.byKey.get(key);
  }

  /** The words that are the typed one, or start with it. */
  direct({ spelling, key, otherKey }: Word): Matches<T> {
    const matches: Matches<T> = new Map();
    offer(matches, this.byKey.get(key), COST.exact);
    if (otherKey !== null) offer(matches, this.byKey.get(otherKey), COST.exact);
    this.addStartingWith(matches, spelling, COST.prefix);
    if (isNumber(spelling) && otherKey === null) {
      if (this.spellings[0]?.[0] === '0') {
        this.addStartingWith(matches, `0${spelling}`, COST.unpaddedPrefix);
      }
      offer(matches, this.byDigitGroup.get(key), COST.part);
    }
    return matches;
  }

  /**
   * Adds the words that hold the typed one or are a slip away from it. A word that is `unknown` as
   * it stands gets more benefit of the doubt: it may be short, half typed, or two slips away.
   */
  addLoose(matches: Matches<T>, word: Word, unknown: boolean): void {
    const typed = word.spelling;
    if (isNumber(word.key) || (typed.length < SHORTEST_PART && !isUnspaced(typed))) return;
    const stem = typed.length > SHORTEST_PART + 1 ? singular(typed) : typed;
    const bits = letterBits(stem) & letterBits(typed);
    const mostSlips = unknown
      ? slipsForgiven(typed.length + 2)
      : Math.min(1, slipsForgiven(typed.length));
    const { letters, lettered } = this;
    for (let at = 0, end = letters.length; at < end; at++) {
      // Each typed letter that the word lacks takes a slip.
      let lacking = bits & ~letters[at]!;
      lacking &= lacking - 1;
      if (lacking !== 0 && (mostSlips < 2 || (lacking & (lacking - 1)) !== 0)) continue;
      const term = lettered[at]!;
      if (matches.has(term)) continue;
      const cost = isPartOf(stem, term.spelling)
        ? COST.part
        : slipCost(word, term, mostSlips, unknown);
      if (cost !== null) matches.set(term, cost);
    }
  }

  private addStartingWith(matches: Matches<T>, start: string, cost: number): void {
    const { spellings, bySpelling } = this;
    let at = firstWhere(spellings, (spelling) => spelling >= start);
    for (; at < spellings.length && spellings[at]!.startsWith(start); at++) {
      offer(matches, bySpelling.get(spellings[at]!), cost);
    }
  }
}

function offer<T>(matches: Matches<T>, terms: T[] | undefined, cost: number): void {
  if (!terms) return;
  for (let at = 0; at < terms.length; at++) {
    if (!matches.has(terms[at]!)) matches.set(terms[at]!, cost);
  }
}

function slipCost(word: Word, term: Word, mostSlips: number, halfTyped: boolean): number | null {
  const typed = word.spelling;
  const forgiven = Math.min(mostSlips, slipsForgiven(Math.max(typed.length, term.spelling.length)));
  const plural = word.key !== typed || term.key !== term.spelling;
  for (let slips = 1; slips <= forgiven; slips++) {
    if (isWithinSlips(typed, term.spelling, slips, false)) return slips * COST.slip;
    if (slips > slipsForgiven(word.key.length)) continue;
    if (plural && isWithinSlips(word.key, term.key, slips, false)) return slips * COST.slip;
    if (halfTyped && isWithinSlips(typed, term.spelling, slips, true)) {
      return slips * COST.slip + COST.prefix;
    }
  }
  return null;
}
