import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createApiStandIn } from '../../../dev/stand-ins/api-stand-in';
import { createManualClock } from '../../../dev/stand-ins/clock';
import { createSimulatedDevice } from '../../../dev/stand-ins/simulated-device';
import { CALCULATOR, PIN } from '../../../dev/testing/parental-app';
import { createFreshApp, THREAT_PATH } from '../../../dev/testing/test-app';
import { createRule } from '../../../dev/testing/test-firewall';
import { DATABASE_NAME } from '../../storage/app-database';
import { createServices } from '../create-services';
import { parseRuleFile } from '../firewall/rule-file';
import { openPayload } from '../threat-db/open-payload';

// These files stand for data on users' devices. If a test fails, add a migration: do not write the files again.
const readFixture = (name) =>
  readFileSync(join(__dirname, '../../../dev/fixtures/stored-formats', name));

async function startApp(installFixtures) {
  const clock = createManualClock();
  const api = createApiStandIn({ clock });
  api.setFailure('offline');
  const device = await createSimulatedDevice({ http: api, clock });
  await installFixtures(device);
  const services = createServices(device);
  await services.start();
  return { device, services };
}

function installItems(store, name) {
  Object.entries(JSON.parse(String(readFixture(name)))).forEach(([key, text]) =>
    store.items.set(key, text),
  );
}

function installDocuments({ keyValueStore, secureStore }) {
  installItems(keyValueStore, 'async-storage.json');
  installItems(secureStore, 'secure-store.json');
}

it('opens the AsyncStorage documents', async () => {
  const { services } = await startApp(installDocuments);

  expect(services.protection.settings.values.getState().isWifiOnly).toBe(true);
  expect((await services.urlFilter.getSettings()).lists.block).toEqual(['blocked.test']);
  expect((await services.firewall.readSettings()).rules).toMatchObject([
    createRule('203.0.113.0/24'),
  ]);
  expect((await services.parentalControl.getStatus()).lockedPackages).toEqual([CALCULATOR]);
  expect(await services.exclusions.listExclusions()).toHaveLength(1);
  expect(await services.scanner.listScans()).toHaveLength(2);
  expect((await services.auditor.runAudit()).ignored).toHaveLength(1);
  expect(await services.fileRecovery.isEnabled()).toBe(true);
  expect(await services.permissions.isOnboardingComplete()).toBe(true);
  expect(services.damageKinds.getState()).toEqual([]);
});

it('opens the secure store', async () => {
  const { services } = await startApp(installDocuments);

  expect(services.session.state.getState().status).toBe('signed_in');
  expect(await services.parentalControl.unlockApp(CALCULATOR, PIN)).toEqual({ type: 'correct' });
});

it('opens parapet.db of schema version 6', async () => {
  const { services } = await startApp(async ({ sqlite }) => {
    const connection = await sqlite.openDatabase(DATABASE_NAME);
    await connection.execute(String(readFixture('parapet-schema-6.sql')));
    await connection.close();
  });

  expect(await services.quarantine.listItems()).toMatchObject([{ originalPath: THREAT_PATH }]);
  expect(await services.detections.listPendingDetections()).toMatchObject([
    { threatName: 'EICAR-Test-File' },
  ]);
  expect(await services.fileRecovery.listVersions('deleted')).toHaveLength(1);
  expect((await services.urlFilter.getSettings()).lists.block).toEqual(['blocked.test']);
});

it("installs a payload of the server's encoder", async () => {
  const { device, services } = await createFreshApp();
  const path = `${device.privateDirectories.cache}/payload`;
  device.files.writeFile(path, readFixture('threat-db-format-1.ptdb'));

  await services.threatDb.installPayload(await openPayload(device, path));

  expect(await services.urlFilter.checkAddress('malware.test')).toMatchObject({ isAllowed: false });
});

it('reads a firewall rule export', () => {
  expect(parseRuleFile(readFixture('firewall-rules-version-1.json'))).toEqual({
    rules: [createRule('203.0.113.0/24')],
    switches: [{ packageName: 'test.maps', isWifiAllowed: true, isMobileAllowed: false }],
  });
});
