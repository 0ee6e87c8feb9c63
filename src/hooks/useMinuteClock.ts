import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** The time, renewed as each minute starts and when the app comes back, since timers sleep with it. */
export function useMinuteClock(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setTimeout(renew, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const appState = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [now]);
  return now;
}
