import { createEicarBytes } from '../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../dev/stand-ins/paths';
import { expect, test } from './support/fixtures';

test('a file from the computer reaches the scanner', async ({ page, screens, panel }) => {
  await page.goto('/?scenario=protected');
  const fileChooser = page.waitForEvent('filechooser');
  await panel.pressButton('Add files…');
  const buffer = Buffer.from(createEicarBytes());
  await (await fileChooser).setFiles({ name: 'invoice.pdf', mimeType: 'application/pdf', buffer });
  await expect(panel.getFile(`${DOWNLOADS_PATH}/invoice.pdf`)).toBeVisible();

  await screens.startQuickScan();

  await expect(screens.getText('1 threat found')).toBeVisible();
});

test('a narrow window shows the app alone, with a button for the panel', async ({
  page,
  screens,
  panel,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/?scenario=at-risk');
  await expect(screens.getText('At risk')).toBeVisible();
  await expect(panel.getSection('Files')).toBeHidden();

  await page.getByRole('button', { name: 'Device panel' }).click();

  await expect(panel.getSection('Files')).toBeVisible();
});
