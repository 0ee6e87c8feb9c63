import { namesFound, venueOf } from '../../../tests/support/finding';

describe('words that no space holds', () => {
  const map = venueOf(
    [
      { name: 'Finance', code: 'ADM-213' },
      { name: 'Exams Office', code: 'ENG-009' },
      { name: 'Reception', categoryId: 'reception' },
      { name: 'Fossil Store', floorId: 'f2' },
      'Cloakroom',
    ],
    {
      floors: [{ level: 0 }, { level: 2, label: '2F', buildingId: 'science' }],
      buildings: ['b', 'science'].map((id) => ({ id, name: id })),
    },
  );

  test.each([
    [['finance office', 'finance off', 'finance department', 'the finance desk'], 'Finance'],
    [['office 213', 'classroom 213', 'raum 213', 'ауд 213', 'salle adm213'], 'Finance'],
    [['coat check'], 'Cloakroom'],
    [['check in', 'info', 'info point'], 'Reception'],
    [['store 2f'], 'Fossil Store'],
  ])('%j list only %s', (queries, name) => {
    for (const query of queries) expect([query, namesFound(map, query)]).toEqual([query, [name]]);
  });

  test("the location's usual word for a room is spare, but the letters of its codes are not", () => {
    const rooms = Array.from({ length: 20 }, (_, at) => ({
      name: `Кабинет ${100 + at}`,
      code: `CHEM-${100 + at}`,
    }));
    const campus = venueOf([...rooms, { name: 'Лекторий 237', code: 'PHYS-237' }]);
    expect(namesFound(campus, 'кабинет 237')).toEqual(['Лекторий 237']);
    expect(namesFound(campus, 'chem 237')).toEqual([]);
  });

  test.each([
    ['raum 214', 'a number'],
    ['eng 213', 'the letters of a code'],
    ['213 sci', 'a building'],
    ['finance office 2f', 'a floor'],
    ['smith office', 'a name'],
    ['hall 9', 'what a short number counts'],
  ])('%s finds nothing, as %s is never given up', (query) => {
    expect(namesFound(map, query)).toEqual([]);
  });
});
