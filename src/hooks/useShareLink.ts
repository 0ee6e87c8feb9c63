import { useTranslation } from 'react-i18next';

import type { VenueLink } from '@/features/links/venueLink';
import { shareLink } from '@/services/shareService';
import { notify } from '@/stores/noticeStore';

export function useShareLink(): (link: VenueLink) => Promise<void> {
  const { t } = useTranslation();
  return async (link) => {
    const result = await shareLink(link);
    if (result === 'copied') notify(t('common.linkCopied'), 'success');
    if (result === 'failed') notify(t('common.shareFailed'), 'error');
  };
}
