// Runs in Deno, for sign-in, and in Node, for `venue code`.
import { createHash, randomInt } from 'node:crypto';

/** Crockford's base 32, which has no I, L or O to mistake for 1 and 0. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Four groups of four: 80 bits, too many to try even against a stolen table of fast hashes. */
export function generateAccessCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** Drops what typing and pasting vary: case, width, spacing, dashes and look-alike letters. */
export function normaliseAccessCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function hashAccessCode(locationId: string, typed: string): string {
  return createHash('sha256')
    .update(`${locationId}:${normaliseAccessCode(typed)}`)
    .digest('hex');
}
