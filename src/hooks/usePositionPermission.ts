import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PositionAccess } from '@/services/positionService';
import { updateAccess, usePositionStore } from '@/stores/positionStore';

/** Never prompts. It is read again when the visitor comes back from the system's settings. */
export function usePositionPermission(): PositionAccess['permission'] {
  useEffect(() => {
    void updateAccess('check');
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void updateAccess('check');
    });
    return () => appState.remove();
  }, []);
  return usePositionStore((state) => state.permission);
}
