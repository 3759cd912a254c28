import { createProtectedApp, hashText, restartApp } from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite } from '../../../dev/testing/write-faults';
import { buildPayload } from '../../../dev/threat-db/build-payload';
import { REQUEST_TIMEOUT_MS } from '../../api/request-timeout';

const HASH = hashText('new threat');
const ENTRY = ['malware', 'Test.New'];
const UPSERTS = { file_hashes: { [HASH]: ENTRY } };

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

const checkForUpdate = () => app.services.updater.checkForUpdate();
const getVersion = ({ services } = app) => services.threatDb.getInfo()?.version;
const findEntry = async ({ services } = app) =>
  (await services.threatDb.findEntries('file_hashes', [HASH])).get(HASH);

function buildSnapshot(options = {}) {
  return buildPayload({
    fromVersion: null,
    version: 2,
    releasedAt: 0,
    upserts: UPSERTS,
    ...options,
  });
}

function serveOnce(body, { api } = app) {
  jest.spyOn(api, 'fetch').mockResolvedValueOnce(new Response(body));
}

function flipBit(bytes, index) {
  return bytes.with(index, bytes.at(index) ^ 1);
}

/** Serves `bytes` 100 at a time, one part each `intervalMs`. */
function serveSlowly(bytes, intervalMs) {
  let offset = 0;
  async function pull(controller) {
    await new Promise((resolve) => app.device.clock.startTimer(intervalMs, resolve));
    controller.enqueue(bytes.slice(offset, (offset += 100)));
    if (offset >= bytes.length) {
      controller.close();
    }
  }
  serveOnce(new ReadableStream({ pull }));
}

it('asks only for the changes since the installed version', async () => {
  expect(await checkForUpdate()).toBe('current');
  expect(app.api.requests.at(-1).path).toBe('/threatdb?from=1');
});

it('applies the additions of a delta', async () => {
  app.api.publishThreatDb({ upserts: UPSERTS });

  await checkForUpdate();

  expect(await findEntry()).toEqual(ENTRY);
});

it('applies the removals of a delta', async () => {
  app.api.publishThreatDb({ upserts: UPSERTS });
  await checkForUpdate();
  app.api.publishThreatDb({ deletes: { file_hashes: [HASH] } });

  await checkForUpdate();

  expect(await findEntry()).toBeUndefined();
});

it('replaces the whole database with a snapshot of several chunks', async () => {
  const domains = { 'a.test': 1, 'b.test': 2, 'c.test': 4 };
  serveOnce(buildSnapshot({ upserts: { domains }, maxRowsPerChunk: 1 }));

  await checkForUpdate();

  const keys = [...Object.keys(domains), 'malware.test'];
  const entries = await app.services.threatDb.findEntries('domains', keys);
  expect(Object.fromEntries(entries)).toEqual(domains);
});

it('downloads a snapshot when a delta does not fit the installed content', async () => {
  app.api.publishThreatDb({ upserts: UPSERTS });
  serveOnce(buildSnapshot({ fromVersion: 1, entryCounts: { file_hashes: 99 } }));

  expect(await checkForUpdate()).toBe('updated');
  expect(app.api.requests.at(-1).path).toBe('/threatdb');
});

it('downloads a corrupt database again', async () => {
  app.device.restart();
  app.device.getState().databaseImages.get('threats-a.db').fill(7);
  const requestCount = app.api.requests.length;
  await restartApp(app);

  await checkForUpdate();

  expect(app.api.requests.slice(requestCount).map(({ path }) => path)).toContain('/threatdb');
  expect(getVersion()).toBe(1);
});

it.each([
  ['signed by another key', () => buildSnapshot({ privateKey: '11'.repeat(32) })],
  ['with an altered manifest', () => flipBit(buildSnapshot(), 100)],
  ['with an altered chunk', () => flipBit(buildSnapshot(), -12)],
  ['that is truncated', () => buildSnapshot().slice(0, -1)],
  ['that is empty', () => new Uint8Array()],
  ['that is a web page', () => '<html>Sign in to this network</html>'.repeat(9)],
  ['of the installed version', () => buildSnapshot({ version: 1 })],
  ['that is a delta from another version', () => buildSnapshot({ fromVersion: 2, version: 3 })],
])('refuses a payload %s', async (_description, createBody) => {
  serveOnce(createBody());

  expect(await checkForUpdate()).toBe('invalid_payload');
  expect(getVersion()).toBe(1);
  expect(await findEntry()).toBeUndefined();
});

it('applies no chunk of a delta whose last chunk is altered', async () => {
  const file_hashes = { [HASH]: ENTRY, ['fe'.repeat(32)]: ENTRY, ['ff'.repeat(32)]: ENTRY };
  const delta = buildSnapshot({ fromVersion: 1, upserts: { file_hashes }, maxRowsPerChunk: 1 });
  serveOnce(flipBit(delta, -12));

  expect(await checkForUpdate()).toBe('invalid_payload');
  expect(await findEntry()).toBeUndefined();
});

it('refuses an older version', async () => {
  serveOnce(buildSnapshot({ version: 5 }));
  await checkForUpdate();
  serveOnce(buildSnapshot({ version: 4 }));

  expect(await checkForUpdate()).toBe('invalid_payload');
  expect(getVersion()).toBe(5);
});

it.each(['offline', 'timeout', 'server_error'])('keeps the database on %s', async (failure) => {
  app.api.publishThreatDb({ upserts: UPSERTS });
  app.api.setFailure(failure);

  const result = checkForUpdate();
  await app.device.clock.advance(REQUEST_TIMEOUT_MS);

  expect(await result).toBe(failure);
  expect(getVersion()).toBe(1);
});

it.each(['files', 'sqlite'])('keeps the database when %s reports a full disk', async (store) => {
  serveOnce(buildSnapshot());
  app.device[store].setDiskFull(true);

  expect(await checkForUpdate()).toBe('disk_full');
  expect(getVersion()).toBe(1);
});

it('finishes a slow download that keeps progressing', async () => {
  serveSlowly(buildSnapshot(), REQUEST_TIMEOUT_MS - 1);

  const result = checkForUpdate();
  await app.device.clock.advance(10 * REQUEST_TIMEOUT_MS);

  expect(await result).toBe('updated');
});

it('times out a download that stalls', async () => {
  serveSlowly(buildSnapshot(), REQUEST_TIMEOUT_MS + 1);

  const result = checkForUpdate();
  await app.device.clock.advance(REQUEST_TIMEOUT_MS);

  expect(await result).toBe('timeout');
});

it('expires the session on a 401 and keeps the database', async () => {
  app.api.revokeSessions();

  await checkForUpdate();

  expect(app.services.session.state.getState().status).toBe('expired');
  expect(getVersion()).toBe(1);
});

it.each([
  ['delta', (target) => target.api.publishThreatDb({ upserts: UPSERTS })],
  ['snapshot', (target) => serveOnce(buildSnapshot(), target)],
])('has the old or the new version after a crash at any write of a %s', async (_type, publish) => {
  const writeCount = await injectFaultAtEachWrite('crash', {
    prepare: async () => ({ app: await createProtectedApp(), subject: null }),
    runOperation(target) {
      publish(target);
      return target.services.updater.checkForUpdate();
    },
    async verify(target) {
      const state = { version: getVersion(target), entry: await findEntry(target) };
      expect([{ version: 1 }, { version: 2, entry: ENTRY }]).toContainEqual(state);
    },
  });

  expect(writeCount).toBeGreaterThanOrEqual(5);
});
