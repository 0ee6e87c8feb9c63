import { firstWhere } from '@/features/venue-index/firstWhere';
import { addToGroup } from '@/features/venue-index/lookups';

import { COST } from './costs';
import { isWithinSlips, letterBits, slipsForgiven } from './slips';
import { isIdeographs, isNumber, isUnspaced, singular, type Word } from './words';

/** The words that a typed word may mean, each with its cost. */
export type Matches<T> = Map<T, number>;

/** Shorter pieces would find "men" in "women" and "art" in "department". */
const SHORTEST_PART = 3;
const SHORTEST_PART_WITH_A_SLIP = 7;
/** "L'Atelier" and "d'attente", once folding has taken the apostrophe. */
const ELIDED = /^[ld][aehiou].{4}/;

function isPartOf(typed: string, spelling: string): boolean {
  const at = spelling.lastIndexOf(typed);
  if (at < 1) return false;
  if (isUnspaced(typed) || (at === 1 && ELIDED.test(spelling))) return true;
  return at >= SHORTEST_PART && (typed.length > SHORTEST_PART || spelling.endsWith(typed));
}

/** A set of distinct words, and the ways to find one from what was typed. */
export class Vocabulary<T extends Word> {
  /** Both in the order of the spellings. */
  private readonly spellings: string[] = [];
  private readonly sorted: T[];
  /** Under each key but their own text. */
  private readonly byKey = new Map<string, T[]>();
  /** "3.214" is filed under "214". */
  private readonly byDigitGroup = new Map<string, T[]>();
  /** Numbers and numerals are left out of these two, so they are never corrected. */
  private readonly lettered: T[] = [];
  private readonly letters: number[] = [];
  readonly byText: Map<string, T>;

  constructor(byText: Map<string, T>) {
    this.byText = byText;
    const { spellings, byKey, lettered, letters } = this;
    byText.forEach((term) => {
      const { text, spelling, key, otherKey } = term;
      // Plain strings sort in native code, so each carries the text that leads back to its word.
      spellings.push(spelling === text ? text : `${spelling} ${text}`);
      if (key !== text) addToGroup(byKey, key, term);
      if (otherKey !== null) {
        if (otherKey !== text) addToGroup(byKey, otherKey, term);
        for (const group of key.split('.').slice(1)) addToGroup(this.byDigitGroup, group, term);
      } else if (!isNumber(key)) {
        lettered.push(term);
        letters.push(letterBits(spelling));
      }
    });
    this.sorted = spellings
      .sort()
      .map((entry) => byText.get(entry) ?? byText.get(entry.split(' ')[1]!)!);
  }

  /** Adds the words that are the same as `word`, or lowers their cost. */
  addSame(matches: Matches<T>, { key, otherKey }: Word, cost: number): void {
    this.addWithKey(matches, key, cost);
    if (otherKey !== null) this.addWithKey(matches, otherKey, cost);
  }

  exact(word: Word): Matches<T> {
    const matches: Matches<T> = new Map();
    this.addSame(matches, word, COST.exact);
    return matches;
  }

  /** The words that are the typed one or, unless it `isFinished`, start with it. */
  direct(word: Word, isFinished = false): Matches<T> {
    const { spelling, key, otherKey } = word;
    const matches = this.exact(word);
    if (!isFinished) this.addStartingWith(matches, spelling, COST.prefix);
    if (isNumber(spelling) && otherKey === null) {
      if (!isFinished) {
        this.addStartingWith(matches, `0${spelling}`, COST.unpaddedPrefix);
      }
      this.byDigitGroup.get(key)?.forEach((term) => offer(matches, term, COST.part));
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

  private addWithKey(matches: Matches<T>, key: string, cost: number): void {
    const term = this.byText.get(key);
    if (term) offer(matches, term, cost);
    this.byKey.get(key)?.forEach((other) => offer(matches, other, cost));
  }

  private addStartingWith(matches: Matches<T>, start: string, cost: number): void {
    const { spellings, sorted } = this;
    const beyond = start + '\uffff';
    let at = firstWhere(spellings, (spelling) => spelling >= start);
    for (; at < spellings.length && spellings[at]! < beyond; at++)
      offer(matches, sorted[at]!, cost);
  }
}

function offer<T>(matches: Matches<T>, term: T, cost: number): void {
  if (cost < (matches.get(term) ?? Infinity)) matches.set(term, cost);
}

function slipCost(word: Word, term: Word, mostSlips: number, unknown: boolean): number | null {
  const typed = word.spelling;
  // One ideograph is all that tells east from west, or women from men.
  if (isIdeographs(typed)) return null;
  const forgiven = Math.min(mostSlips, slipsForgiven(Math.max(typed.length, term.spelling.length)));
  const plural = word.key !== typed || term.key !== term.spelling;
  for (let slips = 1; slips <= forgiven; slips++) {
    if (isWithinSlips(typed, term.spelling, slips, false)) return slips * COST.slip;
    if (!unknown || slips > slipsForgiven(word.key.length)) continue;
    if (plural && isWithinSlips(word.key, term.key, slips, false)) return slips * COST.slip;
    if (typed[0] === term.spelling[0] && isWithinSlips(typed, term.spelling, slips, true)) {
      return slips * COST.slip + COST.prefix;
    }
  }
  return unknown && endsWithinASlip(typed, term.spelling) ? COST.slip + COST.part : null;
}

/** The "bibliotek" of "Hauptbibliothek". */
function endsWithinASlip(typed: string, spelling: string): boolean {
  const at = spelling.length - typed.length;
  if (typed.length < SHORTEST_PART_WITH_A_SLIP || at < SHORTEST_PART) return false;
  return [at - 1, at, at + 1].some((from) => isWithinSlips(typed, spelling, 1, false, 0, from));
}
