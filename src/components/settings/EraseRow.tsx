import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasServer } from '@/lib/backend';
import { ask, notify } from '@/stores/noticeStore';
import { eraseUsage, useUsageStore } from '@/stores/usageStore';

import { CommandRow } from './CommandRow';

export function EraseRow(): ReactElement {
  const { t } = useTranslation();
  const erasing = useUsageStore((usage) => usage.erasing);

  async function erase(): Promise<void> {
    if (!hasServer) notify(t('preferences.erase.nothing'));
    else if (await eraseUsage()) notify(t('preferences.erase.done'), 'success');
    else {
      ask({
        title: t('preferences.erase.failed'),
        body: t('preferences.erase.failedBody'),
        answers: [{ label: t('common.retry'), onPress: erase }],
      });
    }
  }

  return (
    <CommandRow
      icon={Trash}
      colour="error"
      label={t('preferences.erase.label')}
      busy={erasing}
      onPress={() =>
        ask({
          title: t('preferences.erase.title'),
          body: t('preferences.erase.body'),
          answers: [{ label: t('preferences.erase.confirm'), destructive: true, onPress: erase }],
        })
      }
    />
  );
}
