import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { gap, TOUCH_TARGET } from '@/theme/tokens';

/** A scroll view that shows when it has more below, so that no turn is missed under the fold. */
export function MoreBelow({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const sizes = useRef({ content: 0, frame: Infinity, offset: 0 });
  const [more, setMore] = useState(false);
  function measure(change: Partial<typeof sizes.current>): void {
    const { content, frame, offset } = Object.assign(sizes.current, change);
    setMore(content - frame - offset > gap.sm);
  }
  // What the button covered stays in view.
  function turnPage(): void {
    const { frame, offset } = sizes.current;
    scroller.current?.scrollTo({ y: offset + frame - TOUCH_TARGET - gap.md, animated });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => measure({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {more && (
        <View style={styles.hint}>
          <GlyphButton
            floating
            icon={ChevronDown}
            colour="accent"
            label={t('journey.guidance.more')}
            onPress={turnPage}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In the column of icons, where it hides no words.
  hint: { position: 'absolute', left: gap.sm, bottom: gap.xxs },
});
