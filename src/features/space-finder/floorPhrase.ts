import { groupBy } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { Floor, VenueMap } from '@/types/venue';

import type { Lexicon } from './lexicon';
import { isWithinSlips, slipsForgiven } from './slips';
import type { TypedWord } from './typedWord';
import { isLoneLetter, isNumber, MINUS, readWord, wordsOf, type Word } from './words';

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
  function addName(keys: string[], floors: Floor[]): FloorName {
    const name = names.get(keys.join(' ')) ?? { keys, needsFloorWord: true, ids: new Set() };
    floors.forEach((floor) => name.ids.add(floor.id));
    names.set(keys.join(' '), name);
    return name;
  }
  groupBy(map.floors, (floor) => floor.label).forEach((floors, label) => {
    const words = wordsOf(label);
    const own = words.filter(
      (word) => !lexicon.floorWords.has(word) && !lexicon.ordinalEndings.has(word),
    );
    // "Level F" is all floor words.
    const keys = (own.length > 0 ? own : words.slice(-1)).map((word) =>
      keyOf(readWord(word), lexicon),
    );
    const name = addName(keys, floors);
    if (keys.length === words.length) name.needsFloorWord = lexicon.floorNumbers.has(words[0]!);
    // "Étage 2" is also "2 étage" and "level 2", and "B2" is also "basement 2" and "level -2".
    const [number, other] = own.filter(isNumber).map((word) => readWord(word).key);
    if (keys.length !== 2 || !number || other) return;
    if (floors[0]!.level < 0) {
      [lexicon.basement, MINUS].forEach((below) => addName([below, number], floors));
    } else if (!own.some(isLoneLetter)) {
      addName([number], floors);
      addName([keys[1]!, keys[0]!], floors).needsFloorWord = false;
    }
  });
  function nameByLevel(key: string, fits: (level: number) => boolean): void {
    const floors = map.floors.filter(({ level }) => fits(level));
    if (!names.has(key)) addName([key], floors);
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

/** The first word of a floor's name, for "mezz" or "grond". A word that finds a space stays itself. */
function guessedKey(
  { word, finds }: TypedWord,
  byFirstKey: Map<string | undefined, FloorName[]>,
  { floorNumbers }: Lexicon,
): string | undefined {
  const { text } = word;
  if (finds.length > 0 || text.length < 4 || isNumber(text)) return undefined;
  const slips = slipsForgiven(text.length - 1);
  const meant = [...byFirstKey.keys(), ...floorNumbers.keys()].find(
    (name) => name?.[0] === text[0] && isWithinSlips(text, name!, slips, true),
  );
  return meant && (floorNumbers.get(meant) ?? meant);
}

/** "toilet 2" needs no word for "floor", unlike "toilet 02" and "cafe two". */
function followsService(typed: TypedWord[], at: number): boolean {
  const before = typed[at - 1];
  return (
    Boolean(before?.namesCategory && !before.costOfLacking) && /^[-1-9]/.test(typed[at]!.word.text)
  );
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
  typed.forEach(({ word }, at) => {
    const key = keyOf(word, lexicon);
    const firstKey = byFirstKey.has(key) ? key : guessedKey(typed[at]!, byFirstKey, lexicon);
    if (firstKey === undefined) return;
    byFirstKey.get(firstKey)?.forEach(({ keys, needsFloorWord, ids }) => {
      let start = at;
      let end = at + keys.length;
      if (end > typed.length) return;
      if (keys.some((next, on) => on > 0 && next !== keyOf(typed[at + on]!.word, lexicon))) return;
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
    });
  });
  return best;
}
