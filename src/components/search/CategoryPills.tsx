import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterPill } from '@/components/ui/FilterPill';
import { activeCategories } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';

import { categoryIcon } from './categoryIcon';

interface CategoryPillsProps {
  selectedId: string | null;
  /** Called with null when the selected chip is tapped again. */
  onSelect: (categoryId: string | null) => void;
  /** Wraps onto more lines, so that every chip is seen without scrolling. */
  spread?: boolean;
}

/** More than these would leave no room below. */
const MOST_SPREAD = 8;

export const CategoryPills = memo(function CategoryPills({
  selectedId,
  onSelect,
  spread = false,
}: CategoryPillsProps): ReactElement | null {
  const { t } = useTranslation();
  const categories = activeCategories(useVenueMap());
  const strip = useRef<ScrollView>(null);
  const widths = useRef(new Map<string, number>());
  if (categories.length === 0) return null;

  /** A chip chosen from a lower line would otherwise end up past the edge of the single one. */
  function revealSelected(): void {
    const at = categories.findIndex(({ id }) => id === selectedId);
    if (at < 0) return;
    const start = categories
      .slice(0, at)
      .reduce((sum, { id }) => sum + (widths.current.get(id) ?? 0) + gap.xs, 0);
    strip.current?.scrollTo({ x: Math.max(0, start - gap.gutter), animated: false });
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label={t('finder.categories')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealSelected}
      style={styles.strip}
      contentContainerStyle={[
        styles.pills,
        spread && categories.length <= MOST_SPREAD && styles.spread,
      ]}
    >
      {categories.map((category) => (
        <View
          key={category.id}
          onLayout={({ nativeEvent }) => widths.current.set(category.id, nativeEvent.layout.width)}
        >
          <FilterPill
            label={category.label}
            icon={categoryIcon(category)}
            selected={category.id === selectedId}
            onPress={() => onSelect(category.id === selectedId ? null : category.id)}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { columnGap: gap.xs, paddingHorizontal: gap.gutter },
  spread: { width: '100%', flexWrap: 'wrap' },
});
