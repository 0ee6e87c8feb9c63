import { expect, test } from '@playwright/test';

import { expectFloor, instruction, listSteps, tap } from './support/journey';
import { button, openTab, shown } from './support/visitor';

test('with no settings, a newcomer walks a route on the sample and nothing is contacted', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto('/');
  await tap(page, 'Accept');
  await tap(page, /, Sample$/);
  await expectFloor(page, 'Level 0');
  await openTab(page, 'Search');
  await page.getByLabel('Search for a space').fill('deans ofice');
  await button(page, /^Dean.s Office/)
    .first()
    .click();
  await tap(page, 'Go here');
  await tap(page, /^Main Entrance/);
  await tap(page, 'Show route');
  const steps = await listSteps(page);
  expect(steps).toContainEqual(expect.stringMatching(/Take \w+ to Level 2/));
  await tap(page, steps.at(-1));
  await expect(instruction(page, /Walk \d+ m to Dean.s Office/)).toBeVisible();
  await expectFloor(page, 'Level 2');
  await tap(page, 'Next');
  await expect(shown(page, 'You have arrived')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
