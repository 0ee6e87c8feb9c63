import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { hasServer } from '@/lib/backend';

/** Marks the bundled location. Draws nothing when a server is set. */
export function SampleTag(): ReactElement | null {
  const { t } = useTranslation();
  return hasServer ? null : <Tag label={t('venues.sample')} colour="info" />;
}
