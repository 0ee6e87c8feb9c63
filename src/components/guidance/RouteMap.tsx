import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FloorCanvas } from '@/components/map/FloorCanvas';
import { LocateButton } from '@/components/position/LocateButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { paths } from '@/constants/paths';
import { useDot } from '@/hooks/useDot';
import type { RouteMapView } from '@/hooks/useRouteView';
import { corner, dropShadow, gap } from '@/theme/tokens';

import { FloorStrip } from './FloorStrip';
import { CHROME_TEXT_SCALE } from './textScale';

/** What the map's own buttons take of its width, when they lie in a row. */
const TOOLS_WIDTH = 212;

function HelpButton({ view }: { view: RouteMapView }): ReactElement {
  const { t } = useTranslation();
  const maxWidth = useWindowDimensions().width - TOOLS_WIDTH;
  const help = view.browsing
    ? { label: t('journey.guidance.backToStep'), onPress: view.showStep }
    : {
        label: t('journey.guidance.lost'),
        onPress: () => router.navigate(paths.pickEndpoint('lost')),
      };
  return (
    <ActionButton
      compact
      {...help}
      look={view.browsing ? 'solid' : 'outline'}
      maxTextScale={CHROME_TEXT_SCALE}
      style={[styles.help, { maxWidth }]}
    />
  );
}

export const RouteMap = memo(function RouteMap({ view }: { view: RouteMapView }): ReactElement {
  const { floorId, cue, stops } = view;
  const underWay = view.line.currentIndex >= 0;
  return (
    <>
      {stops.length > 0 && <FloorStrip stops={stops} shown={view.stop} onShow={view.showStop} />}
      <FloorCanvas
        floorId={floorId}
        route={view.line}
        selectedSpaceId={view.destinationId}
        pin={cue && { floorId, point: cue.point }}
        dot={useDot()}
        focus={view.focus}
        onBrowse={view.release}
        leading={() => underWay && <HelpButton view={view} />}
        trailing={underWay && <LocateButton floorId={floorId} onLocated={view.showDot} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  help: {
    borderRadius: corner.sheet,
    borderWidth: 0,
    minWidth: 84,
    paddingHorizontal: gap.xs,
    ...dropShadow.low,
  },
});
