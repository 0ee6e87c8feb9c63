import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import type { SettingsFault } from '@/lib/serverSettings';

export function SettingsFaultPage({ fault }: { fault: SettingsFault }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page kind="root" scrolls>
      <BlankSlate icon={Settings} title={t('venues.settings.title')}>
        <Txt variant="label" style={styles.text}>
          {t(`venues.settings.${fault}`)}
        </Txt>
        <Txt variant="small" colour="inkSoft" style={styles.text}>
          {t('venues.settings.remedy')}
        </Txt>
      </BlankSlate>
    </Page>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
