import fc from 'fast-check';

import { idsFound, namesFound, venueOf } from '../../../tests/support/finding';

const coded = (...codes) => venueOf(codes.map((code) => ({ id: code, name: 'Office', code })));

describe('door codes', () => {
  test.each([
    'k214',
    'K 214',
    'k.214',
    '214',
    'Ｋ－２１４',
    'room k214',
    'rm214',
    '214 k',
    'k 2 14',
    'k0214',
    '#214',
    '٢١٤',
  ])('%s puts K-214 first', (query) => {
    expect(idsFound(coded('K-2140', 'K-215', 'K-214'), query)[0]).toBe('K-214');
  });

  test.each(['k216', 'k241', 'k14', 'j214', 'office 216', 'room 216'])(
    '%s is not corrected to another door',
    (query) => {
      expect(idsFound(coded('K-214', 'K-215'), query)).toEqual([]);
    },
  );

  test.each(['b4', 'b 004', 'b04', 'B.00', '4'])('%s finds B.004', (query) => {
    expect(idsFound(coded('B.004', 'B.104'), query)).toEqual(['B.004']);
  });

  test.each([
    ['a1.04', 'A1.04'],
    ['a104', 'A1.04'],
    ['a 1 04', 'A1.04'],
    ['A1-4', 'A1.04'],
    ['a14', 'A14'],
    ['a401', 'A4.01'],
    ['3214', '3 214'],
    ['3-214', '3 214'],
    ['214', '3 214'],
  ])('%s puts %s first among codes with groups of digits', (query, code) => {
    expect(idsFound(coded('A1.04', 'A4.01', 'A14', '3 214'), query)[0]).toBe(code);
  });

  test.each([
    ['k216', []],
    ['K 216', []],
    ['101a', ['Store']],
    ['g12', ['Gate 12']],
    ['216 k', ['Kitchen']],
  ])('%s lists %j: a letter that doors use does not start a name', (query, names) => {
    const doors = { 'K-214': 'Office', 'J-216': 'Kitchen', 101: 'Auditorium', '101a': 'Store' };
    const spaces = Object.entries(doors).map(([code, name]) => ({ name, code }));
    expect(namesFound(venueOf([...spaces, 'Gate 12']), query)).toEqual(names);
  });

  test('groups of digits keep their order', () => {
    expect(idsFound(coded('1.02'), '2.01')).toEqual([]);
  });

  test('look-alike letters match in either direction', () => {
    const map = coded('101', '101\u0430', '\u041a\u0412-7', '202c');
    expect(idsFound(map, '101a')).toEqual(['101\u0430']);
    expect(idsFound(map, 'kb7')).toEqual(['\u041a\u0412-7']);
    expect(idsFound(map, '202\u0441')).toEqual(['202c']);
  });

  test('the letter of a code is not a Roman numeral', () => {
    const map = coded('V-12', '12x');
    expect(idsFound(map, '5')).toEqual([]);
    expect(idsFound(map, '10')).toEqual([]);
    expect(idsFound(map, 'room v12')).toEqual(['V-12']);
  });

  test.each(['evk4', 'ev k 4', 'e v k4'])(
    '%s finds letters that are spaced differently',
    (query) => {
      expect(idsFound(coded('EV_K-4', 'EV_K-9'), query)).toEqual(['EV_K-4']);
    },
  );

  test.each(['K5-1', 'K-5-1', 'K 5.1'])(
    'of codes that differ only in spacing, %s finds its own',
    (code) => {
      expect(idsFound(coded('K5-1', 'K-5-1', 'K 5.1'), code.toLowerCase())[0]).toBe(code);
    },
  );

  test('any spacing, punctuation and padding of any code puts it first', () => {
    const code = fc.tuple(
      fc.constantFrom('', 'A', 'B', 'F', 'L', 'V', 'AT', 'LT'),
      fc.integer({ min: 1, max: 130 }),
      fc.constantFrom('', '', 'a', 'b', 'f'),
    );
    const gap = fc.constantFrom('', ' ', '-', '.', ' / ');
    const zeros = fc.constantFrom('', '0', '00');
    const written = ([wing, number, suffix], between, padding) =>
      `${wing}${wing && between}${padding}${number}${suffix}`;
    fc.assert(
      fc.property(
        fc.uniqueArray(code, { minLength: 20, maxLength: 60, selector: String }),
        gap,
        zeros,
        gap,
        zeros,
        fc.constantFrom('', 'room '),
        (codes, ownGap, ownZeros, typedGap, typedZeros, room) => {
          const map = coded(...codes.map((parts) => written(parts, ownGap, ownZeros)));
          for (const parts of codes) {
            const query = room + written(parts, typedGap, typedZeros).toLowerCase();
            expect([query, idsFound(map, query)[0]]).toEqual([
              query,
              written(parts, ownGap, ownZeros),
            ]);
          }
        },
      ),
      { seed: 214, numRuns: 150 },
    );
  });
});
