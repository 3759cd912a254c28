import { expect, type FrameLocator } from '@playwright/test';

import { PERMISSION_NAMES } from '../../src/platform/permissions';
import type { DevicePanel } from './device-panel';

/** The app's screens, operated as a user does. Screens lower in the stack stay in the page, hidden. */
export class AppScreens {
  private readonly frame: FrameLocator;
  private readonly panel: DevicePanel;

  constructor(frame: FrameLocator, panel: DevicePanel) {
    this.frame = frame;
    this.panel = panel;
  }

  getText(text: string | RegExp) {
    return this.frame.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.frame.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async answerSystemDialog(answer: string) {
    const dialog = this.frame.getByRole('dialog', { name: 'System dialog' });
    await dialog.getByRole('button', { name: answer, exact: true }).click();
  }

  /** Grants every permission. */
  async completeOnboarding() {
    for (const index of PERMISSION_NAMES.keys()) {
      const name = `Step ${index + 1} of ${PERMISSION_NAMES.length}`;
      await expect(this.frame.getByRole('progressbar', { name })).toBeVisible();
      await this.pressButton(/^(Allow .+|Open settings)$/);
      await this.answerSystemDialog('Allow');
    }
  }

  async requestCode(email: string) {
    await this.frame.getByLabel('E-mail address').fill(email);
    await this.pressButton('Send code');
  }

  async submitCode(code: string) {
    await this.frame.getByLabel('Code from the e-mail').fill(code);
    await this.pressButton('Sign in');
  }

  async signIn(email: string) {
    await this.requestCode(email);
    await this.submitCode(await this.panel.readSignInCode(email));
  }

  /** Goes from a fresh install to Home with a current database. */
  async setUpDevice(email: string) {
    await this.completeOnboarding();
    await this.signIn(email);
    await expect(this.getText('Protected')).toBeVisible();
  }

  /** Goes through the Scanner, because real-time protection replaces Home's own button once it finds a threat. */
  async startQuickScan() {
    await this.pressButton(/^Scanner/);
    // A recent scan's row can have the same name.
    await this.getButton(/^Quick scan/)
      .first()
      .click();
  }

  /** Leaves the result of `startQuickScan`. */
  async returnToHome() {
    await this.pressButton('Back');
    await expect(this.getButton(/^Full scan/)).toBeVisible();
    await this.pressButton('Back');
  }

  /** Starts on Home and ends there. */
  async quarantineTestMalware() {
    await this.panel.pressButton('Add test malware');
    await this.startQuickScan();
    await this.pressButton('Quarantine');
    await expect(this.getText('Quarantined')).toBeVisible();
    await this.returnToHome();
  }
}
