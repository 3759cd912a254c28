import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { createProtectedApp } from '../../../dev/testing/test-app';

it('lists directories first, then files in natural order', async () => {
  const { device, services } = await createProtectedApp();
  for (const name of ['photo 10.jpg', 'Photo 9.jpg', 'trips/map.pdf']) {
    device.files.writeFile(`${DOWNLOADS_PATH}/${name}`, 'content');
  }

  const entries = await services.fileBrowser.listEntries(DOWNLOADS_PATH);

  expect(entries.map(({ name }) => name)).toEqual(['trips', 'Photo 9.jpg', 'photo 10.jpg']);
});

it('rejects for a directory that does not exist', async () => {
  const { services } = await createProtectedApp();

  await expect(services.fileBrowser.listEntries(`${DOWNLOADS_PATH}/gone`)).rejects.toThrow(
    'not_found',
  );
});
