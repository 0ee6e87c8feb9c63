import * as z from 'zod/mini';
import { create } from 'zustand';

import { queries, cacheKeys } from '@/lib/queries';
import { randomId, randomIdField } from '@/lib/randomId';
import { hasExpired, requestSession, type Refusal, type Session } from '@/services/accessService';
import { readSessions, writeSessions } from '@/services/accessVault';
import { listCopies, removeCopy } from '@/services/snapshotService';

import { createDeviceStore, reportUnsaved } from './deviceStore';
import { forgetJourney } from './journeyStore';
import { clearRecentSpaces } from './recentSpacesStore';

const deadlines = z.array(z.object({ locationId: z.string(), until: z.number() }));

const schema = z.object({
  /** Names this device to the sign-in lock. Not the installId, which an analytics erase changes. */
  deviceId: randomIdField,
  /** Locations known to need a session, so that they lead to sign-in even with no connection. */
  restrictedIds: z.array(z.string()),
  /** The server counts failures; this only keeps the end of its lock in view after a restart. */
  locks: deadlines,
  /** When sessions expire. A browser tab sees only its own, but all share recent spaces and routes. */
  expiries: deadlines,
});

export const useAccessStore = createDeviceStore<z.infer<typeof schema>>('access', schema, () => ({
  deviceId: randomId(),
  restrictedIds: [],
  locks: [],
  expiries: [],
}));

interface Sessions {
  sessions: Session[];
  /** Locations whose session expired or was refused, so that sign-in can say why it is back. */
  lostIds: string[];
}

export const useSessionStore = create<Sessions>(() => ({ sessions: [], lostIds: [] }));

const elsewhere = <T extends { locationId: string }>(rows: T[], locationId: string): T[] =>
  rows.filter((row) => row.locationId !== locationId);

function setSession(locationId: string, session: Session | null): void {
  const { sessions: before, lostIds } = useSessionStore.getState();
  const sessions = elsewhere(before, locationId).concat(session ?? []);
  if (!session && sessions.length === before.length) return;
  useSessionStore.setState({
    sessions,
    lostIds: lostIds.filter((id) => id !== session?.locationId),
  });
  writeSessions(useAccessStore.getState().deviceId, sessions).catch(reportUnsaved);
}

export function tokenFor(locationId: string): string | undefined {
  const { sessions } = useSessionStore.getState();
  return sessions.find((each) => each.locationId === locationId && !hasExpired(each))?.token;
}

export function noteRestricted(locationId: string, restricted: boolean): void {
  const { restrictedIds } = useAccessStore.getState();
  if (restrictedIds.includes(locationId) === restricted) return;
  const others = restrictedIds.filter((id) => id !== locationId);
  useAccessStore.setState({ restrictedIds: restricted ? [...others, locationId] : others });
  if (!restricted) setSession(locationId, null);
}

/** Removes what the device has stored of a location, apart from saved news. */
export function forgetContent(locationId: string): void {
  void removeCopy(locationId);
  clearRecentSpaces(locationId);
  forgetJourney(locationId);
}

/** For sign-out, expiry and a 401 alike. */
export function endAccess(locationId: string): void {
  noteRestricted(locationId, true);
  // This also calls off any download, which would otherwise store the content again.
  queries.removeQueries({ queryKey: cacheKeys.venue(locationId) });
  forgetContent(locationId);
  setSession(locationId, null);
}

/** Ends access that the user did not give up. */
export function loseAccess(locationId: string): void {
  const { sessions, lostIds } = useSessionStore.getState();
  if (sessions.some((session) => session.locationId === locationId)) {
    useSessionStore.setState({ lostIds: [...lostIds, locationId] });
  }
  endAccess(locationId);
}

export function endExpiredSessions(): void {
  const expired = useSessionStore.getState().sessions.filter(hasExpired);
  for (const { locationId } of expired) loseAccess(locationId);
}

/** Reads the sessions at launch, and clears up after those that ended while the app was closed. */
export async function restoreSessions(): Promise<void> {
  const { deviceId, restrictedIds, expiries } = useAccessStore.getState();
  const [sessions, copies] = await Promise.all([
    readSessions(deviceId).catch(() => null),
    listCopies(),
  ]);
  useSessionStore.setState({ sessions: sessions ?? [] });
  const copyIds = copies.filter(({ restricted }) => restricted).map(({ id }) => id);
  const isAnotherTabs = (id: string): boolean =>
    !copyIds.includes(id) &&
    expiries.some(({ locationId, until }) => locationId === id && until > Date.now());
  for (const locationId of new Set([...restrictedIds, ...copyIds])) {
    // A keychain that cannot be read now may still hold the session: shut the copy, but keep it.
    if (!sessions) noteRestricted(locationId, true);
    else if (!tokenFor(locationId) && !isAnotherTabs(locationId)) loseAccess(locationId);
  }
}

/** Null when it succeeded. */
export async function redeemCode(
  locationId: string,
  code: string,
): Promise<Refusal['error'] | null> {
  const reply = await requestSession(locationId, code, useAccessStore.getState().deviceId);
  const lockSeconds = reply.ok ? undefined : reply.failure.retryAfterSeconds;
  // Written after every try, which also keeps the device id from the first failure on.
  useAccessStore.setState(({ locks }) => ({
    locks: elsewhere(locks, locationId).concat(
      lockSeconds ? { locationId, until: Date.now() + lockSeconds * 1000 } : [],
    ),
  }));
  if (!reply.ok) return reply.failure.error;
  const expiry = { locationId, until: Date.parse(reply.value.expiresAt) };
  useAccessStore.setState(({ expiries }) => ({
    expiries: [...elsewhere(expiries, locationId), expiry],
  }));
  setSession(locationId, reply.value);
  noteRestricted(locationId, true);
  return null;
}

export function dropEndedLocks(): void {
  const { locks } = useAccessStore.getState();
  const running = locks.filter(({ until }) => until > Date.now());
  if (running.length < locks.length) useAccessStore.setState({ locks: running });
}
