import type { AppScreens } from './support/app-screens';
import type { DevicePanel } from './support/device-panel';
import { expect, test } from './support/fixtures';

const PIN = '2580';
const PROMPT_TITLE = 'Calculator is locked';

async function enterPin(screens: AppScreens, pin: string) {
  for (const key of [...pin.split(''), 'OK']) {
    await screens.pressButton(key);
  }
}

async function openApp(panel: DevicePanel, label: string) {
  await panel.selectOption('App', label);
  await panel.pressButton('Open app');
}

test.beforeEach(async ({ page, app, screens, email }) => {
  await page.goto('/');
  await screens.setUpDevice(email);
  await screens.pressButton(/^Parental control/);
  await screens.pressButton('Set PIN');
  await enterPin(screens, PIN);
  await expect(screens.getText('Enter it again')).toBeVisible();
  await enterPin(screens, PIN);
  await screens.pressButton('I wrote it down');
  await screens.pressButton(/^Locked apps/);
  await app.getByRole('switch', { name: 'Calculator' }).click();
  await expect(screens.getText('1 app locked')).toBeVisible();
});

test(
  'a locked app gets the PIN prompt, and five wrong entries disable input for 60 s',
  { tag: '@acceptance-07' },
  async ({ app, screens, panel }) => {
    await openApp(panel, 'Calculator');
    await expect(screens.getText(PROMPT_TITLE)).toBeVisible();

    for (const remainder of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await enterPin(screens, '1111');
      await expect(screens.getText(`Wrong PIN. ${remainder} left.`)).toBeVisible();
    }
    await enterPin(screens, '1111');
    await expect(screens.getText(/^Too many tries\. Try again in (60|5\d) s\.$/)).toBeVisible();
    await expect(screens.getButton('1')).toBeDisabled();

    await panel.pressButton('+1 minute');
    await enterPin(screens, PIN);
    await expect(app.getByRole('heading', { name: 'Calculator', exact: true })).toBeVisible();
  },
);

test('Back, Recents and screen-off leave the app locked', async ({ app, screens, panel }) => {
  await openApp(panel, 'Calculator');
  await panel.pressButton('Back');
  await expect(app.getByRole('region', { name: 'Home screen' })).toBeVisible();

  await panel.pressButton('Recents');
  await enterPin(screens, PIN);
  await expect(screens.getText(PROMPT_TITLE)).toHaveCount(0);

  await panel.pressButton('Screen off');
  await panel.pressButton('Screen on');
  await expect(screens.getText(PROMPT_TITLE)).toBeVisible();
});

test('a code from the server schedules a PIN reset', async ({ app, screens, panel, email }) => {
  await openApp(panel, 'Settings');
  await screens.pressButton('Forgot PIN?');
  await screens.pressButton(/^Get a code by e-mail/);
  await screens.pressButton('Send code');
  // The list also holds the mail of other tests.
  const ownMail = panel.getSection('Mail').getByRole('listitem').filter({ hasText: email });
  await expect(ownMail.first()).toContainText('PIN');

  await app.getByLabel('Code from the e-mail').fill(await panel.readSignInCode(email));
  await screens.pressButton('Continue');
  await enterPin(screens, '7777');
  await expect(screens.getText('Enter it again')).toBeVisible();
  await enterPin(screens, '7777');

  await expect(screens.getText('The new PIN works in 24 hours')).toBeVisible();
});
