import { fold } from './fold';

/** Words are run together in Chinese characters, and in Thai, Lao, Burmese, Khmer, Korean and kana. */
const IDEOGRAPHS = '\\u3005-\\u3007\\u3400-\\u9fff\\ud840-\\ud8bf';
const UNSPACED = '\\u0e00-\\u11ff\\u1780-\\u17ff\\u3041-\\u30fa\\u30fc-\\u33ff';
const SPACED = 'a-z\\u00df-\\u00f6\\u00f8-\\u060b\\u0620-\\u0dff\\u1200-\\u177f\\u1800-\\u1fff';

/** A run of one script, a number with its inner punctuation ("1.04"), or the minus of "Level -1". */
const WORD = new RegExp(
  `[${SPACED}]+|\\d+(?:[-.,:/_\\u2010-\\u2015]\\d+)*|[${IDEOGRAPHS}]+|[${UNSPACED}]+|(?:^| )-(?=\\d)`,
  'g',
);
const STARTS_UNSPACED = new RegExp(`^[${IDEOGRAPHS}${UNSPACED}]`);
const STARTS_WITH_IDEOGRAPH = new RegExp(`^[${IDEOGRAPHS}]`);
const DIGITS = /\d+/g;
const NOT_DIGIT = /\D/;
const NOT_LATIN = /[^a-z]/;
const PLURAL_IN_ES = /(ss|x|ch|sh)es$/;

export const MINUS = '-';

const ROMAN = new Map<string, string>();
['', 'x', 'xx', 'xxx'].forEach((tens, ten) =>
  ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'].forEach((units, unit) => {
    const numeral = tens + units;
    ROMAN.set(numeral.length === 1 ? numeral.toUpperCase() : numeral, String(ten * 10 + unit));
  }),
);

/** Cyrillic and Greek letters, above the Latin ones that they look like on a door. */
const FOREIGN = 'авекмнорстухіαβεζηικμνορτυχ';
const LATIN = 'abekmhopctyxiabezhikmnoptyx';
const LONGEST_CODE_LETTERS = 3;

export function isNumber(word: string): boolean {
  return word >= '0' && word < ':';
}

export function isUnspaced(word: string): boolean {
  return word >= '\u0e00' && STARTS_UNSPACED.test(word);
}

export function isIdeographs(word: string): boolean {
  return word >= '\u3005' && STARTS_WITH_IDEOGRAPH.test(word);
}

export function isLoneLetter(word: string): boolean {
  return word.length === 1 && !isNumber(word) && !isUnspaced(word);
}

export function mayBeNumeral(word: string): boolean {
  return word === 'i' || word === 'v' || word === 'x';
}

/**
 * The folded words of a text. A lone I, V or X comes back in capitals where it may be a numeral:
 * in "Annex I", but not in "X-ray" or "Room V-12".
 */
export function wordsOf(text: string): string[] {
  const words: string[] = fold(text).match(WORD) ?? [];
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    if (word.length > 2) continue;
    if (word === ' -') words[at] = MINUS;
    else if (at > 0 && mayBeNumeral(word)) {
      if (!isNumber(words[at - 1]!) && !isNumber(words[at + 1] ?? ''))
        words[at] = word.toUpperCase();
    }
  }
  return words;
}

/** Rough, but the same for a name and a query: "cafe" and "cafes" both give "cafe". */
export function singular(word: string): string {
  if (word.length < 3 || word[word.length - 1] !== 's' || word.endsWith('ss')) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, PLURAL_IN_ES.test(word) ? -2 : -1);
}

function withoutZeros(digits: string): string {
  let from = 0;
  while (digits[from] === '0' && from < digits.length - 1) from++;
  return from === 0 ? digits : digits.slice(from);
}

function inLatinLetters(word: string): string {
  let latin = '';
  for (let at = 0; at < word.length; at++) latin += LATIN[FOREIGN.indexOf(word[at]!)] ?? word[at];
  return latin;
}

/** A word as the search compares it. */
export interface Word {
  /** As `wordsOf` gave it. */
  text: string;
  /** What a half-typed word is the start of: "104" for "1.04". */
  spelling: string;
  /** Words that share a key are the same: "1.04" has "1.4" and "104", and "II" has "2" and "ii". */
  key: string;
  otherKey: string | null;
}

export function readWord(text: string): Word {
  if (isNumber(text)) {
    if (!NOT_DIGIT.test(text))
      return { text, spelling: text, key: withoutZeros(text), otherKey: null };
    const groups = text.match(DIGITS)!;
    const spelling = groups.join('');
    const key = groups.map(withoutZeros).join('.');
    return { text, spelling, key, otherKey: withoutZeros(spelling) };
  }
  const number = ROMAN.get(text);
  if (number)
    return { text, spelling: text.toLowerCase(), key: number, otherKey: text.toLowerCase() };
  const foreignCode = text.length <= LONGEST_CODE_LETTERS && NOT_LATIN.test(text);
  const key = foreignCode ? inLatinLetters(text) : singular(text);
  return { text, spelling: text, key, otherKey: null };
}

const afterLength = (digits: string): string => String.fromCharCode(48 + digits.length) + digits;

/** Each group of digits follows its length, so that text order puts 2 before 10. */
export function sortKeyOf(key: string, spelling: string): string {
  if (!isNumber(key)) return spelling + ' ';
  return (key.includes('.') ? key.replace(DIGITS, afterLength) : afterLength(key)) + ' ';
}
