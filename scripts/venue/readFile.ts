import { readFileSync, statSync } from 'node:fs';

import { MAX_FILE_MEGABYTES } from '@/constants/limits';
import { describeProblem, type Problem } from '@/features/venue-file/problem';
import { readVenue } from '@/features/venue-file/readVenue';
import type { VenueFile } from '@/types/venue';

const MAX_LISTED = 200;

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export function problemLines(severity: 'error' | 'warning', problems: Problem[]): string[] {
  const lines = problems
    .slice(0, MAX_LISTED)
    .map((problem) => `${severity}: ${describeProblem(problem)}`);
  const unlisted = problems.length - lines.length;
  return unlisted > 0 ? [...lines, `… and ${counted(unlisted, `more ${severity}`)}`] : lines;
}

function readText(path: string): string {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new Error(`${path}: there is no such file.`);
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`${path} is too large: the limit is ${MAX_FILE_MEGABYTES} MB.`);
  }
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8 text. Save it again with the encoding UTF-8.`);
  }
}

function readJson(path: string): unknown {
  const text = readText(path);
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as SyntaxError).message
      .replace(
        /position (\d+).*/,
        (_, at) => `line ${text.slice(0, Number(at)).split('\n').length}`,
      )
      .replace(/\s+/g, ' ');
    throw new Error(`${path} is not valid JSON: ${cause}`);
  }
}

/** Throws an Error that lists what is wrong with the file. */
export function inspectVenueFile(path: string): { venue: VenueFile; warnings: Problem[] } {
  const result = readVenue(readJson(path));
  if (result.ok) return result.value;
  const summary = `${path} has ${counted(result.failure.length, 'error')}.`;
  throw new Error([...problemLines('error', result.failure), summary].join('\n'));
}

export const readVenueFile = (path: string): VenueFile => inspectVenueFile(path).venue;
