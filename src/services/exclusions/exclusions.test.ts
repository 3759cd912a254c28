import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { createProtectedApp } from '../../../dev/testing/test-app';

const GAMES_PATH = `${DOWNLOADS_PATH}/My Games`;
const CARD = { path: '/storage/1A2B-3C4D', label: 'SD card', isRemovable: true };

async function createExclusions() {
  const { device, services } = await createProtectedApp();
  device.files.writeFile(`${GAMES_PATH}/save.dat`, 'content');
  device.files.writeFile(`${DOWNLOADS_PATH}/manual.pdf`, 'content');
  device.sharedStorage.mountVolume(CARD);
  device.files.createDirectory(`${CARD.path}/Music`);
  return services.exclusions;
}

it.each([
  ['Download/My Games', GAMES_PATH],
  [' /download//my games/ ', GAMES_PATH],
  ['"/sdcard/Download/My Games"', GAMES_PATH],
  [`file://${GAMES_PATH}`, GAMES_PATH],
  ['Internal storage\\Download\\My Games', GAMES_PATH],
  ['SD card/Music', `${CARD.path}/Music`],
])('stores the typed text %p as %p', async (text, path) => {
  const exclusions = await createExclusions();

  await exclusions.addTypedExclusion(text);

  expect(await exclusions.listExclusions()).toMatchObject([{ path, sha256: null }]);
});

it.each([
  ['Download/Missing', 'not_found'],
  ['/data/app', 'not_found'],
  ['Download/..', 'not_found'],
  ['/', 'whole_storage'],
  ['/sdcard', 'whole_storage'],
  ['Download/My Games/save.dat', 'already_excluded'],
])('refuses %p as %s', async (text, reason) => {
  const exclusions = await createExclusions();
  await exclusions.addTypedExclusion(GAMES_PATH);

  await expect(exclusions.addTypedExclusion(text)).rejects.toMatchObject({ reason });
});

it('suggests the entries that continue the text, directories first', async () => {
  const exclusions = await createExclusions();

  const suggestions = await exclusions.listPathSuggestions('Download/m');

  expect(suggestions.map(({ text }) => text)).toEqual([
    'Download/My Games/',
    'Download/manual.pdf',
  ]);
});
