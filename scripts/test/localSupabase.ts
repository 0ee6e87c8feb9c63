import { execFileSync } from 'node:child_process';
import { parseEnv } from 'node:util';

export interface LocalSupabase {
  url: string;
  anonKey: string;
  secretKey: string;
  databaseUrl: string;
}

/** Runs the `supabase` command on PATH. `SUPABASE_CLI_FLAGS` is added to every call. */
export function supabaseCli(...words: string[]): string {
  const flags = process.env.SUPABASE_CLI_FLAGS?.split(' ') ?? [];
  try {
    return execFileSync('supabase', [...words, ...flags], { encoding: 'utf8' });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error(
      'There is no "supabase" command on PATH. Install the Supabase CLI, or use "npm run test:quick".',
    );
  }
}

/** The address and keys of the local Supabase that tests run against. */
export function localSupabase(): LocalSupabase {
  const status = parseEnv(supabaseCli('status', '-o', 'env')) as Record<string, string>;
  const value = (name: string): string => {
    if (!status[name]) throw new Error(`"supabase status" did not print ${name}.`);
    return status[name];
  };
  return {
    url: value('API_URL'),
    anonKey: value('ANON_KEY'),
    secretKey: value('SECRET_KEY'),
    databaseUrl: value('DB_URL'),
  };
}
