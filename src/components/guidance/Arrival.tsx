import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { labelEndpoint } from '@/features/journey/endpoints';
import { spacesById } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';
import type { Endpoint } from '@/types/route';

/** The end of a route, with the space's practical instructions, which matter most at its door. */
export function Arrival({ at }: { at: Endpoint }): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const { name, detail } = labelEndpoint(map, at, t, 'destination')!;
  const space = at.kind === 'space' ? spacesById(map).get(at.spaceId) : undefined;
  return (
    <View style={styles.arrival}>
      <Glyph icon={Check} colour="surface" disc="success" />
      <View style={styles.text}>
        <Txt role="heading" variant="heading">
          {t('journey.guidance.arrived')}
        </Txt>
        <Txt variant="strong">{name}</Txt>
        <Txt variant="small" colour="inkSoft">
          {detail}
        </Txt>
        {space?.profile?.instructions ? <Txt>{space.profile.instructions}</Txt> : null}
        {space?.profile && (
          <ActionButton
            compact
            look="outline"
            label={t('journey.guidance.profile')}
            onPress={() => router.navigate(paths.space(space.id))}
            style={styles.profile}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrival: { flexDirection: 'row', gap: gap.sm, padding: gap.md },
  text: { flex: 1, gap: gap.xxs },
  profile: { alignSelf: 'flex-start', marginTop: gap.xxs },
});
