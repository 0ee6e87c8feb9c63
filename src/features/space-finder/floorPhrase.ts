import { groupBy } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { VenueMap } from '@/types/venue';

import type { Lexicon } from './lexicon';
import { isWithinSlips, slipsForgiven } from './slips';
import type { TypedWord } from './typedWord';
import { isNumber, MINUS, readWord, wordsOf, type Word } from './words';

/** The words of a query, from `start` up to `end`, that name floors or buildings. */
export interface PlacePhrase {
  start: number;
  end: number;
  ids: Set<string>;
}

/** A floor label without its word for "floor": "2" for "Level 2", "2F" and "Second floor". */
interface FloorName {
  keys: string[];
  /** A number alone is more likely a door than a floor. */
  needsFloorWord: boolean;
  ids: Set<string>;
}

const keyOf = (word: Word, lexicon: Lexicon): string =>
  lexicon.floorNumbers.get(word.text) ?? word.key;

function readFloorNames(map: VenueMap, lexicon: Lexicon): Map<string | undefined, FloorName[]> {
  const names = new Map<string, FloorName>();
  groupBy(map.floors, (floor) => floor.label).forEach((floors, label) => {
    const words = wordsOf(label);
    const own = words.filter(
      (word) => !lexicon.floorWords.has(word) && !lexicon.ordinalEndings.has(word),
    );
    // "Level F" is all floor words.
    const keys = (own.length > 0 ? own : words.slice(-1)).map((word) =>
      keyOf(readWord(word), lexicon),
    );
    const name = names.get(keys.join(' ')) ?? { keys, needsFloorWord: true, ids: new Set() };
    if (keys.length === words.length) name.needsFloorWord = lexicon.floorNumbers.has(words[0]!);
    floors.forEach((floor) => name.ids.add(floor.id));
    names.set(keys.join(' '), name);
  });
  function nameByLevel(key: string, fits: (level: number) => boolean): void {
    const ids = new Set(map.floors.filter(({ level }) => fits(level)).map(({ id }) => id));
    if (!names.has(key)) names.set(key, { keys: [key], needsFloorWord: true, ids });
  }
  nameByLevel('0', (level) => level === 0);
  nameByLevel(lexicon.basement, (level) => level < 0);
  return groupBy(Array.from(names.values()), (name) => name.keys[0]);
}

const floorNames = perVenue(() => new WeakMap<Lexicon, Map<string | undefined, FloorName[]>>());

function isFloorWord(typed: TypedWord | undefined, lexicon: Lexicon): boolean {
  if (!typed) return false;
  const { text } = typed.word;
  if (lexicon.floorWords.has(text)) return true;
  // "store" is not a half-typed "storey".
  if (text.length < 3 || isNumber(text) || lexicon.everyday.exact(typed.word).size > 0)
    return false;
  const slips = typed.isLocal ? 0 : slipsForgiven(text.length);
  return Array.from(lexicon.floorWords).some((word) => isWithinSlips(text, word, slips, true));
}

/** "toilet 2" needs no word for "floor". */
function followsService(typed: TypedWord[], at: number): boolean {
  const before = typed[at - 1];
  return Boolean(before?.namesCategory && !before.costOfLacking) && typed[at]!.word.text[0] !== '0';
}

/** The "nd" of "2nd", or the "n" of "toilet 2n". */
function isOrdinalEnding(typed: TypedWord[], at: number, { ordinalEndings }: Lexicon): boolean {
  const text = typed[at]?.word.text;
  if (!text) return false;
  if (ordinalEndings.has(text)) return true;
  const mayBeHalfTyped = at === typed.length - 1 && followsService(typed, at - 1);
  return mayBeHalfTyped && Array.from(ordinalEndings).some((ending) => ending.startsWith(text));
}

/** The longest run of words that names a floor: "level 2", "2nd floor", "b1", "ground". */
export function floorPhrase(
  map: VenueMap,
  typed: TypedWord[],
  lexicon: Lexicon,
): PlacePhrase | null {
  const known = floorNames(map);
  if (!known.has(lexicon)) known.set(lexicon, readFloorNames(map, lexicon));
  const byFirstKey = known.get(lexicon)!;

  let best: PlacePhrase | null = null;
  typed.forEach(({ word }, at) =>
    byFirstKey.get(keyOf(word, lexicon))?.forEach(({ keys, needsFloorWord, ids }) => {
      let start = at;
      let end = at + keys.length;
      if (end > typed.length) return;
      if (!keys.every((key, offset) => key === keyOf(typed[at + offset]!.word, lexicon))) return;
      if (isOrdinalEnding(typed, end, lexicon)) end++;
      const led = isFloorWord(typed[start - 1], lexicon);
      if (led) start--;
      // "level 2f" says it twice, but the "f" of "level 2 f12" starts a code.
      if (isFloorWord(typed[end], lexicon) && (!led || end === typed.length - 1)) end++;
      const isGround = keys[0] === '0' && !isNumber(word.text);
      const unclear = (isNumber(keys[0]!) && !isGround) || word.text === MINUS;
      if (needsFloorWord && unclear && end - start === keys.length && !followsService(typed, at))
        return;
      if (!best || end - start >= best.end - best.start) best = { start, end, ids };
    }),
  );
  return best;
}
