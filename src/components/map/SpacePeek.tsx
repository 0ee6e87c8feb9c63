import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { describeSpace } from '@/features/landmarks/describeSpace';
import { codeBesideName } from '@/features/venue-index/lookups';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useJourneyActions } from '@/hooks/useJourneyActions';
import { useShareLink } from '@/hooks/useShareLink';
import { useVenueMap } from '@/hooks/useVenueMap';
import { selectSpace } from '@/stores/venueStore';
import { gap } from '@/theme/tokens';
import type { Space } from '@/types/venue';

import { MapSheet } from './MapSheet';

interface SpacePeekProps {
  space: Space;
  onHeight: (height: number) => void;
}

/** The sheet of the selected space. */
export function SpacePeek({ space, onHeight }: SpacePeekProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const { goHere, startHere } = useJourneyActions();
  const share = useShareLink();
  const { summary, landmark } = describeSpace(map, space, t);
  const whereabouts = [codeBesideName(space), landmark].filter(Boolean).join(' · ');
  useAnnouncement(`${space.name}\n${summary}`);

  return (
    <MapSheet
      title={space.name}
      extent={styles.extent}
      onHeight={onHeight}
      onClose={() => selectSpace(null)}
      action={
        <GlyphButton
          icon={Share}
          label={t('map.shareSpace', { name: space.name })}
          onPress={() =>
            void share({ kind: 'space', locationId: map.location.id, spaceId: space.id })
          }
        />
      }
    >
      <ScrollView contentContainerStyle={styles.body} alwaysBounceVertical={false}>
        <Txt variant="small">{summary}</Txt>
        {whereabouts ? (
          <Txt variant="small" colour="inkSoft">
            {whereabouts}
          </Txt>
        ) : null}
        <View style={styles.actions}>
          <ActionButton
            compact
            icon={Navigation}
            label={t('common.goHere')}
            onPress={() => goHere(space)}
            style={styles.grow}
          />
          {/* The two lesser actions wrap together, under the main one. */}
          <View style={styles.lesser}>
            <ActionButton
              compact
              look="outline"
              label={t('common.startHere')}
              onPress={() => startHere(space)}
              style={styles.grow}
            />
            <ActionButton
              compact
              look="outline"
              label={t('map.profile')}
              onPress={() => router.push(paths.space(space.id))}
              style={styles.grow}
            />
          </View>
        </View>
      </ScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  extent: { maxHeight: '55%' },
  body: { paddingHorizontal: gap.gutter, paddingBottom: gap.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs, marginTop: gap.sm },
  lesser: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
