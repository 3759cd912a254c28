import { LAUNCHER_PACKAGE } from '../../../dev/stand-ins/accessibility/windows';
import { BLANK_PAGE, CHROME_PACKAGE } from '../../../dev/stand-ins/browsers';
import { restartApp } from '../../../dev/testing/test-app';
import {
  createBrowsingApp,
  listLoggedHosts,
  pressBack,
  visitSites,
} from '../../../dev/testing/test-browser';
import { MAX_LOG_AGE_MS } from '../logs/log-retention';
import { NAVIGATION_TIMEOUT_MS } from './site-blocker';

const OTHER_BROWSER = 'test.other.browser';

let app;
let device;

beforeEach(async () => {
  app = await createBrowsingApp();
  ({ device } = app);
});

describe('the Block Page', () => {
  it('names the site and the reason, also on the native cover', async () => {
    await visitSites(app, 'https://cdn.bad.test/a');

    expect(device.overlay.getCurrent()).toMatchObject({
      parameters: { host: 'cdn.bad.test', reasonName: 'Block list' },
      cover: { message: 'cdn.bad.test\nBlock list', action: 'back' },
    });
  });

  it('does not appear while the filter is off', async () => {
    await app.services.urlFilter.setEnabled(false);

    await visitSites(app, 'bad.test');

    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('appears after a restart of the app', async () => {
    await restartApp(app);

    await visitSites(app, 'bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it('appears although the visit cannot be logged', async () => {
    device.sqlite.setDiskFull(true);

    await visitSites(app, 'bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it.each(['split', 'floating'] as const)('appears over a %s window', async (mode) => {
    device.screen.openApp(CHROME_PACKAGE, { mode });

    await visitSites(app, 'bad.test');

    expect(device.overlay.getCurrent()).not.toBeNull();
  });

  it('does not appear over another app when the decision comes late', async () => {
    device.browsers.visit('bad.test');
    device.screen.pressHome();
    await device.clock.advance(0);

    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('is replaced by a blank page for a picture-in-picture window', async () => {
    device.screen.openApp(CHROME_PACKAGE, { mode: 'picture_in_picture' });

    await visitSites(app, 'bad.test');

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
  });
});

describe('Back', () => {
  it.each([false, true])('returns to the previous page (Activity fails: %s)', async (isFailing) => {
    device.overlay.setActivityFailure(isFailing);
    await visitSites(app, 'news.test', 'bad.test');

    await device.overlay.runCoverAction();
    await device.clock.advance(2 * NAVIGATION_TIMEOUT_MS);

    expect(device.browsers.readAddress()).toBe('news.test');
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('opens a blank page if the site traps Back in its history', async () => {
    device.browsers.setQuirks({ ignoresBack: true });
    await visitSites(app, 'bad.test');

    await pressBack(app);

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('opens a blank page if the previous page redirects to the site again', async () => {
    await visitSites(app, 'redirect.test', 'bad.test');
    await pressBack(app);
    await visitSites(app, 'bad.test');

    await pressBack(app);

    expect(device.browsers.readAddress()).toBe(BLANK_PAGE);
  });

  it('goes to the home screen if the browser also refuses a blank page', async () => {
    device.browsers.setQuirks({ ignoresBack: true, refusesBlankPage: true });
    await visitSites(app, 'bad.test');

    await pressBack(app);

    expect(device.screen.readStack()[0].packageName).toBe(LAUNCHER_PACKAGE);
    expect(device.overlay.getCurrent()).toBeNull();
  });

  it('blocks a previous page that is another blocked site', async () => {
    await visitSites(app, 'worse.test', 'bad.test');

    await pressBack(app);

    expect(device.overlay.getCurrent()?.parameters.host).toBe('worse.test');
  });
});

describe('the history', () => {
  it('logs a visit once, although the Block Page returns with the browser', async () => {
    await visitSites(app, 'bad.test/a', 'bad.test/b');

    device.screen.pressHome();
    await device.clock.advance(0);
    device.screen.openApp(CHROME_PACKAGE);
    await device.clock.advance(0);

    expect(device.overlay.getCurrent()).not.toBeNull();
    expect(await listLoggedHosts(app)).toEqual(['bad.test']);
  });

  it('logs a second visit to the same site', async () => {
    await visitSites(app, 'news.test', 'bad.test');
    await pressBack(app);

    await visitSites(app, 'bad.test');

    expect(await listLoggedHosts(app)).toEqual(['bad.test', 'bad.test']);
  });

  it('adds to the daily counters', async () => {
    await visitSites(app, 'bad.test', 'malware.test');
    device.restart();

    const connection = await device.sqlite.openDatabase('parapet.db');

    expect(await connection.query('SELECT name, value FROM daily_counters', [])).toEqual([
      { name: 'blocked_malware_sites', value: 1 },
      { name: 'blocked_sites', value: 2 },
    ]);
  });

  it('hides a visit after 30 days', async () => {
    await visitSites(app, 'bad.test');

    device.clock.setWallTime(device.clock.getWallTime() + MAX_LOG_AGE_MS + 1);

    expect(await listLoggedHosts(app)).toEqual([]);
  });

  it('is emptied by Clear logs', async () => {
    await visitSites(app, 'bad.test');

    await app.services.logs.clearLogs();

    expect(await listLoggedHosts(app)).toEqual([]);
  });
});

describe('a browser without an adapter', () => {
  it.each([true, false])('is covered only if locked (locked: %s)', async (isLocked) => {
    await app.services.urlFilter.setUnsupportedBrowsersLocked(isLocked);

    device.screen.openApp(OTHER_BROWSER);
    await device.clock.advance(0);

    expect(device.overlay.getCurrent()?.cover.action).toBe(isLocked ? 'home' : undefined);
  });

  it('is named', async () => {
    device.apps.installApp({ packageName: OTHER_BROWSER, label: 'Other' });

    expect(await app.services.urlFilter.listUnsupportedBrowsers()).toMatchObject([
      { label: 'Other' },
    ]);
  });
});
