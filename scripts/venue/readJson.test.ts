import { truncateSync } from 'node:fs';

import * as fc from 'fast-check';

import { MAX_FILE_MEGABYTES } from '@/constants/limits';

import { folder, saved } from '../../tests/support/venueCommand';
import { readJson } from './readJson';

const data = { name: 'Café 🎓', url: 'https://example.org/*', levels: [0, 0.5] };
const text = JSON.stringify(data, null, 2);
const fromWindows = `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`;

test.each([
  ['Notepad', fromWindows],
  ['Windows PowerShell', Buffer.from(fromWindows, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(fromWindows, 'utf16le').swap16()],
  ['comments', `// Surveyed in May\n${text.replace('[', '[ /* mezzanine too */')}`],
  ['trailing commas', text.replace('0.5', '0.5,').replace(']', '],')],
])('reads like a clean file: %s', (_, contents) => {
  expect(readJson(saved(contents))).toEqual(data);
});

test.each([
  [Buffer.from('{\n"name": "Café"}', 'latin1'), 'line 2: a character is not UTF-8'],
  [' \n', 'is empty'],
  ['{\r\n  "lat": NaN\r\n}', 'line 2, column 10: not valid JSON: invalid symbol at "NaN"'],
  ['{"a": 1\n"b": 2}', 'line 2, column 1: not valid JSON: comma expected'],
  ['{"a": [1', 'not valid JSON: close bracket expected at the end'],
  ['{} {}', 'column 4: not valid JSON: end of file expected'],
  ['{“a”: 1}', 'column 2: not valid JSON'],
  ['{"spaces": [{"spaces": 1}],\n"spaces": []}', 'line 2, column 1: "spaces" is repeated'],
  ['{"__proto__": {}}', 'the name "__proto__" is reserved'],
  ['{"name": "Hall\\u0000"}', 'column 10: the character "\\u0000" cannot be stored'],
  ['{"\\ud83c": 1}', 'the character "\\ud83c" cannot be stored'],
  [
    `{"buildings": [${'{},'.repeat(501)} never read`,
    'buildings has too many items; the limit is 500',
  ],
  ['['.repeat(100_000), 'the brackets nest too deeply'],
])('refusal %# names the cause', (contents, message) => {
  expect(() => readJson(saved(contents))).toThrow(message);
});

test('a list at its limit is read, and so is a replacement character that was saved as UTF-8', () => {
  const file = { buildings: Array(500).fill({ name: 'Caf\ufffd' }) };
  expect(readJson(saved(file))).toEqual(file);
});

test('a missing file, a folder and a file past the limit are refused', () => {
  expect(() => readJson('absent.json')).toThrow('absent.json: there is no such file.');
  expect(() => readJson(folder)).toThrow('there is no such file');
  const path = saved('');
  truncateSync(path, MAX_FILE_MEGABYTES * 1e6 + 1);
  expect(() => readJson(path)).toThrow(`the limit is ${MAX_FILE_MEGABYTES} MB`);
});

test('plain JSON reads as JSON.parse reads it', () => {
  const anyJson = fc.json({ stringUnit: 'grapheme' }).filter((json) => !json.includes('__proto__'));
  fc.assert(
    fc.property(anyJson, (json) => {
      expect(readJson(saved(json))).toEqual(JSON.parse(json));
    }),
    { seed: 1, numRuns: 200 },
  );
});
