import { renderRouter } from 'expo-router/testing-library';

import { deviceStoresRead } from '@/stores/deviceStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Opens the whole app at `url`, on the sample location, as a returning visitor. */
export async function renderApp(url = '/', preferences = {}) {
  await deviceStoresRead();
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
