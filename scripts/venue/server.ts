import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import WebSocket from 'ws';

import { quote } from '@/features/venue-file/problem';
import type { VenueFile } from '@/types/venue';

import { generateAccessCode, hashAccessCode } from '../../supabase/functions/_shared/accessCode';

export interface Publication {
  outcome: 'published';
  /** The file says that the location is open, but it was restricted in the database. */
  keptRestricted: boolean;
  /** Ids of the news items whose space is no longer on the map. */
  unlinkedNews: string[];
  needsCode: boolean;
}

interface Refusal {
  outcome: 'refused';
  editedTables: string[];
  clashingNews: string[];
}

export function connect(url: string, key: string): SupabaseClient {
  return createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Realtime is never opened, but the SDK wants a WebSocket, which Node 20 lacks.
    realtime: { transport: WebSocket as unknown as typeof globalThis.WebSocket },
  });
}

export function connectAsOperator(): SupabaseClient {
  const url = process.env.SUPABASE_URL?.trim();
  const key = process.env.SUPABASE_SECRET_KEY?.trim();
  if (!url || !key) {
    throw new Error(
      "Set SUPABASE_URL and SUPABASE_SECRET_KEY to your project's URL and secret key.",
    );
  }
  return connect(url, key);
}

async function call<T>(client: SupabaseClient, name: string, args: object): Promise<T> {
  const { data, error, status } = await client.rpc(name, args);
  if (data?.outcome) return data;
  if (status === 0) throw new Error('No answer from SUPABASE_URL. Check it and your connection.');
  if (status === 401 || status === 403) {
    throw new Error("The key was refused. SUPABASE_SECRET_KEY must be this project's secret key.");
  }
  if (error?.code === 'PGRST202') {
    throw new Error('This project does not have the schema yet. Run "supabase db push".');
  }
  if (error?.code) throw new Error(`Nothing was changed. The database said: ${error.message}`);
  throw new Error(`The answer from SUPABASE_URL (HTTP ${status}) did not come from the database.`);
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
  const answer = await call<Publication | Refusal>(client, 'publish_location', {
    venue,
    overwrite,
  });
  if (answer.outcome === 'published') return answer;

  const { editedTables, clashingNews } = answer;
  const edits = editedTables.concat(clashingNews.length ? `news ${listIds(clashingNews)}` : []);
  throw new Error(
    `Nothing was published: it would undo edits made directly in the database ` +
      `(${edits.join(', ')}). Copy any you want into the file, then publish with --overwrite.`,
  );
}

export async function issueAccessCode(
  client: SupabaseClient,
  locationId: string,
  revokeEarlier: boolean,
): Promise<{ code: string; revoked: number }> {
  const code = generateAccessCode();
  const answer = await call<
    { outcome: 'added'; revoked: number } | { outcome: 'gone' | 'not_restricted' }
  >(client, 'add_access_code', {
    location_id: locationId,
    code_hash: hashAccessCode(locationId, code),
    revoke_earlier: revokeEarlier,
  });
  if (answer.outcome === 'added') return { code, revoked: answer.revoked };

  const state = answer.outcome === 'gone' ? 'is not published' : 'is open, so it needs no code';
  throw new Error(`Location ${quote(locationId)} ${state}.`);
}
