import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { gap, palette, TOUCH_TARGET } from '@/theme/tokens';
import type { Category } from '@/types/venue';

interface NewsTabsProps {
  categories: Category[];
  /** Null for all news. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export function NewsTabs({ categories, selectedId, onSelect }: NewsTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('content.news.categories')} style={styles.tabs}>
          {[{ id: null, label: t('content.news.all') }, ...categories].map(({ id, label }) => (
            <Pressable
              key={id ?? ''}
              role="tab"
              aria-selected={id === selectedId}
              onPress={() => onSelect(id)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Txt variant="strong" colour={id === selectedId ? 'ink' : 'inkSoft'}>
                {label}
              </Txt>
              {id === selectedId && <View style={styles.underline} />}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: palette.border },
  tabs: { flexDirection: 'row', paddingHorizontal: gap.sm },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: gap.sm,
  },
  pressed: { opacity: 0.6 },
  underline: {
    position: 'absolute',
    left: gap.sm,
    right: gap.sm,
    bottom: 0,
    height: 2,
    backgroundColor: palette.accent,
  },
});
