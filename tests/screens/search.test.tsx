import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { useVenueStore } from '@/stores/venueStore';

import { renderApp } from '../support/renderApp';

jest.mock('../../assets/sample/campus.json', () =>
  require('../support/searchVenue').searchVenue('sample-campus'),
);

const rows = () => screen.queryAllByTestId('space-row');
const spoken = () => rows().map((row) => row.props.accessibilityLabel);
const button = (name) => screen.findByRole('button', { name });
const openSearch = async () => fireEvent.press(await screen.findByRole('tab', { name: 'Search' }));
const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Search for a space'), text);

const DOWNSTAIRS = 'Restrooms, Level 0, Building A, Near Entrance Hall';
const UPSTAIRS = 'Restrooms, Level 1, Building A, Near Library';

test('each restroom has its floor and landmark, and the count is announced', async () => {
  await renderApp('/search');
  await type('restroom');
  expect(spoken()).toEqual([`${DOWNSTAIRS}, Accessible`, UPSTAIRS]);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      '2 results. First: Restrooms',
      { queue: true },
    ),
  );
});

test.each([
  [false, [`${UPSTAIRS}, 10 m · 1 min`, `${DOWNSTAIRS}, 80 m · 2 min, Accessible`]],
  [
    true,
    [`${DOWNSTAIRS}, 80 m · 2 min, Accessible`, `${UPSTAIRS}, 10 m · 1 min, No step-free way`],
  ],
])('a known start orders the rows (accessible mode: %s)', async (accessibleDefault, expected) => {
  await renderApp('/go?location=sample-campus&here=hall', { accessibleDefault });
  await openSearch();
  await type('loo');
  expect(spoken()).toEqual(expected);
});

test('a chip lists its category until it is tapped again', async () => {
  await renderApp('/search');
  fireEvent.press(await button('Food service'));
  expect(await button('Food service')).toBeSelected();
  expect(spoken()).toEqual(['Mensa Nord, Food service, Level 0, Building A, Near Entrance Hall']);
  expect(screen.queryByRole('button', { name: 'Security' })).toBeNull();
  fireEvent.press(await button('Food service'));
  expect(screen.getByText('Where are you going?')).toBeOnTheScreen();
});

test.each([
  ['zebra', /^Try the number on the door/],
  ['nearest elevators', /^Lifts and stairs are marked on the map/],
])('%s finds nothing, and says what to do', async (query, advice) => {
  await renderApp('/search');
  await type(query);
  expect(screen.getByText('No space found')).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('the highlight follows each keystroke, and the later rows follow the first', async () => {
  await renderApp('/search');
  await type('stu');
  await type('studi');
  expect(screen.queryByText('Stu')).toBeNull();
  expect(screen.getAllByText('Studi')).toHaveLength(rows().length);
  expect(screen.getByText('40 results')).toBeOnTheScreen();
  expect(await screen.findByText('Studio 309')).toBeOnTheScreen();
});

test('a result opens on the Map and becomes a recent space', async () => {
  await renderApp('/search');
  await type('room 12');
  fireEvent.press(rows()[1]);
  await button('Go here');
  expect(useVenueStore.getState()).toMatchObject({ floorId: 'b1', selectedSpaceId: 'b12' });

  await openSearch();
  await screen.findByText('Recent');
  expect(spoken()).toEqual(['Room 12, Level 1, Building B']);
  fireEvent.press(await button('Clear recent spaces'));
  expect(rows()).toEqual([]);
});

test('with text at 200% the title gives way, and a row keeps all its words', async () => {
  const scaleText = (fontScale) => {
    const size = { width: 390, height: 844, scale: 3, fontScale };
    act(() => Dimensions.set({ window: size, screen: size }));
  };
  await renderApp('/search');
  await type('mensa');
  scaleText(2);
  expect(screen.queryByRole('heading', { name: 'Search' })).toBeNull();
  expect(rows()[0]).toHaveTextContent(/Mensa Nord.*Level 0.*Food service · Near Entrance Hall/);
  scaleText(1);
  expect(screen.getByRole('heading', { name: 'Search' })).toBeOnTheScreen();
});
