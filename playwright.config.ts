import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/prerequisites';
import { API_URL, APP_PORT, APP_URL, SERVER_PORT } from './e2e/support/urls';

const DEVICES = {
  en: { locale: 'en-GB', viewport: { width: 390, height: 844 } },
  it: { locale: 'it-IT', viewport: { width: 360, height: 780 } },
};

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  Object.entries(DEVICES).map(([language, device]) => ({
    name: `screenshots-${colorScheme}-${language}`,
    testDir: 'e2e/screenshots',
    use: { ...device, colorScheme, deviceScaleFactor: 2 },
  })),
);

// Opt-in, because a running preview may serve an outdated build.
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Europe/Rome',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: DEVICES.en },
    { name: 'checks', testDir: 'e2e', testMatch: '{checks,routes}/*.spec.ts', use: DEVICES.en },
    { name: 'routes', testDir: 'e2e/screenshots', grep: /@filled/, use: DEVICES.en },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: `uv run python -m dev.server --end-to-end --port ${SERVER_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      reuseExistingServer,
      timeout: 300_000,
    },
    {
      // Metro defaults to one worker on two cores; `serve` would gzip the bundle for every page.
      command: `npx expo export --platform web --no-minify --max-workers ${availableParallelism()} && npx serve dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${APP_PORT}`,
      cwd: 'dev',
      env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      reuseExistingServer,
      timeout: 600_000,
    },
  ],
});
