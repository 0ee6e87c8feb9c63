import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { runVenue } from '../../tests/support/venueCommand';

test('help lists every command', async () => {
  const { status, stdout } = await runVenue(['--help']);
  expect(status).toBe(0);
  expect(stdout.match(/(?<=^ {2})\w+/gm)).toEqual(['check', 'publish', 'code', 'search', 'route']);
});

test('help for one command does not run it', async () => {
  expect(await runVenue(['publish', 'absent.json', '-h'])).toEqual({
    status: 0,
    stdout: expect.stringContaining('Usage: venue publish FILE [--overwrite]\n'),
    stderr: '',
  });
});

test('a reader that stops early, as `head` does, gets no stack trace', async () => {
  const search = ['search', 'assets/sample/campus.json', ...Array(200).fill('room')];
  const venue = spawn(process.execPath, ['--import', 'tsx', 'scripts/venue/main.ts', ...search]);
  venue.stdout.once('data', () => venue.stdout.destroy());
  expect(await Promise.all([text(venue.stderr), once(venue, 'exit')])).toEqual(['', [0, null]]);
});

test.each([
  [[], /^Usage: npm run -s venue -- COMMAND/],
  [['chek'], /^There is no command "chek"\.\nUsage:/],
  [['check'], /^Usage: venue check FILE\n$/],
  [['check', 'a.json', 'b.json'], /^Usage: venue check FILE\n$/],
  [['check', '--fix', 'a.json'], /^Unknown option '--fix'\.\nUsage: venue check FILE\n$/],
])('venue %j is a mistake', async (args, message) => {
  expect(await runVenue(args)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
