import { LAUNCHER_PACKAGE } from '../../../dev/stand-ins/accessibility/windows';
import { BLANK_PAGE, CHROME_PACKAGE } from '../../../dev/stand-ins/browsers';
import { createProtectedApp, restartApp } from '../../../dev/testing/test-app';
import { MAX_LOG_AGE_MS } from '../logs/log-retention';
import { NAVIGATION_TIMEOUT_MS } from './site-blocker';

const OTHER_BROWSER = 'test.other.browser';

async function createBrowsingApp() {
  const app = await createProtectedApp();
  const { device } = app;
  device.permissions.setStatus('accessibility', 'granted');
  await app.services.urlFilter.addSites('block', 'bad.test\nworse.test');
  const settleTasks = () => device.clock.advance(0);
  return {
    app,
    device,
    settleTasks,
    async visit(...addresses: string[]) {
      for (const address of addresses) {
        device.browsers.visit(address);
        await settleTasks();
      }
    },
    async pressBack() {
      device.screen.pressBack();
      await device.clock.advance(2 * NAVIGATION_TIMEOUT_MS);
    },
    getFrontPackage: () => device.screen.readStack()[0]?.packageName,
    listLoggedHosts: async () =>
      (await app.services.blockHistory.listEvents('', 10)).map(({ host }) => host),
  };
}

describe('the Block Page', () => {
  it('names the site and the reason, also on the native cover', async () => {
    const { device, visit } = await createBrowsingApp();

    await visit('https://cdn.bad.test/a');

    expect(device.overlay.getCurrent()).toMatchObject({
      parameters: { host: 'cdn.bad.test', reasonName: 'Block list' },
      cover: { message: 'cdn.bad.test\nBlock list', action: 'back' },
    });
  });

  it('does not appear while the filter is off', async () => {
    const { app, device, visit } = await createBrowsingApp();
    await app.services.urlFilter.setEnabled(false);

    await visit('bad.test');

    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('appears after a restart of the app', async () => {
    const { app, device, visit } = await createBrowsingApp();
    await restartApp(app);

    await visit('bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it('appears although the visit cannot be logged', async () => {
    const { device, visit } = await createBrowsingApp();
    device.sqlite.setDiskFull(true);

    await visit('bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it.each(['split', 'floating'] as const)('appears over a %s window', async (mode) => {
    const { device, visit } = await createBrowsingApp();
    device.screen.openApp(CHROME_PACKAGE, { mode });

    await visit('bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it('does not appear over another app when the decision comes late', async () => {
    const { device, settleTasks } = await createBrowsingApp();

    device.browsers.visit('bad.test');
    device.screen.pressHome();
    await settleTasks();

    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('gives way to a blank page for a picture-in-picture window', async () => {
    const { device, visit } = await createBrowsingApp();
    device.screen.openApp(CHROME_PACKAGE, { mode: 'picture_in_picture' });

    await visit('bad.test');

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
  });
});

describe('Back', () => {
  it.each([false, true])('returns to the previous page (Activity fails: %s)', async (isFailing) => {
    const { device, visit } = await createBrowsingApp();
    device.overlay.setActivityFailure(isFailing);
    await visit('news.test', 'bad.test');

    await device.overlay.runCoverAction();
    await device.clock.advance(2 * NAVIGATION_TIMEOUT_MS);

    expect(device.browsers.readAddress()).toBe('news.test');
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('opens a blank page if the site holds on to its history', async () => {
    const { device, visit, pressBack } = await createBrowsingApp();
    device.browsers.setQuirks({ ignoresBack: true });
    await visit('bad.test');

    await pressBack();

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('opens a blank page if the previous page redirects to the site again', async () => {
    const { device, visit, pressBack } = await createBrowsingApp();
    await visit('redirect.test', 'bad.test');
    await pressBack();
    await visit('bad.test');

    await pressBack();

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
  });

  it('goes to the home screen if the browser also refuses a blank page', async () => {
    const { device, visit, pressBack, getFrontPackage } = await createBrowsingApp();
    device.browsers.setQuirks({ ignoresBack: true, refusesBlankPage: true });
    await visit('bad.test');

    await pressBack();

    expect(getFrontPackage()).toBe(LAUNCHER_PACKAGE);
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('blocks a previous page that is another blocked site', async () => {
    const { device, visit, pressBack } = await createBrowsingApp();
    await visit('worse.test', 'bad.test');

    await pressBack();

    expect(device.overlay.getCurrent()?.parameters.host).toBe('worse.test');
  });
});

describe('the history', () => {
  it('logs a visit once, although the Block Page returns with the browser', async () => {
    const { device, visit, settleTasks, listLoggedHosts } = await createBrowsingApp();
    await visit('bad.test/a', 'bad.test/b');

    device.screen.pressHome();
    await settleTasks();
    device.screen.openApp(CHROME_PACKAGE);
    await settleTasks();

    expect(device.overlay.getCurrent()).not.toBeNull();
    expect(await listLoggedHosts()).toEqual(['bad.test']);
  });

  it('logs a second visit to the same site', async () => {
    const { visit, pressBack, listLoggedHosts } = await createBrowsingApp();
    await visit('news.test', 'bad.test');
    await pressBack();

    await visit('bad.test');

    expect(await listLoggedHosts()).toEqual(['bad.test', 'bad.test']);
  });

  it('adds to the daily counters', async () => {
    const { device, visit } = await createBrowsingApp();
    await visit('bad.test', 'malware.test');
    device.restart();

    const connection = await device.sqlite.openDatabase('parapet.db');

    expect(await connection.query('SELECT name, value FROM daily_counters', [])).toEqual([
      { name: 'blocked_malware_sites', value: 1 },
      { name: 'blocked_sites', value: 2 },
    ]);
  });

  it('hides a visit after 30 days', async () => {
    const { device, visit, listLoggedHosts } = await createBrowsingApp();
    await visit('bad.test');

    device.clock.setWallTime(device.clock.getWallTime() + MAX_LOG_AGE_MS + 1);

    expect(await listLoggedHosts()).toEqual([]);
  });

  it('is emptied by Clear logs', async () => {
    const { app, visit, listLoggedHosts } = await createBrowsingApp();
    await visit('bad.test');

    await app.services.logs.clearLogs();

    expect(await listLoggedHosts()).toEqual([]);
  });
});

describe('a browser without an adapter', () => {
  it.each([true, false])('is covered only if locked (locked: %s)', async (isLocked) => {
    const { app, device, settleTasks } = await createBrowsingApp();
    await app.services.urlFilter.setUnsupportedBrowsersLocked(isLocked);

    device.screen.openApp(OTHER_BROWSER);
    await settleTasks();

    expect(device.overlay.getCurrent()?.cover.action).toBe(isLocked ? 'home' : undefined);
  });

  it('is named', async () => {
    const { app, device } = await createBrowsingApp();
    device.apps.installApp({ packageName: CHROME_PACKAGE, label: 'Chrome' });
    device.apps.installApp({ packageName: OTHER_BROWSER, label: 'Other' });

    expect(await app.services.urlFilter.listUnsupportedBrowsers()).toMatchObject([
      { label: 'Other' },
    ]);
  });
});
