import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';

import { buildSync } from 'esbuild';
import WebSocket from 'ws';

import { local } from '../support/http';
import { issueCode } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

// The local Supabase has one set of secrets, so the function is run here, in Node, with others.
const [bundle] = buildSync({
  entryPoints: ['supabase/functions/location-sign-in/index.ts'],
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles;

async function signInWith(secrets) {
  const env = {
    SUPABASE_URL: local.url,
    SUPABASE_SECRET_KEYS: JSON.stringify({ rotated: local.secretKey }),
    ...secrets,
  };
  let handle;
  const deno = { env: { get: (name) => env[name] }, serve: (handler) => (handle = handler) };
  new Function('Deno', 'require', bundle.text)(deno, require);

  const { id } = await publishedVenue({ restricted: true });
  const body = JSON.stringify({
    locationId: id,
    code: await issueCode(id),
    deviceId: randomUUID(),
  });
  const response = await handle(new Request(local.url, { method: 'POST', body }));
  return { status: response.status, body: await response.json() };
}

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** In the form that `supabase gen signing-key` prints. */
const asSecret = (key) =>
  JSON.stringify({
    ...key.export({ format: 'jwk' }),
    kid: 'key-1',
    use: 'sig',
    key_ops: ['sign', 'verify'],
    alg: 'ES256',
    ext: true,
  });

let logged;
beforeEach(() => {
  globalThis.WebSocket ??= WebSocket;
  logged = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => logged.mockRestore());

test('an imported ES256 key signs under its kid, for as long as is set', async () => {
  const { body } = await signInWith({
    LOCATION_SIGNING_KEY: asSecret(privateKey),
    LOCATION_SESSION_HOURS: '2',
  });
  const [header, claims, signature] = body.token.split('.');
  expect(JSON.parse(Buffer.from(header, 'base64url'))).toEqual({
    typ: 'JWT',
    alg: 'ES256',
    kid: 'key-1',
  });
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', `${header}.${claims}`, key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
  expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / 60_000)).toBe(120);
});

test.each([
  ['no key', {}],
  ['a bare secret', { LOCATION_SIGNING_KEY: 'hunter2' }],
  ['a public key', { LOCATION_SIGNING_KEY: asSecret(publicKey) }],
  [
    'hours that are no number',
    { LOCATION_SIGNING_KEY: asSecret(privateKey), LOCATION_SESSION_HOURS: '7d' },
  ],
])('with %s, a right code is refused and the log names the setting', async (_, secrets) => {
  expect(await signInWith(secrets)).toEqual({ status: 503, body: { error: 'not_configured' } });
  expect(String(logged.mock.calls)).toContain('LOCATION_SIGNING_KEY');
  expect(String(logged.mock.calls)).not.toContain('hunter2');
});
