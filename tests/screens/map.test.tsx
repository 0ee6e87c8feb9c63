import { fireEvent, screen, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderApp } from '../support/renderApp';

const layout = { nativeEvent: { layout: { width: 390, height: 780 } } };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openMap(query = '') {
  await renderApp(`/go?location=sample-campus${query}`);
  fireEvent(await screen.findByTestId('floor-canvas'), 'layout', layout);
  // iOS draws on Apple's map. Android has no Maps key here, and draws SVG.
  for (const map of screen.queryAllByTestId('overlay-plan')) {
    fireEvent(map, 'layout', layout);
    fireEvent(map, 'mapReady');
  }
}

test('the switchers change the floor and the building', async () => {
  await openMap();
  expect(screen.getByText('Refectory')).toBeOnTheScreen();
  await press('Level 2');
  expect(screen.getByText('Design Studio')).toBeOnTheScreen();
  expect(screen.queryByText('Refectory')).toBeNull();
  await press('Change building, now Main Building');
  await press('Science Building');
  expect(screen.getByLabelText('Plan of Level 0, Science Building')).toBeOnTheScreen();
});

test('a chip marks and counts its spaces, and its list is there again after a look at one', async () => {
  await openMap();
  await press('Restrooms');
  expect(screen.getAllByTestId('plan-label-match')).toHaveLength(2);
  expect(screen.getByLabelText('Level 0, 2 found')).toBeSelected();
  fireEvent.press((await screen.findAllByTestId('space-row'))[0]);
  expect(screen.getByText('Start from here')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('9 found')).toBeOnTheScreen();
});

test("a link opens a space's sheet, which shares it and leads to the planner", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openMap('&space=library');
  const sheet = within(await screen.findByTestId('map-sheet'));
  expect(sheet.getByText('Common areas · Level 1 · Main Building')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan of Level 1, Main Building')).toBeOnTheScreen();
  await press('Share Library');
  expect(share.mock.lastCall[0].message).toMatch(/go\?location=sample-campus&space=library$/);
  await press('Go here');
  expect(await screen.findByText('Show route')).toBeOnTheScreen();
});

test('a link to a space that is gone says so', async () => {
  await openMap('&space=pulled-down');
  expect(await screen.findByText(/no longer on the map/)).toBeOnTheScreen();
});
