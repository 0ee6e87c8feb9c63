const SHORTEST_WITH_A_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;

export function slipsForgiven(length: number): number {
  if (length >= SHORTEST_WITH_TWO_SLIPS) return 2;
  return length >= SHORTEST_WITH_A_SLIP ? 1 : 0;
}

/** One bit for each letter of a word, to rule most words out before counting slips. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 31);
  return bits;
}

/**
 * Whether `typed` is `word`, or its start if `halfTyped`, but for so many letters dropped, added,
 * changed or swapped. With two slips at most, trying each kind beats filling a distance table.
 */
export function isWithinSlips(
  typed: string,
  word: string,
  slips: number,
  halfTyped: boolean,
  i = 0,
  j = 0,
): boolean {
  const end = typed.length;
  const surplus = end - i - (word.length - j);
  if (surplus > slips || (!halfTyped && -surplus > slips)) return false;
  while (i < end && typed[i] === word[j]) {
    i++;
    j++;
  }
  if (i === end) return true;
  if (slips === 0) return false;
  const left = slips - 1;
  const swapped = typed[i] === word[j + 1] && i + 1 < end && typed[i + 1] === word[j];
  return (
    (swapped && isWithinSlips(typed, word, left, halfTyped, i + 2, j + 2)) ||
    isWithinSlips(typed, word, left, halfTyped, i + 1, j + 1) ||
    isWithinSlips(typed, word, left, halfTyped, i + 1, j) ||
    isWithinSlips(typed, word, left, halfTyped, i, j + 1)
  );
}
