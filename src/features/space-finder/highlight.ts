import { COST } from './costs';
import { foldUnit } from './fold';
import type { Query } from './query';
import { readingsOf } from './readings';
import type { Term } from './spaceIndex';
import { isNumber, wordsOf, type Word } from './words';

export interface TextRun {
  text: string;
  matched: boolean;
}

type Span = [start: number, end: number];

/** The letters of `term.text` that a typed word stands for: all of them, unless it is a piece. */
function spanIn(term: Term, { spelling }: Word, cost: number): Span {
  const { text } = term;
  if (cost === COST.prefix && isNumber(text)) {
    let end = 0;
    for (let digits = 0; digits < spelling.length; end++) if (isNumber(text[end]!)) digits++;
    return [0, end];
  }
  if (cost === COST.prefix) return [0, spelling.length];
  const at = cost === COST.part ? text.lastIndexOf(spelling) : -1;
  return at < 0 ? [0, text.length] : [at, at + spelling.length];
}

/** Cuts a name, code or alias into the runs that the query matched and those that it did not. */
export function highlighter(query: Query): (text: string) => TextRun[] {
  const typed = Array.from(new Set(readingsOf(query).flatMap((reading) => reading.words)));

  return (text) => {
    const units = text.split('').map(foldUnit);
    const folded = units.join('');
    const marks = new Uint8Array(folded.length);
    let from = 0;
    for (const word of wordsOf(text)) {
      const at = folded.indexOf(word.toLowerCase(), from);
      const term = query.index.vocabulary.byText.get(word);
      for (const { word: typedWord, terms } of typed) {
        const cost = term && terms.get(term);
        if (cost === undefined) continue;
        const [start, end] = spanIn(term!, typedWord, cost);
        // The dash of "K-214" belongs to the match when both sides do.
        marks.fill(1, start === 0 && marks[from - 1] ? from : at + start, at + end);
      }
      from = at + word.length;
    }

    const runs: TextRun[] = [];
    let position = 0;
    units.forEach((unit, at) => {
      const last = runs[runs.length - 1];
      // An accent or an apostrophe folds to nothing, and goes with the letter before it.
      const matched = unit
        ? marks.subarray(position, position + unit.length).includes(1)
        : Boolean(last?.matched);
      position += unit.length;
      if (last?.matched === matched) last.text += text[at];
      else runs.push({ text: text[at]!, matched });
    });
    return runs;
  };
}
