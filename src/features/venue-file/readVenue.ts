import type * as z from 'zod/mini';

import type { Outcome } from '@/types/outcome';
import type { NewsItem, VenueFile, VenueListing } from '@/types/venue';

import { mismatch } from './fields';
import { levelMismatches } from './levels';
import { problemAt, problemWith, quote, type Problem } from './problem';
import { looseEnds, structureErrors } from './references';
import { lenientVenueSchema, listingSchema, newsSchema, soundRows, venueSchema } from './schema';
import { sizeErrors } from './sizeErrors';
import { strayPoints } from './strayPoints';
import { tidyFile } from './tidyFile';
import { unknownFields } from './unknownFields';

const wordIssue: z.core.$ZodErrorMap = (issue) =>
  issue.code === 'invalid_type'
    ? mismatch(issue.input, issue.expected === 'array' ? 'a list' : 'an object')
    : undefined;

const unmarkedLevelChanges = (venue: VenueFile): Problem[] =>
  levelMismatches(venue)
    .filter(({ edge }) => !edge.crossFloor)
    .map(({ edge, from, to }) =>
      problemWith(
        'graphEdges',
        edge.id,
        `changes level from ${quote(from.label)} to ${quote(to.label)} without crossFloor`,
      ),
    );

/** Faults between well-formed items that would break the map or mislead a route. */
export const mapErrors = (venue: VenueFile): Problem[] =>
  structureErrors(venue).concat(unmarkedLevelChanges(venue));

/**
 * Validates a venue file or a downloaded location, and fills in what it may leave out.
 * `lenient` is for the app: it refuses only what would break the map or mislead a route.
 */
export function readVenue(
  given: unknown,
  { lenient = false }: { lenient?: boolean } = {},
): Outcome<{ venue: VenueFile; warnings: Problem[] }, Problem[]> {
  const data = lenient || sizeErrors(given).length > 0 ? given : tidyFile(given);
  const tooLarge = sizeErrors(data);
  if (tooLarge.length > 0) return { ok: false, failure: tooLarge };

  const parsed = (lenient ? lenientVenueSchema : venueSchema).safeParse(data, { error: wordIssue });
  if (!parsed.success) {
    const failure = parsed.error.issues.map(({ path, message }) => problemAt(data, path, message));
    return { ok: false, failure };
  }

  const venue = parsed.data;
  const errors = [
    ...mapErrors(venue),
    ...(lenient ? [] : [...looseEnds(venue), ...strayPoints(venue)]),
  ];
  if (errors.length > 0) return { ok: false, failure: errors };
  return { ok: true, value: { venue, warnings: lenient ? [] : unknownFields(data, venue) } };
}

/** The well-formed rows; a malformed one is dropped. */
export const readNews = (rows: unknown[]): NewsItem[] => soundRows(newsSchema, rows);

export const readListings = (rows: unknown[]): VenueListing[] => soundRows(listingSchema, rows);
