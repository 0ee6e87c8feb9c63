import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { corner, dropShadow, gap, motionMs, palette } from '@/theme/tokens';

interface MapSheetProps {
  title: string;
  subtitle?: string;
  /** A button beside Close. */
  action: ReactNode;
  extent: Pick<ViewStyle, 'height' | 'maxHeight'>;
  onHeight: (height: number) => void;
  onClose: () => void;
  /** The header was dragged. A drag down closes the sheet unless this says otherwise. */
  onPullDown?: () => void;
  onPullUp?: () => void;
  children: ReactNode;
}

const PULL = 48;
const SLIDE = { duration: motionMs.usual };

/** A sheet along the bottom of the Map. All that a drag does, a button does too. */
export function MapSheet(props: MapSheetProps): ReactElement {
  const {
    title,
    subtitle,
    action,
    extent,
    onHeight,
    onClose,
    onPullDown = onClose,
    onPullUp,
  } = props;
  const { t } = useTranslation();
  useAndroidBack(onClose);

  const offset = useSharedValue(PULL);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY([-gap.xs, gap.xs])
    .onChange(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > PULL) scheduleOnRN(onPullDown);
      if (translationY < -PULL / 2 && onPullUp) scheduleOnRN(onPullUp);
    });

  return (
    <Animated.View
      role="region"
      aria-label={title}
      testID="map-sheet"
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
      style={[styles.sheet, extent, slid]}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.titles}>
            <Txt role="heading" variant="subheading" numberOfLines={3} maxFontSizeMultiplier={1.4}>
              {title}
            </Txt>
            {subtitle ? (
              <Txt variant="caption" colour="inkSoft" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Txt>
            ) : null}
          </View>
        </GestureDetector>
        {action}
        <GlyphButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {props.children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 2,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.surface,
    ...dropShadow.high,
  },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: corner.pill,
    backgroundColor: palette.disabled,
  },
  header: { flexDirection: 'row', paddingTop: gap.sm, paddingRight: gap.sm },
  titles: {
    flex: 1,
    justifyContent: 'center',
    marginTop: -gap.sm,
    paddingTop: gap.sm,
    paddingLeft: gap.gutter,
  },
});
