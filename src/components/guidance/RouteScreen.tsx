import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlannerFooter } from '@/components/planner/PlannerFooter';
import { PlannerForm } from '@/components/planner/PlannerForm';
import { PlannerHeader } from '@/components/planner/PlannerHeader';
import type { RouteStage } from '@/hooks/useRouteStage';
import { useRouteView } from '@/hooks/useRouteView';
import { useVenueMap } from '@/hooks/useVenueMap';
import { moveAlong } from '@/stores/journeyStore';
import { recordUsage } from '@/stores/usageStore';
import { palette } from '@/theme/tokens';
import type { Route } from '@/types/route';

import { GuidanceHeader } from './GuidanceHeader';
import { RouteMap } from './RouteMap';
import { StepCard } from './StepCard';
import { StepControls } from './StepControls';
import { StepList } from './StepList';

interface RouteScreenProps {
  current: Extract<RouteStage, { stage: 'planning' | 'following' }>;
  onEnd: () => void;
}

/** The planner and guidance take turns round one map, so that setting off waits for no new one. */
export function RouteScreen({ current, onEnd }: RouteScreenProps): ReactElement {
  const map = useVenueMap();
  const { top, bottom } = useSafeAreaInsets();
  const draft = current.stage === 'planning' ? current : null;
  const course = current.stage === 'following' ? current : null;
  const [listed, setListed] = useState(false);
  if (listed && !course) setListed(false);

  const view = useRouteView(current.route, course?.index ?? -1, current.to);
  // The words answer a tap at once, and the map follows.
  const lagging = useDeferredValue(view);
  const completed = useRef<Route>(null);

  function goToStep(step: number): void {
    if (!course) return;
    setListed(false);
    view?.showStep();
    moveAlong(map.location.id, course, step);
    if (step < course.route.steps.length || completed.current === course.route) return;
    completed.current = course.route;
    recordUsage('route_completed', map.location.id);
  }

  return (
    <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      {draft && <PlannerHeader draft={draft} />}
      {course && <GuidanceHeader course={course} onEnd={onEnd} />}
      {course && listed && <StepList course={course} onPick={goToStep} />}
      {/* Hidden and not removed, so that the map is at once where it was. */}
      <View style={listed ? styles.hidden : styles.fill}>
        <ScrollView
          bounces={false}
          scrollEnabled={!course}
          style={styles.fill}
          contentContainerStyle={styles.grows}
        >
          {draft && <PlannerForm draft={draft} />}
          {view && (
            <View style={[styles.map, draft && styles.preview]}>
              <RouteMap view={lagging?.map === map ? lagging : view} />
            </View>
          )}
        </ScrollView>
        {course && view && <StepCard course={course} shownCue={view.cue} onCue={view.showCue} />}
      </View>
      {draft && <PlannerFooter draft={draft} />}
      {course && (
        <StepControls
          course={course}
          listed={listed}
          onList={setListed}
          onStep={goToStep}
          onEnd={onEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  hidden: { display: 'none' },
  map: { flexGrow: 1, borderTopWidth: 1, borderTopColor: palette.divider },
  preview: { minHeight: 200 },
});
