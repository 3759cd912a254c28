import type { Locator, Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility';
import { test as baseTest, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 1280, height: 800 },
  tv: { width: 960, height: 540 },
};

/** Drives the app without the panel, and writes `<screen>--<state>--<device>--<scheme>.png`. */
class Camera {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openScenario(scenario: string, device: 'phone' | 'tv' = 'phone') {
    await this.page.setViewportSize(VIEWPORTS[device]);
    await this.page.goto(`/?panel=0&scenario=${scenario}&device=${device}`);
  }

  /** Presses the first button with each name, in order. */
  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.page.getByRole('button', { name, exact: true }).first().click();
    }
  }

  /** Waits for `text`, checks accessibility, and captures a phone: dark, light, 320 dp wide and with 200% text. */
  async capturePhone(name: `${string}--${string}`, text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await this.writeImage(`${name}--phone`, 'dark');
    await this.writeImage(`${name}--phone`, 'light');
    expect.soft(await listAccessibilityViolations(this.page), name).toEqual([]);
    await this.captureViewport(`${name}-narrow--phone`, 'narrow');
    await this.setLargeText(true);
    await this.writeImage(`${name}-large-text--phone`, 'light');
    await this.setLargeText(false);
  }

  async captureTablet(name: `${string}--${string}`) {
    await this.captureViewport(`${name}--tablet`, 'tablet');
  }

  async writeImage(
    name: string,
    colorScheme: 'light' | 'dark',
    target: Page | Locator = this.page,
  ) {
    await this.page.emulateMedia({ colorScheme });
    await this.waitForLayout();
    await target.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}--${colorScheme}.png` });
  }

  private async setLargeText(isOn: boolean) {
    await this.page.locator('html').evaluate((root, force) => {
      root.toggleAttribute('data-large-text', force);
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }, isOn);
    await this.waitForLayout();
  }

  private async captureViewport(name: string, viewport: keyof typeof VIEWPORTS) {
    await this.page.setViewportSize(VIEWPORTS[viewport]);
    await this.writeImage(name, 'light');
    await this.page.setViewportSize(VIEWPORTS.phone);
    await this.waitForLayout();
  }

  /** A virtualized list measures and positions its items over several frames. */
  private async waitForLayout() {
    await this.page.evaluate(async () => {
      for (let frameCount = 0; frameCount < 6; frameCount += 1) {
        await new Promise(requestAnimationFrame);
      }
    });
  }
}

export const test = baseTest.extend<{ camera: Camera }>({
  deviceScaleFactor: 2,
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: 30_000,
  camera: ({ page }, provide) => provide(new Camera(page)),
});

export { expect };
