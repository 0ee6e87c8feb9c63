import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { Colour } from '@/theme/tokens';
import type { NewsType } from '@/types/venue';

const COLOURS: Record<NewsType, Colour> = {
  news: 'inkSoft',
  event: 'info',
  schedule_change: 'warning',
  important: 'error',
};

export function NewsTypeTag({ type }: { type: NewsType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`content.news.types.${type}`)}
      colour={COLOURS[type]}
      icon={type === 'important' ? Pin : undefined}
    />
  );
}
