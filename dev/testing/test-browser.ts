import { MIN_SESSION_MS } from '../../src/services/url-filter/address-bar-health';
import { NAVIGATION_TIMEOUT_MS } from '../../src/services/url-filter/site-blocker';
import { CHROME_PACKAGE } from '../stand-ins/browsers';
import { createProtectedApp, type TestApp } from './test-app';

/** A protected app with Chrome, the accessibility permission, and `bad.test` and `worse.test` on the block list. */
export async function createBrowsingApp(): Promise<TestApp> {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('accessibility', 'granted');
  app.device.apps.installApp({ packageName: CHROME_PACKAGE, label: 'Chrome' });
  await app.services.urlFilter.addSites('block', 'bad.test\nworse.test');
  return app;
}

/** Opens each address in Chrome, and lets its task run to the end. */
export async function visitSites({ device }: TestApp, ...addresses: string[]) {
  for (const address of addresses) {
    device.browsers.visit(address);
    await device.clock.advance(0);
  }
}

export async function pressBack({ device }: TestApp) {
  device.screen.pressBack();
  await device.clock.advance(2 * NAVIGATION_TIMEOUT_MS);
}

export async function listLoggedHosts({ services }: TestApp) {
  return (await services.blockHistory.listEvents('', 10)).map(({ host }) => host);
}

/** Each session shows an allowed site in Chrome for `durationMs`, and ends with Home. */
export async function runBrowserSessions(
  app: TestApp,
  sessionCount: number,
  durationMs = MIN_SESSION_MS,
) {
  for (let index = 0; index < sessionCount; index += 1) {
    await visitSites(app, 'news.test');
    app.device.clock.skipTime(durationMs);
    app.device.screen.pressHome();
    await app.device.clock.advance(0);
  }
}
