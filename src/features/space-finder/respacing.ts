import { MOST_WORDS, type Query } from './query';
import { readTypedWord, type TypedWord } from './typedWord';
import { isNumber, isUnspaced, readWord } from './words';

/** A word of the location in full, and neither a lone letter nor a filler. */
export const isWholeWord = ({ index }: Query, { word, costOfLacking }: TypedWord): boolean =>
  word.text.length > 1 && !costOfLacking && index.vocabulary.byText.has(word.text);

function asOneWord({ index, lexicon }: Query, first: string, second: string): string | null {
  if (isNumber(first) !== isNumber(second)) return null;
  if (isNumber(first)) return `${first}.${second}`;
  const word = readWord((first + second).toLowerCase());
  const known = index.vocabulary.direct(word).size > 0 || lexicon.everyday.direct(word).size > 0;
  return known ? word.text : null;
}

/** "rest room" as "restroom" and "1 04" as "1.04", or null if no neighbours make a word. */
export function joined(query: Query, words: TypedWord[]): TypedWord[] | null {
  const result = words.slice(0, 1);
  for (let at = 1; at < words.length; at++) {
    const last = result.length - 1;
    const text = asOneWord(query, result[last]!.word.text, words[at]!.word.text);
    if (text === null) result.push(words[at]!);
    else result[last] = readTypedWord(text, query.index, query.lexicon);
  }
  return result.length < words.length ? result : null;
}

function piecesOf(query: Query, typed: TypedWord, most: number): TypedWord[] {
  const { index, lexicon } = query;
  const { text, key } = typed.word;
  if (most === 1 || typed.isLocal || typed.costOfLacking || isNumber(key)) return [typed];
  // Single letters are words of most locations, from their codes, so they seldom mark a gap.
  const shortest = isUnspaced(text) || (typed.finds.length === 0 && text.length <= 3) ? 1 : 2;
  // "helpdesk" is also "help desk", but "info" is not on its way to "in fossil".
  const isEveryday = lexicon.everyday.direct(typed.word).size > 0;
  for (let length = text.length - 1; length >= shortest; length--) {
    const head = text.slice(0, length);
    if (!index.vocabulary.byText.has(head)) continue;
    const rest = piecesOf(query, readTypedWord(text.slice(length), index, lexicon), most - 1);
    const last = rest[rest.length - 1]!;
    if (isEveryday ? isWholeWord(query, last) : last.terms.size > 0)
      return [readTypedWord(head, index, lexicon), ...rest];
  }
  return [typed];
}

const MOST_PIECES = 6;

/** "helpdesk" as "help desk", or null if no unknown word starts with one of the location's. */
export function split(query: Query, words: TypedWord[]): TypedWord[] | null {
  if (words.every((word) => word.isLocal)) return null;
  const result = words.flatMap((word) => piecesOf(query, word, MOST_PIECES));
  return result.length > words.length ? result.slice(0, MOST_WORDS) : null;
}
