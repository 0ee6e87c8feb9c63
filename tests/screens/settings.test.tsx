import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { useSessionStore } from '@/stores/accessStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'indoormapping', version: '3.2.1' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test.each([
  ['Accept', 'granted'],
  ['Decline', 'denied'],
])('on first launch, %s is stored and leads on', async (answer, analyticsConsent) => {
  const app = await renderApp('/', { analyticsConsent: 'unset', lastLocationId: null });
  await press(answer);
  expect(usePreferencesStore.getState()).toMatchObject({ analyticsConsent });
  await waitFor(() => expect(app.getPathname()).toBe('/venues'));
});

test('the switches change the stored settings', async () => {
  await renderApp('/settings');
  await press('Accessible mode by default', 'switch');
  await press('Usage measurement', 'switch');
  expect(usePreferencesStore.getState()).toMatchObject({
    accessibleDefault: true,
    analyticsConsent: 'granted',
  });
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
});

test('it gives the version and the privacy statement, and leads to the picker', async () => {
  const app = await renderApp('/settings');
  expect(await screen.findByText('Version 3.2.1')).toBeOnTheScreen();
  expect(screen.getByText(/never used for advertising/)).toBeOnTheScreen();
  await press(/Change location/);
  await waitFor(() => expect(app.getPathname()).toBe('/venues'));
});

test('on the sample nothing is sent, and Settings says so', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  await renderApp('/settings', { analyticsConsent: 'granted' });
  expect(await screen.findByText(/^Nothing is sent/)).toBeOnTheScreen();
  await press('Erase my analytics data');
  await press('Erase');
  expect(await screen.findByText(/nothing to erase/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('the permission row gives the status and opens system settings', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('/settings');
  await press(/Not allowed/);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('signing out asks first, then ends every session', async () => {
  await renderApp('/settings');
  await screen.findByText('You are not signed in to any');
  const expiresAt = '2099-01-01T00:00:00.000Z';
  const sessions = ['labs', 'annex'].map((locationId) => ({ locationId, token: 't', expiresAt }));
  act(() => useSessionStore.setState({ sessions }));
  await press('Sign out of restricted locations');
  expect(useSessionStore.getState().sessions).toEqual(sessions);
  await press('Sign out');
  expect(await screen.findByText('You are not signed in to any')).toBeOnTheScreen();
  expect(useSessionStore.getState().sessions).toEqual([]);
});
