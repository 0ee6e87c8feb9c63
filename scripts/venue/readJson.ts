import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { printParseErrorCode, visit } from 'jsonc-parser';
import { decode } from 'whatwg-encoding';

import { MAX_FILE_MEGABYTES, VENUE_LIMITS } from '@/constants/limits';
import { quote } from '@/features/venue-file/problem';

const MAX_DEPTH = 100;
const LIST_LIMITS = new Map<string, number>(Object.entries(VENUE_LIMITS));

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/u;

function readText(path: string): string {
  // npm runs scripts in the project's root, wherever the command was typed.
  const fullPath = resolve(process.env.INIT_CWD ?? '', path);
  const file = statSync(fullPath, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new Error(`${path}: there is no such file.`);
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`${path} is too large: the limit is ${MAX_FILE_MEGABYTES} MB.`);
  }
  const bytes = readFileSync(fullPath);
  const text = decode(bytes, 'UTF-8');
  const unreadable = text.indexOf('\ufffd');
  if (unreadable >= 0 && !isUtf8(bytes)) {
    const line = text.slice(0, unreadable).split('\n').length;
    throw new Error(`${path}, line ${line}: a character is not UTF-8. Save the file as UTF-8.`);
  }
  if (!/\S/.test(text)) throw new Error(`${path} is empty.`);
  return text;
}

/**
 * Unlike JSON.parse, this allows comments and trailing commas, gives the line of every fault, and
 * refuses a repeated key, which would silently drop the first list or map layer of that name.
 */
export function readJson(path: string): unknown {
  const text = readText(path);
  const root: unknown[] = [];
  const open: (unknown[] | Record<string, unknown>)[] = [root];
  let key = '';
  let listName = '';

  function refuse(cause: string, line: number, column: number): never {
    throw new Error(`${path}, line ${line + 1}, column ${column + 1}: ${cause}.`);
  }
  function checkStorable(value: unknown, line: number, column: number): void {
    const found = typeof value === 'string' && UNSTORABLE.exec(value);
    if (found) refuse(`the character ${quote(found[0])} cannot be stored`, line, column);
  }
  function add(value: unknown): void {
    const holder = open[open.length - 1]!;
    if (Array.isArray(holder)) holder.push(value);
    else holder[key] = value;
  }
  function begin(holder: (typeof open)[number], line: number, column: number): void {
    add(holder);
    // An overlong list is refused here, without reading the rest of a file that may be huge.
    const limit = open.length === 3 && LIST_LIMITS.get(listName);
    if (limit && Array.isArray(open[2]) && open[2].length > limit) {
      refuse(`${listName} has too many items; the limit is ${limit}`, line, column);
    }
    if (open.push(holder) > MAX_DEPTH) refuse('the brackets nest too deeply', line, column);
  }

  visit(
    text,
    {
      onObjectBegin: (_offset, _length, line, column) => begin({}, line, column),
      onArrayBegin: (_offset, _length, line, column) => begin([], line, column),
      onObjectEnd: () => open.pop(),
      onArrayEnd: () => open.pop(),
      onLiteralValue(value, _offset, _length, line, column) {
        checkStorable(value, line, column);
        add(value);
      },
      onObjectProperty(name, _offset, _length, line, column) {
        checkStorable(name, line, column);
        if (name === '__proto__') refuse(`the name ${quote(name)} is reserved`, line, column);
        if (Object.hasOwn(open[open.length - 1]!, name)) {
          refuse(`${quote(name)} is repeated`, line, column);
        }
        key = name;
        if (open.length === 2) listName = name;
      },
      onError(code, offset, _length, line, column) {
        const cause = printParseErrorCode(code)
          .replace(/\B[A-Z]/g, ' $&')
          .toLowerCase();
        const [near] = text.slice(offset, offset + 20).split(/[\r\n]/);
        refuse(`not valid JSON: ${cause} at ${near ? quote(near) : 'the end'}`, line, column);
      },
    },
    { allowTrailingComma: true },
  );
  return root[0];
}
