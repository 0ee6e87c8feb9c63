import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePositionStore, type PositionState } from '@/stores/positionStore';

const TICK_MS = 1000;

type Moment = PositionState & { now: number };

function subscribe(onChange: () => void): () => void {
  const ticker = setInterval(onChange, TICK_MS);
  const unsubscribe = usePositionStore.subscribe(onChange);
  return () => {
    clearInterval(ticker);
    unsubscribe();
  };
}

/** A value that depends on the clock or the position. Renders again only when it changes. */
export function useLapsing<T>(read: (moment: Moment) => T): T {
  const readStable = useShallow(read);
  return useSyncExternalStore(subscribe, () =>
    readStable({ ...usePositionStore.getState(), now: Date.now() }),
  );
}
