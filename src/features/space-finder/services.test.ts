import { idsFound, namesFound, venueOf } from '../../../tests/support/finding';

describe('everyday words', () => {
  const map = venueOf([
    { name: 'Mensa Nord', categoryId: 'food' },
    { name: 'WC West', categoryId: 'restrooms' },
    { name: 'WC East', categoryId: 'restrooms', accessible: true, floorId: 'f1' },
    { name: 'Porters', categoryId: 'reception' },
    { name: 'Oak', categoryId: 'meeting_rooms' },
    { name: 'Terrace', categoryId: 'common_areas' },
    { name: 'Campus Shop', categoryId: 'practical_services' },
    { name: 'Gatehouse', categoryId: 'security' },
    { name: 'Observatory', categoryId: 'custom' },
    { name: 'North Door', isEntrance: true },
  ]);

  test.each([
    [
      ['canteen', 'cafeteria', 'food', 'coffee', 'cofee', 'coffee shop', 'where can i eat'],
      ['Mensa Nord'],
    ],
    [
      ['food court', 'somewhere to eat', "where's the cafe", 'take me to the canteen'],
      ['Mensa Nord'],
    ],
    [
      ['toilet', 'bath room', 'loo', 'toil', 'tiolets', 'w.c.', 'nearest bathroom', 'gents'],
      ['WC East', 'WC West'],
    ],
    [['front desk', 'information'], ['Porters']],
    [['conference room', 'meeting rooms'], ['Oak']],
    [['lounge', 'common area'], ['Terrace']],
    [['practical services', 'store'], ['Campus Shop']],
    [['first aid', 'lost and found'], ['Gatehouse']],
    [['custom', 'observatory'], ['Observatory']],
    [['exit', 'way out'], ['North Door']],
  ])('%j list %j', (queries, names) => {
    for (const query of queries) expect([query, namesFound(map, query)]).toEqual([query, names]);
  });

  test.each([
    'accessible toilet',
    'disabled loo',
    'wc wheelchair',
    'acessible toilet',
    'step-free toilet',
    'toilet with wheelchair access',
  ])('%s puts the accessible one first', (query) => {
    expect(namesFound(map, query, { shownFloorId: 'f0' })[0]).toBe('WC East');
  });

  test.each([
    ['ladies', 'Restroom female'],
    ["women's toilet", 'Restroom female'],
    ["men's room", 'Restroom male'],
    ['male toilet', 'Restroom male'],
  ])('%s puts %s first', (query, name) => {
    const restrooms = ['Restroom female', 'Restroom male'].map((name) => ({
      name,
      categoryId: 'restrooms',
    }));
    expect(namesFound(venueOf(restrooms), query)[0]).toBe(name);
  });

  test.each(['w.c.', 'rest room'])('%s is read as one word before it is read as two', (query) => {
    const spaces = ['Writing Centre', 'Restaurant', { name: 'Toilets', categoryId: 'restrooms' }];
    expect(namesFound(venueOf(spaces), query)[0]).toBe('Toilets');
  });

  test.each([
    ...['east', 'pool', 'menu', 'rent', 'wine', 'sev', 'seat'].map((query) => [query, []]),
    ['roof', ['Roof Terrace']],
    ['oak roof', ['Oak Room']],
    ['theatre b', ['Theatre B']],
    ['cfae', ['Deli']],
  ])('%s lists only %j, with no guess built on a guess', (query, names) => {
    const spaces = [
      { name: 'Deli', code: '007', categoryId: 'food' },
      { name: 'WC', code: '009', categoryId: 'restrooms' },
      { name: 'Gatehouse', categoryId: 'security' },
      ...['Roof Terrace', 'Oak Room', 'Theatre A', 'Theatre B'],
    ];
    const buildings = [{ id: 'b', name: 'Station Building' }];
    expect(namesFound(venueOf(spaces, { buildings }), query)).toEqual(names);
  });

  test('a chip lists its category, and combines with text', () => {
    expect(namesFound(map, '', { categoryId: 'restrooms' })).toEqual(['WC East', 'WC West']);
    expect(namesFound(map, 'west', { categoryId: 'restrooms' })).toEqual(['WC West']);
    expect(namesFound(map, 'west', { categoryId: 'food' })).toEqual([]);
    expect(namesFound(map, '', { categoryId: 'gone' })).toEqual([]);
    expect(namesFound(map, ' ')).toEqual([]);
  });
});

