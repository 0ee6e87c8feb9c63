import { searchVenue } from '../../tests/support/searchVenue';
import { runVenue, saved } from '../../tests/support/venueCommand';

const search = (...args) => runVenue(['search', saved(searchVenue('campus')), ...args]);
const linesOf = ({ stdout }) => stdout.trimEnd().split('\n');

describe('venue search', () => {
  test('lists what the screen would', async () => {
    expect(linesOf(await search('canteen', 'zebra'))).toEqual([
      'canteen: 1 result',
      '  mensa  Mensa Nord, Food service, Level 0, Building A, Near Entrance Hall',
      'zebra: No space found',
    ]);
  });

  test('--json gives one line for each query, even one that finds nothing', async () => {
    const run = await search('toilet', '', 'zebra', '--json');
    expect(run.status).toBe(0);
    expect(linesOf(run).map((line) => JSON.parse(line))).toMatchObject([
      [
        { id: 'wc0', name: 'Restrooms', floorLabel: 'Level 0', landmark: 'Entrance Hall' },
        { id: 'wc1', name: 'Restrooms', floorLabel: 'Level 1', landmark: 'Library' },
      ],
      [],
      [],
    ]);
  });

  test.each([
    [[], { id: 'wc1', metres: 10, minutes: 1 }],
    [['--accessible'], { id: 'wc0', metres: 80, minutes: 2, access: 'accessible' }],
  ])('--from %j puts the nearest that will do first', async (flags, first) => {
    const { stdout } = await search('toilet', '--from', 'hall', '--json', ...flags);
    expect(JSON.parse(stdout)[0]).toMatchObject(first);
  });

  test.each([
    [['toilet', '--from', 'nowhere'], 'no space has that id'],
    [[], 'at least one query'],
  ])('%j is refused with its cause', async (args, cause) => {
    expect(await search(...args)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });
});
