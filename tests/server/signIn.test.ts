import { randomUUID } from 'node:crypto';

import { claimsOf, invoke, signIn, statusOf, tokenFor } from '../support/http';
import { endLocks, issueCode, uniqueId } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

const MINUTE = 60_000;
const minutesUntil = (time) => Math.round((Date.parse(time) - Date.now()) / MINUTE);

let venue, id, code, device;
beforeEach(async () => {
  venue = await publishedVenue({ restricted: true });
  id = venue.id;
  code = await issueCode(id);
  device = randomUUID();
});

async function fail(times) {
  let answer;
  for (let count = 0; count < times; count++) answer = await signIn(id, 'WRONG-CODE', device);
  return answer;
}
const notLocked = { status: 401, body: { error: 'wrong_code' } };

test('a right code gives a seven-day token for that one location', async () => {
  const { body } = await signIn(id, code);
  expect(Object.keys(body)).toEqual(['locationId', 'token', 'expiresAt']);
  expect(minutesUntil(body.expiresAt)).toBe(7 * 24 * 60);
  expect(claimsOf(body.token)).toEqual({
    role: 'anon',
    sub: (await venue.row('access_codes')).id,
    location_id: id,
    exp: Date.parse(body.expiresAt) / 1000,
  });
  expect((await statusOf(id, body.token)).body.state).toBe('ok');

  const other = await publishedVenue({ restricted: true });
  expect(await signIn(other.id, code)).toEqual(notLocked);
});

test('spaces, dashes and letter case in a code do not matter', async () => {
  const typed = ` ${code.toLowerCase().replaceAll('-', '').split('').join('  ')}\n`;
  expect((await signIn(id, typed)).status).toBe(200);
});

test('a location id may hold anything', async () => {
  const odd = await publishedVenue({ id: uniqueId(`a/b?c,"d" 'é' 東京`), restricted: true });
  expect((await statusOf(odd.id, await tokenFor(odd.id))).body.location.id).toBe(odd.id);
});

test('only a hash of the code is stored', async () => {
  const stored = JSON.stringify(await venue.row('access_codes'));
  expect(stored).toMatch(/"code_hash":"[0-9a-f]{64}"/);
  expect(stored.toUpperCase().replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('revoking ends the earlier codes and their sessions; a plain new code does not', async () => {
  const { token } = (await signIn(id, code)).body;
  await issueCode(id);
  expect((await statusOf(id, token)).status).toBe(200);

  const latest = await issueCode(id, { revokeEarlier: true });
  expect((await statusOf(id, token)).status).toBe(401);
  expect(await signIn(id, code)).toEqual(notLocked);
  expect((await signIn(id, latest)).status).toBe(200);
});

test('the fifth failure locks for ten minutes, even against the right code', async () => {
  expect(await fail(4)).toEqual(notLocked);
  const { lockedUntil, retryAfterSeconds } = (await fail(1)).body;
  expect(minutesUntil(lockedUntil)).toBe(10);
  expect(Math.round(retryAfterSeconds / 60)).toBe(10);
  expect(await signIn(id, code, device)).toMatchObject({
    status: 429,
    body: { error: 'locked', lockedUntil },
  });

  await endLocks(id, 9);
  expect((await signIn(id, code, device)).status).toBe(429);
  await endLocks(id, 1);
  expect(await fail(1)).toEqual(notLocked);
  expect((await signIn(id, code, device)).status).toBe(200);
});

test('twenty wrong codes at once from one device count five and lock the rest', async () => {
  const answers = await Promise.all(Array.from({ length: 20 }, () => fail(1)));
  const count = (error) => answers.filter(({ body }) => body.error === error).length;
  expect([count('wrong_code'), count('locked')]).toEqual([5, 15]);
  expect((await venue.row('sign_in_attempts')).failed_at).toHaveLength(5);
});

test('only the failures of the last ten minutes count', async () => {
  await fail(2);
  await endLocks(id, 6);
  await fail(2);
  await endLocks(id, 6);
  expect(await fail(2)).toEqual(notLocked);
  expect((await fail(1)).body).toHaveProperty('lockedUntil');
});

test('a lock holds for one device at one location, and survives an analytics erase', async () => {
  await fail(5);
  const other = await publishedVenue({ restricted: true });
  expect((await signIn(id, code)).status).toBe(200);
  expect((await signIn(other.id, await issueCode(other.id), device)).status).toBe(200);
  expect((await invoke('analytics-erase', { installId: device })).status).toBe(200);
  expect((await signIn(id, code, device)).status).toBe(429);
});

test('a device id is forgotten once it has signed in, or its failures no longer matter', async () => {
  await venue.add('sign_in_attempts', {
    device_id: randomUUID(),
    last_tried_at: new Date(Date.now() - 21 * MINUTE),
  });
  await fail(1);
  await signIn(id, code, device);
  expect(await venue.rows('sign_in_attempts')).toEqual([]);
});

test('says when a location is gone or open, and does not blame the code', async () => {
  expect(await signIn(uniqueId('none'), code)).toEqual({ status: 404, body: { error: 'gone' } });
  await venue.edit('locations', id, { restricted: false });
  expect(await signIn(id, code)).toEqual({ status: 409, body: { error: 'not_restricted' } });
});

test.each([
  { code: 'ABCDE' },
  { code: 'A'.repeat(33) },
  { code: 12345678 },
  { deviceId: 'phone' },
  { deviceId: undefined },
  { locationId: 'a\0b' },
  { role: 'service_role' },
])('refuses %j without counting a failure', async (change) => {
  const body = { locationId: id, code, deviceId: device, ...change };
  expect((await invoke('location-sign-in', body)).status).toBe(400);
  expect(await venue.rows('sign_in_attempts')).toEqual([]);
});
