import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { renderApp } from '../support/renderApp';

jest.mock('../../assets/sample/campus.json', () =>
  require('../support/contentVenue').contentVenue('sample-campus'),
);
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const headings = async () =>
  (await screen.findAllByRole('heading')).map((heading) => heading.props.children);

test('a full profile shows every section', async () => {
  await renderApp('/space?spaceId=library');
  await screen.findByText('Lockers');
  expect(await headings()).toEqual([
    'Library',
    'Opening hours',
    'Description',
    'Facilities',
    'Accessibility',
    'Contact',
    'Practical instructions',
    'Useful links',
  ]);
});

test('absent sections are hidden, and with no hours there is no status', async () => {
  await renderApp('/space?spaceId=hall');
  await screen.findByText('Seats 300.');
  expect(await headings()).toEqual(['Great Hall', 'Description']);
  expect(screen.queryByText(/^(Open|Closed)$/)).toBeNull();
});

test('both spans of a day are listed', async () => {
  await renderApp('/space?spaceId=desk');
  expect(await screen.findByText('09:00–12:00 13:30–17:00')).toBeOnTheScreen();
});

test('phone and email go to their apps, and a device without one says so', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/space?spaceId=library');
  fireEvent.press(await screen.findByText('+33 1 99 00 12 34'));
  expect(openURL).toHaveBeenLastCalledWith('tel:+33199001234');

  openURL.mockRejectedValue(new Error('No mail app'));
  fireEvent.press(screen.getByText('loans@example.org'));
  expect(openURL).toHaveBeenLastCalledWith('mailto:loans@example.org');
  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
});

test('only web links are offered, in the in-app browser', async () => {
  await renderApp('/space?spaceId=library');
  fireEvent.press(await screen.findByText('Catalogue'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/catalogue', expect.anything());
  expect(screen.queryByText('Shared drive')).toBeNull();
});

test.each([
  ['Go here', /^Destination.*Library/],
  ['Start from here', /^Start.*Library/],
])('"%s" fills in the planner', async (name, field) => {
  await renderApp('/space?spaceId=library');
  fireEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByRole('button', { name: field })).toBeOnTheScreen();
});

test('a space that is gone says so', async () => {
  await renderApp('/space?spaceId=constructor');
  expect(await screen.findByText('This space is no longer on the map')).toBeOnTheScreen();
});
