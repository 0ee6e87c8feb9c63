import { expect } from '@playwright/test';

import { localSupabase } from '../scripts/test/localSupabase';
import { contentVenue } from '../tests/support/contentVenue';
import { issueCode, operatorClient, publishVenue } from '../tests/support/operator';
import { test } from './support/ownVenue';
import { button, expectAccessible, openLink, openTab, shown } from './support/visitor';

const installId = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('indoor.preferences')).state.installId);

async function storedEvents(match) {
  const events = operatorClient().from('analytics_events');
  const { data } = await events.select('name').match(match).order('name').throwOnError();
  return data.map(({ name }) => name);
}

function watchRequests(page, pattern) {
  const requests = [];
  page.context().on('request', (request) => pattern.test(request.url()) && requests.push(request));
  return requests;
}

async function readAndSave(page) {
  await openTab(page, 'News');
  await shown(page, 'Spring concert').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
}

async function findLibrary(page) {
  await openTab(page, 'Search');
  await page.getByRole('textbox').fill('libary');
  await page.getByRole('button', { name: /^Library/ }).click();
  await button(page, 'Profile').click();
}

async function erase(page) {
  await openTab(page, 'Settings');
  await button(page, 'Erase my analytics data').click();
  await button(page, 'Erase').click();
}

const erased = (page) => shown(page, 'Your analytics data was erased.');

test('acceptance check 1', async ({ page, location }) => {
  const sent = watchRequests(page, /analytics/);
  await page.goto('/');
  const look = (name) =>
    button(page, name).evaluate((node) => [
      node.outerHTML.replaceAll(node.textContent, ''),
      node.offsetWidth,
      node.offsetHeight,
    ]);
  expect(await look('Decline')).toEqual(await look('Accept'));
  await expectAccessible(page);

  await button(page, 'Decline').click();
  await expect(page).toHaveURL('/venues');
  await page.getByRole('textbox').fill(location);
  await page.getByRole('button', { name: location }).click();
  await readAndSave(page);
  expect(sent).toHaveLength(0);
  expect(await storedEvents({ location_id: location })).toEqual([]);
});

test('acceptance check 11', async ({ page, location }) => {
  await openLink(page, { location }, 'Accept');
  await readAndSave(page);
  const oldId = await installId(page);
  await expect
    .poll(() => storedEvents({ install_id: oldId }))
    .toEqual(['location_opened', 'news_opened', 'news_saved']);

  await erase(page);
  await expect(erased(page)).toBeVisible();
  await expectAccessible(page);
  expect(await storedEvents({ install_id: oldId })).toEqual([]);

  await page.reload();
  const newId = await installId(page);
  expect(newId).not.toBe(oldId);
  await expect.poll(() => storedEvents({ install_id: newId })).toEqual(['location_opened']);
});

test('only what happens while consent stands is ever sent', async ({ page, location }) => {
  const sent = watchRequests(page, /analytics/);
  const toggle = async () => {
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Usage measurement' }).click();
  };
  await openLink(page, { location });
  await toggle();
  await readAndSave(page);
  await toggle();
  await findLibrary(page);
  await expect(shown(page, 'Opening hours')).toBeVisible();
  expect(sent.map((request) => request.postDataJSON().name)).toEqual(['news_opened', 'news_saved']);
});

test('an erase waits for an event that is on its way', async ({ page, location }) => {
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  await page.route('**/analytics-ingest', (route) => delivered.then(() => route.continue()));
  const sent = watchRequests(page, /analytics/);
  await openLink(page, { location }, 'Accept');
  await erase(page);
  await expect(button(page, 'Erase my analytics data')).toBeDisabled();
  await readAndSave(page);
  expect(sent.map((request) => request.postDataJSON().name)).toEqual(['location_opened']);

  deliver();
  await expect(erased(page)).toBeVisible();
  expect((await sent[0].response()).status()).toBe(200);
  expect(await storedEvents({ location_id: location })).toEqual([]);
});

test('a failed erase keeps the installId and can be tried again', async ({ page, location }) => {
  const faults = [
    (route) => route.abort(),
    (route) => route.fulfill({ status: 500, body: 'Down' }),
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
    (route) => route.fulfill({ json: { portal: true } }),
  ];
  for (const fault of faults) await page.route('**/analytics-erase', fault, { times: 1 });
  await openLink(page, { location }, 'Accept');
  await expect.poll(() => storedEvents({ location_id: location })).toHaveLength(1);
  const oldId = await installId(page);

  await erase(page);
  for (let tries = 0; tries < faults.length; tries++) {
    await expect(page.getByRole('dialog')).toContainText('Your analytics data was not erased');
    expect(await installId(page)).toBe(oldId);
    await expectAccessible(page);
    await button(page, 'Try again').click();
  }
  await expect(erased(page)).toBeVisible();
  expect(await storedEvents({ install_id: oldId })).toEqual([]);
});

test('events from a restricted location hold four fields and no token', async ({
  page,
  location,
}) => {
  await publishVenue(contentVenue(location, { location: { restricted: true } }));
  const sent = watchRequests(page, /analytics/);
  await openLink(page, { location }, 'Accept');
  const signIn = page.waitForResponse(/location-sign-in/);
  await page.getByRole('textbox', { name: 'Access code' }).fill(await issueCode(location));
  await page.keyboard.press('Enter');
  const { token } = await (await signIn).json();
  await findLibrary(page);
  await expect.poll(() => storedEvents({ location_id: location })).toContain('profile_opened');

  for (const request of sent) {
    expect(request.postDataJSON()).toEqual({
      installId: await installId(page),
      name: expect.stringMatching(/^(location_opened|search_used|space_selected|profile_opened)$/),
      locationId: location,
      at: expect.stringMatching(/^[\d-]+T[\d:.]+Z$/),
    });
    expect(JSON.stringify(await request.allHeaders())).not.toContain(token);
  }
});

test.describe('with a position', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.850012, longitude: 2.350034, accuracy: 5 },
  });

  test('the app contacts only its own origin and its Supabase URL', async ({
    page,
    location,
    baseURL,
  }) => {
    const requests = watchRequests(page, /^(?!data:|blob:)/);
    const sockets = [];
    page.on('websocket', (socket) => sockets.push(socket.url()));

    await openLink(page, { location, here: 'desk' }, 'Accept');
    await readAndSave(page);
    await findLibrary(page);
    await button(page, 'Go here').click();
    await button(page, 'Show route').click();
    await page.getByRole('button', { name: /^End/ }).click();
    await openTab(page, 'Saved');
    await erase(page);
    await expect(erased(page)).toBeVisible();
    await expect(shown(page, /^Allowed/)).toBeVisible();
    await page.getByRole('button', { name: 'Change location' }).click();
    await page.getByRole('textbox').fill(location);
    await expect(page.getByRole('button', { name: location })).toBeVisible();

    expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(
      new Set([baseURL, localSupabase().url]),
    );
    expect(sockets).toEqual([]);
    const said = requests.map((request) => request.url() + request.postData()).join('\n');
    expect(said).not.toMatch(/libary|48\.8500|2\.3500/);
  });
});
