import type { VenueFile } from '@/types/venue';

import { drawVenue } from './draw/drawVenue';
import { campus } from './source/campus';
import { labs } from './source/labs';

/** One item to a line: small, yet readable in a diff. */
export const venueJson = (venue: VenueFile): string =>
  `${JSON.stringify(venue).replace(/(?<=[[,])(?=\{"(?:id"|type":"Feature"))/g, '\n')}\n`;

const publishSql = (venue: VenueFile): string =>
  `select public.publish_location($venue$${venueJson(venue)}$venue$::jsonb);\n`;

/** Each file's contents, by its path from the project's root. */
export function generatedFiles(): Record<string, string> {
  const sample = drawVenue(campus);
  return {
    'assets/sample/campus.json': venueJson(sample),
    'supabase/seed.sql': [
      '-- Written by `npm run sample` from scripts/sample/source.',
      '-- It holds no access code: issue one with `npm run -s venue -- code sample-labs`.\n',
      publishSql(sample),
      publishSql(drawVenue(labs)),
    ].join('\n'),
  };
}
