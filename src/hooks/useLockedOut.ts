import { useAccessStore, useSessionStore } from '@/stores/accessStore';

/** True when the location is known to need a session, and the app has none for it. */
export function useLockedOut(locationId: string | null): boolean {
  const restricted = useAccessStore(({ restrictedIds }) =>
    restrictedIds.some((id) => id === locationId),
  );
  const signedIn = useSessionStore(({ sessions }) =>
    sessions.some((session) => session.locationId === locationId),
  );
  return restricted && !signedIn;
}
