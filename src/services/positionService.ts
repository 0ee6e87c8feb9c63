import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { FIX_LIFE_MS, type Fix } from '@/features/positioning/dot';

import { watchDevice } from './positionWatch';

export interface PositionAccess {
  permission: `${Location.PermissionStatus}`;
  /** Asking would bring up the system's prompt. */
  canAsk: boolean;
}

export async function readAccess(mode: 'check' | 'ask'): Promise<PositionAccess> {
  try {
    // On the web only `status` can be trusted: `granted` is false when the first fix fails, and
    // `canAskAgain` is true after a refusal.
    const { status, canAskAgain } = await (mode === 'ask'
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    return {
      permission: status,
      canAsk: Platform.OS === 'web' ? status !== 'denied' : canAskAgain,
    };
  } catch {
    return { permission: 'denied', canAsk: false };
  }
}

/** Reports fixes while the app is in the foreground, until the returned function is called. */
export function followPosition(onFix: (fix: Fix) => void): () => void {
  let stopWatch: (() => void) | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(silence);
    stopWatch?.();
    stopWatch = undefined;
  }

  // A watch can fall silent when the visitor stands still, and on iOS an error ends it for good.
  function restartIfSilent(): void {
    clearTimeout(silence);
    silence = setTimeout(start, FIX_LIFE_MS / 2);
  }

  function start(): void {
    stop();
    restartIfSilent();
    stopWatch = watchDevice(({ coords, timestamp }) => {
      if (!stopWatch) return;
      restartIfSilent();
      const point = { lat: coords.latitude, lon: coords.longitude };
      onFix({ point, accuracyM: coords.accuracy, at: timestamp });
    });
  }

  if (AppState.currentState !== 'background') start();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') stop();
    if (state === 'active' && !stopWatch) start();
  });
  return () => {
    appState.remove();
    stop();
  };
}
