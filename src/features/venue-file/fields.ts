import * as z from 'zod/mini';

import { MAX_ID_LENGTH } from '@/constants/limits';

import { quote } from './problem';

/** A kind of value, read as people type it. `read` gives undefined for what it cannot accept. */
export interface Kind<T> {
  expected: string;
  read(value: unknown): T | undefined;
  /** Points into a refused value that is too long to quote. */
  fault?(value: unknown): string | undefined;
}

export const mismatch = (got: unknown, expected: string): string =>
  `is ${got === undefined ? 'missing' : quote(got)}; expected ${expected}`;

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

/** One zod step both tidies and checks, because a large location has a million fields. */
export function required<T>(kind: Kind<T>): z.ZodMiniType<T> {
  return z.transform((input: unknown, { issues }) => {
    const value = kind.read(input);
    if (value !== undefined) return value;
    const message = kind.fault?.(input) ?? mismatch(input, kind.expected);
    issues.push({ code: 'custom', input, message });
    return z.NEVER;
  }) as z.ZodMiniType<T>;
}

export function optional<T, const F>({ expected, read }: Kind<T>, absent: F): z.ZodMiniType<T | F> {
  return required<T | F>({ expected, read: (value) => (isBlank(value) ? absent : read(value)) });
}

/** A list that may be left out. */
export function listOf<T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> {
  return z.pipe(
    z.transform((value: unknown): unknown => (isBlank(value) ? [] : value)),
    z.array(item),
  );
}

/** Whole numbers pass, but not 2.10: as a door code it would silently become "2.1". */
function spelling(value: unknown): string | undefined {
  if (typeof value === 'string') return value;
  return Number.isSafeInteger(value) ? String(value) : undefined;
}

/** Kept exactly, and counted in code points, as the database does. */
export const id: Kind<string> = {
  expected: `an id of 1 to ${MAX_ID_LENGTH} characters`,
  read(value) {
    const name = spelling(value);
    const fits = name && (name.length <= MAX_ID_LENGTH || [...name].length <= MAX_ID_LENGTH);
    return fits ? name : undefined;
  },
};

export const text: Kind<string> = {
  expected: 'text in quotes',
  read: (value) => spelling(value)?.trim() || undefined,
};

/** May be left out. Blank entries, which an empty spreadsheet cell leaves, are dropped. */
export const texts: Kind<string[]> = {
  expected: 'a list of texts, such as ["one", "two"]',
  read(value) {
    if (!Array.isArray(value)) return isBlank(value) ? [] : undefined;
    const entries = value.filter((entry) => !isBlank(entry)).map(text.read);
    return entries.every((entry) => entry !== undefined) ? entries : undefined;
  },
};

const FLAG_WORDS = new Map([
  ...['true', 'yes', '1'].map((word) => [word, true] as const),
  ...['false', 'no', '0'].map((word): [string, boolean] => [word, false]),
]);

export const flag: Kind<boolean> = {
  expected: 'true or false',
  read: (value) =>
    typeof value === 'boolean' ? value : FLAG_WORDS.get(text.read(value)?.toLowerCase() ?? ''),
};

/** "12,5" is read, but not "1,250", which could be either of two numbers. */
function typedNumber(value: unknown): number {
  const digits = (text.read(value) ?? '').replace(/^[−–]/, '-').replace(/,(?!\d{3}$)/, '.');
  return /^[+-]?[\d.]+(e[+-]?\d+)?$/i.test(digits) ? Number(digits) : NaN;
}

export function numberIn(min: number, max: number, noun = 'a number'): Kind<number> {
  return {
    expected: `${noun} from ${min} to ${max}`,
    read(value) {
      const number = typeof value === 'number' ? value : typedNumber(value);
      return number >= min && number <= max ? number : undefined;
    },
    fault: (value) =>
      typeof value === 'string' && /\d,\d{3}$/.test(value)
        ? `is ${quote(value)}, which could be read in two ways; write it with no comma`
        : undefined,
  };
}

export function whole({ expected, read }: Kind<number>): Kind<number> {
  return { expected, read: (value) => (Number.isInteger(read(value)) ? read(value) : undefined) };
}

const foldKeyword = (word = ''): string => word.toLowerCase().replace(/[\s_-]/g, '');

/** "Meeting rooms" reads as `meeting_rooms`. */
export function oneOf<T extends string>(words: readonly T[]): Kind<T> {
  const known = new Map<unknown, T>();
  for (const word of words) known.set(word, word).set(foldKeyword(word), word);
  return {
    expected: words.length > 1 ? `one of ${words.join(', ')}` : quote(words[0]),
    read: (value) => known.get(value) ?? known.get(foldKeyword(text.read(value))),
  };
}
