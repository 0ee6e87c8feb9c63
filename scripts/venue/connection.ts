import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import WebSocket from 'ws';

import { readProjectUrl } from '@/lib/serverSettings';

export function connect(url: string, key: string): SupabaseClient {
  return createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Realtime is never opened, but the SDK wants a WebSocket, which Node 20 lacks.
    realtime: { transport: WebSocket as unknown as typeof globalThis.WebSocket },
  });
}

/** No message quotes a setting, since either may hold a secret by mistake. */
export function connectAsOperator(): SupabaseClient {
  const address = process.env.SUPABASE_URL?.trim();
  const key = process.env.SUPABASE_SECRET_KEY?.trim();
  if (!address || !key) {
    throw new Error(
      "Set SUPABASE_URL and SUPABASE_SECRET_KEY to your project's URL and secret key.",
    );
  }
  const url = readProjectUrl(address);
  if (!url) throw new Error("SUPABASE_URL must be the project's URL: https://REF.supabase.co.");
  if (/[^\w.-]/.test(key)) {
    throw new Error('SUPABASE_SECRET_KEY is not a whole key. Copy it again, without quotes.');
  }
  return connect(url, key);
}

/** Calls one of the operator's database functions, each of which answers with an `outcome`. */
export async function call<T>(client: SupabaseClient, name: string, args: object): Promise<T> {
  const { data, error, status } = await client.rpc(name, args);
  if (data?.outcome) return data;
  if (status === 401 || status === 403) {
    throw new Error("The key was refused. SUPABASE_SECRET_KEY must be this project's secret key.");
  }
  if (error?.code === 'PGRST202') {
    throw new Error('This project lacks the migrations. Apply them as docs/supabase.md says.');
  }
  if (error?.code) throw new Error(`Nothing was changed. The database said: ${error.message}`);
  if (status === 0 || status >= 500) {
    throw new Error(
      `No answer from the database${status ? ` (HTTP ${status})` : ''}. Check SUPABASE_URL and ` +
        'your connection. The command took effect whole or not at all, and is safe to run again.',
    );
  }
  throw new Error(`The answer from SUPABASE_URL (HTTP ${status}) did not come from the database.`);
}
