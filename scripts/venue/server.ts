import type { SupabaseClient } from '@supabase/supabase-js';

import { quote } from '@/features/venue-file/problem';
import type { VenueFile } from '@/types/venue';

import { generateAccessCode, hashAccessCode } from '../../supabase/functions/_shared/accessCode';
import { call } from './connection';
import { splitForUpload } from './uploadParts';

interface Publication {
  outcome: 'published';
  /** The file says that the location is open, but it was restricted in the database. */
  keptRestricted: boolean;
  /** Ids of the news items whose space is no longer on the map. */
  unlinkedNews: string[];
  needsCode: boolean;
}

interface Refusal {
  outcome: 'refused';
  /** The ids of the edited rows, by table. */
  edits: Record<string, string[]>;
}

/** Quotes the first few, so that a message stays readable. */
export function listIds(ids: string[]): string {
  const shown = ids.slice(0, 10).map(quote);
  const more = ids.length - shown.length;
  return shown.join(', ') + (more ? ` and ${more} more` : '');
}

export async function publishLocation(
  client: SupabaseClient,
  venue: VenueFile,
  overwrite: boolean,
): Promise<Publication> {
  const { head, parts } = splitForUpload(venue);
  const partIds: string[] = [];
  for (const part of parts) {
    partIds.push((await call<{ id: string }>(client, 'upload_part', part)).id);
  }
  const answer = await call<Publication | Refusal>(client, 'publish_location', {
    venue: head,
    overwrite,
    parts: partIds,
  });
  if (answer.outcome === 'published') return answer;

  throw new Error(
    [
      'Nothing was published: it would undo these edits, made directly in the database.',
      ...Object.entries(answer.edits).map(([table, ids]) => `  ${table}: ${listIds(ids)}`),
      'Copy any that you want into the file, then publish with --overwrite.',
    ].join('\n'),
  );
}

/** `earlier` counts the codes that worked until now. */
export async function issueAccessCode(
  client: SupabaseClient,
  locationId: string,
  revokeEarlier: boolean,
): Promise<{ code: string; earlier: number }> {
  const code = generateAccessCode();
  const answer = await call<
    { outcome: 'added'; earlier: number } | { outcome: 'gone' | 'not_restricted' }
  >(client, 'add_access_code', {
    location_id: locationId,
    code_hash: hashAccessCode(locationId, code),
    revoke_earlier: revokeEarlier,
  });
  if (answer.outcome === 'added') return { code, earlier: answer.earlier };

  const id = quote(locationId);
  if (answer.outcome === 'gone') throw new Error(`No published location has the id ${id}.`);
  throw new Error(`Location ${id} is open, so it needs no code.`);
}
