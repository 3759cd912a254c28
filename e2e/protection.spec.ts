import { DOWNLOADS_PATH } from '../dev/stand-ins/paths';
import { expect, test } from './support/fixtures';

const MALWARE_PATH = `${DOWNLOADS_PATH}/eicar.com`;

test(
  'the test file raises a notification within 5 s, and its button quarantines the file',
  { tag: '@acceptance-04' },
  async ({ page, screens, panel, email }) => {
    await page.goto('/');
    await screens.setUpDevice(email);
    await panel.selectOption('App is', 'In the background');

    await panel.pressButton('Add test malware');

    const notification = panel
      .getSection('Notifications')
      .getByRole('group', { name: 'Malware found' });
    await expect(notification).toContainText('eicar.com', { timeout: 5000 });
    await expect(panel.getSection('Widget')).toContainText('At risk');

    await notification.getByRole('button', { name: 'Quarantine' }).click();

    await expect(panel.getFile(MALWARE_PATH)).toHaveCount(0);
    await expect(notification).toHaveCount(0);
    await expect(panel.getSection('Widget')).toContainText('Protected');
  },
);

test('a scheduled scan finds a file that arrived with real-time protection off', async ({
  page,
  app,
  screens,
  panel,
}) => {
  await page.goto('/?scenario=realtime-off');
  await screens.pressButton('Settings');
  await screens.pressButton(/^Scheduled scan/);
  await app.getByRole('radio', { name: 'Daily' }).click();
  await panel.pressButton('Add test malware');
  await panel.selectOption('App is', 'In the background');

  await panel.pressButton('+1 day');

  const notification = panel
    .getSection('Notifications')
    .getByRole('group', { name: 'Malware found' });
  await notification.getByRole('button', { name: 'Open' }).click();
  await expect(screens.getText('EICAR-Test-File')).toBeVisible();
});
