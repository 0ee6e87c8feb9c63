import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import type { Course } from '@/features/journey/course';
import { spokenStep, stepCaption } from '@/features/journey/wording';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap, palette } from '@/theme/tokens';

import { BarrierBanner } from './BarrierBanner';
import { StepBadge } from './StepBadge';
import { StepFacts } from './StepFacts';

/** Leaves the step before the current one in view. */
const LEAD_IN = 96;

interface StepListProps {
  course: Course;
  onPick: (index: number) => void;
}

export function StepList({
  course: { route, index: current },
  onPick,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: Math.max(layout.y - LEAD_IN, 0), animated: false });

  return (
    <ScrollView ref={scroller} style={styles.fill}>
      <BarrierBanner route={route} style={styles.banner} />
      {route.steps.map((step, index) => (
        <Pressable
          key={index}
          {...toggleState(index === current)}
          aria-label={spokenStep(route, index, t)}
          onPress={() => onPick(index)}
          onLayout={index === current && index > 0 ? reveal : undefined}
          style={({ pressed }) => [
            styles.row,
            step.floorChange && styles.floorChange,
            index === current && styles.current,
            pressed && styles.pressed,
          ]}
        >
          <StepBadge step={step} />
          <View style={styles.text}>
            {index === current && (
              <Txt variant="overline" colour="accentDeep">
                {t('journey.guidance.now')}
              </Txt>
            )}
            <Txt variant="strong" colour={index < current ? 'inkSoft' : 'ink'}>
              {step.text}
            </Txt>
            {step.cues.map((cue, order) => (
              <Txt key={order} variant="small" colour={index < current ? 'inkSoft' : 'ink'}>
                {cue.text}
              </Txt>
            ))}
            <StepFacts route={route} step={step} caption={stepCaption(map, step, t)} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { margin: gap.xs },
  row: {
    flexDirection: 'row',
    gap: gap.sm,
    padding: gap.sm,
    paddingRight: gap.md,
    borderLeftWidth: gap.xxs,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  floorChange: { backgroundColor: palette.accentWash },
  current: { borderLeftColor: palette.accent },
  pressed: { backgroundColor: palette.divider },
  text: { flex: 1, gap: gap.xxs },
});
