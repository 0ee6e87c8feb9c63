import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { leaveVenue } from '@/hooks/entering';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDownloadStore } from '@/stores/venueQueries';
import { corner, gap, palette } from '@/theme/tokens';

export function DownloadPage({ locationId }: { locationId: string }): ReactElement {
  const { t } = useTranslation();
  const percent = useDownloadStore((download) => download.percent);
  const title = t('venues.download.title');
  useAnnouncement(title, 500);
  const cancel = (
    <ActionButton
      look="outline"
      label={t('common.cancel')}
      onPress={() => leaveVenue(locationId)}
    />
  );
  return (
    <Page kind="root" scrolls footer={cancel}>
      <BlankSlate icon={MapIcon} title={title} body={t('venues.download.body')}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </BlankSlate>
    </Page>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 220,
    marginVertical: gap.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.divider,
  },
  fill: { height: 6, minWidth: 6, borderRadius: corner.pill, backgroundColor: palette.accent },
});
