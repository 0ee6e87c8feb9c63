import { parseArgs } from 'node:util';

import { connectAsOperator } from './connection';
import { issueAccessCode } from './server';
import { print, printError } from './terminal';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'revoke-earlier': { type: 'boolean', default: false } },
  });
  const [locationId, ...extra] = positionals;
  if (!locationId || extra.length) {
    throw new Error('Usage: venue code LOCATION_ID [--revoke-earlier]');
  }

  const revokeEarlier = values['revoke-earlier'];
  const { code, earlier } = await issueAccessCode(connectAsOperator(), locationId, revokeEarlier);
  // Only the code goes to standard output, so that a script can capture it.
  print(code);
  printError('Keep this code: only its hash is stored, so it cannot be shown again.');
  if (revokeEarlier) printError(`Earlier codes revoked, with their sessions: ${earlier}.`);
  // Said outright, because npm swallows an option that does not follow its `--`.
  else if (earlier) printError(`Earlier codes that still work: ${earlier}. None was revoked.`);
}
