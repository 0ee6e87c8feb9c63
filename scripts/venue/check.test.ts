import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import * as limits from '@/constants/limits';

import { handWrittenVenue, venueWith } from '../../tests/support/handWrittenVenue';
import { folder, runVenue, saved } from '../../tests/support/venueCommand';

const check = (contents) => runVenue(['check', saved(contents)]);

test('warnings exit with 0', async () => {
  expect(await check(venueWith({ 'graphEdges.1.kind': 'Stairs', notes: '' }))).toEqual({
    status: 0,
    stdout:
      'warning: file: has the unknown field "notes", which is ignored\n' +
      'warning: floor "f1": has no step-free way in\n' +
      'Town Hall is valid, with 2 warnings: 1 building, 2 floors, 2 spaces, 4 nodes, 3 edges, 1 news item.\n',
    stderr: '',
  });
});

test('errors exit with 1, and a path is read from where the command was typed', async () => {
  const name = basename(saved(venueWith({ 'spaces.1.floorId': 'f9', 'graphEdges.0.to': 'n9' })));
  expect(await runVenue(['check', name], { INIT_CWD: folder })).toEqual({
    status: 1,
    stdout: '',
    stderr:
      'error: space "cafe": floorId "f9" does not exist\n' +
      'error: edge "e1": to "n9" does not exist\n' +
      `${name} has 2 errors.\n`,
  });
});

test('a flood of one warning does not hide another', async () => {
  const file = handWrittenVenue(({ spaces, graphEdges }) => {
    for (let id = 0; id < 500; id++) spaces.push({ ...spaces[0], id });
    graphEdges[1].kind = 'stairs';
  });
  const lines = (await check(file)).stdout.trim().split('\n');
  expect(lines).toHaveLength(53);
  expect(lines.slice(-3)).toEqual([
    '… and 450 more like it',
    'warning: floor "f1": has no step-free way in',
    expect.stringContaining('with 501 warnings'),
  ]);
});

test('text in the file cannot steer the terminal or forge a line', async () => {
  const name = 'Hall\u001b[2J\u009b31m\u202e\nerror: forged';
  const { stdout } = await check(venueWith({ 'location.name': name, [name]: 1 }));
  expect(stdout).toMatch(/^warning: [ -~]+\nHall\\u001b[ -~]+\n$/);
});

describe('the manual', () => {
  const page = readFileSync('docs/equipping.md', 'utf8');

  test('has an example that passes with no warning', async () => {
    expect(await check(/```json\n(.*?)```/s.exec(page)[1])).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/^Town Hall is valid: /),
    });
  });

  test('states the limits', () => {
    const { VENUE_LIMITS, MAX_SHAPES_PER_LAYER, MAX_FILE_MEGABYTES, MAX_ID_LENGTH } = limits;
    const lists = { ...VENUE_LIMITS, features: MAX_SHAPES_PER_LAYER };
    for (const [list, limit] of Object.entries(lists)) {
      expect(page).toMatch(new RegExp(`\`${list}\`.*\\| ${limit.toLocaleString('en')} `));
    }
    expect(page).toContain(`${MAX_FILE_MEGABYTES} MB`);
    expect(page).toContain(`${MAX_ID_LENGTH} characters`);
  });
});
