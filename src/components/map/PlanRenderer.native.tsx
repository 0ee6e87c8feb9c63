import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type * as overlayModule from './OverlayPlan';
import type { RendererProps } from './rendererProps';
import { SvgPlan } from './SvgPlan';

const READY_WITHIN_MS = 4000;
/** The platforms' maps lag with many polygons, while SVG merges them into a few paths. */
const MOST_POLYGONS = 600;

/** Expo Go's copy of react-native-maps is too old, and Google's map crashes with no key. */
function hasPlatformMap(): boolean {
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) return false;
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

/** Uses the platform's map wherever it can run, and SVG elsewhere. */
export function PlanRenderer(props: RendererProps): ReactElement {
  const [stalled, setStalled] = useState(false);
  const polygons = props.scene.plan.layers.reduce((sum, { shapes }) => sum + shapes.length, 0);
  if (stalled || polygons > MOST_POLYGONS || !hasPlatformMap()) return <SvgPlan {...props} />;
  return <AwaitedMap {...props} onStall={setStalled} />;
}

function AwaitedMap({
  onStall,
  ...props
}: RendererProps & { onStall: (stalled: true) => void }): ReactElement {
  const [ready, setReady] = useState(false);
  // A map behind another screen has no window to get ready in.
  const inFront = useIsFocused();
  useEffect(() => {
    if (ready || !inFront) return undefined;
    const timer = setTimeout(() => onStall(true), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [ready, inFront, onStall]);

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the library throws on load where its native half is missing
  const { OverlayPlan } = require('./OverlayPlan') as typeof overlayModule;
  return <OverlayPlan {...props} onReady={() => setReady(true)} />;
}
