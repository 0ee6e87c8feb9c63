import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import type { VenueNews } from '@/hooks/useVenueNews';
import { gap, palette } from '@/theme/tokens';

interface NewsAbsentProps {
  news: VenueNews;
  /** Given as the reason only once the server has confirmed its list. */
  cause: 'empty' | 'gone' | 'faulty';
}

export function NewsAbsent({ news, cause }: NewsAbsentProps): ReactElement {
  const { t } = useTranslation();
  if (news.confirmed) {
    return (
      <BlankSlate
        icon={Newspaper}
        title={t(`content.news.${cause}`)}
        body={t(`content.news.${cause}Body`)}
      />
    );
  }
  if (!news.failure || news.refreshing) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <BlankSlate
      icon={CloudOff}
      title={t('content.news.failed')}
      body={t(
        news.failure === 'tooLarge' ? 'venues.failure.tooLarge.body' : 'content.news.failedBody',
      )}
    >
      <ActionButton label={t('common.retry')} onPress={() => void news.refresh()} />
    </BlankSlate>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: gap.section } });
