import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/test/chromium';

/** The exports in `.build`, and the port that each is served on. */
const PORTS = { web: 4173, sample: 4174 };
const SAMPLE_TESTS = 'sample.spec.ts';
/** Set to drive a running `npm run web` in place of the exports. */
const runningApp = process.env.E2E_BASE_URL;

const servedAt = (port: number): { baseURL: string } => ({
  baseURL: runningApp ?? `http://127.0.0.1:${port}`,
});

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  projects: [
    { name: 'web', testIgnore: SAMPLE_TESTS, use: servedAt(PORTS.web) },
    { name: 'sample', testMatch: SAMPLE_TESTS, use: servedAt(PORTS.sample) },
  ],
  webServer: runningApp
    ? undefined
    : Object.entries(PORTS).map(([name, port]) => ({
        command: `npx sirv .build/${name} --single --quiet --host 127.0.0.1 --port ${port}`,
        port,
      })),
});
