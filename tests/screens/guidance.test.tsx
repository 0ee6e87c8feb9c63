import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, Share } from 'react-native';

import sample from '../../assets/sample/campus.json';
import { device } from '../support/locationMock';
import { renderApp } from '../support/renderApp';

const mockWakeLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockWakeLocks.add('screen');
      return () => mockWakeLocks.clear();
    }, []),
}));
jest.mock('@/lib/env', () => ({ env: { webUrl: 'https://maps.example' } }));

const LINK = '/go?location=sample-campus';
const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const pointOf = (id) => sample.spaces.find((space) => space.id === id).point;
const expectWatches = (count) => waitFor(() => expect(device.watchCount()).toBe(count));
const expectSaid = (words) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringMatching(words),
      { queue: true },
    ),
  );

async function askForPosition() {
  await renderApp(`${LINK}&to=library`);
  await press('Pick on the map');
  fireEvent(await screen.findByTestId('floor-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await press('Show my position');
}

const appListeners = new Set();
const turnApp = (state) => act(async () => appListeners.forEach((listener) => listener(state)));

beforeEach(() => {
  jest.clearAllMocks();
  device.setPermission('undetermined');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

test('guidance speaks, focuses Next and keeps the screen awake until arrival', async () => {
  await renderApp(`${LINK}&from=main-entrance&to=observatory`, { accessibleDefault: true });
  expect(await screen.findByRole('switch', { name: 'Accessible mode' })).toBeChecked();
  expect(mockWakeLocks.size).toBe(0);
  await press('Show route');
  await expectSaid(/could not fully avoid stairs/);
  await expectSaid(/^Step 1 of/);
  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1));
  const [focused] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(focused.props.accessibilityLabel).toBe('Next');
  expect(mockWakeLocks.size).toBe(1);

  await press('Next');
  await expectSaid(/^Step 2 of \d+. Take lift to Level 2. Up/);
  await press('All steps');
  await press(/^Step (\d+) of \1\./);
  await press('Next');
  await expectSaid(/^You have arrived: Observatory/);
  expect(mockWakeLocks.size).toBe(0);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the receiver runs only in the foreground, and its position reaches no link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await askForPosition();
  const statement = await button("I'm on this floor");
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  fireEvent.press(statement);
  await expectWatches(1);
  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
  });

  act(() => device.report(pointOf('atrium')));
  await press('Use this place');
  expect(await button(/^Start: Your position, Level 0/)).toBeOnTheScreen();
  await press('Share route');
  expect(share).toHaveBeenCalledWith({ message: `https://maps.example${LINK}&to=library` });

  await turnApp('background');
  await expectWatches(0);
  await turnApp('active');
  await expectWatches(1);

  device.setPermission('denied');
  await turnApp('active');
  await expectWatches(0);
  expect(await button('Start: Choose a start')).toBeOnTheScreen();
});

test('a refusal gets its hint, and a chosen start still gives a route', async () => {
  device.setPermission('undetermined', 'denied');
  await askForPosition();
  await expectSaid(/^Location access is off/);
  await press('Search instead');
  await press(/^Main Entrance/);
  await press('Show route');
  await expectSaid(/^Step 1 of/);
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});
