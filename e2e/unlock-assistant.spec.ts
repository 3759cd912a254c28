import { expect, test } from './support/fixtures';

const LOCKER_LABEL = 'Video Player Update';

test(
  'three volume-down presses open the Unlock Assistant, and Remove app uninstalls the locker',
  { tag: '@acceptance-11' },
  async ({ page, app, screens, panel, email }) => {
    await page.goto('/');
    await screens.setUpDevice(email);
    await panel.pressButton('Start overlay locker');
    await expect(screens.getText('Your device is locked')).toBeVisible();
    await expect(panel.getSection('Apps')).toContainText(LOCKER_LABEL);

    await panel
      .getSection('Screen')
      .getByRole('button', { name: 'Volume down' })
      .click({ clickCount: 3 });

    await expect(screens.getText(LOCKER_LABEL)).toBeVisible();
    await expect(app.getByRole('region', { name: 'Native cover' })).toBeHidden();
    await screens.pressButton('Remove app');
    await screens.answerSystemDialog('OK');
    await expect(screens.getText('The app is gone')).toBeVisible();
    await screens.pressButton('Done');
    await expect(screens.getText('Your device is locked')).toBeHidden();
    await expect(panel.getSection('Apps')).not.toContainText(LOCKER_LABEL);
  },
);

test('a locker with administrator rights is found after Home, deactivated and removed', async ({
  page,
  screens,
  panel,
}) => {
  await page.goto('/?scenario=locker-running');
  await panel.pressButton('Make locker administrator');

  await panel.pressButton('Home');

  await screens.pressButton('Open administrator settings');
  await screens.answerSystemDialog('Done');
  await panel.pressButton('Deactivate locker');
  await screens.pressButton('Remove app');
  await screens.answerSystemDialog('OK');
  await expect(screens.getText('The app is gone')).toBeVisible();
});

test('on TV the screen gesture and the D-pad remove the locker', async ({
  page,
  screens,
  panel,
}) => {
  await page.goto('/?scenario=locker-running&device=tv');

  await panel.pressButton('Unlock gesture');

  await expect(screens.getButton('Remove app')).toBeFocused();
  await page.keyboard.press('Enter');
  await screens.answerSystemDialog('OK');
  await expect(screens.getButton('Done')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(screens.getText('The app is gone')).toBeHidden();
});
