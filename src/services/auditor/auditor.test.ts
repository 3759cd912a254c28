import { millisecondsInDay } from 'date-fns/constants';

import { createProtectedApp, restartApp } from '../../../dev/testing/test-app';
import { PERMISSION_NAMES } from '../../platform/permissions';

const USER_APP = 'test.user';
const SYSTEM_APP = 'test.system';

let app;
beforeEach(async () => {
  app = await createProtectedApp();
  app.device.apps.installApp({ packageName: USER_APP, installerPackageName: SYSTEM_APP });
  app.device.apps.installApp({ packageName: SYSTEM_APP, label: 'Store', isSystem: true });
});

function runAudit(facts = {}) {
  app.device.securitySettings.setFacts(facts);
  return app.services.auditor.runAudit();
}

async function findIssue(code, facts) {
  return (await runAudit(facts)).issues.find((issue) => issue.code === code);
}

describe.each([
  ['developer_options', 'medium', { isDeveloperModeOn: true }],
  ['usb_debugging', 'high', { isUsbDebuggingOn: true }],
  ['wireless_debugging', 'high', { isWirelessDebuggingOn: true }],
  ['screen_lock', 'high', { hasScreenLock: false }],
  ['system_update', 'medium', { securityPatchDate: '2026-09-01' }],
  ['system_update', 'high', { securityPatchDate: '2025-09-01' }],
  ['unknown_sources', 'medium', { installerPackages: [SYSTEM_APP] }],
  ['device_admins', 'medium', { deviceAdminPackages: [USER_APP] }],
  ['accessibility', 'high', { accessibilityPackages: [USER_APP] }],
  ['notification_listeners', 'medium', { notificationListenerPackages: [USER_APP] }],
  ['user_certificates', 'medium', { userCertificates: ['user:1a2b3c4d.0'] }],
  ['root', 'high', { hasSuBinary: true }],
  ['battery', 'low', { batteryMode: 'optimized' }],
  ['battery', 'high', { batteryMode: 'restricted' }],
])('%s of %s severity', (code, severity, facts) => {
  it(`is an issue only with ${JSON.stringify(facts)}`, async () => {
    expect(await findIssue(code, {})).toBeUndefined();
    expect(await findIssue(code, facts)).toMatchObject({ severity });
  });

  it('is unverified when its fact cannot be read', async () => {
    const { unverified } = await runAudit({ [Object.keys(facts)[0]]: null });

    expect(unverified).toMatchObject([{ code }]);
  });
});

it('does not trust a debugging setting that reads as off on Android 17', async () => {
  const { unverified } = await runAudit({ apiLevel: 37, isDeveloperModeOn: true });

  expect(unverified).toMatchObject([{ code: 'usb_debugging' }, { code: 'wireless_debugging' }]);
});

it("accepts a system app's and Parapet's own accessibility service", async () => {
  const facts = { accessibilityPackages: [SYSTEM_APP, 'app.parapet'] };

  expect(await findIssue('accessibility', facts)).toBeUndefined();
});

it('reports a root manager app', async () => {
  app.device.apps.installApp({ packageName: 'com.topjohnwu.magisk' });

  expect(await findIssue('root')).toMatchObject({ fix: null });
});

it('reports an outdated threat database', async () => {
  app.device.clock.setWallTime(app.device.clock.getWallTime() + 4 * millisecondsInDay);

  expect(await findIssue('database')).toBeDefined();
});

it.each(PERMISSION_NAMES)('reports the %s permission while it is revoked', async (name) => {
  app.device.permissions.setStatus(name, 'denied');
  expect(await findIssue(`permission_${name}`)).toBeDefined();

  app.device.permissions.setStatus(name, 'granted');

  expect(await findIssue(`permission_${name}`)).toBeUndefined();
});

it('does not report a permission that the device lacks', async () => {
  app.device.permissions.setStatus('vpn', 'unavailable');

  expect(await findIssue('permission_vpn')).toBeUndefined();
});

it('lists the most severe issue first', async () => {
  const { issues } = await runAudit({ batteryMode: 'optimized', hasSuBinary: true });

  expect(issues[0].code).toBe('root');
});

describe('an ignored issue', () => {
  beforeEach(async () => {
    const issue = await findIssue('accessibility', { accessibilityPackages: [USER_APP] });
    await app.services.auditor.ignoreIssue(issue);
  });

  it('is listed apart', async () => {
    expect((await runAudit()).ignored).toMatchObject([{ code: 'accessibility' }]);
  });

  it('stays ignored if its document is corrupt', async () => {
    app.device.keyValueStore.items.set('ignored-audit-issues', '{');

    await restartApp(app);

    expect((await runAudit()).ignored).toHaveLength(1);
  });

  it('returns when another app gains the right', async () => {
    app.device.apps.installApp({ packageName: 'test.new' });
    const facts = { accessibilityPackages: [USER_APP, 'test.new'] };

    expect(await findIssue('accessibility', facts)).toBeDefined();
  });
});

it('lists the apps that hold a sensitive right, with their installer', async () => {
  const { securitySettings } = app.device;
  securitySettings.setFacts({ accessibilityPackages: [USER_APP] });
  securitySettings.addAppGrants(USER_APP, { permissions: ['android.permission.READ_SMS'] });
  securitySettings.addAppGrants(SYSTEM_APP, { permissions: ['android.permission.INTERNET'] });

  expect(await app.services.auditor.listAppPrivacy()).toMatchObject([
    { app: { packageName: USER_APP }, rights: ['sms', 'accessibility'], installerLabel: 'Store' },
  ]);
});
