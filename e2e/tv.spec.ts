import { expect, test } from './support/fixtures';
import { RemoteControl } from './support/remote-control';

/** Each screen, the control on Home that opens it, and the control on which its focus starts. */
const SCREENS = [
  { opener: /^Scanner/, initialFocus: /^Quick scan/ },
  { opener: /^URL filter/, initialFocus: /^Check a link/ },
  { opener: /^Parental control/, initialFocus: /^Set PIN/ },
  { opener: /^Security auditor/, initialFocus: /^Fix/ },
  { opener: /^Quarantine/, initialFocus: /^Restore/ },
  { opener: /^File recovery/, initialFocus: 'Turn on' },
  { opener: /^Statistics/, initialFocus: /7 days/ },
  { opener: 'Account and license', initialFocus: /^Buy/ },
  { opener: 'Settings', initialFocus: /@parapet\.test/ },
];

async function openScenario(page, scenario) {
  await page.setViewportSize({ width: 960, height: 540 });
  await page.goto(`/?panel=0&device=tv&scenario=${scenario}`);
  return new RemoteControl(page);
}

/** A dispatched event leaves the keyboard focus in the app's frame. */
async function clickPanelButton(panel, name) {
  await panel.getSection('Files').getByRole('button', { name }).dispatchEvent('click');
}

test.describe('a remote control', { tag: '@tv' }, () => {
  test('goes from the first launch to a quarantined threat', async ({
    page,
    app,
    panel,
    email,
  }) => {
    const remote = new RemoteControl(page, app);
    const requestBodies: string[] = [];
    page.on('request', (request) => requestBodies.push(request.postData() ?? ''));
    await page.goto('/?device=tv');

    for (const [index, action] of ['Allow file access', 'Open settings'].entries()) {
      await expect(app.getByRole('progressbar', { name: `Step ${index + 1} of 2` })).toBeVisible();
      await remote.expectFocus(remote.getButton(action));
      await remote.pressSelect();
      await expect(remote.getButton('Don’t allow')).toBeFocused();
      await page.keyboard.press('ArrowRight');
      await remote.pressSelect();
    }

    await remote.expectFocus(app.getByLabel('E-mail address'));
    await page.keyboard.type(email);
    await remote.selectButton('Send code');
    await remote.expectFocus(app.getByLabel('Code from the e-mail'));
    await page.keyboard.type(await panel.readSignInCode(email));
    await remote.selectButton('Sign in');
    await remote.expectFocus(remote.getButton('Quick scan'));
    expect(requestBodies.join()).toContain('"platform":"tv"');

    await clickPanelButton(panel, 'Add test malware');
    await remote.expectFocus(remote.getButton('Review threats'));
    await remote.selectButton('Full scan');
    await expect(remote.getText('1 threat found')).toBeVisible();
    await remote.expectFocus(remote.getButton('Quarantine'));
    await remote.pressSelect();
    await expect(remote.getText('Quarantined')).toBeVisible();
    await remote.expectFocus();

    await remote.pressBack();
    await remote.expectFocus(remote.getButton('Full scan'));
    await remote.selectButton(/^Quarantine/);
    await expect(remote.getText('eicar.com')).toBeVisible();
  });

  test('has one visible focus on each screen, and Back returns it', async ({ page }) => {
    const remote = await openScenario(page, 'quarantined');
    await remote.expectFocus(remote.getButton('Quick scan'));

    for (const { opener, initialFocus } of SCREENS) {
      await test.step(String(opener), async () => {
        await remote.selectButton(opener);
        await expect(remote.getText('Protected')).toBeHidden();
        await expect(page.locator(':focus')).toHaveAccessibleName(initialFocus);
        await remote.expectFocus();
        for (const key of [...Array(12).fill('ArrowDown'), 'ArrowLeft', 'ArrowRight']) {
          await page.keyboard.press(key);
          await remote.expectFocus();
        }
        await remote.pressBack();
        await remote.expectFocus(remote.getButton(opener));
      });
    }
  });

  test('stays inside a sheet, starts on Cancel and returns when it closes', async ({ page }) => {
    const remote = await openScenario(page, 'quarantined');
    await remote.selectButton(/^Quarantine/);
    await remote.selectButton(/^Delete/);
    await remote.expectFocus(remote.getButton('Cancel'));

    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowDown');
    await remote.expectFocus(remote.getButton('Cancel'));

    await remote.pressBack();
    await expect(remote.getButton('Cancel')).toBeHidden();
    await remote.expectFocus(remote.getButton(/^Delete/));
  });

  test('reaches Undo after the focused control has disappeared', async ({ page }) => {
    const remote = await openScenario(page, 'at-risk');
    await remote.selectButton('Review threats');
    await remote.selectButton('Ignore');
    await expect(remote.getButton('Ignore')).toBeHidden();

    await remote.selectButton('Undo');

    await remote.expectFocus(remote.getButton('Quarantine'));
  });

  test('answers the alert for a threat that appears on another screen', async ({
    page,
    app,
    panel,
  }) => {
    const remote = new RemoteControl(page, app);
    await page.goto('/?device=tv&scenario=protected');
    await remote.selectButton('Settings');

    await clickPanelButton(panel, 'Add test malware');

    await expect(app.getByRole('heading', { name: 'Malware found' })).toBeVisible();
    await remote.expectFocus(remote.getButton('Review threats'));
    await remote.pressSelect();
    await remote.expectFocus(remote.getButton('Quarantine'));
  });

  test('scans a USB drive that is plugged in while Home is open', async ({ page, app, panel }) => {
    const remote = new RemoteControl(page, app);
    await page.goto('/?device=tv&scenario=protected');
    await remote.expectFocus(remote.getButton('Quick scan'));

    await clickPanelButton(panel, 'Plug in a USB drive');
    await remote.selectButton('Scan USB drive');

    await expect(remote.getText('No threats found')).toBeVisible();
    await remote.expectFocus(remote.getButton('Done'));
  });

  test('enters the PIN', async ({ page }) => {
    const remote = await openScenario(page, 'parental-on');
    await remote.selectButton(/^Parental control/);
    await remote.expectFocus(remote.getButton('5'));

    for (const name of ['2', '5', '8', '0', 'OK']) {
      await remote.selectButton(name);
    }

    await remote.expectFocus(remote.getButton(/^Locked apps/));
    await remote.pressBack();
    await remote.expectFocus(remote.getButton(/^Parental control/));
  });

  test('starts on the main action of the unlock assistant', async ({ page }) => {
    const remote = await openScenario(page, 'locker-detected');

    await remote.expectFocus(remote.getButton('Remove app'));
  });

  test('leaves the block page with Select', async ({ page }) => {
    const remote = await openScenario(page, 'blocked-site');
    await remote.expectFocus(remote.getButton('Back'));

    await remote.pressSelect();

    await expect(remote.getText('This site is blocked')).toBeHidden();
  });
});
