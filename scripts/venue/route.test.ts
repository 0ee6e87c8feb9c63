import { sketch } from '../../tests/support/sketch';
import { runVenue, saved } from '../../tests/support/venueCommand';

const flight = { id: 'flight', kind: 'stairs', lengthM: 8 };
const file = saved(
  sketch(
    [[[0, 0, 'f0', 'Hall'], [20, 0], [20, 15], flight, [20, 15, 'f1'], [25, 15, 'f1', 'Lab']]],
    {
      spaces: [{ id: 'Shed' }],
    },
  ),
);
const route = (...args) => runVenue(['route', file, ...args]);

test('prints the banner, steps and cues of each pair', async () => {
  expect(await route('Hall', 'Lab', 'Hall', 'Shed', 'Lab', 'Lab', '--accessible')).toEqual({
    status: 0,
    stderr: '',
    stdout: `Hall → Lab
48 m, 1 min
We could not fully avoid stairs. On the way: stairs from Level 0 to Level 1.
 1. Head east. Walk 35 m to the stairs
      After 20 m, turn left
 2. Take stairs to Level 1 [Up] [Not step-free]
 3. Walk 5 m to Lab

Hall → Shed
No route between these places.

Lab → Lab
You are already there.
`,
  });
});

test('--json gives a line for each pair in order, and null for no route', async () => {
  const { status, stdout } = await route('Lab', 'Hall', 'Shed', 'Hall', '--json');
  expect(status).toBe(0);
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      startNodeId: '25,15,f1',
      endNodeId: '0,0,f0',
      accessible: false,
      fullyAccessible: false,
      totalM: 48,
      edgeIds: ['e3', 'flight', 'e1', 'e0'],
      steps: [
        { kind: 'walk', floorId: 'f1', distanceM: 5, floorChange: false, cues: [] },
        { kind: 'stairs', floorId: 'f0', floorChange: true, text: 'Take stairs to Level 0' },
        { distanceM: 35, cues: [{ turn: 'right', text: expect.stringContaining('After 15 m') }] },
      ],
    },
    null,
  ]);
});

test.each([
  [[], 'space ids in pairs'],
  [['Hall', 'Lab', 'Shed'], 'space ids in pairs'],
  [['Hall', 'Lab', 'Hall', 'Gym', '--json'], 'No space has the id "Gym"'],
])('%j is refused before any route is printed', async (args, message) => {
  expect(await route(...args)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
