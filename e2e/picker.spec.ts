import { expect, test } from '@playwright/test';

import { publishCorridor, removeCorridors } from '../tests/support/corridorVenue';
import { holdBack, stored } from './support/connection';
import { changeLocation, floorPlan, hallRow, openPicker } from './support/entrance';
import { button, expectAccessible, openLink, openTab, shown } from './support/visitor';

test.afterEach(async ({ context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await removeCorridors();
});

const filter = (page) => page.getByRole('textbox', { name: 'Filter locations' });

test('the picker filters by name and city, and marks restricted locations', async ({ page }) => {
  const id = await publishCorridor();
  await openPicker(page);
  await filter(page).fill('millrace');
  await expect(page.getByRole('button', { name: /^Millrace .*, Restricted$/ })).toBeVisible();
  await expectAccessible(page);

  await filter(page).fill('atlantis');
  await expect(shown(page, 'No equipped location matches.')).toBeVisible();

  await filter(page).fill(`PARÍS ${id}`);
  await expect(hallRow(page, id)).toContainText('Campus · Paris');
  await hallRow(page, id).click();
  await expect(floorPlan(page)).toBeVisible();
});

test('a first load shows its progress and can be cancelled', async ({ page }) => {
  const id = await publishCorridor({ nodes: 1100 });
  await holdBack(page, 'graph_edges');
  await openLink(page, { location: id });
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^5\d$/);
  await expectAccessible(page);

  const calledOff = page.waitForEvent('requestfailed');
  await button(page, 'Cancel').click();
  expect((await calledOff).url()).toContain('graph_edges');
  await expect(filter(page)).toBeVisible();
  await page.goto('/');
  await expect(filter(page)).toBeVisible();
  expect(JSON.stringify(await stored(page))).not.toContain(id);
});

test('a first load with no connection says so, and can be tried again', async ({ page }) => {
  await page.route('**/rest/v1/**', (route) => route.abort());
  await openLink(page, { location: 'sample-campus', space: 'library' });
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(page).toHaveURL('/map');
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a failing server is never replaced by the sample', async ({ page }) => {
  await page.route('**/rest/v1/**', (route) => route.fulfill({ body: '<html>Wi-Fi login</html>' }));
  await openPicker(page);
  await expect(shown(page, 'If this Wi-Fi has a login page')).toBeVisible();
  await expect(shown(page, 'Alderbrook')).toBeHidden();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Alderbrook Campus').first()).toBeVisible();
});

test('after a change of location, the app reopens on the new one', async ({ page }) => {
  const id = await publishCorridor();
  await openLink(page, { location: 'sample-campus' });
  await changeLocation(page);
  await filter(page).fill(id);
  await hallRow(page, id).click();
  await expect(button(page, `Search Hall ${id}`)).toBeVisible();
  await page.goto('/');
  await expect(button(page, `Search Hall ${id}`)).toBeVisible();
});

test("the browser's back and forward buttons retrace a visit", async ({ page }) => {
  await openLink(page, { location: await publishCorridor() });
  await openTab(page, 'News');
  await shown(page, 'Old Library reopens').click();
  await expect(page).toHaveURL('/article?newsId=notice');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'News', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'News', selected: true })).toBeVisible();
});

test('links that lead nowhere say so', async ({ page }) => {
  await openLink(page, { location: 'sample-campus', space: 'demolished' });
  await expect(shown(page, 'The place in this link is no longer on the map.')).toBeVisible();
  await page.goto('/go?location=demolished');
  await expect(shown(page, 'This location is not available')).toBeVisible();
  await page.goto('/go?space=library');
  await expect(shown(page, 'This link leads nowhere')).toBeVisible();
  await button(page, 'Open the app').click();
  await expect(button(page, 'Search Alderbrook Campus')).toBeVisible();
});
