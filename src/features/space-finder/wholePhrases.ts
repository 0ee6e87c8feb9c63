import { COST } from './costs';
import { fold } from './fold';
import { FOUND } from './hits';
import type { Phrase, Term } from './spaceIndex';
import type { TypedWord } from './typedWord';

function difference(term: Term, inPlace: TypedWord, words: TypedWord[]): number {
  const { text, spelling, key } = inPlace.word;
  if (text === term.text) return COST.respaced;
  // "1.4" is nearer to "1.04" than to "14", and "004" is nearer to "0.04" than to "4".
  if (text === spelling ? spelling === term.spelling : key === term.key) return COST.regrouped;
  if (inPlace.terms.has(term)) return COST.respelt;
  for (let at = 0; at < words.length; at++) if (words[at]!.terms.has(term)) return COST.reordered;
  return COST.notWhole;
}

function greatestDifference({ text, terms }: Phrase, words: TypedWord[], asTyped: string): number {
  let greatest = 0;
  for (let at = 0; at < terms.length && greatest < COST.notWhole; at++) {
    const cost = difference(terms[at]!, words[at]!, words);
    if (cost > greatest) greatest = cost;
  }
  return greatest === COST.respaced && fold(text) === asTyped ? COST.exact : greatest;
}

/** Lowers the cost of each hit with a name, code or alias that one wording accounts for in full. */
export function favourWholePhrases(
  scores: Int32Array,
  wordings: TypedWord[][],
  asTyped: string,
): void {
  const refunded = new Uint8Array(scores.length);
  wordings.forEach((words) => {
    function favourEndings(_: number, { endings }: Term): void {
      const phrases = words.length < endings.length ? endings[words.length] : undefined;
      if (!phrases) return;
      for (let phrase = 0, count = phrases.length; phrase < count; phrase++) {
        const { spaces } = phrases[phrase]!;
        let refund: number | undefined;
        for (let at = 0, end = spaces.length; at < end && refund !== 0; at++) {
          const space = spaces[at]!;
          const score = scores[space]!;
          if (score < FOUND) continue;
          refund ??= COST.notWhole - greatestDifference(phrases[phrase]!, words, asTyped);
          const more = refund - refunded[space]!;
          if (more <= 0) continue;
          refunded[space] = refund;
          scores[space] = score - more;
        }
      }
    }
    words.forEach((word) => word.terms.forEach(favourEndings));
  });
}
