import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import type { Course } from '@/features/journey/course';
import { gap, palette, TOUCH_TARGET } from '@/theme/tokens';
import type { Cue, Endpoint } from '@/types/route';

import { Arrival } from './Arrival';
import { BarrierBanner } from './BarrierBanner';
import { MoreBelow } from './MoreBelow';
import { BADGE_SIDE, StepBadge } from './StepBadge';
import { StepFacts } from './StepFacts';
import { TURN_ICONS } from './turnIcons';

/** The instruction is large already: this brings it level with body text at 200%. */
const INSTRUCTION_TEXT_SCALE = 1.5;

interface CurrentStepProps {
  course: Course;
  to: Endpoint;
  shownCue?: Cue;
  onCue: (cue: Cue) => void;
}

export function CurrentStep({ course, to, shownCue, onCue }: CurrentStepProps): ReactElement {
  const { t } = useTranslation();
  const { route, index } = course;
  const step = route.steps[index];
  const next = route.steps[index + 1];
  if (!step) return <Arrival at={to} />;

  const count = t('journey.guidance.count', { step: index + 1, total: route.steps.length });
  return (
    <MoreBelow>
      {index === 0 && <BarrierBanner route={route} style={styles.banner} />}
      <View style={[styles.row, styles.step, step.floorChange && styles.lit]}>
        <StepBadge step={step} />
        <View style={styles.fill}>
          <StepFacts route={route} step={step} caption={count} />
          <Txt role="heading" variant="heading" maxFontSizeMultiplier={INSTRUCTION_TEXT_SCALE}>
            {step.text}
          </Txt>
        </View>
      </View>
      {step.cues.map((cue, order) => (
        <Pressable
          key={order}
          {...toggleState(cue === shownCue)}
          accessibilityHint={t('journey.guidance.cueHint')}
          onPress={() => onCue(cue)}
          style={({ pressed }) => [
            styles.row,
            styles.cue,
            (pressed || cue === shownCue) && styles.lit,
          ]}
        >
          <View style={styles.turn}>
            <Glyph icon={TURN_ICONS[cue.turn]} colour="accent" />
          </View>
          <Txt style={styles.fill}>{cue.text}</Txt>
        </Pressable>
      ))}
      {next && (
        <Txt variant="small" colour="inkSoft" style={styles.next}>
          {t('journey.guidance.then', { text: next.text })}
        </Txt>
      )}
    </MoreBelow>
  );
}

const styles = StyleSheet.create({
  banner: { margin: gap.xs, marginBottom: 0 },
  row: { flexDirection: 'row', gap: gap.sm, paddingHorizontal: gap.md },
  step: { paddingVertical: gap.sm },
  lit: { backgroundColor: palette.accentWash },
  fill: { flex: 1 },
  cue: { minHeight: TOUCH_TARGET, alignItems: 'center', paddingVertical: gap.xxs },
  turn: { width: BADGE_SIDE, alignItems: 'center' },
  next: {
    paddingVertical: gap.xs,
    paddingLeft: gap.md + BADGE_SIDE + gap.sm,
    paddingRight: gap.md,
  },
});
