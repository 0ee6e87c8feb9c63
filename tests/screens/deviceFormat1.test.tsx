import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import device from '../fixtures/deviceFormat1.json';
import { entries as keychain } from '../support/secureStoreMock';

jest.mock('@/lib/env', () => ({
  env: { supabaseUrl: 'https://supabase.invalid', supabaseAnonKey: 'key' },
}));

// The app reads the device as its modules load, so they are required after this.
void AsyncStorage.multiSet(Object.entries(device.asyncStorage));
for (const [key, text] of Object.entries(device.keychain)) keychain.set(key, text);

const { readMapCopy, readNewsCopy } = require('@/services/snapshotService');
const { tokenFor, useAccessStore } = require('@/stores/accessStore');
const { deviceStoresRead } = require('@/stores/deviceStore');
const { pendingLink } = require('@/stores/entryStore');
const { usePreferencesStore } = require('@/stores/preferencesStore');
const { renderApp } = require('../support/renderApp');
const { standInServer } = require('../support/standInServer');

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('all that format 1 stored opens with no connection, and the visit carries on', async () => {
  standInServer([]).reachable = false;
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(device.storedAt));
  for (const file of device.published) {
    const { map } = await readMapCopy(file.location.id);
    const { items } = await readNewsCopy(file.location.id);
    expect({ ...map, formatVersion: 1, newsItems: items }).toMatchObject(file);
  }

  await deviceStoresRead();
  const preferences = usePreferencesStore.getState();
  expect(preferences).toMatchObject({
    accessibleDefault: true,
    analyticsConsent: 'granted',
    lastLocationId: 'museum',
    positionHintShown: true,
  });
  expect(device.asyncStorage['indoor.preferences']).toContain(preferences.installId);
  expect(useAccessStore.getState().locks).toMatchObject([{ locationId: 'archive' }]);
  expect(pendingLink()).toMatchObject({ locationId: 'museum' });

  await renderApp('/', preferences);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(tokenFor('mint')).toBe('token');

  await press('tab', 'Saved');
  expect(await screen.findByText('Late opening 🌙')).toBeOnTheScreen();

  await press('tab', 'Search');
  const [latest, earlier] = await screen.findAllByTestId('space-row');
  expect(latest).toHaveTextContent(/^Café/);
  expect(earlier).toHaveTextContent(/^Main Door/);

  await press('tab', 'Map');
  await press('button', /^Resume route to Café/);
  expect(await screen.findByText(/^2 of 3/)).toBeOnTheScreen();
});
