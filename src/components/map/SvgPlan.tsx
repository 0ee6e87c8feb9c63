import { useDeferredValue, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hitTest } from '@/features/floor-plan/hitTest';
import type { PlacedLabel } from '@/features/floor-plan/labels';
import { useLiveCamera } from '@/hooks/useLiveCamera';
import { usePlanGestures } from '@/hooks/usePlanGestures';
import { useSceneDetail } from '@/hooks/useSceneDetail';

import type { RendererProps } from './rendererProps';
import { SteadyLabels } from './SteadyLabels';
import { SvgShapes } from './SvgShapes';

/** Points drawn beyond each edge. Browsers paint only tiles near the view; phones, one bitmap. */
const OVERDRAW = Platform.OS === 'web' ? 700 : 160;
/** How far a moving view may magnify the drawing before it is drawn again. */
const MOST_STRETCH = 2.2;
const MOST_LABELS = 120;
const NO_LABELS: PlacedLabel[] = [];

/**
 * Draws the scene once for `camera`, and moves that drawing by transform during a gesture.
 * The outer transform knows only the live camera and the inner one only the drawn camera, so a
 * redraw never has to land on the same frame as an update from the UI thread.
 */
export function SvgPlan(props: RendererProps): ReactElement {
  const { ref, scene, camera, viewport, farthest, onRest, onPass, onTap, onBrowse } = props;
  const { labels, arrows } = useSceneDetail(scene, camera, viewport, MOST_LABELS);
  // Labels cost more than the plan, so a floor is painted first and lettered straight after.
  const lettered = useDeferredValue(labels, NO_LABELS);
  const letteredPlan = useDeferredValue(scene.plan);
  const surface = useRef<View>(null);
  const live = useLiveCamera(camera, onRest);
  const gesture = usePlanGestures(surface, live, {
    size: viewport,
    farthest,
    onBrowse,
    onTap: (at) => onTap(hitTest(scene, labels, at, camera.resolution)),
  });
  useImperativeHandle(ref, () => ({ moveTo: live.glideTo }), [live]);

  const { x, y, resolution } = live;
  const width = viewport.width + 2 * OVERDRAW;
  const height = viewport.height + 2 * OVERDRAW;
  useAnimatedReaction(
    () => {
      const across = 2 * Math.abs(x.get() - camera.x) + viewport.width * resolution.get();
      const down = 2 * Math.abs(y.get() - camera.y) + viewport.height * resolution.get();
      const outrun =
        across > width * camera.resolution ||
        down > height * camera.resolution ||
        camera.resolution > resolution.get() * MOST_STRETCH;
      return outrun ? camera : null;
    },
    (stale, before) => {
      if (!stale || stale === before) return;
      scheduleOnRN(onPass, { x: x.get(), y: y.get(), resolution: resolution.get() });
    },
    [camera, viewport],
  );
  const toScreen = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / resolution.get() }, { translateX: -x.get() }, { translateY: y.get() }],
  }));
  const toGround = [
    { translateX: camera.x },
    { translateY: -camera.y },
    { scale: camera.resolution },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} testID="svg-plan" collapsable={false} style={styles.surface}>
        <Animated.View style={[styles.sheet, styles.overdrawn, toScreen]}>
          <View style={[styles.sheet, StyleSheet.absoluteFill, { transform: toGround }]}>
            <SvgShapes
              scene={scene}
              arrows={arrows}
              camera={camera}
              width={width}
              height={height}
            />
            <View style={[StyleSheet.absoluteFill, letteredPlan !== scene.plan && styles.stale]}>
              <SteadyLabels
                labels={lettered}
                camera={camera}
                width={width}
                height={height}
                liveResolution={resolution}
              />
            </View>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  sheet: {
    position: 'absolute',
    pointerEvents: 'none',
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
  stale: { opacity: 0 },
  overdrawn: { top: -OVERDRAW, right: -OVERDRAW, bottom: -OVERDRAW, left: -OVERDRAW },
});
