import { useTranslation } from 'react-i18next';

import { openOutside } from '@/services/outsideService';
import { notify } from '@/stores/noticeStore';

/** Makes the press handler for a link that leaves the app, or none where there is no link. */
export function useLinkOpener(): (link: string | null) => (() => void) | undefined {
  const { t } = useTranslation();
  const open = async (link: string): Promise<void> => {
    if (!(await openOutside(link))) notify(t('content.profile.openFailed'), 'error');
  };
  return (link) => (link ? () => void open(link) : undefined);
}
