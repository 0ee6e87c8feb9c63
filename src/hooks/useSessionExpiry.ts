import { useEffect } from 'react';
import { AppState } from 'react-native';

import { endExpiredSessions, useSessionStore } from '@/stores/accessStore';

/** One long timer would drift while the phone sleeps, so the clock is read at short intervals. */
const CHECK_MS = 5000;

export function useSessionExpiry(): void {
  const signedIn = useSessionStore(({ sessions }) => sessions.length > 0);
  useEffect(() => {
    if (!signedIn) return undefined;
    const timer = setInterval(endExpiredSessions, CHECK_MS);
    const foreground = AppState.addEventListener('change', endExpiredSessions);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [signedIn]);
}
