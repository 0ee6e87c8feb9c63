import { expect } from '@playwright/test';

import { untilKept } from './support/connection';
import { expectStep, tap, test } from './support/journey';
import { shown } from './support/visitor';

// Browsers treat 127.0.0.1 as secure, but not another name for it.
test.use({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({
        ...launchOptions,
        args: [...launchOptions.args, '--host-resolver-rules=MAP laptop.test 127.0.0.1'],
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ baseURL }, provide) => provide(`http://laptop.test:${new URL(baseURL).port}`),
});

test('the main job works over plain http, as from a phone on the same network', async ({
  page,
  tower,
}) => {
  await tower.open({ from: 'gate', to: 'studio' });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await untilKept(page, tower.id);
  await tap(page, 'Share route');
  await expect(shown(page, 'Link copied')).toBeVisible();
  await tap(page, 'Show route');
  await tap(page, 'Next');
  await expectStep(page, '2 of 4');
  expect(await page.pageErrors()).toEqual([]);
});
