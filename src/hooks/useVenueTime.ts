import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { wallClock } from '@/features/opening-hours/wallClock';

import { useVenueMap } from './useVenueMap';

/** Writes an instant as the location's clocks and calendars show it. */
export function useVenueTime(): (instant: string, form: 'date' | 'dateTime') => string {
  const { t } = useTranslation();
  const { timezone } = useVenueMap().location;
  return (instant, form) => {
    const clock = wallClock(new Date(instant), timezone);
    const day = new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate());
    return format(day, t(`content.formats.${form}`, { time: clock.toISOString().slice(-13, -8) }));
  };
}
