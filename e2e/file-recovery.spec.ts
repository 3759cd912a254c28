import { DOCUMENTS_PATH } from '../dev/stand-ins/file-attack';
import { expect, test } from './support/fixtures';

const DOCUMENT_PATH = `${DOCUMENTS_PATH}/Rental agreement.pdf`;

test('the offer leads to copies, and an attack ends with every file restored', async ({
  page,
  screens,
  panel,
  email,
}) => {
  await page.goto('/');
  await screens.setUpDevice(email);
  await screens.startQuickScan();
  await screens.returnToHome();
  await screens.pressButton('Set up');
  await screens.pressButton('Turn on');
  await expect(screens.getText('62 files have a safe copy.')).toBeVisible();
  await screens.pressButton('Back');

  await panel.selectOption('Directory', '/Documents');
  await panel.pressButton('Replace with .locked');
  await expect(panel.getFile(DOCUMENT_PATH)).toHaveCount(0);
  await expect(screens.getText('Possible ransomware')).toBeVisible();

  await screens.pressButton('Review attack');
  await screens.pressButton('Uninstall HD Video Player');
  await screens.answerSystemDialog('OK');
  await screens.pressButton('Restore all 62 files');
  await expect(screens.getText('62 files restored')).toBeVisible();
  await expect(panel.getFile(DOCUMENT_PATH)).toBeVisible();

  await screens.pressButton('Done');
  await screens.pressButton('Dismiss alert');
  await expect(screens.getText('Protected')).toBeVisible();
});
