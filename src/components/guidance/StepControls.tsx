import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import type { Course } from '@/features/journey/course';
import { moveFocus } from '@/services/moveFocus';
import { gap, palette } from '@/theme/tokens';

import { CHROME_TEXT_SCALE } from './textScale';

/** A screen reader places its own focus once a screen has slid in, so ours must come after. */
const SETTLE_MS = 500;

interface StepControlsProps {
  course: Course;
  listed: boolean;
  onList: (listed: boolean) => void;
  onStep: (index: number) => void;
  onEnd: () => void;
}

export function StepControls({
  course,
  listed,
  onList,
  onStep,
  onEnd,
}: StepControlsProps): ReactElement {
  const { t } = useTranslation();
  const { route, index } = course;
  const arrived = index >= route.steps.length;
  const atStart = index === 0;
  const inFront = useIsFocused();
  const next = useRef<View>(null);

  // Also on return to the first step, where Previous is disabled and would drop the focus.
  useEffect(() => {
    if (!inFront || listed) return undefined;
    const timer = setTimeout(() => moveFocus(next.current), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [inFront, listed, atStart]);

  const shared = { compact: true, maxTextScale: CHROME_TEXT_SCALE };
  return (
    <View style={styles.controls}>
      <ActionButton
        {...shared}
        look="outline"
        label={t(listed ? 'journey.guidance.hide' : 'journey.guidance.steps')}
        spokenLabel={t(listed ? 'journey.guidance.hideSteps' : 'journey.guidance.allSteps')}
        onPress={() => onList(!listed)}
        style={styles.list}
      />
      <ActionButton
        {...shared}
        look="outline"
        label={t('journey.guidance.previous')}
        disabled={atStart}
        onPress={() => onStep(index - 1)}
      />
      {/* One button throughout, so that it keeps the focus when it turns into Done. */}
      <ActionButton
        {...shared}
        ref={next}
        label={t(arrived ? 'journey.guidance.done' : 'journey.guidance.next')}
        onPress={arrived ? onEnd : () => onStep(index + 1)}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gap.xs,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  list: { minWidth: 68 },
  next: { flexGrow: 1, minHeight: 52 },
});
