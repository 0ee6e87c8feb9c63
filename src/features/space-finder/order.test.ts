import { idsFound, namesFound, rowsFound, venueOf } from '../../../tests/support/finding';
import { at } from '../../../tests/support/makeVenue';

describe('the order of results', () => {
  test('exact beats prefix beats synonym beats typo', () => {
    const map = venueOf([
      'Cave',
      { name: 'Mensa', categoryId: 'food' },
      'Coffee',
      'Cafeteria',
      'Atrium Cafe',
      'Cafe',
    ]);
    expect(namesFound(map, 'cafe')).toEqual([
      'Cafe',
      'Atrium Cafe',
      'Cafeteria',
      'Coffee',
      'Mensa',
      'Cave',
    ]);
  });

  test.each([0, 500])('equal matches take natural order among %i other spaces', (others) => {
    const map = venueOf([
      'Room 10',
      'Room 2b',
      'Room 2',
      'Room 1.10',
      'Room IX',
      'Room 1.9',
      ...Array(others).fill('Office'),
    ]);
    expect(namesFound(map, 'room')).toEqual([
      'Room 1.9',
      'Room 1.10',
      'Room 2',
      'Room 2b',
      'Room IX',
      'Room 10',
    ]);
  });

  test('with no start, the shown floor comes first and then its building', () => {
    const floors = [
      { id: 'a0', buildingId: 'a', level: 0 },
      { id: 'b0', level: 0 },
      { id: 'b1', level: 1 },
    ];
    const map = venueOf(
      floors.map(({ id }) => ({ id, floorId: id, name: 'Lockers' })),
      { floors },
    );
    expect(idsFound(map, 'lockers', { shownFloorId: 'b1' })).toEqual(['b1', 'b0', 'a0']);
    expect(idsFound(map, 'lockers', { shownFloorId: 'a0' })).toEqual(['a0', 'b0', 'b1']);
  });

  test('with no start, namesakes on other floors come by the nearest level', () => {
    const floors = [-3, -1, 0, 2, 4].map((level) => ({ level }));
    const lockers = ['f-3', 'f-1', 'f2', 'f4'].map((id) => ({ id, floorId: id, name: 'Lockers' }));
    const found = idsFound(venueOf(lockers, { floors }), 'lockers', { shownFloorId: 'f0' });
    expect(found).toEqual(['f-1', 'f2', 'f-3', 'f4']);
  });

  test.each([
    ['toilet near library', ['close', 'far', 'below']],
    ['public wc next to the libr', ['close', 'far', 'below']],
    ['loo by', ['below', 'far', 'close']],
    ['restroom near me', ['below', 'far', 'close']],
    ['restroom near nowhere', ['below', 'far', 'close']],
  ])('%s is ordered around the place that it names, if any', (query, ids) => {
    const restroom = (id, floorId, x) => ({ id, floorId, name: 'WC', point: at(x) });
    const map = venueOf([
      restroom('below', 'f0', 50),
      restroom('far', 'f1', 0),
      restroom('close', 'f1', 40),
      { name: 'Library', floorId: 'f1', point: at(50) },
      { name: 'Media Studio', floorId: 'f1', point: at(45) },
    ]);
    expect(idsFound(map, query)).toEqual(ids);
  });

  describe('from a start', () => {
    const restrooms = [
      { id: 'cut off', name: 'Restrooms', metres: 1 },
      { id: 'upstairs', name: 'Restrooms East', metres: 15, kind: 'stairs', accessible: true },
      { id: 'near', name: 'Restrooms West', metres: 20 },
      { id: 'narrow', name: 'Restrooms', metres: 30, accessible: false },
      { id: 'far', name: 'Restrooms North', metres: 100, accessible: true },
    ];
    const map = venueOf(
      [
        { id: 'hall', name: 'Hall', isEntrance: true },
        ...restrooms.map((space) => ({ ...space, categoryId: 'restrooms' })),
      ],
      {
        graphNodes: [{ id: 'hall', metres: 0 }, ...restrooms].map(({ id, metres }) => ({
          id,
          spaceId: id,
          point: at(metres),
        })),
        graphEdges: restrooms
          .slice(1)
          .map(({ id, kind = 'walk' }) => ({ from: 'hall', to: id, kind })),
      },
    );
    const start = { kind: 'space', spaceId: 'hall' };

    test.each(['restrooms', 'toilet', 'rest'])(
      '%s is ordered by route cost and shows real metres',
      (query) => {
        expect(rowsFound(map, query, { start }).map((row) => [row.space.id, row.distance])).toEqual(
          [
            ['near', '20 m · 1 min'],
            ['upstairs', '15 m · 1 min'],
            ['narrow', '30 m · 1 min'],
            ['far', '100 m · 2 min'],
            ['cut off', 'No route'],
          ],
        );
      },
    );

    test('a new start gives a new order', () => {
      const [first] = rowsFound(map, 'toilet', { start: { kind: 'space', spaceId: 'far' } });
      expect([first.space.id, first.distance]).toEqual(['far', 'You are here']);
    });

    test.each([start, null])(
      'accessible mode puts accessible spaces with a step-free way first (start %j)',
      (from) => {
        const rows = rowsFound(map, 'restrooms', { start: from, accessible: true });
        expect(rows.slice(0, 2).map((row) => row.space.id)).toEqual(['far', 'near']);
        expect(Object.fromEntries(rows.map((row) => [row.space.id, row.accessText]))).toEqual({
          far: 'Accessible',
          near: 'Step-free way',
          upstairs: 'No step-free way',
          narrow: 'Not accessible',
          'cut off': 'No step-free way',
        });
      },
    );
  });
});
