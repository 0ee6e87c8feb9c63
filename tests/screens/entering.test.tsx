import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { readNewsCopy, removeCopy } from '@/services/snapshotService';
import { endAccess, useAccessStore, useSessionStore } from '@/stores/accessStore';
import { pendingLink } from '@/stores/entryStore';
import { refreshVenue } from '@/stores/venueQueries';

import { makeVenue } from '../support/makeVenue';
import { renderApp } from '../support/renderApp';
import { entries as keychain } from '../support/secureStoreMock';
import { GOOD_CODE, standInServer } from '../support/standInServer';

jest.mock('@/lib/env', () => ({
  env: { supabaseUrl: 'https://supabase.invalid', supabaseAnonKey: 'key' },
}));

// The SDK wants one to exist, though the app opens none.
globalThis.WebSocket ??= class {};

const venue = (location) =>
  makeVenue({
    location,
    spaces: [{ id: 'vault', name: 'Vault' }],
    newsItems: [{ title: 'Hello' }],
  });

const NEW_VISITOR = { lastLocationId: null };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const plan = () => screen.findByTestId('floor-canvas');

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Access code'), code);
  await press('Sign in');
}

let server;

beforeEach(async () => {
  server = standInServer([
    venue({ id: 'museum', name: 'Musée', type: 'public_building', city: 'Lyon' }),
    venue({ id: 'mint', name: 'Mint', restricted: true }),
  ]);
  onlineManager.setOnline(true);
  endAccess('mint');
  await removeCopy('museum');
  useAccessStore.setState({ restrictedIds: [], locks: [] });
  useSessionStore.setState({ lostIds: [] });
});

test('the picker lists, filters and opens a location', async () => {
  await renderApp('/', NEW_VISITOR);
  expect(await screen.findByLabelText('Mint, Campus, Paris, Restricted')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Filter locations'), 'rome');
  expect(screen.getByText('No equipped location matches.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Filter locations'), 'lyon musee');
  expect(screen.queryByText('Mint')).toBeNull();
  await press('Musée, Public building, Lyon');
  expect(await plan()).toBeOnTheScreen();
  expect(screen.queryByText('Sample')).toBeNull();
  expect(router.canGoBack()).toBe(false);
});

test('a first load shows progress, and Cancel leads to the picker', async () => {
  let answer;
  server.delay = new Promise((resolve) => (answer = resolve));
  await renderApp('/go?location=museum', NEW_VISITOR);
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  await press('Cancel');
  answer();
  expect(await screen.findByText('Mint')).toBeOnTheScreen();
});

test('a first load with no connection offers a retry', async () => {
  server.reachable = false;
  await renderApp('/go?location=museum', NEW_VISITOR);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  server.reachable = true;
  await press('Try again');
  expect(await plan()).toBeOnTheScreen();
});

test('with no connection, the copy opens with a badge, until the server answers', async () => {
  const first = await renderApp('/', { lastLocationId: 'museum' });
  await waitFor(async () => expect(await readNewsCopy('museum')).not.toBeNull());
  first.unmount();

  server.reachable = false;
  await renderApp('/news', { lastLocationId: 'museum' });
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated /)).toBeOnTheScreen();

  server.reachable = true;
  await press('Refresh news');
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('five wrong codes lock the form', async () => {
  await renderApp('/unlock?venueId=mint', NEW_VISITOR);
  for (let failure = 1; failure <= 5; failure++) {
    await enterCode(`WRONG-${failure}`);
    await waitFor(() => expect(server.failures).toBe(failure));
    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  }
  expect(await screen.findByText(/^Sign-in is locked until \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Access code')).toHaveDisplayValue('WRONG-5');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a link survives consent and sign-in, and a revoked code leaves no way back', async () => {
  await renderApp('/go?location=mint&to=vault', { ...NEW_VISITOR, analyticsConsent: 'unset' });
  await press('Decline');
  await enterCode(GOOD_CODE);
  expect(await screen.findByRole('button', { name: /^Destination: Vault/ })).toBeOnTheScreen();
  expect(keychain.size).toBe(1);

  server.revoked = true;
  await act(() => refreshVenue('mint'));
  expect(await screen.findByText(/^Your access has ended/)).toBeOnTheScreen();
  expect(screen.queryByText(/Vault/, { includeHiddenElements: true })).toBeNull();
  expect([router.canGoBack(), keychain.size]).toEqual([false, 0]);
});

test('a link to a restricted location, followed inside an open one, leads to sign-in', async () => {
  await renderApp('/', { lastLocationId: 'museum' });
  await plan();
  act(() => router.navigate('/go?location=mint&space=vault'));
  expect(await screen.findByLabelText('Access code')).toBeOnTheScreen();
  await press('Choose another location');
  await press('Musée, Public building, Lyon, Downloaded');
  expect(await plan()).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /Vault/ })).toBeNull();
});

test.each(['indoormapping://', 'indoormapping:///'])(
  'ids come unchanged through a link to %s',
  async (scheme) => {
    const listen = jest.spyOn(Linking, 'addEventListener');
    await renderApp('/', NEW_VISITOR);
    await screen.findByText('Mint');
    const spaceId = 'R&D L+1 #2 a%20b';
    const url = `${scheme}go?location=mint&here=${encodeURIComponent(spaceId)}`;
    await act(() => listen.mock.lastCall[1]({ url }));
    await screen.findByLabelText('Access code');
    expect(pendingLink()).toEqual({ locationId: 'mint', kind: 'here', spaceId });
  },
);
