import { once } from 'node:events';
import { createServer } from 'node:http';

import { local, signIn, statusOf } from '../support/http';
import { publishedVenue, smallVenue } from '../support/smallVenue';
import { runVenue, saved } from '../support/venueCommand';

const venue = (args, settings) =>
  runVenue(args, { SUPABASE_URL: local.url, SUPABASE_SECRET_KEY: local.secretKey, ...settings });
const failsWith = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

test('an operator publishes a restricted location, issues a code and replaces it', async () => {
  const { id, file } = smallVenue({ restricted: true });
  expect(await venue(['publish', saved(file)])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(
      'Published Test Campus, restricted.\nIt has no access code yet.',
    ),
  });

  const { token } = (await signIn(id, (await venue(['code', id])).stdout)).body;
  expect((await statusOf(id, token)).body.location).toEqual(file.location);
  expect((await venue(['code', id])).stderr).toContain('still work: 1. None was revoked.');
  expect((await venue(['code', id, '--revoke-earlier'])).stderr).toContain(
    'with their sessions: 2.',
  );
  expect((await statusOf(id, token)).status).toBe(401);
});

test('after a direct edit, publish fails until --overwrite is given', async () => {
  const { file, edit, row } = await publishedVenue();
  await edit('graph_edges', 'e1', { closed: true });
  expect(await venue(['publish', saved(file)])).toMatchObject(failsWith('--overwrite'));
  expect(await venue(['publish', saved(file), '--overwrite'])).toMatchObject({ status: 0 });
  expect(await row('graph_edges', 'e1')).toMatchObject({ closed: false });
});

test('a file with errors is not published', async () => {
  const { id, file } = smallVenue();
  file.graphEdges[0].to = 'nowhere';
  expect(await venue(['publish', saved(file)])).toMatchObject(
    failsWith('"nowhere" does not exist'),
  );
  expect((await statusOf(id)).body.state).toBe('gone');
});

test('code refuses a location that is open or unknown', async () => {
  const { id } = await publishedVenue();
  expect(await venue(['code', id])).toMatchObject(failsWith('is open'));
  expect(await venue(['code', `${id}-typo`])).toMatchObject(failsWith('No published location'));
});

test.each([
  ['no key', { SUPABASE_SECRET_KEY: '' }, 'Set SUPABASE_URL and SUPABASE_SECRET_KEY'],
  ["the app's key", { SUPABASE_SECRET_KEY: local.anonKey }, 'The key was refused'],
  ['a key copied while masked', { SUPABASE_SECRET_KEY: 'sb_secret_ab••••' }, 'is not a whole key'],
  ['a URL with no scheme', { SUPABASE_URL: new URL(local.url).host }, 'SUPABASE_URL must be'],
  ["the database's URL", { SUPABASE_URL: local.databaseUrl }, 'SUPABASE_URL must be'],
])('with %s, the message names the setting', async (_, settings, message) => {
  expect(await venue(['publish', saved(smallVenue().file)], settings)).toMatchObject(
    failsWith(message),
  );
});

test('the REST address and a key with a line break work like clean ones', async () => {
  const settings = {
    SUPABASE_URL: `${local.url}/rest/v1/`,
    SUPABASE_SECRET_KEY: `${local.secretKey}\r\n`,
  };
  const { stdout } = await venue(['publish', saved(smallVenue().file)], settings);
  expect(stdout).toContain('Published Test Campus, open to everyone.');
});

test.each([
  ['a web page', (response) => response.end('<html>'), 'did not come from the database'],
  ['a gateway timeout', (response) => response.writeHead(504).end(), 'safe to run again'],
  ['a cut connection', (response) => response.destroy(), 'safe to run again'],
])('%s is called neither a success nor "nothing changed"', async (_, answer, message) => {
  const server = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const result = await venue(['publish', saved(smallVenue().file)], {
    SUPABASE_URL: `http://127.0.0.1:${server.address().port}`,
  });
  server.close();
  expect(result).toMatchObject(failsWith(message));
  expect(result.stderr).not.toContain('Nothing');
});
