import { setImmediate as nextTurn } from 'node:timers/promises';

import { Platform } from 'react-native';

export const Accuracy = { Highest: 5 };

const watchers = new Set();
const system = { status: 'undetermined', answer: 'granted' };

// Android lets an app ask again after a first refusal; iOS never does.
const permission = () => ({
  status: system.status,
  granted: system.status === 'granted',
  canAskAgain: system.status !== 'denied' || Platform.OS === 'android',
});

// The system answers on a later turn. Sooner, the answer would fall between two steps of a test.
export const getForegroundPermissionsAsync = jest.fn(() => nextTurn().then(permission));

export const requestForegroundPermissionsAsync = jest.fn(async () => {
  await nextTurn();
  if (permission().canAskAgain) system.status = system.answer;
  return permission();
});

export const watchPositionAsync = jest.fn(async (_options, watcher) => {
  if (system.status !== 'granted') throw new Error('Not authorized to use location services');
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
});

/** The test's side of the phone. */
export const device = {
  /** `answer` is what the visitor will tell the system's prompt. */
  setPermission: (status, answer = 'granted') => Object.assign(system, { status, answer }),
  watchCount: () => watchers.size,
  report({ lat, lon }, accuracy = 5) {
    const location = { coords: { latitude: lat, longitude: lon, accuracy }, timestamp: Date.now() };
    watchers.forEach((watcher) => watcher(location));
  },
};
