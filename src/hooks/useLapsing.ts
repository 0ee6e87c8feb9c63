import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useJourneyStore, type Journeys } from '@/stores/journeyStore';
import { usePositionStore, type PositionState } from '@/stores/positionStore';

const TICK_MS = 1000;

type Moment = PositionState & Journeys & { now: number };

function subscribe(onChange: () => void): () => void {
  const ticker = setInterval(onChange, TICK_MS);
  const subscriptions = [usePositionStore.subscribe(onChange), useJourneyStore.subscribe(onChange)];
  return () => {
    clearInterval(ticker);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

const ignore = (): (() => void) => () => undefined;

/**
 * A fact about the visitor that time can change. Renders again only when it does change, and not
 * at all unless `watched`, so that a screen behind another costs nothing.
 */
export function useLapsing<T>(read: (moment: Moment) => T, watched = true): T {
  const readStable = useShallow(read);
  return useSyncExternalStore(watched ? subscribe : ignore, () =>
    readStable({ ...usePositionStore.getState(), ...useJourneyStore.getState(), now: Date.now() }),
  );
}
