import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { OpeningSpan } from '@/types/venue';

const DAY = 24 * 60;
const WEEK = 7 * DAY;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export interface OpeningWeek {
  open: boolean;
  days: { day: number; today: boolean; spans: OpeningSpan[] }[];
}

const minutesOf = (time: string): number => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/** A span that closes when it opens stands for the whole of its calendar day. */
export function isAllDay({ open, close }: OpeningSpan): boolean {
  return minutesOf(open) % DAY === minutesOf(close) % DAY;
}

function covers(span: OpeningSpan, minuteOfWeek: number): boolean {
  const sinceMidnight = (minuteOfWeek - span.day * DAY + WEEK) % WEEK;
  if (isAllDay(span)) return sinceMidnight < DAY;
  const open = minutesOf(span.open);
  const close = minutesOf(span.close);
  return sinceMidnight >= open && sinceMidnight < (close < open ? close + DAY : close);
}

/** The open status at `now` on the location's clock, and each day's spans in order. */
export function openingWeek(hours: OpeningSpan[], timezone: string, now: Date): OpeningWeek {
  const clock = toZonedTime(now, timezone);
  const minuteOfWeek = clock.getDay() * DAY + clock.getHours() * 60 + clock.getMinutes();
  return {
    open: hours.some((span) => covers(span, minuteOfWeek)),
    days: MONDAY_FIRST.map((day) => ({
      day,
      today: day === clock.getDay(),
      spans: hours
        .filter((span) => span.day === day)
        .sort((a, b) => minutesOf(a.open) - minutesOf(b.open)),
    })),
  };
}
