import WebSocket from 'ws';

import { localSupabase } from '../../scripts/test/localSupabase';
import { LimitedStorage } from './LimitedStorage';

const realFetch = globalThis.fetch;
const server = localSupabase();

/**
 * Starts the app's real stores, queries and services with no screens, against the local Supabase.
 * Only the device is a stand-in. Set `app.network` to come between the app and the server.
 */
export async function launch(storage = new LimitedStorage(), keychain = new Map()) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-secure-store', () => require('./secureStoreMock'));
  jest.doMock('expo-crypto', () => require('node:crypto'));
  jest.doMock('expo-location', () => ({}));
  jest.doMock('react-native', () => ({ Platform: { OS: 'android' } }));
  jest.doMock('@/lib/env', () => ({
    env: { supabaseUrl: server.url, supabaseAnonKey: server.anonKey },
  }));
  const { entries } = require('./secureStoreMock');
  keychain.forEach((text, key) => entries.set(key, text));

  const { queries } = require('@/lib/queries');
  // The timers that free unused queries would keep Jest running.
  queries.setQueryDefaults([], { gcTime: Infinity });
  const { heldMap, heldNews, liveMap, liveNews, ...others } = require('@/stores/venueQueries');
  const app = {
    ...others,
    ...require('@/services/snapshotService'),
    ...require('@/services/venueService'),
    ...require('@/stores/accessStore'),
    ...require('@/stores/deviceStore'),
    ...require('@/stores/journeyStore'),
    ...require('@/stores/noticeStore'),
    ...require('@/stores/preferencesStore'),
    ...require('@/stores/readingListStore'),
    ...require('@/stores/recentSpacesStore'),
    ...require('@/stores/usageStore'),
    storage,
    keychain: entries,
    requests: [],
    network: (request) => request.pass(),
    notices: () => app.useNoticeStore.getState().notices.map(({ text }) => text),

    /** What the screens would show, with no request made. */
    async shown(locationId) {
      const [mapCopy, newsCopy] = await Promise.all(
        [heldMap, heldNews].map((held) => queries.ensureQueryData(held(locationId))),
      );
      return { map: mapCopy?.map ?? null, news: newsCopy?.items ?? null };
    },

    /** Contacts the server as the guard does. Returns the kind of the first failure, or null. */
    async contact(locationId) {
      const renew = (live) =>
        queries.fetchQuery(live(locationId)).then(
          () => null,
          // Ending a session calls its requests off, so they have no kind of their own.
          (error) => error.kind ?? 'called off',
        );
      const failures = (await app.shown(locationId)).map
        ? await Promise.all([renew(liveMap), renew(liveNews)])
        : [(await renew(liveMap)) ?? (await renew(liveNews))];
      await app.settle();
      return failures.find(Boolean) ?? null;
    },

    /** Waits for the writes that run behind the screens. A map's may be followed by its news's. */
    async settle() {
      for (let round = 0; round < 2; round++) {
        await new Promise(setImmediate);
        await app.listCopies();
      }
      await new Promise(setImmediate);
    },

    /** Starts the app again on a clone of the device, leaving this one as it is. */
    async restart() {
      await app.settle();
      return launch(new LimitedStorage(storage.rows), entries);
    },
  };

  globalThis.WebSocket = WebSocket;
  globalThis.fetch = async (url, init) => {
    const request = {
      name: new URL(url).pathname.split('/').at(-1),
      bearer: new Headers(init.headers).get('Authorization').replace('Bearer ', ''),
      body: init.body,
      signal: init.signal,
      pass: () => realFetch(url, init),
    };
    // The operator's client shares this process.
    if (request.bearer === server.secretKey) return request.pass();
    app.requests.push(request);
    return app.network(request);
  };

  await app.deviceStoresRead();
  await app.restoreSessions();
  return app;
}
