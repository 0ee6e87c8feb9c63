import { expect } from '@playwright/test';

import { LONG_WORD } from '../tests/support/contentVenue';
import { test } from './support/ownVenue';
import { button, expectAccessible, openLink, shown } from './support/visitor';

const status = (page) => page.getByTestId('open-status');

async function openLibrary(page, location) {
  await openLink(page, { location, space: 'library' });
  await button(page, 'Profile').click();
}

test.describe('with the phone in Paris', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  test('acceptance check 8', async ({ page, location }) => {
    await page.clock.install({ time: '2027-01-11T19:00+01:00' });
    await openLibrary(page, location);
    await expect(status(page)).toHaveText('Closed');
    await expect(shown(page, '08:00–18:00')).toHaveCount(5);
    await expectAccessible(page);
  });
});

test.describe('with the phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the status follows the clock in Paris while it is shown', async ({ page, location }) => {
    await page.clock.install({ time: '2027-01-11T16:30Z' });
    await openLibrary(page, location);
    await expect(status(page)).toHaveText('Open');
    await expect(shown(page, 'Monday (today)')).toBeVisible();
    await page.clock.fastForward('30:00');
    await expect(status(page)).toHaveText('Closed');
  });
});

test.describe('with the phone in New York, where 02:00–03:00 is skipped that night', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a space in Paris is open until its own 03:00', async ({ page, location }) => {
    await page.clock.install({ time: '2027-03-14T02:30+01:00' });
    await openLibrary(page, location);
    await expect(status(page)).toHaveText('Open');
  });
});

test('a long word stays on a small screen', async ({ page, location }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary(page, location);
  const { x, width } = await shown(page, LONG_WORD).boundingBox();
  expect(x + width).toBeLessThan(320);
});

test('a linked page can neither reach the app nor see its address', async ({ page, location }) => {
  await page.context().route('https://example.org/**', (route) => route.fulfill({ body: 'Books' }));
  await openLibrary(page, location);
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Catalogue' }).press('Enter');
  const popup = await opening;
  await expect(popup).toHaveURL('https://example.org/catalogue');
  expect(await popup.evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
});
