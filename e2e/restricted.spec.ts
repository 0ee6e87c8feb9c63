import { expect, test } from '@playwright/test';

import { publishCorridor, removeCorridors } from '../tests/support/corridorVenue';
import { endLocks, issueCode } from '../tests/support/operator';
import { airplaneMode, stored, untilKept } from './support/connection';
import { codeField, enterCode, floorPlan, hallRow, openPicker } from './support/entrance';
import { button, expectAccessible, openLink, openTab, shown } from './support/visitor';

const MINUTE = 60_000;

let id, code;

test.use({ timezoneId: 'UTC' });
test.beforeEach(async () => {
  id = await publishCorridor({ restricted: true });
  code = await issueCode(id);
});
test.afterEach(async ({ context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await removeCorridors();
});

test('acceptance check 10', async ({ page }) => {
  await page.clock.install();
  await openPicker(page);
  await page.getByLabel('Filter locations').fill(id);
  await hallRow(page, id).click();
  for (let failure = 1; failure <= 5; failure++) {
    await enterCode(page, `WRONG-${failure}`);
    await expect(shown(page, 'Code not recognised')).toBeVisible();
    await expect(codeField(page)).toHaveValue(`WRONG-${failure}`);
  }
  const lock = shown(page, /^Sign-in is locked until/);
  const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toJSON().slice(11, 16);
  await expect(lock).toContainText(new RegExp([9, 10, 11].map(inMinutes).join('|')));
  await expectAccessible(page);

  await page.reload();
  await page.clock.fastForward(8 * MINUTE);
  await expect(lock).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await expect(codeField(page)).not.toBeEditable();

  await endLocks(id);
  await page.clock.fastForward(2 * MINUTE);
  await enterCode(page, code);
  await expect(floorPlan(page)).toBeVisible();
});

test('a network failure is not a wrong code', async ({ page, context, baseURL }) => {
  await openLink(page, { location: id });
  await expect(codeField(page)).toBeVisible();
  await expectAccessible(page);
  const reconnect = await airplaneMode(context, baseURL);
  await enterCode(page, code);
  await expect(shown(page, 'No connection, so the code could not be checked.')).toBeVisible();
  await reconnect();
  await codeField(page).press('Enter');
  await expect(floorPlan(page)).toBeVisible();
});

test('a link to a space survives consent, a reload and sign-in', async ({ page }) => {
  await openLink(page, { location: id, space: 'room' });
  await expect(codeField(page)).toBeVisible();
  await page.reload();
  await enterCode(page, ` ${code.toLowerCase()} `);
  await expect(page.getByRole('heading', { name: 'Old Library' })).toBeVisible();
});

test('a link to a route survives consent and sign-in', async ({ page }) => {
  await openLink(page, { location: id, from: 'door', to: 'room' });
  await enterCode(page, code);
  await expect(page.getByRole('button', { name: 'Start: Main Door' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Destination: Old Library' })).toBeVisible();
});

test('another tab leaves a waiting link and a route alone, until the session expires', async ({
  page,
  context,
}) => {
  async function visitElsewhere() {
    const tab = await context.newPage();
    await tab.goto('/go?location=sample-campus');
    await expect(floorPlan(tab)).toBeVisible();
    return (await stored(tab)).local['indoor.journeys'];
  }
  await openLink(page, { location: id, from: 'door', to: 'room' });
  await expect(codeField(page)).toBeVisible();
  await visitElsewhere();
  await enterCode(page, code);
  await button(page, 'Show route').click();
  expect(await visitElsewhere()).toContain('"room"');
  await expect(button(page, 'End')).toBeVisible();

  await page.close();
  await context.clock.setSystemTime(Date.now() + 8 * 24 * 60 * MINUTE);
  expect(await visitElsewhere()).not.toContain('"room"');
});

test('no address gets round consent', async ({ page }) => {
  for (const path of ['/venues', `/unlock?venueId=${id}`, '/map', '/plan-route']) {
    await page.goto(path);
    await expect(button(page, 'Decline')).toBeVisible();
  }
});

test.describe('once signed in', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openLink(page, { location: id, here: 'door' });
    await enterCode(page, code);
    await untilKept(page, id);
    await openTab(page, 'News');
    await shown(page, 'Old Library reopens').click();
    await button(page, 'Save').click();
    await button(page, 'Back').click();
  });

  async function signOut(page) {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Sign out of restricted locations' }).click();
    await button(page, 'Sign out').click();
    await expect(page.getByRole('heading', { name: 'Choose a location' })).toBeVisible();
  }

  async function expectOnlySavedNewsLeft(page) {
    await expect(page.locator('#root')).not.toContainText(/Old Library|Main Door/);
    await expect.poll(async () => (await stored(page)).session).toEqual({});
    const { 'indoor.readingList': saved, ...others } = (await stored(page)).local;
    expect(saved).toContain('Old Library reopens');
    expect(Object.entries(others).join()).not.toMatch(/indoor\.(copy|chunk)|"door"/);
  }

  test('the session and the copy belong to the tab', async ({ page, context, baseURL }) => {
    expect(JSON.stringify((await stored(page)).local)).not.toMatch(/"eyJ|indoor\.(copy|chunk)/);
    const otherTab = await context.newPage();
    await otherTab.goto('/map');
    await expect(codeField(otherTab)).toBeVisible();
    await otherTab.close();

    await airplaneMode(context, baseURL);
    await page.goto('/map');
    await expect(floorPlan(page)).toBeVisible();
  });

  test("after sign-out, the browser's HTTP cache holds none of it", async ({ page }) => {
    await signOut(page);
    const reads = (await page.requests()).filter((each) => each.url().includes('location_id='));
    expect(reads.length).toBeGreaterThan(5);
    for (const read of reads) {
      const cached = await page.evaluate(
        (url) => fetch(url, { cache: 'force-cache' }).then((answer) => answer.text(), String),
        read.url(),
      );
      expect(cached).not.toContain('Old Library');
    }
  });

  test('expiry leads back to sign-in, also with no connection', async ({
    page,
    context,
    baseURL,
  }) => {
    await airplaneMode(context, baseURL);
    await page.clock.fastForward(8 * 24 * 60 * MINUTE);
    await expect(shown(page, 'Your access has ended.')).toBeVisible();
    await expectOnlySavedNewsLeft(page);
  });

  test('a revoked code leads back to sign-in, and saved news is kept', async ({ page }) => {
    const newCode = await issueCode(id, { revokeEarlier: true });
    await button(page, 'Refresh news').click();
    await expect(shown(page, 'Your access has ended.')).toBeVisible();
    await expectOnlySavedNewsLeft(page);

    await enterCode(page, code);
    await expect(shown(page, 'Code not recognised')).toBeVisible();
    await enterCode(page, newCode);
    await openTab(page, 'Saved');
    await expect(shown(page, 'Old Library reopens')).toBeVisible();
  });

  test('after sign-out, going back does not get round the guard', async ({ page }) => {
    await signOut(page);
    await expectOnlySavedNewsLeft(page);
    const stepsBack = await page.evaluate(() => window.navigation.currentEntry.index);
    expect(stepsBack).toBeGreaterThan(0);
    for (let step = 0; step < stepsBack; step++) {
      await page.goBack();
      await expect(page.getByRole('heading', { name: /Choose a location|Sign in/ })).toBeVisible();
      await expectOnlySavedNewsLeft(page);
    }
  });

  test('after sign-out, no address gets round the guard', async ({ page }) => {
    await signOut(page);
    for (const path of [
      `/go?location=${id}&space=room`,
      '/space?spaceId=room',
      '/article?newsId=notice',
      '/plan-route',
    ]) {
      await page.goto(path);
      await expect(codeField(page)).toBeVisible();
      await expectOnlySavedNewsLeft(page);
    }
  });
});
