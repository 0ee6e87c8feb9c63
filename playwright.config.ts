import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/test/chromium';

const PORT = 4173;
/** Set to drive a running `npm run web` in place of the export in `.build/web`. */
const runningApp = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningApp ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: runningApp
    ? undefined
    : {
        command: `npx sirv .build/web --single --quiet --host 127.0.0.1 --port ${PORT}`,
        port: PORT,
      },
});
