import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { localSupabase } from '../../scripts/test/localSupabase';
import { connect } from '../../scripts/venue/connection';
import { issueAccessCode, publishLocation } from '../../scripts/venue/server';

let client;

/** A secret-key client of the local Supabase, for direct edits and for checking what it holds. */
export function operatorClient() {
  if (!client) {
    const { url, secretKey } = localSupabase();
    client = connect(url, secretKey);
  }
  return client;
}

export const uniqueId = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}`;

/** Takes a venue with its defaults filled in, as `makeVenue` and `readVenue` give it. */
export async function publishVenue(file, { overwrite = false } = {}) {
  const operator = operatorClient();
  // After seconds of synchronous work, fetch needs a whole turn to see that its idle socket closed.
  await nextTurn().then(nextTurn);
  return publishLocation(operator, file, overwrite);
}

export async function removeVenue(locationId) {
  await operatorClient().from('locations').delete().eq('id', locationId).throwOnError();
}

export async function issueCode(locationId, { revokeEarlier = false } = {}) {
  return (await issueAccessCode(operatorClient(), locationId, revokeEarlier)).code;
}

/** Ages a location's failed sign-ins and locks, as if that many minutes had passed. */
export async function endLocks(locationId, minutes = 10) {
  const attempts = () => operatorClient().from('sign_in_attempts');
  const aged = (time) => time && new Date(Date.parse(time) - minutes * 60_000).toISOString();
  const { data } = await attempts().select().eq('location_id', locationId).throwOnError();
  for (const { device_id, failed_at, locked_until } of data) {
    await attempts()
      .update({ failed_at: failed_at.map(aged), locked_until: aged(locked_until) })
      .match({ location_id: locationId, device_id })
      .throwOnError();
  }
}
