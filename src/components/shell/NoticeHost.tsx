import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { announce } from '@/services/announce';
import { dismissNotice, useNoticeStore } from '@/stores/noticeStore';
import { corner, dropShadow, gap, palette } from '@/theme/tokens';

const SHORTEST_MS = 3000;
const LONGEST_MS = 10_000;
const READING_MS_PER_LETTER = 70;
const ABOVE_BOTTOM_BAR = 76;

export function NoticeHost(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useNoticeStore((state) => state.notices[0]);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    announce(notice.text);
    const readingMs = Math.max(SHORTEST_MS, notice.text.length * READING_MS_PER_LETTER);
    const timer = setTimeout(dismissNotice, Math.min(readingMs, LONGEST_MS));
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View
      style={[
        styles.notice,
        { bottom: bottom + ABOVE_BOTTOM_BAR, backgroundColor: palette[notice.tone] },
      ]}
    >
      <Txt variant="label" colour="surface" numberOfLines={8} style={styles.text}>
        {notice.text}
      </Txt>
      <GlyphButton icon={X} colour="surface" label={t('common.dismiss')} onPress={dismissNotice} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: gap.md,
    right: gap.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.md,
    borderRadius: corner.control,
    ...dropShadow.high,
  },
  text: { flex: 1, paddingVertical: gap.sm },
});
