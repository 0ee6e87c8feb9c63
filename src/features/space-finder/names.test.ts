import fc from 'fast-check';

import { namesFound, rowsFound, venueOf } from '../../../tests/support/finding';

describe('names', () => {
  test.each([
    [
      "Dean's Office",
      ["dean's", 'dean’s', 'deans', 'office dean', 'DEAN', 'dea off', 'deansoffice'],
    ],
    ['Café du Cœur', ['cafe du coeur', 'CAFÉ', 'cafe\u0301 cœur']],
    ['Großer Hörsaal', ['grosser horsaal', 'hoersaal', 'saal']],
    ['Ｌｉｂｒａｒｙ', ['library', 'libraries', 'how do i get to the library']],
    ['Lockers', ['locker', 'i need a locker']],
    ['Post Box', ['boxes', 'postbox']],
    ['Makerspace', ['maker space']],
    ['Hauptbibliothek', ['bibliothek', 'biblio', 'bibliotek', 'bilbiothek', 'bibliotheek']],
    ["Salle d'attente", ['attente', 'atten', 'salle att']],
    ['女子トイレ', ['トイレ', 'ﾄｲﾚ', 'といれ', '女', 'トイレ 女子']],
    ['Bエレベータ', ['ｴﾚﾍﾞｰﾀ', 'エレベーター']],
    ['여자화장실', ['화장실']],
    ['Приёмная комиссия', ['приемная', 'КОМИССИЯ']],
    ['Studio One', ['studio 1']],
  ])('%s is first however it is typed', (name, queries) => {
    const map = venueOf(['Deanery', 'Office', 'Admissions Office', name, 'Studio Two']);
    for (const query of queries) expect([query, namesFound(map, query)[0]]).toEqual([query, name]);
  });

  test.each([
    ['女子トイレ', ['女子トイレ']],
    ['女トイレ', ['女子トイレ']],
    ['来客用トイレ', ['トイレ（来客用）']],
    ['東口改札', ['東口改札']],
    ['南口改札', []],
    ['女洗手间', ['女洗手间']],
    ['みどり窓口', ['みどりの窓口']],
  ])('%s lists only %j: ideographs are words, not letters', (query, names) => {
    const all =
      '女子トイレ 男子トイレ トイレ（来客用） 東口改札 西口改札 女洗手间 男洗手间 みどりの窓口';
    expect(namesFound(venueOf(all.split(' ')), query)).toEqual(names);
  });

  test.each(["dean's", 'deans'])('%s puts the name with that ending first', (query) => {
    const map = venueOf(['Dean Hall', "Dean's Office"]);
    expect(namesFound(map, query)).toEqual(["Dean's Office", 'Dean Hall']);
  });

  test('an alias beats the start of a name', () => {
    const map = venueOf(['Sackler Room', { name: 'Student Advice Centre', aliases: ['SAC'] }]);
    expect(namesFound(map, 'sac')).toEqual(['Student Advice Centre', 'Sackler Room']);
  });

  test.each([
    ['annex 2', ['Annex II']],
    ['annex ii', ['Annex II', 'Annex III']],
    ['annex 1', ['Annex I']],
    ['annex iv', ['Annex 4']],
    ['annex viii', []],
  ])('%s treats Roman numerals as numbers', (query, names) => {
    const map = venueOf(['Annex III', 'Annex II', 'Annex I', 'Annex 4', 'Annex VII']);
    expect(namesFound(map, query)).toEqual(names);
  });

  test('a renamed space is found by its new name alone', () => {
    const before = venueOf(['Maple Room', 'Oak Room']);
    expect(namesFound(before, 'maple')).toEqual(['Maple Room']);
    const after = {
      ...before,
      spaces: [{ ...before.spaces[0], name: 'Cedar Room' }, before.spaces[1]],
    };
    expect(namesFound(after, 'cedar room')).toEqual(['Cedar Room']);
    expect(namesFound(after, 'maple room')).toEqual([]);
  });

  test.each([
    '__proto__',
    'constructor',
    '{{x}}',
    '$t(x)',
    'a/b?c',
    '(.*)+x[',
    'The',
    'Room',
    'No',
  ])('%s is only text', (name) => {
    expect(namesFound(venueOf(['Gym', name]), name)).toEqual([name]);
  });

  test('any name finds itself, and a row always spells the name as written', () => {
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(text, text, (rest, query) => {
        const name = `Zed ${rest}`;
        const map = venueOf([name]);
        expect(namesFound(map, name)).toEqual([name]);
        for (const row of [...rowsFound(map, name), ...rowsFound(map, query)]) {
          expect(row.name.map((run) => run.text).join('')).toBe(name);
        }
      }),
      { seed: 7, numRuns: 400 },
    );
  });

  test('a space stays listed through every keystroke of its name', () => {
    const names = [
      'Annex XIV',
      'Room B.004',
      'Lab 1.04',
      'Office of the Dean',
      'Level 2 Lounge',
      'Glass Studies',
      'Step-free Entrance',
      'Building B Store',
    ];
    const map = venueOf(names);
    for (const name of names) {
      for (let length = 1; length <= name.length; length++) {
        const typed = name.slice(0, length);
        expect([typed, namesFound(map, typed)]).toEqual([typed, expect.arrayContaining([name])]);
      }
    }
  });
});

describe('slips', () => {
  const slipsOf = (word) =>
    [...word].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      return [
        before + after,
        `${before}k${after}`,
        before + letter + letter + after,
        before + after.slice(0, 1) + letter + after.slice(1),
      ];
    });
  const map = venueOf(['Law Library', 'Library', 'Pool', 'Lockers', 'Observatory', 'Gym']);

  test.each(['Library', 'Pool', 'Lockers', 'Observatory'])(
    'every single slip in %s is forgiven',
    (name) => {
      for (const query of slipsOf(name))
        expect([query, namesFound(map, query)[0]]).toEqual([query, name]);
    },
  );

  test.each([
    ['obsrevatroy', ['Observatory']],
    ['obsrvatry', ['Observatory']],
    ['obsre', ['Observatory']],
    ['obsrvtry', []],
    ['lbirayr', []],
    ['gum', []],
  ])('%s finds %j: two slips need a long word, and one needs four letters', (query, names) => {
    expect(namesFound(map, query)).toEqual(names);
  });
});
