import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CategoryPills } from '@/components/search/CategoryPills';
import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { OfflineStrip } from '@/components/venues/OfflineStrip';
import { SampleTag } from '@/components/venues/SampleTag';
import { paths } from '@/constants/paths';
import { useVenueMap } from '@/hooks/useVenueMap';
import { markCategory } from '@/stores/venueStore';
import { FLOATING } from '@/theme/plan';
import { corner, gap, palette } from '@/theme/tokens';

interface MapHeaderProps {
  categoryId: string | null;
  showsChips: boolean;
}

/** The search bar and category chips that float at the top of the Map. */
export const MapHeader = memo(function MapHeader({
  categoryId,
  showsChips,
}: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  const label = t('map.searchIn', { location: useVenueMap().location.name });
  return (
    <>
      <OfflineStrip />
      <Pressable
        role="button"
        onPress={() => router.navigate(paths.search)}
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      >
        <Glyph icon={Search} colour="accent" />
        <Txt colour="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Txt>
        <View>
          <SampleTag />
        </View>
      </Pressable>
      {showsChips && (
        <View style={styles.chips}>
          <CategoryPills selectedId={categoryId} onSelect={markCategory} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    marginTop: gap.xs,
    marginBottom: gap.xxs,
    marginHorizontal: gap.sm,
    paddingHorizontal: gap.md,
    borderRadius: corner.pill,
    ...FLOATING,
  },
  pressed: { backgroundColor: palette.divider },
  label: { flex: 1 },
  // Lines the first chip up with the bar, whose margin is narrower than a page's.
  chips: { marginLeft: gap.sm - gap.gutter },
});
