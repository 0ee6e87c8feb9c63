import { expect, test } from '@playwright/test';

import { label, labels, openMap, outline, spoiltLabels } from './support/plan';
import { button, expectAccessible, openTab, shown } from './support/visitor';

const sheet = (page) => page.getByTestId('map-sheet');

test('acceptance check 2', async ({ page }) => {
  await openMap(page);
  await expect(button(page, 'Level 0')).toHaveAttribute('aria-pressed', 'true');
  await expect(label(page, 'Refectory')).toBeVisible();
  await button(page, 'Level 2').click();
  await expect(button(page, 'Level 2')).toHaveAttribute('aria-pressed', 'true');
  await expect(label(page, 'Design\\sStudio')).toBeVisible();
  await expect(label(page, 'Refectory')).toBeHidden();
  await expectAccessible(page);
});

test('labels never overlap and keep their size as the view zooms', async ({ page }) => {
  await openMap(page);
  for (let zoom = 0; zoom < 3; zoom += 1) {
    for (const floor of ['Level 1', 'Level 0']) {
      await button(page, floor).click();
      await outline(page);
      expect(await labels(page).count()).toBeGreaterThan(3);
      expect(await spoiltLabels(page)).toEqual([]);
      const icon = page.getByTestId('plan-label-badge').first().locator('svg');
      expect((await icon.boundingBox()).width).toBeCloseTo(12, 0);
    }
    await button(page, 'Zoom in').click();
  }
});

test('a tap selects the space under it, and its sheet shares a link', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openMap(page);
  await outline(page);
  const { x, y, width, height } = await label(page, 'Refectory').boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(sheet(page).getByRole('heading')).toHaveText('Refectory');
  await expect(sheet(page)).toContainText('Food service · Level 0');
  await expectAccessible(page);
  await button(page, 'Share Refectory').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/\/go\?location=sample-campus&space=refectory$/);
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();
});

test('a result in another building is centred in the part that the sheet leaves', async ({
  page,
}) => {
  await openMap(page);
  await openTab(page, 'Search');
  await page.locator('input').fill('physics lab');
  await page.getByTestId('space-row').filter({ hasText: 'S-205' }).first().click();
  await expect(page.getByRole('img', { name: 'Plan of Level 2, Science Building' })).toBeVisible();
  await expect(async () => {
    const pin = await page.getByTestId('plan-label-pin').boundingBox();
    const header = await page.getByRole('button', { name: 'Change building' }).boundingBox();
    const middle = (header.y + header.height + (await sheet(page).boundingBox()).y) / 2;
    const tip = { x: pin.x + pin.width / 2, y: pin.y + 41 };
    expect(Math.hypot(tip.x - 195, tip.y - middle)).toBeLessThan(4);
  }).toPass({ timeout: 15_000 });
});

test('a chip marks, counts and lists its spaces', async ({ page }) => {
  await openMap(page);
  await button(page, 'Restrooms').click();
  await expect(page.getByTestId('plan-label-match')).toHaveCount(2);
  await expect(sheet(page)).toContainText('9 found');
  await expectAccessible(page);
  await button(page, 'Level 2, 1 found').click();
  await expect(page.getByTestId('plan-label-match')).toHaveCount(1);
  await button(page, 'Restrooms').click();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByTestId('plan-label-match')).toHaveCount(0);
});

test('the nearest restroom is three taps from the Map to guidance', async ({ page }) => {
  await openMap(page, { here: 'refectory' });
  await button(page, 'Restrooms').click();
  await expect(sheet(page).getByTestId('space-row').first()).toContainText('M-023');
  await page
    .getByRole('button', { name: /^Go here: / })
    .first()
    .click();
  await button(page, 'Show route').click();
  await expect(shown(page, /^1 of \d/)).toBeVisible();
  await expect(page.getByTestId('route-current').filter({ visible: true })).toHaveCount(1);
});

test('a link to a space that is gone says so, over the map', async ({ page }) => {
  await openMap(page, { space: 'pulled-down' });
  await expect(shown(page, 'no longer on the map')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('on a small screen a link shows the space and all of its actions', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMap(page, { space: 'library' });
  await expect(page.getByTestId('plan-label-pin')).toHaveText('Library');
  for (const name of ['Go here', 'Start from here', 'Profile', 'Zoom in']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);
});

test('bringing a hidden chip into view does not shift the Map', async ({ page }) => {
  await openMap(page);
  await button(page, 'Security').evaluate((chip) => chip.scrollIntoView({ inline: 'center' }));
  expect((await page.getByTestId('floor-canvas').boundingBox()).x).toBe(0);
});
