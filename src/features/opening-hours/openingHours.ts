import type { OpeningSpan } from '@/types/venue';

import { minutesOf, wallClock } from './wallClock';

const DAY = 24 * 60;
const WEEK = 7 * DAY;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

interface OpeningWeek {
  /** Null when the phone cannot tell the location's time. */
  open: boolean | null;
  days: { day: number; today: boolean; spans: OpeningSpan[] }[];
}

/** A span that closes when it opens stands for the whole of its calendar day. */
export function isAllDay({ open, close }: OpeningSpan): boolean {
  return minutesOf(open) % DAY === minutesOf(close) % DAY;
}

function covers(span: OpeningSpan, clock: Date): boolean {
  const minuteOfWeek = clock.getUTCDay() * DAY + clock.getUTCHours() * 60 + clock.getUTCMinutes();
  const sinceMidnight = (minuteOfWeek - span.day * DAY + WEEK) % WEEK;
  if (isAllDay(span)) return sinceMidnight < DAY;
  const open = minutesOf(span.open);
  const close = minutesOf(span.close);
  return sinceMidnight >= open && sinceMidnight < (close < open ? close + DAY : close);
}

/** The open status at `now` on the location's clock, and each day's spans in order. */
export function openingWeek(hours: OpeningSpan[], timezone: string, now: Date): OpeningWeek {
  const clock = wallClock(now, timezone);
  return {
    open: clock && hours.some((span) => covers(span, clock)),
    days: MONDAY_FIRST.map((day) => ({
      day,
      today: day === clock?.getUTCDay(),
      spans: hours
        .filter((span) => span.day === day)
        .sort((a, b) => minutesOf(a.open) - minutesOf(b.open)),
    })),
  };
}
