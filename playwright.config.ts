import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not the organization's zone, so that a test fails if the phone's zone leaks into a result.
    timezoneId: 'America/Toronto',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      command: 'go -C backend run ./dev -reset',
      env: { DATABASE_URL, LISTEN_ADDR: `127.0.0.1:${API_PORT}` },
      url: `${API_URL}/readyz`,
      stderr: 'ignore',
      timeout: 300_000,
    },
    { command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
