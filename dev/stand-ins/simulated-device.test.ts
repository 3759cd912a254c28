import seed from '../../server/dev/seed.json';
import { createEicarBytes } from './eicar';
import { createSimulatedDevice, DOWNLOADS_PATH } from './simulated-device';

const http = { fetch: jest.fn() };
const path = `${DOWNLOADS_PATH}/eicar.com`;

it('denies access to shared storage without the storage permission', async () => {
  const device = await createSimulatedDevice({ http });
  device.files.writeFile(path, 'content');

  expect(await device.files.hashFiles([path])).toEqual([{ path, error: 'permission_denied' }]);
});

it('hashes the test file to the signature in the development seed', async () => {
  const device = await createSimulatedDevice({ http });
  device.files.writeFile(path, createEicarBytes());
  await device.permissions.request('storage');

  const [{ sha256 }] = await device.files.hashFiles([path]);

  expect(seed.file_hashes[sha256]).toEqual(['malware', 'EICAR-Test-File']);
});

it('restores files and settings from a saved state', async () => {
  const device = await createSimulatedDevice({ http });
  device.files.writeFile(path, 'content');
  await device.keyValueStore.setItem('key', 'value');

  const restored = await createSimulatedDevice({ http, state: structuredClone(device.getState()) });

  expect(restored.files.listFilePaths(DOWNLOADS_PATH)).toEqual([path]);
  expect(await restored.keyValueStore.getItem('key')).toBe('value');
});
