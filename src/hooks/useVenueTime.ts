import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { wallClock } from '@/features/opening-hours/wallClock';

import { useVenueMap } from './useVenueMap';

/** Writes an instant as the location's clocks show it, or as the phone's if it lacks that zone. */
export function useVenueTime(): (instant: string, form: 'date' | 'dateTime') => string {
  const { t } = useTranslation();
  const { timezone } = useVenueMap().location;
  return (instant, form) => {
    const date = new Date(instant);
    const clock =
      wallClock(date, timezone) ?? new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
    const day = new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate());
    return format(day, t(`content.formats.${form}`, { time: clock.toISOString().slice(-13, -8) }));
  };
}
