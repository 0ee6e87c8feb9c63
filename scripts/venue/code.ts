import { parseArgs } from 'node:util';

import { connectAsOperator, issueAccessCode } from './server';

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
  const { code, revoked } = await issueAccessCode(connectAsOperator(), locationId, revokeEarlier);
  // Only the code goes to standard output, so that a script can capture it.
  console.log(code);
  console.error('Keep this code: only its hash is stored, so it cannot be shown again.');
  if (revokeEarlier) console.error(`Earlier codes revoked, with their sessions: ${revoked}.`);
}
