import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/features/journey/journeySchema';
import { endTrip } from '@/features/journey/transitions';
import { useGuidance } from '@/hooks/useGuidance';
import { useRouteView } from '@/hooks/useRouteView';
import { useStepAnnouncement } from '@/hooks/useStepAnnouncement';
import { useVenueMap } from '@/hooks/useVenueMap';
import type { Course } from '@/features/journey/course';
import { changeJourney } from '@/stores/journeyStore';
import { palette } from '@/theme/tokens';
import type { Endpoint } from '@/types/route';

import { CurrentStep } from './CurrentStep';
import { GuidanceHeader } from './GuidanceHeader';
import { GuidanceMap } from './GuidanceMap';
import { StepControls } from './StepControls';
import { StepList } from './StepList';
import { StepProgress } from './StepProgress';
import { TripFailure } from './TripFailure';

const LARGE_TEXT = 1.3;

export function TripGuide({ trip }: { trip: Trip }): ReactElement {
  const { id } = useVenueMap().location;
  const { course, goToStep } = useGuidance(trip);
  const end = (): void => changeJourney(id, endTrip);
  if (!course.ok) return <TripFailure reason={course.failure} onEnd={end} />;
  return <CourseGuide course={course.value} to={trip.to} onStep={goToStep} onEnd={end} />;
}

function StayAwake(): null {
  // A browser may refuse the lock, and releasing one that was never held is an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface CourseGuideProps {
  course: Course;
  to: Endpoint;
  onStep: (index: number) => void;
  onEnd: () => void;
}

function CourseGuide({ course, to, onStep, onEnd }: CourseGuideProps): ReactElement {
  const { route, index } = course;
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const walking = useIsFocused() && index < route.steps.length;
  const view = useRouteView(course, to);
  const [listed, setListed] = useState(false);
  useStepAnnouncement(course, to);

  function showStep(step: number): void {
    setListed(false);
    view.showStep();
    onStep(step);
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      {walking && <StayAwake />}
      <GuidanceHeader course={course} to={to} onEnd={onEnd} />
      {listed && <StepList course={course} onPick={showStep} />}
      {/* Hidden and not removed, so that the map is at once where it was. */}
      <View style={listed ? styles.hidden : styles.screen}>
        <GuidanceMap course={course} view={view} />
        <View style={[styles.card, fontScale > LARGE_TEXT && styles.tallCard]}>
          <StepProgress course={course} />
          <CurrentStep
            key={index}
            course={course}
            to={to}
            shownCue={view.cue}
            onCue={view.showCue}
          />
        </View>
      </View>
      <StepControls
        course={course}
        listed={listed}
        onList={setListed}
        onStep={showStep}
        onEnd={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  hidden: { display: 'none' },
  card: { minHeight: 148, maxHeight: '46%' },
  tallCard: { maxHeight: '54%' },
});
