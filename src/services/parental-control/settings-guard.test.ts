import {
  answerPrompts,
  CALCULATOR,
  createFamilyApp,
  createParentalApp,
  handOverDevice,
  PIN,
  turnOnParentalControl,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { detectThreat, quarantineThreat } from '../../../dev/testing/test-app';
import { createRule } from '../../../dev/testing/test-firewall';
import type { Services } from '../create-services';
import { SettingsLockedError } from './settings-guard';

const PATH = '/storage/emulated/0/Download';

type Operation = (services: Services, ids: { detection: string; item: string }) => Promise<unknown>;

const WEAKENING_OPERATIONS: Record<string, Operation> = {
  'turning real-time protection off': (services) =>
    services.protection.settings.updateSettings({ isRealtimeEnabled: false }),
  'restricting updates to Wi-Fi': (services) =>
    services.protection.settings.updateSettings({ isWifiOnly: true }),
  'changing the scan schedule': (services) =>
    services.protection.settings.updateSettings({ schedule: { frequency: 'off' } }),
  'adding an exclusion': (services) =>
    services.exclusions.addExclusion({ path: PATH, sha256: null }),
  'typing an exclusion': (services) => services.exclusions.addTypedExclusion(PATH),
  'ignoring a threat': (services, ids) => services.threatActions.ignoreDetection(ids.detection),
  'restoring from quarantine': (services, ids) => services.quarantine.restoreItem(ids.item),
  'undoing a quarantine': (services, ids) => services.quarantine.undoQuarantine(ids.item),
  'clearing the logs': (services) => services.logs.clearLogs(),
  'signing out': (services) => services.account.signOut(),
  'removing a device': (services) => services.account.removeDevice('device'),
  'deleting the account': (services) => services.account.deleteAccount(),
  'turning the URL filter off': (services) => services.urlFilter.setEnabled(false),
  'turning "Allow list only" off': (services) => services.urlFilter.setAllowListOnly(false),
  'allowing a category': (services) => services.urlFilter.setCategoryBlocked('malware', false),
  'unlocking unsupported browsers': (services) =>
    services.urlFilter.setUnsupportedBrowsersLocked(false),
  'allowing a site': (services) => services.urlFilter.addSites('allow', 'bad.test'),
  'moving a site': (services) => services.urlFilter.moveSite('allow', 'bad.test'),
  'removing a blocked site': (services) => services.urlFilter.removeSite('block', 'bad.test'),
  'turning the firewall off': (services) => services.firewall.setEnabled(false),
  'allowing an app a network': (services) =>
    services.firewall.setNetworkAllowed([CALCULATOR], 'wifi', true),
  'saving a firewall rule': (services) => services.firewall.saveRule(createRule('10.0.0.1')),
  'moving a firewall rule': (services) => services.firewall.moveRule('R1', 'R2'),
  'deleting a firewall rule': (services) => services.firewall.deleteRule('rule'),
  'ignoring an audit issue': async (services) =>
    services.auditor.ignoreIssue((await services.auditor.runAudit()).issues[0]),
  'turning File recovery off': (services) => services.fileRecovery.setEnabled(false),
  'removing a recovery directory': (services) => services.fileRecovery.removeDirectory(PATH),
  'lowering the recovery budget': (services) => services.fileRecovery.setBudget(1),
  'dismissing the attack alert': (services) => services.fileRecovery.dismissAlert(),
  'deleting recovery versions': (services) => services.fileRecovery.deleteVersions([1]),
  'deleting all recovery copies': (services) => services.fileRecovery.deleteAllCopies(),
  'uninstalling a suspected app': (services) => services.fileRecovery.uninstallApp(CALCULATOR),
  'dismissing a damage notice': (services) => services.dismissDamage('document'),
  'importing firewall rules': (services) =>
    services.firewall.importRules({ rules: [], switches: [] }, 'replace'),
};

const PARENTAL_OPERATIONS: Record<string, (control) => Promise<unknown>> = {
  'turning it off': (control) => control.turnOff(),
  'setting a PIN over the current one': (control) => control.turnOn(WRONG_PIN),
  'changing the PIN': (control) => control.changePin(WRONG_PIN),
  'getting a new recovery code': (control) => control.renewRecoveryCode(),
  'unlocking an app permanently': (control) => control.setAppLocked(CALCULATOR, false),
  'allowing new apps': (control) => control.setNewAppsLocked(false),
  'changing "Lock app settings"': (control) => control.setSettingsLocked(true),
};

const readStoredData = ({ device }) =>
  structuredClone([device.keyValueStore.items, device.secureStore.items]);

it.each(Object.entries(WEAKENING_OPERATIONS))('refuses %s without the PIN', async (_name, run) => {
  const app = await createFamilyApp();
  const item = await quarantineThreat(app);
  const detection = await detectThreat(app, `${PATH}/other.apk`);
  await turnOnParentalControl(app);
  const prompts = answerPrompts(app, null);
  const storedData = readStoredData(app);

  const operation = run(app.services, { detection: detection.id, item: item.id });

  await expect(operation).rejects.toThrow(SettingsLockedError);
  expect(prompts.promptCount).toBe(1);
  expect(readStoredData(app)).toEqual(storedData);
  expect(await app.services.quarantine.listItems()).toHaveLength(1);
});

describe('without "Lock app settings"', () => {
  async function createUnlockedApp() {
    const app = await createFamilyApp();
    await app.services.parentalControl.turnOn(PIN);
    await app.services.parentalControl.setSettingsLocked(false);
    handOverDevice(app);
    return app;
  }

  it('allows other changes', async () => {
    const { services } = await createUnlockedApp();

    await expect(services.logs.clearLogs()).resolves.toBeUndefined();
  });

  it.each(Object.entries(PARENTAL_OPERATIONS))('still refuses %s', async (_name, run) => {
    const app = await createUnlockedApp();
    const storedData = readStoredData(app);

    await expect(run(app.services.parentalControl)).rejects.toThrow(SettingsLockedError);
    expect(readStoredData(app)).toEqual(storedData);
  });
});

it('refuses a wrong PIN', async () => {
  const app = await createParentalApp();
  answerPrompts(app, WRONG_PIN);

  await expect(app.services.logs.clearLogs()).rejects.toThrow(SettingsLockedError);
});

it('refuses a notification action without a prompt while no screen is in front', async () => {
  const app = await createParentalApp();
  const { device, services } = app;
  const prompts = answerPrompts(app, PIN);
  services.notifications.addActionHandler('ignore', () =>
    services.exclusions.addExclusion({ path: PATH, sha256: null }),
  );
  device.screen.pressHome();

  await device.notifier.pressAction({ name: 'ignore', payload: {}, opensApp: false });

  expect(await services.exclusions.listExclusions()).toEqual([]);
  expect(prompts.promptCount).toBe(0);
});

it('asks once for simultaneous and following changes', async () => {
  const app = await createParentalApp();
  const { logs } = app.services;
  const prompts = answerPrompts(app, PIN);

  await Promise.all([logs.clearLogs(), logs.clearLogs()]);
  await logs.clearLogs();

  expect(prompts.promptCount).toBe(1);
});

it.each([
  ['after 60 s', ({ device }) => device.clock.skipTime(60_000)],
  ['after leaving the app', handOverDevice],
  ['after screen-off', ({ device }) => [false, true].forEach((isOn) => device.screen.setOn(isOn))],
])('asks again %s', async (_name, endAccess) => {
  const app = await createParentalApp();
  const prompts = answerPrompts(app, PIN);
  await app.services.logs.clearLogs();

  endAccess(app);
  await app.services.logs.clearLogs();

  expect(prompts.promptCount).toBe(2);
});

it('asks again before turning off, although the PIN was just entered', async () => {
  const app = await createParentalApp();
  const prompts = answerPrompts(app, PIN);
  await app.services.logs.clearLogs();

  await app.services.parentalControl.turnOff();

  expect(prompts.promptCount).toBe(2);
});

it('drops a waiting change when the app is left, so that a later PIN cannot approve it', async () => {
  const app = await createParentalApp();
  const { pinRequests } = app.services.parentalControl;
  pinRequests.addHost('test');
  pinRequests.promptingHostId.subscribe(() => app.device.screen.pressHome());

  await expect(app.services.logs.clearLogs()).rejects.toThrow(SettingsLockedError);
});
