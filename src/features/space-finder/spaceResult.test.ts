import { rowsFound, venueOf } from '../../../tests/support/finding';

const marked = (runs) =>
  runs && runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

describe('a result row', () => {
  test.each([
    ['cafe du coeur', '[Café du Cœur]'],
    ['coeu', 'Café du [Cœu]r'],
    ['du', 'Cœur Cafe\u0301 [du] Parc'],
    ['cafe', '[Cafe\u0301] du Parc'],
    ['deans', "[Dean's] Office"],
    ['off dea', "[Dea]n's [Off]ice"],
    ['libary', '📚 Law [Library]'],
    ['bibliothek', 'Haupt[bibliothek]'],
    ['トイレ', '女子[トイレ]'],
    ['annex 2', '[Annex II]'],
    ['10', 'Lab [1.0]4'],
    ['helpdesk', 'IT [Help Desk]'],
    ['rest room', '[Restroom]'],
  ])('%s highlights %s', (query, expected) => {
    const [row] = rowsFound(venueOf([expected.replace(/[[\]]/g, '')]), query);
    expect(marked(row.name)).toBe(expected);
  });

  test('the code is shown unless the name holds it', () => {
    const map = venueOf([
      { name: 'Lab', code: 'K-214' },
      { name: 'Room K 214', code: 'K-214' },
    ]);
    expect(rowsFound(map, 'k214').map((row) => marked(row.code))).toEqual(['[K-214]', null]);
  });

  test('an alias is shown only when it explains the match', () => {
    const map = venueOf([{ name: 'Advice Centre', aliases: ['Advice Desk', 'SAC'] }]);
    expect(marked(rowsFound(map, 'sac')[0].alias)).toBe('[SAC]');
    expect(rowsFound(map, 'advice')[0].alias).toBeNull();
  });

  test('an alias that tells twins apart is always shown', () => {
    const map = venueOf([
      { name: 'Restrooms', aliases: ['WC', 'Women'] },
      { name: 'Restrooms', aliases: ['WC', 'Men'] },
    ]);
    expect(rowsFound(map, 'restrooms').map((row) => marked(row.alias))).toEqual(['Women', 'Men']);
  });

  test('the same room in two buildings gives two rows, each naming its building', () => {
    const floors = ['a', 'b'].map((id) => ({ id, buildingId: id, level: 1 }));
    const map = venueOf(
      floors.map(({ id }) => ({ name: 'Room 12', floorId: id })),
      { floors },
    );
    expect(rowsFound(map, 'room 12').map((row) => row.inWords)).toEqual([
      'Room 12, Level 1, Building A',
      'Room 12, Level 1, Building B',
    ]);
  });

  test('with one building, the landmark has a line to itself', () => {
    const map = venueOf([{ name: 'Deli', categoryId: 'food', landmark: 'By the clock' }]);
    expect(rowsFound(map, 'deli')).toMatchObject([
      { place: 'Level 0 · Food', detail: 'By the clock' },
    ]);
  });

  test('the floor goes by its label, and a lone building is not named', () => {
    const map = venueOf(['Gym'], { floors: [{ level: 1, label: '2F' }] });
    expect(rowsFound(map, 'gym')[0].inWords).toBe('Gym, 2F');
  });
});
