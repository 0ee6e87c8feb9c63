import { format } from 'date-fns-tz/format';

/** Reads "HH:MM". */
export const minutesOf = (time: string): number =>
  Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/**
 * A date whose UTC fields read as the clocks in `timeZone` do at `instant`. `toZonedTime` uses the
 * local fields, which cannot hold the hour that the phone's own zone skips in spring.
 * Null on a phone too old to know the zone.
 */
export function wallClock(instant: Date, timeZone: string): Date | null {
  try {
    const offset = format(instant, 'xxx', { timeZone });
    const aheadMinutes = minutesOf(offset.slice(1)) * (offset.startsWith('-') ? -1 : 1);
    return new Date(instant.getTime() + aheadMinutes * 60_000);
  } catch {
    return null;
  }
}
