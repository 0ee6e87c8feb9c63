import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False only when the device itself reports no connection. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
