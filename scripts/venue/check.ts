import { parseArgs } from 'node:util';

import { reviewVenue } from '@/features/venue-file/reviewVenue';
import type { VenueFile } from '@/types/venue';

import { counted, inspectVenueFile, problemLines } from './readFile';
import { print } from './terminal';

/** Prints the file's warnings and a summary. Throws if it has errors. */
export function checkVenueFile(path: string): VenueFile {
  const { venue, warnings: ignored } = inspectVenueFile(path);
  const warnings = [...ignored, ...reviewVenue(venue)];
  const contents = [
    counted(venue.buildings.length, 'building'),
    counted(venue.floors.length, 'floor'),
    counted(venue.spaces.length, 'space'),
    counted(venue.graphNodes.length, 'node'),
    counted(venue.graphEdges.length, 'edge'),
    counted(venue.newsItems.length, 'news item'),
  ].join(', ');
  for (const line of problemLines('warning', warnings)) print(line);
  const caveat = warnings.length > 0 ? `, with ${counted(warnings.length, 'warning')}` : '';
  print(`${venue.location.name} is valid${caveat}: ${contents}.`);
  return venue;
}

export async function run(args: string[]): Promise<void> {
  const [path, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!path || extra.length > 0) throw new Error('Usage: venue check FILE');
  checkVenueFile(path);
}
