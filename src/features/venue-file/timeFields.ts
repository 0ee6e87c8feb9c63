import * as z from 'zod/mini';

import { numberIn, text, whole, type Kind } from './fields';
import { isRecord } from './problem';

const DAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const dayNumber = whole(numberIn(0, 6, 'a day (0 is Sunday)'));

export const weekday: Kind<number> = {
  expected: dayNumber.expected,
  read(value) {
    const word = text.read(value)?.toLowerCase() ?? '';
    return dayNumber.read(
      /^[a-z]{3}/.test(word) ? DAYS.findIndex((day) => day.startsWith(word)) : value,
    );
  },
};

const TIME = /^(\d\d?)(?:[:.h]([0-5]\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/;

/** A bare "5" is refused, since it could be morning or evening. */
export function timeUpTo(latest: string): Kind<string> {
  return {
    expected: `a time from 00:00 to ${latest}`,
    read(value) {
      const [, digits, minute, half] = TIME.exec(text.read(value)?.toLowerCase() ?? '') ?? [];
      if (half ? Number(digits) > 12 : !minute) return undefined;
      const hour = half ? (Number(digits) % 12) + (half === 'p' ? 12 : 0) : Number(digits);
      const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}`;
      return time <= latest ? time : undefined;
    },
  };
}

const anyTime = timeUpTo('24:00');

/** "9:00" to "5:00" could end in the afternoon, or at five the next morning. */
export function hasClearClose(span: unknown): boolean {
  if (!isRecord(span) || !/^[1-9]\D\d\d$/.test(text.read(span.close) ?? '')) return true;
  const [open, early, late] = [span.open, span.close, `${span.close}pm`].map(anyTime.read);
  return !(open && early && late && early <= open && open < late);
}

const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

export const instant: Kind<string> = {
  expected: 'a date and time with its offset, such as 2027-01-31T09:00:00+01:00',
  read(value) {
    const [, day, time, seconds = ':00', hours = '+00', minutes = '00'] =
      INSTANT.exec(text.read(value) ?? '') ?? [];
    // Date alone would read 30 February as a day in March.
    if (!day || !z.regexes.date.test(day)) return undefined;
    const utc = new Date(`${day}T${time}${seconds}${hours}:${minutes}`);
    const year = utc.getUTCFullYear();
    return year >= 1 && year <= 9999 ? utc.toISOString() : undefined;
  },
};

export const timeZone: Kind<string> = {
  expected: 'an IANA time zone, such as Europe/Paris',
  read(value) {
    const name = text.read(value) ?? '';
    // Intl also takes offsets and abbreviations, but reads BST as Bangladesh.
    if (!/\/|^(UTC|GMT|[a-z]{4,})$/i.test(name)) return undefined;
    try {
      const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
      // "Japan" becomes "Asia/Tokyo", since not every database has the short names.
      const isShortName = /^[a-z]{4,}$/i.test(name);
      return isShortName || known.toLowerCase() === name.toLowerCase() ? known : name;
    } catch {
      return undefined;
    }
  },
};
