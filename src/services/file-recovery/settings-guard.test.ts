import { DOCUMENTS_PATH } from '../../../dev/stand-ins/file-attack';
import { createFreshApp } from '../../../dev/testing/test-app';
import { SettingsLockedError } from '../parental-control/settings-guard';
import { createServiceContext } from '../service-context';
import { createFileRecovery, type FileRecovery } from './file-recovery';

it.each<[string, (recovery: FileRecovery) => Promise<void>]>([
  ['turn off', (recovery) => recovery.setEnabled(false)],
  ['remove a directory', (recovery) => recovery.removeDirectory(DOCUMENTS_PATH)],
  ['lower the budget', (recovery) => recovery.setBudget(1)],
  ['dismiss the alert', (recovery) => recovery.dismissAlert()],
  ['delete versions', (recovery) => recovery.deleteVersions([1])],
  ['delete all copies', (recovery) => recovery.deleteAllCopies()],
  ['uninstall an app', (recovery) => recovery.uninstallApp('test.app')],
])('refuses to %s while the settings are locked', async (_name, runAction) => {
  const { device, services } = await createFreshApp();
  device.restart();
  const context = createServiceContext(device, async () => {});
  context.guard.addAccessCheck(async () => false);

  const result = runAction(createFileRecovery(context, services.protection));

  await expect(result).rejects.toThrow(SettingsLockedError);
});
