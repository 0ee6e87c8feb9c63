import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { placeAt, zoomAbout, type Camera, type Size } from '@/features/floor-plan/camera';
import type { PlanePoint } from '@/features/geometry/plane';

import type { LiveCamera } from './useLiveCamera';

interface GestureOptions {
  size: Size;
  farthest: number;
  onTap: (at: PlanePoint) => void;
  onBrowse: () => void;
}

const TAP_SLOP = 8;
const DOUBLE_TAP_MS = 220;
/** Points a second below which a drag just stops. */
const FLING_SPEED = 250;
const FLING_MS = 540;
const WHEEL_REST_MS = 120;

/** Pan with momentum, tap, and zoom about the finger by pinch, double tap or wheel. */
export function usePlanGestures(
  surface: RefObject<View | null>,
  { read, jumpTo, glideTo, rest }: LiveCamera,
  { size, farthest, onTap, onBrowse }: GestureOptions,
): ComposedGesture {
  const calm = useReducedMotion();
  const span = useSharedValue(0);
  const pinched = useSharedValue(false);

  const zoomed = (screen: PlanePoint, factor: number): Camera => {
    'worklet';
    return zoomAbout(read(), placeAt(read(), size, screen), factor, farthest);
  };
  const dragged = (right: number, down: number): Camera => {
    'worklet';
    const { x, y, resolution } = read();
    return { x: x - right * resolution, y: y + down * resolution, resolution };
  };

  const turnWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    // Browsers report a trackpad's pinch as a fine wheel with Ctrl held.
    const rate = event.deltaMode === event.DOM_DELTA_LINE ? 0.1 : event.ctrlKey ? 0.015 : 0.004;
    const pointer = { x: event.clientX - left, y: event.clientY - top };
    jumpTo(zoomed(pointer, 2 ** (-event.deltaY * rate)));
    onBrowse();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = surface.current as unknown as HTMLElement;
    let timer: ReturnType<typeof setTimeout>;
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      turnWheel(event, element.getBoundingClientRect());
      clearTimeout(timer);
      timer = setTimeout(rest, WHEEL_REST_MS);
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => {
      clearTimeout(timer);
      element.removeEventListener('wheel', listener);
    };
  }, [surface, rest]);

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onStart(() => scheduleOnRN(onBrowse))
    .onChange(({ changeX, changeY }) => jumpTo(dragged(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      // A cubic ease-out starts at three times its mean speed.
      const seconds = FLING_MS / 3000;
      if (calm || pinched.get() || Math.hypot(velocityX, velocityY) < FLING_SPEED) rest();
      else glideTo(dragged(velocityX * seconds, velocityY * seconds), FLING_MS);
    });

  // Read from the touches: the gesture's own scale ignores the first 45 points of a pinch, and on
  // the web its focal point is measured from the page.
  const pinch = Gesture.Pinch()
    .onTouchesDown(() => span.set(0))
    .onTouchesUp(() => span.set(0))
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (!a || !b) return;
      const before = span.get();
      span.set(Math.hypot(a.x - b.x, a.y - b.y));
      if (before === 0) return;
      if (!pinched.get()) scheduleOnRN(onBrowse);
      pinched.set(true);
      jumpTo(zoomed({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, span.get() / before));
    })
    .onFinalize(() => {
      if (pinched.get()) rest();
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(4 * TAP_SLOP)
    .onStart(({ x, y }) => {
      scheduleOnRN(onBrowse);
      glideTo(zoomed({ x, y }, 2));
    });

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onTap, placeAt(read(), size, { x, y })));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
