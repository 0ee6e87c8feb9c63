import { expect, test } from '@playwright/test';

import { publishCorridor, removeCorridors } from '../tests/support/corridorVenue';
import { removeVenue } from '../tests/support/operator';
import { airplaneMode, holdBack, stored, untilKept } from './support/connection';
import { changeLocation, codeField, floorPlan, hallRow } from './support/entrance';
import { button, expectAccessible, openLink, openTab, shown } from './support/visitor';

test.afterEach(async ({ context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await removeCorridors();
});

const badge = (page) => shown(page, 'Offline', { exact: true });

async function load(page, location) {
  await openLink(page, { location });
  await untilKept(page, location);
}

async function search(page, text) {
  await openTab(page, 'Search');
  await page.getByLabel('Search for a space').fill(text);
  return page.getByTestId('space-row').filter({ visible: true }).first();
}

test('acceptance check 12', async ({ page, context, baseURL }) => {
  await load(page, 'sample-campus');
  await airplaneMode(context, baseURL);
  await page.reload();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await expect(floorPlan(page)).toBeVisible();
  await expect(badge(page)).toBeVisible();
  await expect(shown(page, /^Last updated .*\d\d:\d\d$/)).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'News');
  await expect(shown(page, 'The Library now stays open until 22:00')).toBeVisible();
  await expect(badge(page).last()).toBeVisible();

  await (await search(page, 'main entrance')).click();
  await button(page, 'Start from here').click();
  await button(page, 'Destination: Choose a destination').click();
  await page.getByRole('textbox').fill('libary');
  await page.getByRole('button', { name: /^Library,/ }).click();
  await button(page, 'Show route').click();
  await expect(shown(page, /^1 of \d+/)).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, /^2 of \d+/)).toBeVisible();
});

test('offline, the picker lists what was loaded before, and recovers', async ({
  page,
  context,
  baseURL,
}) => {
  const id = await publishCorridor();
  await load(page, id);
  const reconnect = await airplaneMode(context, baseURL);
  await changeLocation(page);
  const unloaded = page.getByRole('button', { name: /^Alderbrook Campus,/ }).first();
  await expect(hallRow(page, id)).toBeVisible();
  await expect(badge(page)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Filter locations').fill('alderbrook');
  await expect(shown(page, 'No equipped location matches.')).toBeVisible();

  await reconnect();
  await expect(unloaded).toBeVisible();
  await expect(badge(page)).toBeHidden();
});

test('when the connection returns, the badge goes and the map is renewed', async ({
  page,
  context,
  baseURL,
}) => {
  const id = await publishCorridor();
  await load(page, id);
  const reconnect = await airplaneMode(context, baseURL);
  await expect(badge(page)).toBeVisible();
  await publishCorridor({ room: 'New Library' }, id);
  await reconnect();
  await expect(badge(page)).toBeHidden();
  await expect(await search(page, 'library')).toContainText('New Library');
});

test('the copy opens while a request hangs, and the badge follows the timeout', async ({
  page,
}) => {
  await page.clock.install();
  await load(page, await publishCorridor());
  const release = await holdBack(page, 'location_status');
  await page.reload();
  await expect(floorPlan(page)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(badge(page)).toBeVisible();

  // A weak signal comes back with no word from the device.
  release();
  await page.clock.fastForward(20_000);
  await expect(badge(page)).toBeHidden();
});

test('a link to a place that the copy lacks does not call it gone', async ({
  page,
  context,
  baseURL,
}) => {
  const id = await publishCorridor();
  await load(page, id);
  await airplaneMode(context, baseURL);
  await page.goto(`/go?location=${id}&space=annex`);
  await expect(shown(page, 'is not on your offline map')).toBeVisible();
});

test('with full storage a location still works, and the visitor is told', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Decline').click();
  await page.evaluate(() => {
    let filler = '';
    for (let step = 2 ** 22; step >= 1; step /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(step));
        filler += 'x'.repeat(step);
      } catch {}
    }
    localStorage.setItem('filler', filler.slice(2000));
  });
  await page.goto('/go?location=sample-campus');
  await expect(shown(page, 'could not be kept for offline use')).toBeVisible();
  await expect(await search(page, 'library')).toContainText('Library');
});

test('a deleted location says so on the next contact', async ({ page }) => {
  const id = await publishCorridor();
  await load(page, id);
  await removeVenue(id);
  await page.reload();
  await expect(shown(page, 'This location is not available')).toBeVisible();
  await button(page, 'Choose another location').click();
  await expect(page.getByRole('heading', { name: 'Choose a location' })).toBeVisible();
});

test('a location deleted behind the picker says so on going back', async ({ page }) => {
  const id = await publishCorridor();
  await load(page, id);
  await removeVenue(id);
  await changeLocation(page);
  await expect.poll(async () => (await stored(page)).local[`indoor.copy.${id}`]).toBeUndefined();
  await button(page, 'Back').click();
  await expect(shown(page, 'This location is not available')).toBeVisible();
});

test('a location that became restricted asks for a code on the next contact', async ({ page }) => {
  const id = await publishCorridor();
  await load(page, id);
  await publishCorridor({ restricted: true }, id);
  await page.reload();
  await expect(codeField(page)).toBeVisible();
});
