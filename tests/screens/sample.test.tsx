import { fireEvent, screen } from 'expo-router/testing-library';

import { listCopies } from '@/services/snapshotService';

import { renderApp } from '../support/renderApp';

test('with no settings, the app opens its sample, marked, and asks no server', async () => {
  globalThis.fetch = jest.fn();
  await renderApp('/', { analyticsConsent: 'unset', lastLocationId: null });
  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Alderbrook Campus, .*Sample$/ }));
  expect(await screen.findByTestId('floor-canvas')).toBeOnTheScreen();
  expect(screen.getByText('Sample')).toBeOnTheScreen();
  expect(await listCopies()).toEqual([]);
  expect(fetch).not.toHaveBeenCalled();
});

test('the sample does not stand in for another location', async () => {
  await renderApp('/go?location=elsewhere');
  expect(await screen.findByText('This location is not available')).toBeOnTheScreen();
});
