import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import type { Outcome } from '@/types/outcome';

import { env } from './env';
import { attempt, Failure } from './failures';
import { readServerSettings } from './serverSettings';

const TIMEOUT_MS = 10_000;

const settings = readServerSettings(env.supabaseUrl, env.supabaseAnonKey);

/** False when the app runs on the bundled sample. */
export const hasServer = settings.kind !== 'sample';
export const settingsFault = settings.kind === 'faulty' ? settings.fault : null;

let client: SupabaseClient | undefined;

export function backend(): SupabaseClient {
  if (settings.kind !== 'server') throw new Failure('unreachable');
  client ??= createClient(settings.url, settings.key, {
    // This turns Supabase Auth off. A location's token is set on each of its requests.
    accessToken: async () => null,
    // A browser's HTTP cache would keep restricted content after sign-out.
    global: { fetch: (url, options) => fetch(url, { ...options, cache: 'no-store' }) },
  });
  return client;
}

/** Runs one request, and gives it up when `signal` aborts or the time runs out. */
export async function withDeadline<T>(
  signal: AbortSignal | undefined,
  request: (signal: AbortSignal) => PromiseLike<T>,
): Promise<T> {
  if (signal?.aborted) throw new Failure('unreachable');
  const deadline = new AbortController();
  const abort = (): void => deadline.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  // On Android, Expo's fetch never ends the read of a body that was cut off or aborted midway.
  const givenUp = new Promise<never>((_, reject) =>
    deadline.signal.addEventListener('abort', () => reject(new Failure('unreachable'))),
  );
  try {
    return await Promise.race([request(deadline.signal), givenUp]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** Calls an Edge Function with the app's key, and never with a session token. */
export function callFunction(
  name: string,
  body: object,
  signal?: AbortSignal,
): Promise<Outcome<unknown, Failure>> {
  return attempt(() =>
    withDeadline(signal, async (deadline) => {
      const { data, error, response } = await backend().functions.invoke<unknown>(name, {
        body,
        signal: deadline,
      });
      if (!response) throw new Failure('unreachable');
      if (error)
        throw new Failure('server', { status: response.status, body: await response.json() });
      // A captive portal answers 200 with a page of its own, which the SDK passes on as text.
      if (typeof data === 'string' && response.status !== 204) throw new Failure('server');
      return data;
    }),
  );
}
