import { expect } from '@playwright/test';

import { ODD_TITLE } from '../tests/support/contentVenue';
import { operatorClient } from '../tests/support/operator';
import { test } from './support/ownVenue';
import { button, expectAccessible, openLink, openTab, shown } from './support/visitor';

const row = (page, title) => page.getByRole('button').filter({ hasText: title });

async function save(page, title) {
  await row(page, title).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Remove from Saved')).toBeVisible();
  await button(page, 'Back').click();
}

async function swipeLeft(page, title, distance) {
  const { x, y, width, height } = await row(page, title).boundingBox();
  const browser = await page.context().newCDPSession(page);
  for (let moved = 0; moved <= distance; moved += 20) {
    await browser.send('Input.dispatchTouchEvent', {
      type: moved ? 'touchMove' : 'touchStart',
      touchPoints: [{ x: x + width - 10 - moved, y: y + height / 2 }],
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, location }) => {
  await openLink(page, { location });
  await openTab(page, 'News');
});

test('acceptance check 9', async ({ page }) => {
  await save(page, 'Spring concert');
  await expectAccessible(page);
  await openTab(page, 'Saved');
  await expect(row(page, 'Spring concert')).toContainText('Saved');
  await expectAccessible(page);
  await swipeLeft(page, 'Spring concert', 240);
  await expect(shown(page, 'Nothing saved yet.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Nothing saved yet.')).toBeVisible();
});

test('a drag with the mouse removes one row and opens nothing', async ({ page }) => {
  await save(page, ODD_TITLE);
  await save(page, 'Fire drill');
  await openTab(page, 'Saved');
  await page.reload();
  const { x, y } = await row(page, 'Fire drill').boundingBox();
  const drag = async (...stops) => {
    await page.mouse.move(x + 280, y + 20);
    await page.mouse.down();
    for (const stop of stops) await page.mouse.move(x + stop, y + 20, { steps: 8 });
    await page.mouse.up();
  };
  await drag(180, 270);
  await expect(row(page, 'Fire drill')).toContainText('Saved');
  await drag(40);
  await expect(row(page, 'Fire drill')).toHaveCount(0);
  await expect(page).toHaveURL('/saved');
  await row(page, ODD_TITLE).press('Enter');
  await expect(shown(page, 'Served until two.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Served until two.')).toBeVisible();
});

test('a swipe in a full list leaves no other row open', async ({ page, location }) => {
  const entries = Array.from({ length: 500 }, (_, n) => ({
    newsId: `old${n}`,
    locationId: location,
    title: `Notice (${n})`,
    savedAt: '2026-05-01T10:00:00.000Z',
  }));
  const stored = JSON.stringify({ version: 1, state: { entries } });
  await page.evaluate((text) => localStorage.setItem('indoor.readingList', text), stored);
  await page.goto('/saved');
  await row(page, 'Notice (5)').hover();
  await swipeLeft(page, 'Notice (1)', 240);
  await expect(row(page, 'Notice (1)')).toHaveCount(0);
  const edges = await row(page, 'Notice').evaluateAll((rows) =>
    rows.map((each) => each.getBoundingClientRect().x),
  );
  expect(new Set(edges)).toEqual(new Set([24]));
  await row(page, 'Notice (2)').click();
  await expect(page).toHaveURL(/newsId=old2$/);
});

test("an event's place opens the Map at that space", async ({ page }) => {
  await row(page, 'Spring concert').press('Enter');
  await expect(shown(page, 'Fri 10 Apr 2026, 19:30')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Show Great Hall on the map').click();
  await expect(page).toHaveURL('/map');
  await expect(page.getByRole('heading', { name: 'Great Hall' })).toBeVisible();
});

test('withdrawn and unpublished items never reach the app', async ({ page }) => {
  await expect(row(page, 'Fire drill')).toBeVisible();
  const answer = page.waitForResponse(/news_items/);
  await button(page, 'Refresh news').click();
  const titles = (await (await answer).json()).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Fire drill', ODD_TITLE, 'Spring concert']);
});

test('only the server can make a saved item "No longer available"', async ({ page, location }) => {
  await save(page, 'Fire drill');
  await openTab(page, 'Saved');
  await operatorClient()
    .from('news_items')
    .update({ withdrawn: true })
    .eq('location_id', location)
    .throwOnError();

  await page.route('**/rest/v1/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /last updated/i)).toBeVisible();
  await expect(row(page, 'Fire drill')).toContainText('Saved');

  await page.unroute('**/rest/v1/**');
  await openTab(page, 'News');
  await button(page, 'Refresh news').click();
  await expect(shown(page, 'No news yet.')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(row(page, 'Fire drill')).toContainText('No longer available');
  await button(page, 'Remove Fire drill').click();
  await expect(shown(page, 'Nothing saved yet.')).toBeVisible();
});

test('news that never came says so, and can be tried again', async ({ browser, location }) => {
  const newVisitor = await browser.newContext();
  const page = await newVisitor.newPage();
  await page.route('**/news_items*', (route) => route.abort());
  await openLink(page, { location });
  await openTab(page, 'News');
  await expect(shown(page, 'News could not be loaded')).toBeVisible();
  await expectAccessible(page);
  await page.unroute('**/news_items*');
  await button(page, 'Try again').click();
  await expect(row(page, 'Fire drill')).toBeVisible();
  await newVisitor.close();
});
