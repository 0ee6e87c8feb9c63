import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { useVenueTime } from '@/hooks/useVenueTime';
import { announce } from '@/services/announce';
import { unsaveNews, type SavedNews } from '@/stores/readingListStore';
import { gap, palette } from '@/theme/tokens';

const REMOVING_SWIPE = 120;

interface SavedRowProps {
  entry: SavedNews;
  withdrawn: boolean;
}

export const SavedRow = memo(function SavedRow({ entry, withdrawn }: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const venueTime = useVenueTime();
  // A browser sends a click at the end of a drag with the mouse.
  const dragged = useRef(false);
  const remove = (): void => {
    unsaveNews(entry.locationId, entry.newsId);
    announce(t('content.saved.removed'));
  };

  return (
    <Swipeable
      rightThreshold={REMOVING_SWIPE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableOpen={remove}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Txt variant="strong" colour="surface">
            {t('content.saved.remove')}
          </Txt>
        </View>
      )}
      childrenContainerStyle={styles.row}
    >
      <Pressable
        role="link"
        onPressIn={() => (dragged.current = false)}
        onPress={() => dragged.current || router.navigate(paths.article(entry.newsId))}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <Txt variant="strong" colour={withdrawn ? 'inkSoft' : 'ink'} numberOfLines={3}>
          {entry.title}
        </Txt>
        <Txt variant="small" colour={withdrawn ? 'warning' : 'inkSoft'}>
          {withdrawn
            ? t('content.news.gone')
            : t('content.saved.savedOn', { date: venueTime(entry.savedAt, 'date') })}
        </Txt>
      </Pressable>
      <GlyphButton
        icon={Trash}
        colour="inkSoft"
        label={t('content.saved.removeItem', { title: entry.title })}
        onPress={remove}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.gutter,
    paddingRight: gap.sm,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  text: { flex: 1, gap: 2, paddingVertical: gap.md },
  pressed: { opacity: 0.6 },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: gap.gutter,
    backgroundColor: palette.error,
  },
});
