import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Txt } from '@/components/ui/Txt';
import { gap, palette } from '@/theme/tokens';

const REMOVING_SWIPE = 120;

interface SwipeToRemoveProps {
  onPress: () => void;
  onRemove: () => void;
  /** The swipe's equal for screen readers and the mouse. */
  button: ReactNode;
  children: ReactNode;
}

/** A list row that can be recycled. Its gestures are costly to build, so they outlive each item. */
export function SwipeToRemove({
  onPress,
  onRemove,
  button,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  // As the key, it stops a row that was swiped open from showing the next item that way.
  const [removals, setRemovals] = useState(0);
  const removeShown = useRef(onRemove);
  useLayoutEffect(() => {
    removeShown.current = onRemove;
  });
  // The row may show another item by the time it has slid away.
  const removeSwiped = useRef(onRemove);
  // A browser sends a click just after a drag with the mouse has ended.
  const dragged = useRef(false);

  const swipe = useMemo(
    () => ({
      onSwipeableOpenStartDrag: () => (dragged.current = true),
      onSwipeableClose: () => setTimeout(() => (dragged.current = false)),
      onSwipeableWillOpen: () => (removeSwiped.current = removeShown.current),
      onSwipeableOpen: () => {
        removeSwiped.current();
        setTimeout(() => (dragged.current = false));
        setRemovals((count) => count + 1);
      },
      renderRightActions: () => (
        <View aria-hidden style={styles.behind}>
          <Txt variant="strong" colour="surface">
            {t('content.saved.remove')}
          </Txt>
        </View>
      ),
    }),
    [t],
  );

  return (
    <Swipeable
      key={removals}
      rightThreshold={REMOVING_SWIPE}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      {...swipe}
    >
      <Pressable
        role="button"
        onPress={() => dragged.current || onPress()}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {button}
    </Swipeable>
  );
}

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
