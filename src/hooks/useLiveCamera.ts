import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '@/features/floor-plan/camera';
import { motionMs } from '@/theme/tokens';

/** The camera as it moves on the UI thread. Every function is a worklet. */
export interface LiveCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  resolution: SharedValue<number>;
  read: () => Camera;
  jumpTo: (camera: Camera) => void;
  /** Jumps instead when the visitor prefers reduced motion. */
  glideTo: (camera: Camera, durationMs?: number) => void;
  /** Stops, and reports where. */
  rest: () => void;
}

/** `onRest` must keep its identity. */
export function useLiveCamera(initial: Camera, onRest: (camera: Camera) => void): LiveCamera {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const resolution = useSharedValue(initial.resolution);
  // Times a glide: any of the three may already be at its target, and would then end at once.
  const progress = useSharedValue(0);

  return useMemo(() => {
    const read = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), resolution: resolution.get() };
    };
    const jumpTo = (camera: Camera): void => {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      resolution.set(camera.resolution);
      progress.set(0);
    };
    const glideTo = (camera: Camera, durationMs?: number): void => {
      'worklet';
      // One curve for all three values keeps the pivot of a zoom still.
      const timing = { duration: durationMs ?? motionMs.slow, easing: Easing.out(Easing.cubic) };
      x.set(withTiming(camera.x, timing));
      y.set(withTiming(camera.y, timing));
      resolution.set(withTiming(camera.resolution, timing));
      progress.set(0);
      progress.set(
        withTiming(1, timing, (finished) => {
          if (finished) scheduleOnRN(onRest, camera);
        }),
      );
    };
    const rest = (): void => {
      'worklet';
      jumpTo(read());
      scheduleOnRN(onRest, read());
    };
    return { x, y, resolution, read, jumpTo, glideTo, rest };
  }, [x, y, resolution, progress, onRest]);
}
