import { readServerSettings } from './serverSettings';

const URL = 'https://project.supabase.invalid';
const KEY = 'sb_publishable_abc';
const jwt = (role) => `e30.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.c2ln`;

test('only the absence of both settings means the sample', () => {
  expect(readServerSettings(null, null)).toEqual({ kind: 'sample' });
});

test.each([
  [URL, KEY],
  [`${URL}/rest/v1/`, KEY],
  [URL, jwt('anon')],
])('%s with %s is a server', (url, key) => {
  expect(readServerSettings(url, key)).toEqual({ kind: 'server', url: URL, key });
});

test.each([
  ['noUrl', null, KEY],
  ['noKey', URL, null],
  ['badUrl', 'project.supabase.invalid', KEY],
  ['badUrl', 'postgresql://postgres@project.supabase.invalid/postgres', KEY],
  ['badUrl', KEY, URL],
  ['badKey', URL, `"${KEY}"`],
  ['secretKey', URL, 'sb_secret_abc'],
  ['secretKey', URL, jwt('service_role')],
])('%s: %s with %s', (fault, url, key) => {
  expect(readServerSettings(url, key)).toEqual({ kind: 'faulty', fault });
});
