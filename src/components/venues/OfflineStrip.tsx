import { isToday } from 'date-fns/isToday';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaleness } from '@/hooks/useStaleness';
import { isPassing } from '@/lib/failures';

import { StatusStrip } from './StatusStrip';

/** A full-width strip saying that the screen shows the offline copy. Nothing when all is well. */
export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const staleness = useStaleness();
  if (!staleness) return null;
  const { cause, updatedAt } = staleness;
  const when = format(updatedAt, t(isToday(updatedAt) ? 'venues.time' : 'venues.dateAndTime'));
  return (
    <StatusStrip
      badge={t(isPassing(cause) ? 'venues.offline' : 'venues.updateFailed')}
      text={t('venues.lastUpdated', { when })}
    />
  );
}
