import { defineConfig } from '@playwright/test';

import { defineApiProcess, definePreviewProcess } from './dev/commands/processes';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/find-chromium';

const api = defineApiProcess(API_PORT, [`--database-name parapet_e2e_${API_PORT}`, '--reset']);
const preview = definePreviewProcess(PREVIEW_PORT, API_URL);

export default defineConfig({
  outputDir: `artifacts/playwright-${API_PORT}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    // The tablet frame and the panel fit without scaling.
    viewport: { width: 1720, height: 1000 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Chromium's own services, and any page, can then resolve no host but this computer.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  globalSetup: './e2e/support/build-preview.ts',
  webServer: [
    { ...api, url: `${API_URL}/dev/mail`, timeout: 120_000 },
    // With CI set, Metro does not watch files, so an edit cannot reload a page during a test.
    { ...preview, env: { ...preview.env, CI: '1' }, url: PREVIEW_URL, timeout: 120_000 },
  ],
});