describe('a floor or building in the query', () => {
  const floors = [
    { id: 'm-1', buildingId: 'main', level: -1 },
    { id: 'm0', buildingId: 'main', level: 0 },
    { id: 'm1', buildingId: 'main', level: 1 },
    { id: 'm2', buildingId: 'main', level: 2 },
    { id: 's-1', buildingId: 'science', level: -1, label: 'B1' },
    { id: 's1', buildingId: 'science', level: 1, label: '2F' },
    { id: 't3', buildingId: 'two', level: 3 },
  ];
  const map = venueOf(
    [
      ...floors.map(({ id }) => ({ id, floorId: id, name: 'Restrooms', categoryId: 'restrooms' })),
      { id: 'main 204', floorId: 'm2', name: 'Science Lab', code: '204' },
      { id: 'science 204', floorId: 's1', name: 'Lab', code: '204' },
      { id: 'door', floorId: 't3', name: 'West Door', isEntrance: true },
    ],
    {
      floors,
      buildings: [
        { id: 'main', name: 'Main Building' },
        { id: 'science', name: 'Science Building' },
        { id: 'two', name: 'Building №2' },
      ],
    },
  );

  test.each([
    [['204 science', 'science building 204', '204 in the scince building'], 'science 204'],
    [['204 main', '204 m', 'science lab'], 'main 204'],
    [['building 2'], 'door'],
  ])('%j put %s first', (queries, id) => {
    for (const query of queries) expect([query, idsFound(map, query)[0]]).toEqual([query, id]);
  });

  test.each([
    [
      [
        'toilet level 2',
        'toilet 2f',
        'l2 toilet',
        'toilets on the 2nd floor',
        'second floor wc',
        'toilet levle 2',
      ],
      ['m2', 's1'],
    ],
    [['toilet level 2 main', 'main building toilet floor 2'], ['m2']],
    [['toilet level 1'], ['m1']],
    [
      ['toilet level -1', 'basement toilet'],
      ['m-1', 's-1'],
    ],
    [
      ['toilet level 2f', 'toilet 2'],
      ['m2', 's1'],
    ],
    [['toilet b1', 'b1'], ['s-1']],
    [['ground floor toilet', 'toilet ground'], ['m0']],
    [['toilet building 2'], ['t3']],
    [['toilet level 9', '204 level 1', '204 building 2'], []],
  ])('%j list only %j', (queries, ids) => {
    for (const query of queries) expect([query, idsFound(map, query)]).toEqual([query, ids]);
  });

  test.each([
    ['B2', -2, ['basement 2', 'level -2']],
    ['Étage 4', 4, ['level 4', '4 etage', '4th floor', 'level four']],
    ['3階', 2, ['3階', '3f', 'level 3']],
    ['Mezzanine', 0.5, ['mezz', 'mezanine']],
    ['Ground Floor', 0, ['grou', 'grond floor']],
  ])('a floor labelled %s goes by its other names', (label, level, places) => {
    const others = [{ level: 1 }, { level: -1, label: 'B1' }, { level: -4, label: 'P4' }];
    const tower = [{ label, level }, ...others];
    const restrooms = tower.map((floor) => ({ name: 'WC', floorId: `f${floor.level}` }));
    const venue = venueOf(restrooms, { floors: tower });
    for (const query of places.flatMap((place) => [`wc ${place}`, `${place} wc`])) {
      expect([query, idsFound(venue, query)]).toEqual([query, ['s0']]);
    }
  });

  test('a number in words is a floor only beside a word for one', () => {
    const cafes = venueOf([
      { name: 'Cafe 2', categoryId: 'food' },
      { name: 'Cafe 7', categoryId: 'food', floorId: 'f2' },
    ]);
    expect(namesFound(cafes, 'cafe two')).toEqual(['Cafe 2']);
    expect(namesFound(cafes, 'cafe level two')).toEqual(['Cafe 7']);
  });

  test.each([
    'toilet level 2',
    'toilet 2nd floor',
    'toilet on the second floor',
    'toilet science building',
  ])('the list never empties while "%s" is typed', (query) => {
    for (let length = 2; length <= query.length; length++) {
      const typed = query.slice(0, length);
      expect([typed, idsFound(map, typed)]).not.toEqual([typed, []]);
    }
  });
});
