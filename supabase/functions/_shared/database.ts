import { createClient } from '@supabase/supabase-js';

const secretKeys: { default: string } = JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS')!);

/** Bypasses row-level security. No header of the caller's ever reaches it. */
export const database = createClient(Deno.env.get('SUPABASE_URL')!, secretKeys.default, {
  auth: { persistSession: false, autoRefreshToken: false },
});
