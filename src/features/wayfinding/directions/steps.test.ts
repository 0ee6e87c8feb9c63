import { rectangle } from '../../../../tests/support/makeVenue';
import { directions, plan, sketch, spot, trail } from '../../../../tests/support/sketch';

const A = [0, 0, 'f0', 'A'];
const lift = { kind: 'lift' };
const stairs = { kind: 'stairs', lengthM: 8 };
const texts = (map, trip) => plan(map, trip).steps.map((step) => step.text);

describe('floor changes', () => {
  test('name the target floor by its label, and say up or down', () => {
    const floors = [{ level: 0 }, { level: 1, label: '2F' }];
    const map = sketch([[A, [5, 0], lift, [5, 0, 'f1'], [0, 0, 'f1', 'B']]], { floors });
    expect(plan(map).steps[1]).toMatchObject({
      text: 'Take lift to 2F',
      floorId: 'f1',
      floorChange: true,
      direction: 'up',
    });
    expect(plan(map, { from: 'B', to: 'A' }).steps[1].direction).toBe('down');
  });

  test('a lift that carries on has a step for each floor, and says where to get out', () => {
    const floors = [0, 1, 2, 3].map((level) => ({ level }));
    const shaft = [lift, [0, 0, 'f1'], lift, [0, 0, 'f2'], lift, [0, 0, 'f3']];
    expect(texts(sketch([[A, ...shaft, [5, 0, 'f3', 'B']]], { floors }))).toEqual([
      'Take lift to Level 1 and stay in for Level 3',
      'Take lift to Level 2 and stay in for Level 3',
      'Take lift to Level 3 and get out',
      'Walk 5 m to B',
    ]);
  });

  test('a change of lifts is not staying in', () => {
    expect(texts(sketch([[A, lift, [0, 0, 'f1'], [3, 0, 'f1'], lift, [3, 0, 'f2', 'B']]]))).toEqual(
      ['Take lift to Level 1', 'Walk 3 m to the lift', 'Take lift to Level 2. You arrive at B'],
    );
  });

  test.each([
    ['a landing', [[3, 0, 'f1']], 3],
    [
      'a walk round the stairwell',
      [
        [5, 0, 'f1'],
        [5, 5, 'f1'],
        [0, 5, 'f1'],
        [0, 1, 'f1'],
      ],
      19,
    ],
  ])('stairs carry on over %s', (_, landing, metres) => {
    const map = sketch([[A, stairs, [0, 0, 'f1'], ...landing, stairs, [0, 0, 'f2', 'B']]]);
    expect(directions(map)).toEqual([
      'Take stairs to Level 1 and carry on to Level 2',
      `Walk ${metres} m to the next flight`,
      'Take stairs to Level 2. You arrive at B',
    ]);
  });

  test.each([
    ['are far apart', [30, 0, 'f1'], [30, 0, 'f2', 'B']],
    ['go up and down again', [3, 0, 'f1'], [3, 0, 'f0', 'B']],
  ])('flights that %s do not carry on', (_, top, end) => {
    const map = sketch([[A, stairs, [0, 0, 'f1'], top, stairs, end]]);
    expect(texts(map)[0]).toBe('Take stairs to Level 1');
  });

  test('a sloping passage is a step of its own', () => {
    expect(texts(sketch([[A, [5, 0], [25, 0, 'f1'], [30, 0, 'f1', 'B']]]))).toEqual([
      'Walk 5 m to the passage to Level 1',
      'Follow the passage to Level 1',
      'Walk 5 m to B',
    ]);
  });
});

describe('messy graphs', () => {
  test('the way into a lift car is not a second ride', () => {
    const car = [lift, [5, 0], lift, [5, 0, 'f1'], lift];
    expect(texts(sketch([[A, [4, 0], ...car, [4, 0, 'f1'], [0, 0, 'f1', 'B']]]))).toEqual([
      'Walk 5 m to the lift',
      'Take lift to Level 1',
      'Walk 5 m to B',
    ]);
  });

  test('a walk of next to nothing makes no step, but its length is kept', () => {
    const { steps } = plan(sketch([[A, [0.2, 0], stairs, [0.2, 0, 'f1'], [0.3, 0, 'f1', 'B']]]));
    expect(steps).toMatchObject([{ kind: 'stairs', distanceM: 8.3 }]);
  });

  test.each([2, 0.4, 0])('%d m of stairs on one floor are announced', (lengthM) => {
    const map = sketch([[A, [5, 0], { kind: 'stairs', lengthM }, [6, 0], [11, 0, 'f0', 'B']]]);
    expect(plan(map).steps).toMatchObject([
      { text: 'Walk 5 m to the stairs', barrier: false },
      { text: 'Take the stairs, staying on Level 0', barrier: true, floorChange: false },
      { text: 'Walk 5 m to B', barrier: false },
    ]);
  });

  test('the doors of the first and last rooms make no steps, and one on the way does', () => {
    const door = { kind: 'door' };
    const map = sketch([
      [A, door, [1, 0], [5, 0], door, [6, 0], [10, 0], door, [11, 0, 'f0', 'B']],
    ]);
    expect(texts(map)).toEqual(['Walk 5 m to the door', 'Go through the door', 'Walk 5 m to B']);
  });
});

describe('between buildings', () => {
  const floors = [{ level: 0 }, { level: 0, id: 'x0', buildingId: 'x' }];
  const through = (way) => sketch([[A, [5, 0], way, [6, 0, 'x0'], [16, 0, 'x0', 'B']]], { floors });

  test('a door says which is left and which is entered', () => {
    expect(texts(through({ kind: 'door' }))).toEqual([
      'Walk 5 m to the door to Building X',
      'Leave Building B by the door and enter Building X',
      'Walk 10 m to B',
    ]);
  });

  test.each([{}, { kind: 'door', lengthM: 0 }])(
    'a walk ends where the floor id does: %j',
    (way) => {
      expect(plan(through(way)).steps).toMatchObject([
        { floorId: 'f0', distanceM: 5 },
        {
          floorId: 'x0',
          floorChange: false,
          text: expect.stringMatching(/^Leave Building B and enter Building X\. Walk/),
        },
      ]);
    },
  );

  test('a floor change has no up or down, since levels do not compare', () => {
    expect(plan(through({ ...stairs, crossFloor: true })).steps[1]).toMatchObject({
      text: 'Leave Building B and enter Building X. Take stairs to Level 0',
      direction: null,
    });
  });
});

describe('the destination', () => {
  test.each([
    [{ name: 'Oak Room', code: 'M-101' }, 'Oak Room (M-101)'],
    [{ name: 'Room 12', code: '12' }, 'Room 12'],
    [{ name: '<b>{{metres}} $t(directions.spot) $&' }, '<b>{{metres}} $t(directions.spot) $&'],
  ])('%j is named as on its door', (space, named) => {
    const map = sketch([trail('0,0 10,0')], { spaces: [{ id: 'B', ...space }] });
    expect(texts(map)).toEqual([`Head east. Walk 10 m to ${named}`]);
  });

  test('may be a spot', () => {
    const map = sketch([trail('0,0 10,0')]);
    expect(texts(map, { to: spot(5, 0) })).toEqual(['Walk 5 m to your destination']);
  });

  test('that the graph stops short of is placed from the end of the line', () => {
    const shapes = { f0: [rectangle('room', 8, 18, 5, 5, 'B')] };
    expect(directions(sketch([trail('0,0 10,0 10,2')], { shapes }))).toEqual([
      'Head east. Walk 12 m to B',
      '- B is about 16 m north of where the line ends',
    ]);
  });
});
