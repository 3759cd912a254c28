import { expect, type Locator, type Page } from '@playwright/test';

/** The preview's side panel, which plays the device. */
export class DevicePanel {
  private readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', { name: 'Device panel' });
  }

  getSection(title: string) {
    return this.root.getByRole('region', { name: title, exact: true });
  }

  /** Locates a file of the selected directory, which is Downloads at first. */
  getFile(path: string) {
    return this.getSection('Files').getByTitle(path, { exact: true });
  }

  async pressButton(name: string) {
    await this.root.getByRole('button', { name, exact: true }).click();
  }

  async selectOption(fieldLabel: string, optionLabel: string) {
    await this.root.getByLabel(fieldLabel, { exact: true }).selectOption({ label: optionLabel });
  }

  /** Returns once the new app process has drawn the panel again. */
  async restartApp() {
    const previousSection = await this.getSection('Files').elementHandle();
    await this.pressButton('Restart app');
    await previousSection?.waitForElementState('hidden');
  }

  async readSignInCode(email: string) {
    const mail = this.getSection('Mail').getByRole('listitem').filter({ hasText: email }).first();
    await expect(mail).toBeVisible();
    const code = /\b\d{6}\b/.exec((await mail.innerText()).replace(email, ''))?.[0];
    if (code === undefined) {
      throw new Error(`The newest mail to email "${email}" holds no code`);
    }
    return code;
  }
}
