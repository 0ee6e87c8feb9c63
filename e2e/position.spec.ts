import { expect } from '@playwright/test';

import { at } from '../tests/support/makeVenue';
import { groundFloorOnly } from '../tests/support/tower';
import {
  drawn,
  expectFloor,
  expectStep,
  sharedLink,
  startField,
  tap,
  test,
} from './support/journey';
import { button, shown } from './support/visitor';

const fixAt = (x, accuracy = 5) => ({ latitude: at(x).lat, longitude: at(x).lon, accuracy });
const dot = (page) => drawn(page, 'plan-dot');

async function goToStudio(page) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.locator('input:visible').fill('studio');
  await tap(page, /^Studio/);
  await tap(page, 'Go here');
}

test('acceptance check 7', async ({ page, context, tower }) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await context.setGeolocation(fixAt(10));
  await tower.open();
  const hint = shown(page, 'Location access is off');
  await expect(hint).toBeVisible();
  await expectFloor(page, 'Level 0');
  await expect(dot(page)).toBeHidden();

  await page.reload();
  await expectFloor(page, 'Level 0');
  await expect(button(page, 'Show my position')).toBeHidden();
  expect(await hint.count()).toBe(0);

  await goToStudio(page);
  await expect(startField(page)).toHaveText('Choose a start');
  await tap(page, /^Gate/);
  await tap(page, 'Show route');
  await expectStep(page, '1 of 4');
});

test.describe('with permission', () => {
  test.use({ permissions: ['geolocation'], geolocation: fixAt(10) });

  test('on a single floor the dot moves with the visitor, and goes at 16 m accuracy', async ({
    page,
    context,
    tower,
  }) => {
    await tower.open({}, groundFloorOnly);
    await expect(dot(page)).toBeVisible();
    const across = async () => (await dot(page).boundingBox()).x;
    const before = await across();
    await context.setGeolocation(fixAt(40, 15));
    await expect.poll(across).toBeGreaterThan(before + 50);
    await context.setGeolocation(fixAt(40, 16));
    await expect(dot(page)).toBeHidden();
    await tap(page, 'Show my position');
    await expect(shown(page, 'not precise enough')).toBeVisible();
  });

  test('there is no dot until a floor is stated, and then only on that floor', async ({
    page,
    context,
    tower,
  }) => {
    await tower.open({ to: 'studio' });
    await expect(startField(page)).toHaveText('Choose a start');
    await tap(page, 'Back');
    await expectFloor(page, 'Level 0');
    await expect(dot(page)).toBeHidden();
    await tap(page, 'Show my position');
    await tap(page, "I'm on this floor");
    await context.setGeolocation(fixAt(11));
    await expect(dot(page)).toBeVisible();
    await shown(page, 'Level 1', { exact: true }).click();
    await expectFloor(page, 'Level 1');
    await expect(dot(page)).toBeHidden();
  });

  test('a route from the dot shares no position, and a floor change ends the dot', async ({
    page,
    context,
    tower,
  }) => {
    const sent = [];
    page.on('request', (request) => sent.push(request.url(), request.postData()));
    await tower.open({ to: 'studio' });
    await tap(page, 'Pick on the map');
    await tap(page, 'Show my position');
    await tap(page, "I'm on this floor");
    await context.setGeolocation(fixAt(11));
    await tap(page, 'Use this place');
    await expect(startField(page)).toContainText('Your position');
    expect(new URL(await sharedLink(page)).search).toBe(`?location=${tower.id}&to=studio`);

    await context.setGeolocation(fixAt(12));
    await tap(page, 'Show route');
    await expect(dot(page)).toBeVisible();
    await tap(page, 'Next');
    await tap(page, 'Previous');
    await context.setGeolocation(fixAt(13));
    await expectFloor(page, 'Level 0');
    await expect(dot(page)).toBeHidden();
    expect(sent.join()).not.toMatch(/48\.8|2\.350/);
  });
});
