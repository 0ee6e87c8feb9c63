import Accessibility from 'lucide-react-native/icons/accessibility';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarrierBanner } from '@/components/guidance/BarrierBanner';
import { FloorStrip, STRIP_INSETS } from '@/components/guidance/FloorStrip';
import { FloorCanvas } from '@/components/map/FloorCanvas';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { routeKey } from '@/features/journey/progress';
import { floorStops } from '@/features/journey/routeViews';
import { distanceAndTime, floorChangeCount } from '@/features/journey/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { gap } from '@/theme/tokens';
import type { Route } from '@/types/route';

export const RoutePreview = memo(function RoutePreview({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const stops = useMemo(() => floorStops(route.steps), [route]);
  const line = useMemo(() => ({ steps: route.steps, currentIndex: -1 }), [route]);
  const [picked, setPicked] = useState({ route, stop: 0 });
  const shown = picked.route === route ? picked.stop : 0;
  const { floorId, points } = stops[shown]!;

  const length = distanceAndTime(route.totalM, t);
  const changes = floorChangeCount(route, t);
  useAnnouncement(t('journey.pair', { first: length, second: changes }));

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.figures}>
          <Txt variant="heading">{length}</Txt>
          <Txt variant="small" colour="inkSoft">
            {changes}
          </Txt>
        </View>
        {route.fullyAccessible && (
          <Tag icon={Accessibility} colour="success" label={t('journey.planner.stepFree')} />
        )}
      </View>
      <BarrierBanner route={route} />
      <Panel style={styles.map}>
        <FloorCanvas
          floorId={floorId}
          route={line}
          focus={{ key: `${shown} ${routeKey(route)}`, points }}
          insets={STRIP_INSETS}
        />
        <FloorStrip stops={stops} shown={shown} onShow={(stop) => setPicked({ route, stop })} />
      </Panel>
    </>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs, marginTop: -gap.sm },
  figures: { flexGrow: 1, flexShrink: 1 },
  map: { flexGrow: 1, minHeight: 240, padding: 0, overflow: 'hidden' },
});
