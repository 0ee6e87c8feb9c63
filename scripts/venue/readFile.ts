import { describeProblem, type Problem } from '@/features/venue-file/problem';
import { readVenue } from '@/features/venue-file/readVenue';
import { groupBy } from '@/features/venue-index/lookups';
import type { VenueFile } from '@/types/venue';

import { readJson } from './readJson';

const MAX_OF_A_KIND = 50;

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** The message without its values. */
const kindOf = ({ message }: Problem): string => message.replace(/".*"|[\d.-]+/g, '');

/** Each kind is cut short by itself, so that a thousand of one never hide another. */
export function problemLines(severity: 'error' | 'warning', problems: Problem[]): string[] {
  return [...groupBy(problems, kindOf).values()].flatMap((alike) => {
    const lines = alike
      .slice(0, MAX_OF_A_KIND)
      .map((problem) => `${severity}: ${describeProblem(problem)}`);
    const unlisted = alike.length - lines.length;
    return unlisted > 0 ? [...lines, `… and ${unlisted} more like it`] : lines;
  });
}

/** Throws an Error that lists what is wrong with the file. */
export function inspectVenueFile(path: string): { venue: VenueFile; warnings: Problem[] } {
  const result = readVenue(readJson(path));
  if (result.ok) return result.value;
  const summary = `${path} has ${counted(result.failure.length, 'error')}.`;
  throw new Error([...problemLines('error', result.failure), summary].join('\n'));
}

export const readVenueFile = (path: string): VenueFile => inspectVenueFile(path).venue;
