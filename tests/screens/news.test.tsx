import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Failure } from '@/lib/failures';
import { emitNotice } from '@/services/push/localPushChannel';
import * as sample from '@/services/venueSample';
import { useNoticeStore } from '@/stores/noticeStore';
import { useReadingListStore } from '@/stores/readingListStore';

import { ODD_TITLE } from '../support/contentVenue';
import { renderApp } from '../support/renderApp';

jest.mock('../../assets/sample/campus.json', () =>
  require('../support/contentVenue').contentVenue('sample-campus'),
);

const titles = () =>
  screen.getAllByText(/^(Fire|Spring|Soup|Recalled|Embargoed)/).map(({ props }) => props.children);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const entry = (newsId, title, locationId = 'sample-campus') => ({
  newsId,
  locationId,
  title,
  savedAt: '2026-05-01T10:00:00.000Z',
});
const savedIds = () => useReadingListStore.getState().entries.map(({ newsId }) => newsId);

function leaveOnly(newsId) {
  const items = sample.sampleNews().items.filter(({ id }) => id === newsId);
  jest.spyOn(sample, 'sampleNews').mockReturnValueOnce({ items, ids: new Set([newsId]) });
}

beforeEach(() => useReadingListStore.setState({ entries: [] }));

test('News pins important items and has a tab for each category with news', async () => {
  await renderApp('/news');
  await screen.findByText('2 Mar 2026 · Common areas');
  expect(titles()).toEqual(['Fire drill', 'Spring concert', ODD_TITLE]);
  expect(screen.getByText('Important')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Reception' })).toBeNull();
  await press('Food', 'tab');
  await waitFor(() => expect(titles()).toEqual([ODD_TITLE]));
});

test('a pull refreshes, and leaves a category that has lost its news', async () => {
  await renderApp('/news');
  await press('Food', 'tab');
  leaveOnly('drill');
  await act(async () => screen.getByTestId('news-list').props.refreshControl.props.onRefresh());
  await waitFor(() => expect(titles()).toEqual(['Fire drill']));
  expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
});

test("the open location's notice is shown, refreshes News, and leaves with the location", async () => {
  const app = await renderApp('/news');
  await screen.findByText('Spring concert');
  leaveOnly('drill');
  act(() => {
    emitNotice({ locationId: 'elsewhere', title: 'Not for here' });
    emitNotice({ locationId: 'sample-campus', title: 'The concert is off' });
  });
  expect(screen.getByText('The concert is off')).toBeOnTheScreen();
  await waitFor(() => expect(titles()).toEqual(['Fire drill']));

  app.unmount();
  emitNotice({ locationId: 'sample-campus', title: 'Too late' });
  expect(useNoticeStore.getState().notices).toEqual([]);
});

test("an event shows the location's time, and saving toggles", async () => {
  useReadingListStore.setState({ entries: [entry('concert', 'Another concert', 'elsewhere')] });
  await renderApp('/article?newsId=concert');
  expect(await screen.findByText('Fri 10 Apr 2026, 19:30')).toBeOnTheScreen();
  await press('Save');
  expect(savedIds()).toHaveLength(2);
  await press('Remove from Saved');
  expect(useReadingListStore.getState().entries).toMatchObject([{ locationId: 'elsewhere' }]);
});

test('Saved lists this location, newest saved first, and marks what was withdrawn', async () => {
  useReadingListStore.setState({
    entries: [entry('recalled', 'Recalled'), entry('soup', 'Soup elsewhere', 'elsewhere')],
  });
  await renderApp('/article?newsId=drill');
  await press('Save');
  await press('Back');
  await press('Saved', 'tab');
  expect(await screen.findAllByText('No longer available')).toHaveLength(1);
  expect(titles()).toEqual(['Fire drill', 'Recalled']);
  await press('Remove Recalled');
  expect(screen.queryByText('No longer available')).toBeNull();
  await press('Remove Fire drill');
  expect(await screen.findByText('Nothing saved yet.')).toBeOnTheScreen();
});

test('two rows that slide away together each remove their own item', async () => {
  const entries = ['Fire drill', 'Spring concert', 'Soup'].map((title) => entry(title, title));
  useReadingListStore.setState({ entries });
  await renderApp('/saved');
  await screen.findByText('Soup');
  const rows = screen
    .UNSAFE_getAllByType(Swipeable)
    .slice(0, 2)
    .map(({ props }) => props);
  for (const row of rows) row.onSwipeableWillOpen();
  for (const row of rows) await act(async () => row.onSwipeableOpen());
  expect(titles()).toEqual(['Soup']);
});

test('at 500 items, saving asks first and removes nothing unasked', async () => {
  const entries = Array.from({ length: 500 }, (_, n) => entry(`old${n}`, `Old ${n}`, 'elsewhere'));
  useReadingListStore.setState({ entries });
  await renderApp('/article?newsId=drill');
  await press('Save');
  expect(screen.getByText(/Remove older ones/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose in Saved')).toBeNull();
  await press('Cancel');
  expect(useReadingListStore.getState().entries).toEqual(entries);

  await press('Save');
  await press('Remove the oldest and save');
  expect(savedIds()).toEqual(['drill', ...entries.slice(0, -1).map(({ newsId }) => newsId)]);
});

test('a full list can be thinned in Saved', async () => {
  const entries = Array.from({ length: 500 }, (_, n) => entry(`old${n}`, `Old ${n}`));
  useReadingListStore.setState({ entries });
  await renderApp('/article?newsId=drill');
  await press('Save');
  await press('Choose in Saved');
  await press('Remove Old 0');
  expect(savedIds()).toHaveLength(499);
});

test('a question does not outlive the screen that asked it', async () => {
  const entries = Array.from({ length: 500 }, (_, n) => entry(`old${n}`, `Old ${n}`));
  useReadingListStore.setState({ entries });
  await renderApp('/article?newsId=drill');
  await press('Save');
  expect(screen.getByText('Saved is full')).toBeOnTheScreen();
  await act(async () => router.back());
  expect(screen.queryByText('Saved is full')).toBeNull();
});

test('an item that is listed but malformed is not called withdrawn', async () => {
  jest.spyOn(sample, 'sampleNews').mockReturnValueOnce({ items: [], ids: new Set(['drill']) });
  await renderApp('/article?newsId=drill');
  expect(await screen.findByText('This item cannot be shown')).toBeOnTheScreen();
});

test('news past the limit is not blamed on the connection', async () => {
  jest.spyOn(sample, 'sampleNews').mockImplementationOnce(() => {
    throw new Failure('tooLarge');
  });
  await renderApp('/news');
  expect(await screen.findByText(/more data here than this app can open/)).toBeOnTheScreen();
});
