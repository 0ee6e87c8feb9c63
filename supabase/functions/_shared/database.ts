import { createClient } from '@supabase/supabase-js';

// Any of the project's secret keys will do, and after a rotation none is named "default".
const [secretKey] = Object.values<string>(JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS')!));

/** Bypasses row-level security. No header of the caller's ever reaches it. */
export const database = createClient(Deno.env.get('SUPABASE_URL')!, secretKey!, {
  auth: { persistSession: false, autoRefreshToken: false },
});
