import { DOCUMENTS_PATH } from '../../../dev/stand-ins/file-attack';
import { createCoveredApp } from '../../../dev/testing/file-recovery';

it('copies a second write that leaves the fingerprint as it was', async () => {
  const { device, services } = await createCoveredApp(new Map());
  const path = `${DOCUMENTS_PATH}/notes.txt`;
  device.files.writeFile(path, Buffer.from('first'));
  await services.fileRecovery.synchronize();

  device.files.writeFile(path, Buffer.from('other'));
  await services.fileRecovery.synchronize();

  expect(await services.fileRecovery.listVersions('earlier')).toHaveLength(1);
});
