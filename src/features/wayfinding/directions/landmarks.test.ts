import { at, rectangle } from '../../../../tests/support/makeVenue';
import { directions, sketch, trail } from '../../../../tests/support/sketch';

const CORNER = trail('0,0 40,0 40,15');
const landmark = (name, x, y, fields) => ({
  id: `${name} ${x}`,
  name,
  point: at(x, y),
  isLandmark: true,
  ...fields,
});
const cues = (trails, spaces, f0 = []) =>
  directions(sketch(trails, { spaces, shapes: { f0 } })).slice(1);

describe('at a turn', () => {
  test.each([
    ['Café', 'the Café'],
    ['The Hub', 'The Hub'],
    ['Lecture Theatre A', 'Lecture Theatre A'],
    ['Gate 12', 'Gate 12'],
    ['3号機', '3号機'],
  ])('%s is named', (name, named) => {
    expect(cues([CORNER], [landmark(name, 43, -2)])).toEqual([
      `- After 40 m, turn left at ${named}`,
    ]);
  });

  test.each([
    ['far off', [landmark('Café', 52, 0)]],
    ['on another floor', [landmark('Café', 42, 0, { floorId: 'f1' })]],
    ['behind a wall', [landmark('Café', 45, 0)], [rectangle('room', 42, -5, 2, 10)]],
    ['one of two alike', [landmark('Shop', 42, -2), landmark('Shop', 32, -2)]],
  ])('nothing is named that is %s', (_, spaces, shapes = []) => {
    expect(cues([CORNER], spaces, shapes)).toEqual(['- After 40 m, turn left']);
  });

  test('a room is met at its door, not at its back wall', () => {
    const office = (doorX) =>
      cues(
        [
          CORNER,
          [
            [45, 0, 'f0', 'Office 7'],
            [doorX, 0],
          ],
        ],
        [],
        [rectangle('room', 42, -3, 6, 6, 'Office 7')],
      );
    expect(office(40)).toEqual(['- After 40 m, turn left at Office 7']);
    expect(office(50)).toEqual(['- After 40 m, turn left']);
  });

  test('a landmark comes before a nearer plain door', () => {
    const spaces = [landmark('Store', 42, 0, { isLandmark: false }), landmark('Café', 40, -4)];
    expect(cues([CORNER], spaces)).toEqual(['- After 40 m, turn left at the Café']);
  });

  test('one landmark does not mark two turns running', () => {
    expect(cues([trail('0,0 40,0 40,6 50,6')], [landmark('Café', 42, 3)])).toEqual([
      '- After 40 m, turn left at the Café',
      '- After 6 m, turn right',
    ]);
  });

  test('stairs are named, except on the way to other stairs', () => {
    const flight = (x, y, to) => [[x, y], { kind: 'stairs' }, [x, y, 'f1', to]];
    const map = sketch([
      trail('0,0 40,0 40,15'),
      [
        [40, 15],
        [40, 45],
      ],
      flight(43, 0),
      flight(40, 45, 'C'),
    ]);
    expect(directions(map)[1]).toBe('- After 40 m, turn left at the stairs');
    expect(directions(map, { to: 'C' })[1]).toBe('- After 40 m, turn left and continue for 45 m');
  });
});

describe('setting off', () => {
  const OUT_OF_A_DOOR = trail('0,-2 0,0 30,0');

  test('the walker heads towards what lies along the way', () => {
    const spaces = [landmark('Gym', -4, 2), landmark('Café', 12, 2)];
    expect(directions(sketch([OUT_OF_A_DOOR], { spaces }))).toEqual([
      'Walk 32 m to B',
      '- Head towards the Café',
    ]);
  });

  test('a namesake matters only if it lies another way', () => {
    const withSecond = (x) =>
      cues([OUT_OF_A_DOOR], [landmark('Shop', 9, 2), landmark('Shop', x, 2)]);
    expect(withSecond(15)).toEqual(['- Head towards the Shop']);
    expect(withSecond(-9)).toEqual([]);
  });
});

test('a long stretch is confirmed by a landmark, and the next cue counts from there', () => {
  expect(cues([trail('0,0 100,0 100,15')], [landmark('Café', 60, -3)])).toEqual([
    '- After 60 m, pass the Café on your right',
    '- After 40 m, turn left',
  ]);
});

test('the lift that was just left is no landmark, whatever it is called', () => {
  const map = sketch([[[0, 0, 'f1', 'A'], { kind: 'lift' }, [0, 0], [6, 0], [6, 9, 'f0', 'B']]], {
    spaces: [landmark('Lift 8', 0, 0, { id: 'car' })],
    shapes: { f0: [rectangle('lift', -1, -1, 2, 2, 'car')] },
  });
  expect(directions(map).at(-1)).toBe('- After 5 m, turn left');
});
