import fc from 'fast-check';

import { at, rectangle } from '../../../../tests/support/makeVenue';
import { directions, plan, sketch, trail } from '../../../../tests/support/sketch';

const A = [0, 0, 'f0', 'A'];
const cuesOf = (points, parts) => plan(sketch([trail(points)], parts)).steps[0].cues;
const turnsOf = (points, parts) =>
  cuesOf(points, parts)
    .filter(({ turn }) => turn !== 'straight')
    .map(({ text }) => text);

describe('turns', () => {
  test('20 m east and 15 m north is one step with one cue', () => {
    const { lat, lon } = at(20, 0);
    const point = { lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) };
    expect(plan(sketch([trail('0,0 20,0 20,15')])).steps).toMatchObject([
      {
        kind: 'walk',
        distanceM: 35,
        cues: [{ turn: 'left', text: 'After 20 m, turn left', point }],
      },
    ]);
  });

  test.each([
    ['30,10', 'slight_left', 'bear left'],
    ['30,-10', 'slight_right', 'bear right'],
    ['20,-10', 'right', 'turn right'],
    ['10,7', 'sharp_left', 'turn sharp left'],
    ['10,-7', 'sharp_right', 'turn sharp right'],
    ['20,1 5,1', 'back', 'turn back'],
  ])('going on to %s is %s', (rest, turn, words) => {
    expect(cuesOf(`0,0 20,0 ${rest}`)).toMatchObject([{ turn, text: `After 20 m, ${words}` }]);
  });

  test('a corridor of 30 nodes that wobble by 20 cm has none', () => {
    const points = Array.from({ length: 30 }, (_, x) => `${x},${x % 2 ? 0.2 : -0.2}`);
    expect(plan(sketch([trail(points.join(' '))])).steps).toMatchObject([{ cues: [] }]);
  });

  test.each([8, 15, 60])('a curve of radius %d m has none', (radius) => {
    const points = Array.from({ length: 19 }, (_, index) => {
      const angle = (index * Math.PI) / 18;
      return `${radius * Math.sin(angle)},${radius * Math.cos(angle)}`;
    });
    expect(cuesOf(points.join(' '))).toEqual([]);
  });

  test.each([
    ['door stubs', '0,-2 0,0 20,0 20,2', []],
    ['a sidestep', '0,0 20,0 20,1.3 35,1.3', []],
    ['a drift across a hall', '0,0 20,0 24,3 35,3', []],
    ['a cut corner', '0,0 20,0 22,2.1 22,15', ['After 20 m, turn left']],
    ['a dog-leg', '0,0 20,0 20,3 35,3', ['After 20 m, turn left, then right']],
    ['a hairpin', '0,0 20,0 20,-3 5,-3', ['After 20 m, turn right, then right again']],
    [
      'a zigzag',
      '0,0 20,0 20,3 22.5,3 22.5,15',
      ['After 20 m, turn left, then right', 'Then turn left'],
    ],
    ['two turns', '0,0 20,0 20,9 35,9', ['After 20 m, turn left', 'After 9 m, turn right']],
    ['a long last stretch', '0,0 20,0 20,60', ['After 20 m, turn left and continue for 60 m']],
  ])('%s', (_, points, expected) => {
    expect(turnsOf(points)).toEqual(expected);
  });

  test('a dog-leg is told only where something is in the way', () => {
    const hall = rectangle('outline', -5, -10, 50, 20);
    const turns = (f0) => turnsOf('0,0 20,0 20,3 35,3', { shapes: { f0 } });
    expect(turns([hall])).toHaveLength(0);
    expect(turns([hall, rectangle('room', 10, 0.8, 9, 5)])).toHaveLength(1);
  });

  test('every corner of a surveyed corridor is told on the right side, whichever way it faces', () => {
    const stretch = fc.record({ metres: fc.integer({ min: 8, max: 30 }), left: fc.boolean() });
    const stretches = fc.array(stretch, { minLength: 2, maxLength: 6 });
    fc.assert(
      fc.property(stretches, fc.nat(359), (walk, degrees) => {
        let [x, y, angle] = [0, 0, (degrees * Math.PI) / 180];
        const points = ['0,0'];
        for (const { metres, left } of walk) {
          for (let metre = 0; metre < metres; metre++) {
            x += Math.cos(angle);
            y += Math.sin(angle);
            const wobble = (rate) => 0.12 * Math.sin(points.length * rate);
            points.push(`${x + wobble(2.3)},${y + wobble(1.7)}`);
          }
          angle += left ? Math.PI / 2 : -Math.PI / 2;
        }
        expect(cuesOf(points.join(' ')).map(({ turn }) => turn)).toEqual(
          walk.slice(0, -1).map(({ left }) => (left ? 'left' : 'right')),
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe.each([
  ['left', 1],
  ['right', -1],
])('a gentle way off to the %s', (side, sign) => {
  const rounded = (radius) => [
    ...[1, 2, 3, 4, 5, 6].map((sixth) => {
      const angle = (sixth * Math.PI) / 12;
      return [20 + radius * Math.sin(angle), radius - radius * Math.cos(angle)];
    }),
    [20 + radius, 24],
  ];
  /** The walk goes 20 m east and then through `points`. Another way may leave it at 20 m. */
  function turns(points, other, fields = {}) {
    const mirrored = ([x, y]) => [x, sign * y];
    const walk = trail(`0,0 20,0 ${points.map(mirrored).join(' ')}`);
    const map = sketch(other ? [walk, [[20, 0], fields, mirrored(other)]] : [walk]);
    return plan(map).steps[0].cues.map(({ turn }) => turn);
  }

  test.each([0, -11])('is told at a fork whose other way is as straight (%d m aside)', (y) => {
    expect(turns([[50, 11]], [50, y])).toEqual([`slight_${side}`]);
  });

  test('is not told where the other way is a side door, is closed or does not exist', () => {
    expect(turns([[50, 11]], [20, -6])).toEqual([]);
    expect(turns([[50, 11]], [50, 0], { closed: true })).toEqual([]);
    expect(turns([[50, 11]])).toEqual([]);
  });

  test.each([2, 3, 4, 5])('is a full turn round a corner of radius %d m', (radius) => {
    expect(turns(rounded(radius))).toEqual([side]);
  });

  test.each([4, 8, 12])('is a full turn on a curve of radius %d m off a corridor', (radius) => {
    expect(turns(rounded(radius), [50, 0])).toEqual([side]);
  });
});

describe('the heading', () => {
  test.each([
    [[0, 5], ['Walk 5 m to B']],
    [[15, 10], ['Head east. Walk 15 m to B']],
  ])('is unknown out of a lift, so there is no left or right on the way to %j', (end, expected) => {
    const map = sketch([[A, [0, 10], { kind: 'lift' }, [0, 10, 'f1'], [...end, 'f1', 'B']]]);
    expect(directions(map)).toEqual([
      'Head north. Walk 10 m to the lift',
      'Take lift to Level 1',
      ...expected,
    ]);
  });

  test('is given by the lift when the way leads straight out of it', () => {
    const map = sketch([[A, { kind: 'lift' }, [0, 0, 'f1'], [11, 0, 'f1'], [11, 9, 'f1', 'B']]], {
      shapes: { f1: [rectangle('lift', -1, -1, 2, 2)] },
    });
    expect(directions(map).slice(2)).toEqual([
      '- Go straight ahead, with the lift behind you',
      '- After 10 m, turn left',
    ]);
  });

  test('is known after a straight flight, but not after one that doubles back', () => {
    const after = (lengthM) =>
      directions(sketch([[A, { kind: 'stairs', lengthM }, [0, 6, 'f1'], [15, 6, 'f1', 'B']]]));
    expect(after(7).slice(1)).toEqual(['Walk 15 m to B', '- As you leave the stairs, turn right']);
    expect(after(16).slice(1)).toEqual(['Head east. Walk 15 m to B']);
  });

  test('is kept through a door that has no extent on the plan', () => {
    const door = { kind: 'door', lengthM: 1 };
    const map = sketch([[A, [10, 0], door, [10.01, 0], [10, 12, 'f0', 'B']]]);
    expect(directions(map).at(-1)).toBe('- Just through the door, turn left');
  });

  test('is taken at the door of a stairwell, inside which no turn is told', () => {
    const well = [
      [20, 0],
      [20, 2.2],
      [19, 2.5],
      [19, 8],
      [21, 8],
      [21, 4],
    ];
    const map = sketch([[A, ...well, { kind: 'stairs' }, [21, 4, 'f1', 'B']]], {
      shapes: { f0: [rectangle('stairs', 18, 2, 4, 7)] },
    });
    expect(directions(map).slice(1, -1)).toEqual(['- After 20 m, find the stairs on your left']);
    expect(directions(map, { from: 'B', to: 'A' }).slice(2)).toEqual([
      '- As you leave the stairs, turn right and continue for 20 m',
    ]);
  });
});

describe('the side of the destination', () => {
  const room = (x, y) => ({ shapes: { f0: [rectangle('room', x, y, 6, 6, 'B')] } });
  test.each([
    ['a stub to the north', '20,2', {}, ', on your left'],
    ['a stub to the south', '20,-2', {}, ', on your right'],
    ['a node in the middle of the room', '20,5', room(17, 2), ', on your left'],
    ['a stub that slants to the door', '22,-2', room(19, -8), ', on your right'],
    ['a node out in the corridor', '21,0', room(17, -8), ', on your right'],
    [
      'a point beside its node',
      '21,0',
      { spaces: [{ id: 'B', point: at(21, 4) }] },
      ', on your left',
    ],
    ['a door in the end wall', '22,0', room(22, -1), ', straight ahead at the end'],
    ['nothing to go by', '22,0', {}, ''],
  ])('with %s', (_, end, parts, side) => {
    const [step] = plan(sketch([trail(`0,0 20,0 ${end}`)], parts)).steps;
    expect(step.text.split(' to B')[1]).toBe(side);
    expect(step.cues).toEqual([]);
  });

  test('is measured from the last turn', () => {
    expect(directions(sketch([trail('0,0 20,0 20,12 22,12')]))).toEqual([
      'Head east. Walk 34 m to B, on your right',
      '- After 20 m, turn left',
      '- After 12 m, find B on your right',
    ]);
  });

  test('comes with a heading however short the walk', () => {
    expect(directions(sketch([trail('0,-2 0,0 4,0 4,2')]))).toEqual([
      'Head east. Walk 8 m to B, on your left',
    ]);
  });
});
