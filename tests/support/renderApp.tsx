import { configure, renderRouter } from 'expo-router/testing-library';

import { queries } from '@/lib/queries';
import { deviceStoresRead } from '@/stores/deviceStore';
import { useEntryStore } from '@/stores/entryStore';
import { useJourneyStore } from '@/stores/journeyStore';
import { useNoticeStore } from '@/stores/noticeStore';
import { usePositionStore } from '@/stores/positionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useRecentSpacesStore } from '@/stores/recentSpacesStore';

// The default of one second is too short for a whole app on a slow machine.
configure({ asyncUtilTimeout: 10_000 });

// The router's test library swaps in Reanimated's own mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion = () => false;

// The timers that free unused queries would keep Jest running.
const defaults = queries.getDefaultOptions();
queries.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

// Between tests and not in renderApp, so that a test can prepare a store or open the app twice.
afterEach(() => {
  for (const store of [
    useEntryStore,
    useJourneyStore,
    usePositionStore,
    useNoticeStore,
    useRecentSpacesStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
});

/** Opens the whole app at `url`, on the sample location, as a returning visitor. */
export async function renderApp(url = '/', preferences = {}) {
  await deviceStoresRead();
  queries.clear();
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    analyticsConsent: 'denied',
    lastLocationId: 'sample-campus',
    ...preferences,
  });
  const app = renderRouter('./app', { initialUrl: url });
  jest.useRealTimers();
  return app;
}
