import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { paths } from '@/constants/paths';

export default function DeadLinkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page kind="root" scrolls>
      <BlankSlate icon={Unlink} title={t('common.notFound.title')} body={t('common.notFound.body')}>
        <ActionButton
          label={t('common.notFound.action')}
          onPress={() => router.replace(paths.start)}
        />
      </BlankSlate>
    </Page>
  );
}
