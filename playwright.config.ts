import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/tools/chromium';

const port = Number(process.env.TEST_PORT ?? 4173);

const DISABLED_FEATURES = [
  // Chromium renders these address bar popups for every test, at about one CPU second each time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries for input and background requests.
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, `--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // Skipping animations shortens the run. Specs whose result can depend on them turn them on.
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${port} --etag --quiet`,
    port,
    cwd: __dirname,
  },
});
