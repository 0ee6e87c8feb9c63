import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Course } from '@/features/journey/course';
import { useStepAnnouncement } from '@/hooks/useStepAnnouncement';
import { gap } from '@/theme/tokens';
import type { Cue, Route } from '@/types/route';

import { Arrival } from './Arrival';
import { BarrierBanner } from './BarrierBanner';
import { CurrentStep } from './CurrentStep';
import { MoreBelow } from './MoreBelow';
import { StepProgress } from './StepProgress';
import { CHROME_TEXT_SCALE } from './textScale';

/** A screen this high, allowing for the size of its text, can spare the step more room. */
const ROOMY_HEIGHT = 700;

function StayAwake(): null {
  // A browser may refuse the lock, and releasing one that was never held is an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A long list of barriers is cut short until it is tapped, so that it never hides the step. */
function OpeningBanner({ route, lines }: { route: Route; lines: number }): ReactElement {
  const [whole, setWhole] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={whole}
      onPress={() => setWhole(!whole)}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <BarrierBanner route={route} bodyLines={whole ? undefined : lines} />
    </Pressable>
  );
}

interface StepCardProps {
  course: Course;
  shownCue?: Cue;
  onCue: (cue: Cue) => void;
}

/** Below the map: the current step, or the arrival. */
export function StepCard({ course, ...cues }: StepCardProps): ReactElement {
  const { route, index, to } = course;
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const inFront = useIsFocused();
  const arrived = index >= route.steps.length;
  const warns = index === 0 && route.accessible && !route.fullyAccessible;
  useStepAnnouncement(course);

  return (
    <View
      style={[
        styles.card,
        roomy && styles.roomy,
        (warns || fontScale > CHROME_TEXT_SCALE) && styles.tall,
      ]}
    >
      {inFront && !arrived && <StayAwake />}
      <StepProgress course={course} />
      <MoreBelow key={index}>
        {warns && <OpeningBanner route={route} lines={roomy ? 4 : 2} />}
        {arrived ? <Arrival at={to} /> : <CurrentStep course={course} roomy={roomy} {...cues} />}
      </MoreBelow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 132, maxHeight: '41%' },
  roomy: { minHeight: 176, maxHeight: '46%' },
  tall: { maxHeight: '52%' },
  banner: { margin: gap.xs, marginBottom: 0 },
  pressed: { opacity: 0.7 },
});
