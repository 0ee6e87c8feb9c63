import { parseArgs } from 'node:util';

import { checkVenueFile } from './check';
import { connectAsOperator } from './connection';
import { listIds, publishLocation } from './server';
import { print } from './terminal';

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

  const { name, restricted } = venue.location;
  const access = restricted || published.keptRestricted ? 'restricted' : 'open to everyone';
  print(`Published ${name}, ${access}.`);
  if (published.unlinkedNews.length) {
    print(`News kept without its place, which is gone: ${listIds(published.unlinkedNews)}.`);
  }
  if (published.keptRestricted) {
    print(
      'It stays restricted, as was set in the database, though the file says that it is open. ' +
        'To open it, set locations.restricted to false there.',
    );
  }
  if (published.needsCode) print('It has no access code yet. Issue one with "venue code".');
}
