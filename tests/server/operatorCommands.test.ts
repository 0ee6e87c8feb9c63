import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { local, signIn, statusOf } from '../support/http';
import { publishedVenue, smallVenue } from '../support/smallVenue';

const folder = mkdtempSync(join(tmpdir(), 'venue-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(file) {
  const path = join(folder, `${file.location.id}.json`);
  writeFileSync(path, JSON.stringify(file));
  return path;
}

function venue(args, settings) {
  const env = {
    ...process.env,
    SUPABASE_URL: local.url,
    SUPABASE_SECRET_KEY: local.secretKey,
    ...settings,
  };
  const command = ['--import', 'tsx', 'scripts/venue/main.ts', ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
}
const failsWith = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

test('an operator publishes a restricted location, issues a code and replaces it', async () => {
  const { id, file } = smallVenue({ restricted: true });
  expect(await venue(['publish', saved(file)])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Published Test Campus.\nIt has no access code yet.'),
  });

  const { token } = (await signIn(id, (await venue(['code', id])).stdout)).body;
  expect((await statusOf(id, token)).body.location).toEqual(file.location);
  expect((await venue(['code', id, '--revoke-earlier'])).stderr).toContain(
    'with their sessions: 1.',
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
  expect(await venue(['code', `${id}-typo`])).toMatchObject(failsWith('is not published'));
});

test.each([
  ['no key', { SUPABASE_SECRET_KEY: '' }, 'Set SUPABASE_URL and SUPABASE_SECRET_KEY'],
  ["the app's key", { SUPABASE_SECRET_KEY: local.anonKey }, 'The key was refused'],
])('with %s, the message names the setting', async (_, settings, message) => {
  expect(await venue(['publish', saved(smallVenue().file)], settings)).toMatchObject(
    failsWith(message),
  );
});
