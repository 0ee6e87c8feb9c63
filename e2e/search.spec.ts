import { expect } from '@playwright/test';

import { operatorClient } from '../tests/support/operator';
import { searchVenue } from '../tests/support/searchVenue';
import { floorPlan } from './support/entrance';
import { testWith } from './support/ownVenue';
import { announced, button, expectAccessible, openLink, openTab, shown } from './support/visitor';

const test = testWith(searchVenue);

const field = (page) => page.getByRole('textbox', { name: 'Search for a space' });
const rows = (page) => page.getByRole('button').and(page.getByTestId('space-row'));
const chips = (page) => page.getByRole('group', { name: 'Categories' }).getByRole('button');

async function openSearch(page, link) {
  await openLink(page, link);
  await openTab(page, 'Search');
  await expect(field(page)).toBeFocused();
}

/** Edits a space on the server, and skips ahead to the app's next check for changes. */
async function editAndRefresh(page, location, id, change) {
  const spaces = operatorClient().from('spaces');
  await spaces.update(change).match({ location_id: location, id }).throwOnError();
  await page.clock.fastForward('06:00');
}

test('acceptance check 3', async ({ page, location }) => {
  await openSearch(page, { location });
  await field(page).pressSequentially('restroom');
  await expect(rows(page)).toHaveText([
    /^Restrooms.*Level 0.*Near Entrance Hall/,
    /^Restrooms.*Level 1.*Near Library/,
  ]);
  await expect(announced(page)).toContainText('2 results');
  await expectAccessible(page);
});

test('the chips are the active categories in order, and combine with text', async ({
  page,
  location,
}) => {
  await openSearch(page, { location });
  await expect(chips(page)).toHaveText(['Restrooms', 'Food service']);
  await expectAccessible(page);

  await button(page, 'Restrooms').click();
  await expect(button(page, 'Restrooms')).toHaveAttribute('aria-pressed', 'true');
  await expect(rows(page)).toHaveCount(2);
  await field(page).fill('level 1');
  await expect(rows(page)).toHaveText([/Near Library/]);

  await field(page).fill('canteen');
  await expect(shown(page, 'No space found')).toBeVisible();
  await expect(announced(page)).toContainText('No space found');
  await expectAccessible(page);
  await button(page, 'Search all categories').click();
  await expect(rows(page)).toHaveText([/^Mensa Nord/]);
});

test('all seven categories are in view at first, and the chosen one stays so', async ({ page }) => {
  await openSearch(page, { location: 'sample-campus' });
  await expect(chips(page)).toHaveCount(7);
  for (const chip of await chips(page).all()) await expect(chip).toBeInViewport({ ratio: 0.99 });
  await button(page, 'Security').click();
  await expect(rows(page)).toHaveText([/^Security Office/, /^Safety Office/]);
  await expect(button(page, 'Security')).toBeInViewport({ ratio: 0.99 });
});

test('a refresh renames a space and empties a category, with no restart', async ({
  page,
  location,
}) => {
  await page.clock.install();
  await openSearch(page, { location });
  await field(page).fill('nord');
  await expect(rows(page)).toHaveText([/^Mensa Nord/]);
  await editAndRefresh(page, location, 'mensa', { name: 'Garden Bistro' });
  await expect(shown(page, 'No space found')).toBeVisible();
  await field(page).fill('garden');
  await expect(rows(page)).toHaveText([/^Garden Bistro/]);

  await button(page, 'Clear text').click();
  await expect(field(page)).toBeFocused();
  await button(page, 'Food service').click();
  await editAndRefresh(page, location, 'mensa', { category_id: null });
  await expect(shown(page, 'This location has no spaces in this category.')).toBeVisible();
  await expect(chips(page)).toHaveText(['Restrooms']);
});

test('a result in another building changes building, floor and centre', async ({
  page,
  location,
}) => {
  await openLink(page, { location });
  await expect(floorPlan(page)).toHaveAccessibleName('Plan of Level 0, Building A');
  await openTab(page, 'Search');
  await field(page).fill('room 12');
  await expect(rows(page)).toHaveText([/Level 1 · Building A/, /Level 1 · Building B/]);
  await rows(page).last().click();
  await expect(floorPlan(page)).toHaveAccessibleName('Plan of Level 1, Building B');
  const label = floorPlan(page).getByText('Room 12');
  await expect(label).toBeInViewport();
  await expect(async () => {
    const { x, width } = await label.boundingBox();
    expect(Math.abs(x + width / 2 - page.viewportSize().width / 2)).toBeLessThan(40);
  }).toPass();
});

test('recent spaces outlast a restart, belong to one location and can be cleared', async ({
  page,
  location,
}) => {
  await openLink(page, { location });
  for (const query of ['library', 'mensa', 'library']) {
    await openTab(page, 'Search');
    await expect(field(page)).toHaveValue('');
    await field(page).fill(query);
    await field(page).press('Enter');
    await expect(button(page, 'Go here')).toBeVisible();
  }
  await page.goto('/go?location=sample-campus');
  await openTab(page, 'Search');
  await expect(shown(page, 'Where are you going?')).toBeVisible();

  await page.goto(`/go?location=${location}`);
  await openTab(page, 'Search');
  await expect(rows(page)).toHaveText([/^Library/, /^Mensa Nord/]);
  await expectAccessible(page);
  await button(page, 'Clear recent spaces').click();
  await expect(rows(page)).toHaveCount(0);
});

test('keys alone lead from a search to a route, without the map', async ({ page, location }) => {
  await openSearch(page, { location });
  await page.keyboard.type('toilet level 1');
  await rows(page).press('Enter');
  await button(page, 'Go here').press('Enter');
  await expect(page.getByRole('button', { name: /^Destination: Restrooms/ })).toBeVisible();
  await page.getByRole('button', { name: /^Start: / }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Choose a start' })).toBeFocused();
  await page.keyboard.type('entrnce hall');
  await rows(page).press('Enter');
  await button(page, 'Show route').press('Enter');
  await expect(announced(page)).toContainText('Take stairs to Level 1');
});

test('a small screen reaches the last of many rows, and typing returns to the top', async ({
  page,
  location,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSearch(page, { location });
  await field(page).fill('studi');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, 'Studio 340')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.keyboard.type('o');
  await expect(shown(page, 'Studio 301')).toBeInViewport();
  for (const target of [
    field(page),
    button(page, 'Clear text'),
    chips(page).first(),
    rows(page).first(),
  ]) {
    const { width, height } = await target.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});
