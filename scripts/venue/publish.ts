import { parseArgs } from 'node:util';

import { checkVenueFile } from './check';
import { connectAsOperator, listIds, publishLocation } from './server';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { overwrite: { type: 'boolean', default: false } },
  });
  const [path, ...extra] = positionals;
  if (!path || extra.length) throw new Error('Usage: venue publish FILE [--overwrite]');

  const client = connectAsOperator();
  const venue = checkVenueFile(path);
  const published = await publishLocation(client, venue, values.overwrite);

  console.log(`Published ${venue.location.name}.`);
  if (published.unlinkedNews.length) {
    console.log(`News kept without its place, which is gone: ${listIds(published.unlinkedNews)}.`);
  }
  if (published.keptRestricted) {
    console.log(
      'It stays restricted, as was set in the database, though the file says that it is open. ' +
        'To open it, set locations.restricted to false there.',
    );
  }
  if (published.needsCode) console.log('It has no access code yet. Issue one with "venue code".');
}
