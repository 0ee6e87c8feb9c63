import * as z from 'zod/mini';

import type { Ring } from '@/types/venue';

import { quote } from './problem';

/** A kind of value, read as people type it. `read` gives undefined for what it cannot accept. */
interface Kind<T> {
  expected: string;
  read(value: unknown): T | undefined;
}

export const mismatch = (got: unknown, expected: string): string =>
  `is ${got === undefined ? 'missing' : quote(got)}; expected ${expected}`;

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

/** One zod step both tidies and checks, because a large location has a million fields. */
export function required<T>({ expected, read }: Kind<T>): z.ZodMiniType<T> {
  return z.transform((input: unknown, { issues }) => {
    const value = read(input);
    if (value !== undefined) return value;
    issues.push({ code: 'custom', input, message: mismatch(input, expected) });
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

/** Ids are kept exactly, as the database keeps them. */
export const id: Kind<string> = {
  expected: 'an id',
  read(value) {
    if (typeof value === 'string') return value || undefined;
    return Number.isSafeInteger(value) ? String(value) : undefined;
  },
};

/** Whole numbers pass, but not 2.10: as a door code it would silently become "2.1". */
export const text: Kind<string> = {
  expected: 'text in quotes',
  read: (value) => id.read(value)?.trim() || undefined,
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

export function numberIn(min: number, max: number, noun = 'a number'): Kind<number> {
  return {
    expected: `${noun} from ${min} to ${max}`,
    read(value) {
      const number = typeof value === 'number' ? value : Number(text.read(value));
      return number >= min && number <= max ? number : undefined;
    },
  };
}

export function whole({ expected, read }: Kind<number>): Kind<number> {
  return { expected, read: (value) => (Number.isInteger(read(value)) ? read(value) : undefined) };
}

/** "Meeting rooms" reads as `meeting_rooms`. */
export function oneOf<T extends string>(words: readonly T[]): Kind<T> {
  const fold = (word = ''): string => word.toLowerCase().replace(/[\s_-]/g, '');
  const known = new Map<unknown, T>();
  for (const word of words) known.set(word, word).set(fold(word), word);
  return {
    expected: words.length > 1 ? `one of ${words.join(', ')}` : quote(words[0]),
    read: (value) => known.get(value) ?? known.get(fold(text.read(value))),
  };
}

export function timeUpTo(latest: string): Kind<string> {
  return {
    expected: `a time from 00:00 to ${latest}`,
    read(value) {
      const [, hour, minute] = /^(\d\d?)[:.h]([0-5]\d)(:00)?$/.exec(text.read(value) ?? '') ?? [];
      const time = hour && `${hour.padStart(2, '0')}:${minute}`;
      return time && time <= latest ? time : undefined;
    },
  };
}

const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

export const instant: Kind<string> = {
  expected: 'a date and time with its offset, such as 2027-01-31T09:00:00+01:00',
  read(value) {
    const [, day, time, seconds = ':00', hours = '+00', minutes = '00'] =
      INSTANT.exec(text.read(value) ?? '') ?? [];
    // Date alone would read 30 February as a day in March.
    if (!day || !z.regexes.date.test(day)) return undefined;
    return new Date(`${day}T${time}${seconds}${hours}:${minutes}`).toJSON() ?? undefined;
  },
};

export const timeZone: Kind<string> = {
  expected: 'an IANA time zone, such as Europe/Paris',
  read(value) {
    const name = text.read(value) ?? '';
    // Intl also takes abbreviations, but reads BST as Bangladesh.
    if (!/\/|^(UTC|GMT)$/i.test(name)) return undefined;
    try {
      const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
      return known.toLowerCase() === name.toLowerCase() ? known : name;
    } catch {
      return undefined;
    }
  },
};

export const latitude = numberIn(-90, 90, 'a latitude');
export const longitude = numberIn(-180, 180, 'a longitude');

/** Drops heights, which GIS tools often export, and closes a ring that was left open. */
export const ring: Kind<Ring> = {
  expected: 'a ring of three or more [longitude, latitude] coordinates, in degrees',
  read(value) {
    if (!Array.isArray(value)) return undefined;
    const corners: Ring = [];
    for (const corner of value) {
      if (!Array.isArray(corner)) return undefined;
      const lon = longitude.read(corner[0]);
      const lat = latitude.read(corner[1]);
      if (lon === undefined || lat === undefined) return undefined;
      corners.push([lon, lat]);
    }
    const first = corners[0];
    const last = corners[corners.length - 1];
    if (first && last && (first[0] !== last[0] || first[1] !== last[1])) corners.push(first);
    return corners.length > 3 ? corners : undefined;
  },
};
