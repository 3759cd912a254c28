import { CHROME_PACKAGE } from '../../../dev/stand-ins/browsers';
import { restartApp } from '../../../dev/testing/test-app';
import { createBrowsingApp, runBrowserSessions } from '../../../dev/testing/test-browser';
import { MIN_SESSION_MS, MISSED_SESSION_LIMIT } from './address-bar-health';

let app;
beforeEach(async () => {
  app = await createBrowsingApp();
  app.device.browsers.setQuirks({ hidesAddressBar: true });
});

const listUnreadablePackages = async () =>
  (await app.services.addressBarHealth.listUnreadableBrowsers()).map((entry) => entry.packageName);

it('names a browser once it has shown no address in ten sessions, across a restart', async () => {
  await runBrowserSessions(app, MISSED_SESSION_LIMIT - 1);
  await restartApp(app);
  expect(await listUnreadablePackages()).toEqual([]);

  await runBrowserSessions(app, 1);

  expect(await listUnreadablePackages()).toEqual([CHROME_PACKAGE]);
});

it('does not count short sessions', async () => {
  await runBrowserSessions(app, MISSED_SESSION_LIMIT, MIN_SESSION_MS - 1);

  expect(await listUnreadablePackages()).toEqual([]);
});

it('does not count sessions with an address', async () => {
  app.device.browsers.setQuirks({});

  await runBrowserSessions(app, MISSED_SESSION_LIMIT + 1);

  expect(await listUnreadablePackages()).toEqual([]);
});

it('stops naming a browser at its first address', async () => {
  await runBrowserSessions(app, MISSED_SESSION_LIMIT);

  app.device.browsers.setQuirks({});
  await runBrowserSessions(app, 1);

  expect(await listUnreadablePackages()).toEqual([]);
});

it('stops naming a browser that was uninstalled', async () => {
  await runBrowserSessions(app, MISSED_SESSION_LIMIT);

  app.device.apps.uninstallApp(CHROME_PACKAGE);

  expect(await listUnreadablePackages()).toEqual([]);
});
