import { test as base, expect } from '@playwright/test';

import { publishVenue, removeVenue, uniqueId } from '../../tests/support/operator';
import { tower } from '../../tests/support/tower';
import { button, openLink, shown } from './visitor';

/** Gives a test a `tower` of its own, to publish with any change and to open by a link. */
export const test = base.extend({
  tower: async ({ page }, provide) => {
    const id = uniqueId('tower');
    const publish = (change = (parts) => parts) =>
      publishVenue(tower((parts) => ({ ...change(parts), location: { id } })));
    async function open(query = {}, change) {
      await publish(change);
      await openLink(page, { location: id, ...query });
    }
    await provide({ id, publish, open });
    await removeVenue(id);
  },
});

export const tap = (page, name) => button(page, name).click();
export const startField = (page) => button(page, /^Start:/);
export const accessibleMode = (page) => page.getByRole('switch', { name: 'Accessible mode' });
export const instruction = (page, name) => page.getByRole('heading', { name });
export const drawn = (page, testId) =>
  page.getByRole('img', { name: /^Plan of / }).getByTestId(testId);

export const expectFloor = (page, floor) =>
  expect(page.getByRole('img', { name: `Plan of ${floor}` })).toBeVisible();

export const expectStep = (page, count) =>
  expect(shown(page, count, { exact: true })).toBeVisible();

/** Opens the list, and gives each step as a screen reader says it. */
export async function listSteps(page) {
  await tap(page, 'All steps');
  await expect(button(page, /^Step 1 of/)).toBeVisible();
  return button(page, /^Step \d+ of/).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

export async function sharedLink(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Share route');
  await expect(shown(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
