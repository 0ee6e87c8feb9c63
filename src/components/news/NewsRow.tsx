import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { gap, palette } from '@/theme/tokens';
import type { NewsItem } from '@/types/venue';

import { NewsByline } from './NewsByline';
import { NewsTypeTag } from './NewsTypeTag';

export function NewsRow({ item }: { item: NewsItem }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(paths.article(item.id))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <NewsTypeTag type={item.type} />
      <Txt variant="strong" numberOfLines={3}>
        {item.title}
      </Txt>
      <NewsByline item={item} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 6,
    marginHorizontal: gap.gutter,
    paddingVertical: gap.md,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  pressed: { opacity: 0.6 },
});
