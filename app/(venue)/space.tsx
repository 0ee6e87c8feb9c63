import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileDetails } from '@/components/spaces/ProfileDetails';
import { ProfileHeading } from '@/components/spaces/ProfileHeading';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { spacesById } from '@/features/venue-index/lookups';
import { useJourneyActions } from '@/hooks/useJourneyActions';
import { useQueryParam } from '@/hooks/useQueryParam';
import { useRecordedView } from '@/hooks/useRecordedView';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';

export default function SpaceProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const spaceId = useQueryParam('spaceId') ?? '';
  const space = spacesById(useVenueMap()).get(spaceId);
  const { goHere, startHere } = useJourneyActions();
  useRecordedView('profile_opened', space?.id);

  if (!space) {
    return (
      <Page kind="stacked" scrolls>
        <BlankSlate icon={MapPinOff} title={t('content.profile.gone')} />
      </Page>
    );
  }

  const actions = (
    <View style={styles.actions}>
      <ActionButton
        look="outline"
        label={t('common.startHere')}
        onPress={() => startHere(space)}
        style={styles.action}
      />
      <ActionButton
        label={t('common.goHere')}
        onPress={() => goHere(space)}
        style={styles.mainAction}
      />
    </View>
  );
  return (
    <Page kind="stacked" scrolls footer={actions}>
      <ProfileHeading space={space} />
      {space.profile && <ProfileDetails profile={space.profile} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  mainAction: { flexGrow: 4 },
});
