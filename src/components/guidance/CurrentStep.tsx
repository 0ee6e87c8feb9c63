import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import type { Course } from '@/features/journey/course';
import { gap, palette, TOUCH_TARGET } from '@/theme/tokens';
import type { Cue } from '@/types/route';

import { BADGE_SIDE, StepBadge } from './StepBadge';
import { StepFacts } from './StepFacts';
import { TURN_ICONS } from './turnIcons';

/** The instruction is large already: this brings it level with body text at 200%. */
const INSTRUCTION_TEXT_SCALE = 1.5;
/** The letters that two lines of the largest size hold. */
const TWO_LINES = 44;

interface CurrentStepProps {
  course: Course;
  /** The screen has room for a larger instruction. */
  roomy: boolean;
  shownCue?: Cue;
  onCue: (cue: Cue) => void;
}

export function CurrentStep({ course, roomy, shownCue, onCue }: CurrentStepProps): ReactElement {
  const { t } = useTranslation();
  const { route, index } = course;
  const step = route.steps[index]!;
  const next = route.steps[index + 1];

  const count = t('journey.guidance.count', { step: index + 1, total: route.steps.length });
  return (
    <>
      <View style={[styles.row, styles.step, step.floorChange && styles.lit]}>
        <StepBadge step={step} />
        <View style={styles.fill}>
          <StepFacts route={route} step={step} caption={count} />
          <Txt
            role="heading"
            variant={roomy && step.text.length <= TWO_LINES ? 'headline' : 'heading'}
            maxFontSizeMultiplier={INSTRUCTION_TEXT_SCALE}
          >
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
    </>
  );
}

const styles = StyleSheet.create({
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
