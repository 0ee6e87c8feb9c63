import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { corner, elevation, gap, palette } from '@/theme/tokens';

/** A scroll view that shows when it has more below, so that no turn is missed under the fold. */
export function MoreBelow({ children }: { children: ReactNode }): ReactElement {
  const sizes = useRef({ content: 0, frame: Infinity, offset: 0 });
  const [more, setMore] = useState(false);
  function measure(change: Partial<typeof sizes.current>): void {
    const { content, frame, offset } = Object.assign(sizes.current, change);
    setMore(content - frame - offset > gap.sm);
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => measure({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {more && (
        <View testID="more-below" style={styles.hint}>
          <Glyph icon={ChevronDown} colour="inkSoft" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    right: gap.xxs,
    bottom: gap.xxs,
    borderRadius: corner.pill,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
    ...elevation.low,
  },
});
