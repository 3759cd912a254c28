import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
} from '../../../dev/testing/background';
import {
  answerPrompts,
  CALCULATOR,
  createParentalApp,
  NOTES,
  PIN,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import {
  corruptTable,
  editDatabase,
  getDatabaseImage,
  setDiskFull,
} from '../../../dev/testing/storage-faults';
import { detectThreat, restartApp, runScan, THREAT_PATH } from '../../../dev/testing/test-app';
import { isAppLocked } from '../parental-control/app-locks';
import { parseRecoveryCode } from '../parental-control/recovery-code';
import { SettingsLockedError } from '../parental-control/settings-guard';

async function createConfiguredApp() {
  const app = await createParentalApp();
  const { exclusions, fileRecovery, protection, urlFilter } = app.services;
  answerPrompts(app, PIN);
  await urlFilter.addSites('block', 'blocked.test');
  await exclusions.addExclusion({ path: '/storage/emulated/0/Music', sha256: null });
  await protection.settings.updateSettings({ isWifiOnly: true });
  await fileRecovery.setBudget(5e9);
  await app.services.firewall.setNetworkAllowed([NOTES], 'wifi', false);
  return app;
}

async function readChoices({ services }) {
  return [
    await services.parentalControl.getStatus(),
    await services.urlFilter.getSettings(),
    await services.firewall.readSettings(),
    await services.exclusions.listExclusions(),
    await services.permissions.isOnboardingComplete(),
    (await services.fileRecovery.getStatus()).budgetBytes,
    services.protection.settings.values.getState(),
    services.session.state.getState(),
  ];
}

const corruptDocuments = ({
  device: {
    keyValueStore: { items },
  },
}) => items.forEach((_text, key) => items.set(key, '{'));

describe("the user's choices", () => {
  it.each([
    ['every document is corrupt', corruptDocuments],
    ['Android deletes AsyncStorage', (app) => app.device.keyValueStore.items.clear()],
    [
      'every document is corrupt on a full disk',
      (app) => [corruptDocuments(app), setDiskFull(app, true)],
    ],
    [
      'the database and then every document is corrupt',
      async (app) => {
        getDatabaseImage(app).fill(7);
        await restartApp(app);
        await readChoices(app);
        corruptDocuments(app);
      },
    ],
  ])('are kept if %s', async (_name, damageStores) => {
    const app = await createConfiguredApp();
    const choices = await readChoices(app);

    await damageStores(app);
    await restartApp(app);

    expect(await readChoices(app)).toEqual(choices);
  });
});

describe('parental control', () => {
  it('stays on and locks every installed app if its settings and their backup are lost', async () => {
    const app = await createParentalApp();
    getDatabaseImage(app).fill(7);
    app.device.keyValueStore.items.clear();

    await restartApp(app);

    const status = await app.services.parentalControl.getStatus();
    expect(isAppLocked(await app.device.apps.findApp(NOTES), status)).toBe(true);
    expect(app.services.damageKinds.getState()).toContain('document');
    await expect(app.services.logs.clearLogs()).rejects.toThrow(SettingsLockedError);
  });

  it.each([
    ['corrupt', (store) => store.items.set('parental-pin', '{')],
    [
      'not decryptable',
      (store) => (store.getItem = () => Promise.reject(new Error('Cannot decrypt'))),
    ],
  ])('accepts only the recovery code if the PIN is %s', async (_name, damageStore) => {
    const app = await createParentalApp();
    damageStore(app.device.secureStore);
    await restartApp(app);
    const { recovery, unlockApp } = app.services.parentalControl;
    expect(await unlockApp(CALCULATOR, WRONG_PIN)).toEqual({ type: 'unreadable' });

    await (
      await recovery.verifyRecoveryCode(parseRecoveryCode(app.recoveryCode))
    )(WRONG_PIN);

    expect(await unlockApp(CALCULATOR, WRONG_PIN)).toEqual({ type: 'correct' });
  });
});

it.each([
  ['page', (app) => corruptTable(app, 'file_hashes', 'threats-a.db')],
  ['value', (app) => editDatabase(app, 'threats-a.db', `UPDATE file_hashes SET value = '["mal'`)],
])(
  'detects the threat whose check found a corrupt %s in the threat database',
  async (_name, damageDatabase) => {
    const app = await createClosedApp();
    await damageDatabase(app);
    await restartApp(app);
    app.api.setFailure('offline');
    await downloadThreat(app);
    expect((await app.services.updater.getStatus()).info).toBeNull();

    app.api.setFailure(null);
    await app.device.clock.advance(60_000);
    await deliverEvents(app);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  },
);

it('rebuilds a file cache that has a corrupt value', async () => {
  const app = await createClosedApp();
  await detectThreat(app);
  await editDatabase(app, 'file-cache.db', `UPDATE files SET facts = '{"sha'`);
  app.device.keyValueStore.items.delete('rechecked-revision');
  await restartApp(app);
  await app.services.recheck.runIfNeeded();
  const errorCount = app.device.logger.entries.length;

  await app.services.recheck.runIfNeeded();
  await runScan(app);

  expect(app.device.logger.entries).toHaveLength(errorCount);
});
