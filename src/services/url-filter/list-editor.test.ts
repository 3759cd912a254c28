import { PRIVATE_DIRECTORIES } from '../../../dev/stand-ins/paths';
import { createFreshApp, restartApp } from '../../../dev/testing/test-app';
import { MAX_IMPORT_SIZE } from './list-editor';

async function createFilter() {
  const app = await createFreshApp();
  const { urlFilter } = app.services;
  const getLists = async () => (await app.services.urlFilter.getSettings()).lists;
  return { app, urlFilter, getLists };
}

const createHostLines = (count: number) =>
  Array.from({ length: count }, (_, index) => `site-${index}.test`).join('\n');

it('keeps normalized entries across a restart', async () => {
  const { app, urlFilter, getLists } = await createFilter();
  await urlFilter.addSites('block', 'HTTPS://Bad.Test/a\n203.0.113.5\ngithub.io');

  await restartApp(app);

  expect((await getLists()).block).toEqual(['203.0.113.5', 'bad.test', 'github.io']);
});

it.each([
  ['com', 'public_suffix'],
  ['*.co.uk', 'public_suffix'],
  ['cats', 'not_a_site'],
  ['xn--bcher-kva.test', 'duplicate'],
  ['news.test', 'on_other_list'],
])('refuses %s as %s', async (text, reason) => {
  const { urlFilter } = await createFilter();
  await urlFilter.addSites('block', 'bücher.test');
  await urlFilter.addSites('allow', 'news.test');

  const report = await urlFilter.addSites('block', text);

  expect(report).toMatchObject({ addedHosts: [], rejections: [{ reason }] });
});

it('refuses entry 1,001', async () => {
  const { urlFilter, getLists } = await createFilter();

  const { rejections } = await urlFilter.addSites('block', createHostLines(1001));

  expect(rejections).toMatchObject([{ lineNumber: 1001, reason: 'list_full' }]);
  expect((await getLists()).block).toHaveLength(1000);
});

it('refuses a text of more than 10,000 entries', async () => {
  const { urlFilter } = await createFilter();

  await expect(urlFilter.addSites('block', createHostLines(10_001))).rejects.toMatchObject({
    code: 'too_large',
  });
});

it('moves an entry from the other list', async () => {
  const { urlFilter, getLists } = await createFilter();
  await urlFilter.addSites('allow', 'a.test');

  await urlFilter.moveSite('block', 'a.test');

  expect(await getLists()).toEqual({ allow: [], block: ['a.test'] });
});

it('keeps an entry that cannot move to a full list', async () => {
  const { urlFilter, getLists } = await createFilter();
  await urlFilter.addSites('allow', createHostLines(1000));
  await urlFilter.addSites('block', 'a.test');

  const { rejections } = await urlFilter.moveSite('allow', 'a.test');

  expect(rejections).toMatchObject([{ reason: 'list_full' }]);
  expect((await getLists()).block).toEqual(['a.test']);
});

it('changes nothing if the write fails', async () => {
  const { app, urlFilter, getLists } = await createFilter();
  app.device.keyValueStore.setWriteError(new Error('Write failed'));

  await expect(urlFilter.addSites('block', 'a.test')).rejects.toThrow('Write failed');

  expect((await getLists()).block).toEqual([]);
});

it('reads a UTF-8 file with a byte order mark', async () => {
  const { app, urlFilter } = await createFilter();
  const bytes = '\uFEFFbücher.test';
  app.device.documentPicker.setNextDocuments([{ name: 'sites.txt', bytes }]);

  expect(await urlFilter.pickListText()).toBe('bücher.test');
});

it("deletes the picker's copy of a file", async () => {
  const { app, urlFilter } = await createFilter();
  app.device.documentPicker.setNextDocuments([{ name: 'sites.txt', bytes: 'a.test' }]);

  await urlFilter.pickListText();

  expect(
    await app.device.files.listDirectories([`${PRIVATE_DIRECTORIES.cache}/DocumentPicker`]),
  ).toMatchObject([{ entries: [] }]);
});

it.each([
  ['too_large', 'a'.repeat(MAX_IMPORT_SIZE + 1)],
  ['not_text', new Uint8Array(Buffer.from('\uFEFFa.test', 'utf16le'))],
  ['not_text', 'PK\x03\x04\0\0'],
])('refuses a file with code %s', async (code, bytes) => {
  const { app, urlFilter } = await createFilter();
  app.device.documentPicker.setNextDocuments([{ name: 'sites', bytes }]);

  await expect(urlFilter.pickListText()).rejects.toMatchObject({ code });
});
