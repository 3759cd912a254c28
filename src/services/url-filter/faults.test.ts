import { millisecondsInDay } from 'date-fns/constants';

import { restartApp } from '../../../dev/testing/test-app';
import { createBrowsingApp, listLoggedHosts, visitSites } from '../../../dev/testing/test-browser';
import { injectFaultAtEachWrite, WRITE_FAULTS } from '../../../dev/testing/write-faults';
import { ADDRESS_BAR_FEATURE } from '../../platform/browsers';
import { NAVIGATION_TIMEOUT_MS } from './site-blocker';

const getBlockedHost = ({ device }) => device.overlay.getCurrent()?.parameters.host ?? null;

describe.each(WRITE_FAULTS)('after a %s at any write', (fault) => {
  async function expectEnforcedSwitch({ device, services }) {
    const { isEnabled } = await services.urlFilter.getSettings();
    expect(device.accessibility.readConfiguration(ADDRESS_BAR_FEATURE) !== null).toBe(isEnabled);
  }

  it.each([true, false])('of setEnabled(%s), native code has the shown value', async (isOn) => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      async prepare() {
        const app = await createBrowsingApp();
        await app.services.urlFilter.setEnabled(!isOn);
        return { app, subject: null };
      },
      runOperation: ({ services }) => services.urlFilter.setEnabled(isOn),
      verifyBeforeRestart: expectEnforcedSwitch,
      verify: expectEnforcedSwitch,
    });

    expect(writeCount).toBeGreaterThan(1);
  });

  it('of a move between the lists, the site is on exactly one', async () => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      prepare: async () => ({ app: await createBrowsingApp(), subject: null }),
      runOperation: ({ services }) => services.urlFilter.moveSite('allow', 'bad.test'),
      async verify({ services }) {
        const { allow, block } = (await services.urlFilter.getSettings()).lists;
        expect([...allow, ...block]).toEqual(['bad.test', 'worse.test']);
      },
    });

    expect(writeCount).toBeGreaterThan(0);
  });
});

describe('when accessibility is revoked and granted again', () => {
  let app;
  beforeEach(async () => {
    app = await createBrowsingApp();
    await visitSites(app, 'bad.test');
  });

  async function setAccessibility(status) {
    app.device.permissions.setStatus('accessibility', status);
    await app.device.clock.advance(2 * NAVIGATION_TIMEOUT_MS);
  }

  it('shows the Block Page again, without a second log row', async () => {
    await setAccessibility('denied');
    expect(getBlockedHost(app)).toBeNull();

    await setAccessibility('granted');

    expect(getBlockedHost(app)).toBe('bad.test');
    expect(await listLoggedHosts(app)).toEqual(['bad.test']);
  });

  it('blocks a site that was opened in between, also after a restart', async () => {
    await setAccessibility('denied');
    await visitSites(app, 'worse.test');
    await restartApp(app);

    await setAccessibility('granted');

    expect(getBlockedHost(app)).toBe('worse.test');
  });

  it('blocks a site that Back was still leaving', async () => {
    app.device.browsers.setQuirks({ ignoresBack: true, refusesBlankPage: true });
    app.device.screen.pressBack();
    await setAccessibility('denied');

    await setAccessibility('granted');

    expect(getBlockedHost(app)).toBe('bad.test');
  });
});

describe('when the date is set back', () => {
  let app;
  beforeEach(async () => {
    app = await createBrowsingApp();
    await visitSites(app, 'bad.test');
    app.device.clock.setWallTime(app.device.clock.getWallTime() - 40 * millisecondsInDay);
    await visitSites(app, 'worse.test');
  });

  it('keeps the visits of later dates', async () => {
    expect(await listLoggedHosts(app)).toEqual(['bad.test', 'worse.test']);
  });

  it("does not count them as today's", async () => {
    const { totals } = await app.services.statistics.readPeriod(1);

    expect(totals.blocked_sites).toBe(1);
  });
});
