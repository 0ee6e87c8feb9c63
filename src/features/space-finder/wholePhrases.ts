import { COST } from './costs';
import type { Term } from './spaceIndex';
import type { TypedWord } from './typedWord';

function difference(term: Term, inPlace: TypedWord, words: TypedWord[]): number {
  const { text, spelling, key } = inPlace.word;
  if (text === term.text) return COST.exact;
  // "1.4" is nearer to "1.04" than to "14", and "004" is nearer to "0.04" than to "4".
  if (text === spelling ? spelling === term.spelling : key === term.key) return COST.repunctuated;
  if (inPlace.terms.has(term)) return COST.respelt;
  for (let at = 0; at < words.length; at++) if (words[at]!.terms.has(term)) return COST.reordered;
  return COST.notWhole;
}

/** Visits the spaces with a name, code or alias that the words account for in full. */
export function forWholePhrases(
  words: TypedWord[],
  visit: (space: number, cost: number) => void,
): void {
  const count = words.length;
  function visitEndings(_: number, { endings }: Term): void {
    const phrases = count < endings.length ? endings[count] : undefined;
    if (!phrases) return;
    for (let phrase = 0; phrase < phrases.length; phrase++) {
      const { terms, spaces } = phrases[phrase]!;
      let worst = 0;
      for (let at = 0; at < count && worst < COST.notWhole; at++) {
        const cost = difference(terms[at]!, words[at]!, words);
        if (cost > worst) worst = cost;
      }
      if (worst === COST.notWhole) continue;
      for (let at = 0; at < spaces.length; at++) visit(spaces[at]!, worst);
    }
  }
  words.forEach((word) => word.terms.forEach(visitEndings));
}
