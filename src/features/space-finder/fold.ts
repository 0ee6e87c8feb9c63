/** Letters that Unicode does not decompose, and signs that stand for a plainer one. */
const SPELT_OUT: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '−': '-',
};

const APOSTROPHES = "'`´‘’ʼʻ′＇";
const PLAIN = /^[ -&(-_a-~]*$/;
/** Accents, Hebrew and Arabic vowel points, and characters with no width. */
const MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0640\u00ad\u200b-\u200f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const foldedUnits: Record<string, string | undefined> = {};

/** Folds one UTF-16 unit, so that a match can be traced back to the letters that it came from. */
export function foldUnit(unit: string): string {
  let folded = foldedUnits[unit];
  if (folded === undefined) {
    const plain = unit
      .normalize('NFKD')
      .toLowerCase()
      .replace(MARKS, '')
      .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
      .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
    folded = APOSTROPHES.includes(unit) ? '' : (SPELT_OUT[plain] ?? plain);
    foldedUnits[unit] = folded;
  }
  return folded;
}

/** Text without case, accents, ligatures, width or apostrophes. */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  let folded = '';
  for (let at = 0; at < text.length; at++) folded += foldUnit(text[at]!);
  return folded;
}
