import { execSync } from 'node:child_process';

import { checkBundleSize } from './bundleSize';
import { ensureChromium } from './chromium';
import { exportApp } from './exportApp';
import { writeFunctionSecrets } from './functionSecrets';
import { localSupabase, supabaseCli } from './localSupabase';

const run = (command: string): void => void execSync(command, { stdio: 'inherit' });

function startSupabase(): void {
  writeFunctionSecrets();
  // A stack that is already up would keep serving the functions and secrets that it started with.
  supabaseCli('stop');
  supabaseCli('start');
  supabaseCli('db', 'reset');
}

const STAGES: Record<string, () => unknown> = {
  'Local Supabase': startSupabase,
  Chromium: ensureChromium,
  Lint: () => run('npm run -s lint'),
  Types: () => run('npm run -s types'),
  'Database tests': () => console.log(supabaseCli('test', 'db')),
  'Jest: pure code, server, iOS and Android': () => run('npx jest'),
  'Bundles for iOS, Android and the web, on the sample': () =>
    checkBundleSize(exportApp('sample', ['ios', 'android', 'web'], null)),
  'Web build for the local Supabase': () =>
    checkBundleSize(exportApp('web', ['web'], localSupabase())),
  'Browser tests': () => run('npx playwright test'),
};

for (const [name, stage] of Object.entries(STAGES)) {
  console.log(`\n== ${name}`);
  try {
    stage();
  } catch (error) {
    const { message, stdout } = error as Error & { stdout?: string | null };
    console.error(`${stdout ?? ''}\nFailed at "${name}": ${message}`);
    process.exit(1);
  }
}
console.log('\nEvery stage passed.');
