import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_TEXT_SCALE } from '@/components/guidance/textScale';
import { ActionButton } from '@/components/ui/ActionButton';
import { stepToResume } from '@/features/journey/progress';
import { useTrip } from '@/hooks/useJourney';
import type { Draft } from '@/hooks/useRouteStage';
import { useVenueMap } from '@/hooks/useVenueMap';
import { moveAlong } from '@/stores/journeyStore';
import { recordUsage } from '@/stores/usageStore';
import { gap, palette } from '@/theme/tokens';

import { RouteSummary } from './RouteSummary';

export function PlannerFooter({ draft: { from, to, route } }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { id } = useVenueMap().location;
  const trip = useTrip();
  const course = from && to && route?.steps.length ? { from, to, route, index: -1 } : null;
  const reached = course ? stepToResume(trip, course.route) : 0;

  function setOff(): void {
    if (!course) return;
    moveAlong(id, course, 0);
    recordUsage('route_started', id);
  }

  return (
    <View style={styles.footer}>
      {course && <RouteSummary route={course.route} />}
      <View style={styles.buttons}>
        <ActionButton
          icon={reached > 0 ? undefined : Navigation}
          look={reached > 0 ? 'outline' : 'solid'}
          label={t('journey.planner.show')}
          maxTextScale={CHROME_TEXT_SCALE}
          disabled={!course}
          onPress={setOff}
          style={styles.button}
        />
        {course && reached > 0 && (
          <ActionButton
            label={t('journey.planner.resume', { step: reached + 1 })}
            maxTextScale={CHROME_TEXT_SCALE}
            onPress={() => moveAlong(id, { ...course, index: reached }, reached)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: gap.xs,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs },
  button: { flexGrow: 1, minHeight: 52 },
});
