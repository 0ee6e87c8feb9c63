import { execFileSync } from 'node:child_process';

import type { LocalSupabase } from './localSupabase';

// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the app to `.build/NAME`, set up for `server` or, with none, for the sample. */
export function exportApp(name: string, platforms: string[], server: LocalSupabase | null): string {
  const folder = `.build/${name}`;
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--output-dir',
      folder,
      ...platforms.flatMap((platform) => ['-p', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_SUPABASE_URL: server?.url ?? '',
        EXPO_PUBLIC_SUPABASE_ANON_KEY: server?.anonKey ?? '',
        EXPO_PUBLIC_WEB_URL: '',
      },
    },
  );
  return folder;
}
