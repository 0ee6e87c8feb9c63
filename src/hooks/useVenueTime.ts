import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useVenueMap } from './useVenueMap';

/** Writes an instant as the location's clocks and calendars show it. */
export function useVenueTime(): (instant: string, form: 'date' | 'dateTime') => string {
  const { t } = useTranslation();
  const { timezone } = useVenueMap().location;
  return (instant, form) =>
    format(toZonedTime(new Date(instant), timezone), t(`content.formats.${form}`));
}
