import { describeProblem, type Problem } from '@/features/venue-file/problem';
import { readVenue } from '@/features/venue-file/readVenue';
import type { VenueFile } from '@/types/venue';

import { readJson } from './readJson';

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

/** Throws an Error that lists what is wrong with the file. */
export function inspectVenueFile(path: string): { venue: VenueFile; warnings: Problem[] } {
  const result = readVenue(readJson(path));
  if (result.ok) return result.value;
  const summary = `${path} has ${counted(result.failure.length, 'error')}.`;
  throw new Error([...problemLines('error', result.failure), summary].join('\n'));
}

export const readVenueFile = (path: string): VenueFile => inspectVenueFile(path).venue;
