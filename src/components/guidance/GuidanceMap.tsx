import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloorCanvas, LOW_MAP } from '@/components/map/FloorCanvas';
import { LocateButton } from '@/components/position/LocateButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { paths } from '@/constants/paths';
import type { Course } from '@/features/journey/course';
import { useDot } from '@/hooks/useDot';
import type { GuidanceView } from '@/hooks/useRouteView';
import { corner, elevation } from '@/theme/tokens';

import { FloorStrip, STRIP_INSETS } from './FloorStrip';
import { CHROME_TEXT_SCALE } from './textScale';

export function GuidanceMap({
  course,
  view,
}: {
  course: Course;
  view: GuidanceView;
}): ReactElement {
  const { t } = useTranslation();
  const dot = useDot();
  const help = view.browsing
    ? ({ look: 'solid', label: t('journey.guidance.backToStep'), onPress: view.showStep } as const)
    : ({
        look: 'outline',
        label: t('journey.guidance.lost'),
        onPress: () => router.navigate(paths.pickEndpoint('lost')),
      } as const);
  return (
    <View style={styles.map}>
      <FloorCanvas
        floorId={view.floorId}
        route={{ steps: course.route.steps, currentIndex: course.index }}
        dot={dot}
        focus={view.focus}
        insets={STRIP_INSETS}
        onBrowse={view.release}
        leading={(room) => (
          <ActionButton
            compact
            {...help}
            maxTextScale={CHROME_TEXT_SCALE}
            style={[styles.help, room < LOW_MAP && styles.besideTools]}
          />
        )}
        trailing={<LocateButton floorId={view.floorId} onLocated={view.showDot} />}
      />
      <FloorStrip stops={view.stops} shown={view.stop} onShow={view.showStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  help: { borderRadius: corner.sheet, borderWidth: 0, paddingHorizontal: 10, ...elevation.low },
  besideTools: { maxWidth: 110 },
});
