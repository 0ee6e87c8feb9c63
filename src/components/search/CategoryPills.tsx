import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterPill } from '@/components/ui/FilterPill';
import { activeCategories } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';

import { categoryIcon } from './categoryIcon';

interface CategoryPillsProps {
  selectedId: string | null;
  /** Called with null when the selected chip is tapped again. */
  onSelect: (categoryId: string | null) => void;
}

export const CategoryPills = memo(function CategoryPills({
  selectedId,
  onSelect,
}: CategoryPillsProps): ReactElement | null {
  const { t } = useTranslation();
  const categories = activeCategories(useVenueMap());
  if (categories.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('finder.categories')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {categories.map((category) => (
        <FilterPill
          key={category.id}
          label={category.label}
          icon={categoryIcon(category)}
          selected={category.id === selectedId}
          onPress={() => onSelect(category.id === selectedId ? null : category.id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: gap.xs, paddingHorizontal: gap.gutter },
});
