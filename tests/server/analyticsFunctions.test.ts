import { randomUUID } from 'node:crypto';

import { USAGE_EVENT_NAMES } from '../../supabase/functions/_shared/eventNames';
import { invoke, local, request } from '../support/http';
import { operatorClient } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

const ok = { status: 200, body: { ok: true } };

let venue, event;
beforeEach(async () => {
  venue = await publishedVenue();
  event = {
    installId: randomUUID(),
    name: 'search_used',
    locationId: venue.id,
    at: '2027-01-01T09:00:00.000Z',
  };
});

test('each listed event is stored with its four fields and nothing else', async () => {
  for (const name of USAGE_EVENT_NAMES) {
    expect(await invoke('analytics-ingest', { ...event, name })).toEqual(ok);
  }
  const rows = await venue.rows('analytics_events');
  expect(rows).toHaveLength(USAGE_EVENT_NAMES.length);
  expect(rows).toContainEqual({
    id: expect.any(String),
    install_id: event.installId,
    name: 'search_used',
    location_id: venue.id,
    at: '2027-01-01T09:00:00+00:00',
  });
});

test.each([
  [400, { query: 'counselling' }],
  [400, { name: 'searched_for_counselling' }],
  [400, { installId: 'someone@example.com' }],
  [400, { at: 'yesterday' }],
  [400, { at: '2027-02-30T09:00:00Z' }],
  [400, { at: '0000-01-01T00:00:00Z' }],
  [400, { at: undefined }],
  [400, { locationId: 'x'.repeat(201) }],
  [400, { locationId: '\ud800' }],
  [404, { locationId: '48.85,2.35' }],
])('ingest answers %i to %j', async (status, change) => {
  expect((await invoke('analytics-ingest', { ...event, ...change })).status).toBe(status);
  expect(await venue.rows('analytics_events')).toEqual([]);
});

test("erase removes all of one install's events, past the row cap, and can be repeated", async () => {
  const installId = randomUUID();
  const row = { install_id: installId, name: event.name, location_id: venue.id, at: event.at };
  await operatorClient().from('analytics_events').insert(Array(1200).fill(row)).throwOnError();
  await invoke('analytics-ingest', event);

  expect(await invoke('analytics-erase', { installId })).toEqual(ok);
  expect(await venue.rows('analytics_events')).toMatchObject([{ install_id: event.installId }]);
  expect(await invoke('analytics-erase', { installId })).toEqual(ok);
});

describe.each(['analytics-ingest', 'analytics-erase', 'location-sign-in'])('%s', (name) => {
  test('refuses what is not a small JSON object of its own, sent by POST', async () => {
    for (const body of ['', '{', 'null', '[]', '{}', '{"installId":"*"}']) {
      expect(await invoke(name, body)).toEqual({ status: 400, body: { error: 'invalid_request' } });
    }
    expect((await invoke(name, ' '.repeat(3000))).status).toBe(413);
    expect((await request(`functions/v1/${name}`)).status).toBe(405);
  });

  test('lets a browser call it and read a refusal', async () => {
    const asked = 'apikey,authorization,content-type,x-client-info';
    const headers = {
      origin: 'https://app.example',
      'access-control-request-method': 'POST',
      'access-control-request-headers': asked,
    };
    const send = (method) => fetch(`${local.url}/functions/v1/${name}`, { method, headers });
    const preflight = await send('OPTIONS');
    expect(preflight.ok).toBe(true);
    expect(preflight.headers.get('access-control-allow-headers')).toBe(asked);
    expect((await send('POST')).headers.get('access-control-allow-origin')).toBe('*');
  });
});
