import { memo, useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Coordinate } from '@/features/floor-plan/overlays';

import { PlanLabel } from './PlanLabel';

interface OverlayMarkerProps extends Coordinate, ComponentProps<typeof PlanLabel> {
  identifier: string;
}

/** Time for a laid-out icon to be painted before Android takes the marker's last bitmap. */
const PAINT_MS = 250;

/** Its looks never change: a label that does is given a new key. */
export const OverlayMarker = memo(function OverlayMarker({
  identifier,
  latitude,
  longitude,
  ...label
}: OverlayMarkerProps): ReactElement {
  const [stage, setStage] = useState<'mounted' | 'laidOut' | 'painted'>('mounted');
  useEffect(() => {
    if (stage !== 'laidOut') return undefined;
    const timer = setTimeout(() => setStage('painted'), PAINT_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  const { width, height, anchorX, anchorY, mark } = label.form;
  return (
    <Marker
      identifier={identifier}
      coordinate={{ latitude, longitude }}
      // Google reads the anchor and Apple the offset.
      anchor={{ x: anchorX / width, y: anchorY / height }}
      centerOffset={{ x: width / 2 - anchorX, y: height / 2 - anchorY }}
      tracksViewChanges={stage !== 'painted'}
      zIndex={mark === 'dot' ? 1 : 0}
    >
      {/* Both platforms size a marker by its first child, which must not be flattened away. */}
      <View collapsable={false} onLayout={() => setStage('laidOut')}>
        <PlanLabel {...label} />
      </View>
    </Marker>
  );
});
