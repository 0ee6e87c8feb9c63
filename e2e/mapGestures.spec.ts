import { expect, test } from '@playwright/test';

import { expectZoom, openMap, outline, touch } from './support/plan';
import { button } from './support/visitor';

const finger = { x: 140, y: 330 };

test.beforeEach(({ page }) => openMap(page));

test.describe('with no momentum', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a drag carries the plan with the finger and selects nothing', async ({ page }) => {
    const before = await outline(page);
    await touch(page, (share) => [{ x: 170 + 100 * share, y: 500 - 150 * share }]);
    const after = await outline(page);
    expect(Math.hypot(after.x - before.x - 100, after.y - before.y + 150)).toBeLessThan(20);
    expect(after.width).toBeCloseTo(before.width, 0);
    await expect(page.getByTestId('map-sheet')).toBeHidden();
  });

  test('a plan dragged out of sight offers the way back', async ({ page }) => {
    const before = await outline(page);
    for (const y of [300, 320]) await touch(page, (share) => [{ x: 30 + 340 * share, y }]);
    await button(page, 'Bring Level 0 into view').click();
    await expect.poll(async () => (await outline(page)).x).toBeCloseTo(before.x, 0);
  });
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const before = await outline(page);
  await touch(page, (share) =>
    [-1, 1].map((way) => ({ x: finger.x + way * (40 + 80 * share), y: finger.y })),
  );
  expectZoom(before, await outline(page), finger, 2.7, 3.1);
});

test('the wheel zooms about the pointer', async ({ page }) => {
  const before = await outline(page);
  await page.mouse.move(finger.x, finger.y);
  await page.mouse.wheel(0, -250);
  expectZoom(before, await outline(page), finger, 1.95, 2.05);
});

test('a double tap zooms about the finger and selects nothing', async ({ page }) => {
  const before = await outline(page);
  await page.mouse.dblclick(finger.x, finger.y);
  expectZoom(before, await outline(page), finger, 1.95, 2.05);
  await expect(page.getByTestId('map-sheet')).toBeHidden();
});

test('presses of the zoom buttons add up, and fit returns to the whole floor', async ({ page }) => {
  const { width } = await outline(page);
  const scale = expect.poll(async () => (await outline(page)).width / width);
  await button(page, 'Zoom in').dblclick();
  await scale.toBeCloseTo(4);
  await button(page, 'Zoom out').click();
  await scale.toBeCloseTo(2);
  await button(page, 'Fit the floor in view').click();
  await scale.toBeCloseTo(1);
});

test('the view holds still when the floor changes', async ({ page }) => {
  const view = async () => {
    await outline(page);
    return page.getByTestId('plan-floor').evaluate((path) => {
      const { a, e, f } = path.getScreenCTM();
      return [a * 1000, e, f].map(Math.round);
    });
  };
  await button(page, 'Zoom in').click();
  const before = await view();
  await button(page, 'Level 1').click();
  await expect(page.getByRole('img', { name: 'Plan of Level 1, Main Building' })).toBeVisible();
  expect(await view()).toEqual(before);
});
