import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type FrameLocator } from '@playwright/test';

import { AppScreens } from './app-screens';
import { DevicePanel } from './device-panel';

interface Fixtures {
  /** The app's iframe, on a page that has the panel. */
  app: FrameLocator;
  panel: DevicePanel;
  screens: AppScreens;
  /** An address that has no account yet. */
  email: string;
  pageErrorCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provide(page.frameLocator('iframe[title="App"]')),
  panel: ({ page }, provide) => provide(new DevicePanel(page)),
  screens: ({ app, panel }, provide) => provide(new AppScreens(app, panel)),
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
  email: ({}, provide) => provide(`${randomUUID()}@parapet.test`),
  pageErrorCheck: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
