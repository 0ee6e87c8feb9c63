import * as fc from 'fast-check';

import {
  generateAccessCode,
  hashAccessCode,
  normaliseAccessCode,
} from '../../supabase/functions/_shared/accessCode';

test('a code has 80 bits: 16 places, each with 32 characters that stay apart when typed', () => {
  const codes = Array.from({ length: 2000 }, generateAccessCode);
  expect(codes[0]).toMatch(/^\w{4}(-\w{4}){3}$/);
  const typed = codes.map(normaliseAccessCode);
  expect(new Set(typed).size).toBe(codes.length);
  for (let place = 0; place < 16; place++) {
    expect(new Set(typed.map((code) => code[place])).size).toBe(32);
  }
});

test('however a code is typed or pasted, it has the same hash', () => {
  const code = '7K2M901XA4TBHH3D';
  const lookAlikes = { 0: 'oO', 1: 'iIlL' };
  const gap = fc.constantFrom('', ' ', '-', '–', '\n', '\u00a0', '\u200b', '\u3000');
  const spellings = [...code].flatMap((character) => {
    const fullWidth = String.fromCharCode(character.charCodeAt(0) + 0xfee0);
    const forms = character + character.toLowerCase() + fullWidth + (lookAlikes[character] ?? '');
    return [fc.constantFrom(...forms), gap];
  });
  fc.assert(
    fc.property(fc.tuple(gap, ...spellings), (typed) => {
      expect(hashAccessCode('labs', typed.join(''))).toBe(hashAccessCode('labs', code));
    }),
    { seed: 1 },
  );
});

test('the stored form is SHA-256 of the location and the code', () => {
  expect(hashAccessCode('labs', '7K2M-901X')).toBe(
    '012607992f637b44ba4089f508d613062a5830b4ebfc779c341a4df3b35e069f',
  );
});
