import { expect } from '@playwright/test';

import {
  accessibleMode,
  expectFloor,
  instruction,
  listSteps,
  sharedLink,
  startField,
  tap,
  test,
} from './support/journey';
import { announced, button, expectAccessible, openLink, shown } from './support/visitor';

const location = 'sample-campus';

test('the nearest restroom is three taps from the Map after a "you are here" link', async ({
  page,
}) => {
  await openLink(page, { location, here: 'physics-lab' });
  await tap(page, 'Restrooms');
  await button(page, /^Go here: Restrooms/)
    .first()
    .click();
  await expect(startField(page)).toContainText('Physics Lab');
  await expect(button(page, /^Destination:/)).toContainText('S-208');
  await tap(page, 'Show route');
  await expect(instruction(page, /Walk .* to Restrooms/)).toBeVisible();
});

test('a start is an entrance, a door number or a place on the map', async ({ page, tower }) => {
  await tower.open({ to: 'studio' });
  await expect(button(page, 'Show route')).toBeDisabled();
  await expectAccessible(page);
  await tap(page, /^Gate/);
  await expect(shown(page, '71 m · 1 min')).toBeVisible();
  await expect(shown(page, '2 floor changes')).toBeVisible();

  await startField(page).click();
  await expect(shown(page, 'Type the number on a door near you')).toBeVisible();
  await expectAccessible(page);
  await page.locator('input:visible').fill('k114');
  await tap(page, /^Office/);
  await expect(shown(page, '1 floor change')).toBeVisible();

  await startField(page).click();
  await tap(page, 'Pick on the map');
  await page.getByRole('img', { name: 'Plan of Level 0' }).click();
  await expect(button(page, 'Use this place')).toBeEnabled();
  await expectAccessible(page);
  await tap(page, 'Use this place');
  await expect(startField(page)).toContainText('Level 0');
  await expect(shown(page, '2 floor changes')).toBeVisible();
});

test('Swap takes the stairs down where the escalator only goes up', async ({ page, tower }) => {
  const up = { from: 'stairs0', to: 'stairs1', kind: 'escalator', lengthM: 8, oneWay: true };
  await tower.open({ from: 'gate', to: 'office' }, (parts) => ({
    ...parts,
    graphEdges: [...parts.graphEdges, up],
  }));
  await tap(page, 'Show route');
  expect((await listSteps(page))[1]).toContain('Take escalator to Level 1. Up');
  await tap(page, 'Back');
  await tap(page, 'Swap start and destination');
  await expectFloor(page, 'Level 1');
  await tap(page, 'Show route');
  expect((await listSteps(page))[1]).toContain('Take stairs to Level 0. Down');
});

test('no route is shown and announced, and both fields keep their values', async ({
  page,
  tower,
}) => {
  await tower.open({ from: 'gate', to: 'vault' });
  await expect(announced(page)).toContainText('No route between these places.');
  await expect(shown(page, 'No route between these places.')).toBeVisible();
  await expect(startField(page)).toContainText('Gate');
  await expect(button(page, /^Destination:/)).toContainText('Vault');
  await expect(button(page, 'Show route')).toBeDisabled();
});

test('a start at the destination says that you are there', async ({ page }) => {
  await openLink(page, { location, from: 'library', to: 'library' });
  await expect(shown(page, 'You are already there.')).toBeVisible();
});

test('at 320 × 568 the Accessible toggle is in view, and recomputes the route', async ({
  page,
  tower,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name =
    'Centre for the Interdisciplinary Study of Very Long Names and Their Consequences '.repeat(2);
  await tower.open({ from: 'gate', to: 'studio' }, (parts) => ({
    ...parts,
    spaces: parts.spaces.map((space) => ({ ...space, name: name + space.name })),
  }));
  await expect(accessibleMode(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Show route')).toBeInViewport({ ratio: 1 });
  await accessibleMode(page).click();
  await expect(announced(page)).toContainText('119 m · 2 min. 1 floor change. Step-free');
  await expectAccessible(page);
});

test('a shared link gives another visitor the same route and mode', async ({ page, browser }) => {
  await openLink(page, { location, from: 'cafe', to: 'library' });
  await accessibleMode(page).click();
  const link = await sharedLink(page);
  const friend = await browser.newPage();
  await friend.goto(link);
  await tap(friend, 'Decline');
  await expect(startField(friend)).toContainText('Atrium Café');
  await expect(button(friend, /^Destination:/)).toContainText('Library');
  await expect(accessibleMode(friend)).toBeChecked();
  await friend.close();
});
