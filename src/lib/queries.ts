import { QueryClient } from '@tanstack/react-query';

import { hasServer } from './backend';
import { failureKind, isPassing } from './failures';

const RETRY_MS = 20_000;
const RECHECK_MS = 5 * 60_000;

/** In memory only. A failed request falls back to the offline copy, so it neither waits nor retries. */
export const queries = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      // Comparing two revisions of a campus row by row would cost more than it saves.
      structuralSharing: false,
    },
    mutations: { networkMode: 'always' },
  },
});

export const cacheKeys = {
  listings: ['listings'],
  copies: ['copies'],
  /** All of one location: what is `held` in memory, and the `live` requests that renew it. */
  venue: (locationId: string, ...part: [source?: 'held' | 'live', name?: string]) =>
    ['venue', locationId, ...part] as const,
};

/** A weak signal comes back with no word from the device, so a failed request is soon made again. */
export function refetchInterval({ state }: { state: { error: unknown } }): number | false {
  if (!hasServer) return false;
  return state.error && isPassing(failureKind(state.error)) ? RETRY_MS : RECHECK_MS;
}
