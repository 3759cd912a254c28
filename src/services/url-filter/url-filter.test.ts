import { createFreshApp, createProtectedApp, restartApp } from '../../../dev/testing/test-app';
import { SettingsLockedError } from '../parental-control/settings-guard';
import { createServiceContext } from '../service-context';
import { createUrlFilter, type UrlFilter } from './url-filter';

async function createFilter(domains: Record<string, number> = {}) {
  const app = await createProtectedApp();
  app.api.publishThreatDb({ upserts: { domains } });
  await app.services.updater.checkForUpdate();
  return { app, urlFilter: app.services.urlFilter };
}

async function createFilterUnderParentalControl() {
  const { device, services } = await createFreshApp();
  device.restart();
  const context = createServiceContext(device, async () => {});
  const dependencies = { threatDb: services.threatDb, isParentalControlOn: async () => true };
  return { context, urlFilter: createUrlFilter(context, dependencies) };
}

describe('decisions', () => {
  it('blocks malware and no other category by default', async () => {
    const { urlFilter } = await createFilter();

    expect(await urlFilter.checkAddress('cdn.malware.test')).toMatchObject({
      isAllowed: false,
      reason: 'malware',
      entry: 'malware.test',
    });
    expect(await urlFilter.checkAddress('gambling.test')).toMatchObject({ isAllowed: true });
  });

  it('blocks a category while its switch is on', async () => {
    const { urlFilter } = await createFilter();

    await urlFilter.setCategoryBlocked('gambling', true);
    expect(await urlFilter.checkAddress('gambling.test')).toMatchObject({
      reason: 'category',
      category: 'gambling',
    });
    await urlFilter.setCategoryBlocked('gambling', false);
    expect(await urlFilter.checkAddress('gambling.test')).toMatchObject({ isAllowed: true });
  });

  it.each([
    [{ allow: 'malware.test', block: 'a.malware.test', isAllowListOnly: true }, 'allowlist'],
    [{ allow: '', block: 'a.malware.test', isAllowListOnly: true }, 'not_allowed'],
    [{ allow: '', block: 'a.malware.test', isAllowListOnly: false }, 'blocklist'],
    [{ allow: '', block: '', isAllowListOnly: false }, 'malware'],
  ])('with %j decides by %s', async ({ allow, block, isAllowListOnly }, reason) => {
    const { urlFilter } = await createFilter({ 'a.malware.test': 8 });
    await urlFilter.setCategoryBlocked('gambling', true);
    await urlFilter.addSites('allow', allow);
    await urlFilter.addSites('block', block);
    await urlFilter.setAllowListOnly(isAllowListOnly);

    expect(await urlFilter.checkAddress('a.malware.test')).toMatchObject({ reason });
  });

  it.each([
    ['cdn.bad.test', false],
    ['good.test@bad.test', false],
    ['notbad.test', true],
    ['bad.test.good.test', true],
    ['anyone.github.io', false],
  ])('matches %s against the block list at label boundaries', async (address, isAllowed) => {
    const { urlFilter } = await createFilter();
    await urlFilter.addSites('block', 'bad.test\ngithub.io');

    expect(await urlFilter.checkAddress(address)).toMatchObject({ isAllowed });
  });

  it.each([
    ['a.x.github.io', false],
    ['y.github.io', true],
    ['only-www.test', false],
    ['http://[2001:DB8:0::1]/', false],
  ])('matches %s against the database', async (address, isAllowed) => {
    const domains = { 'x.github.io': 32, 'www.only-www.test': 32, '2001:db8::1': 32 };
    const { urlFilter } = await createFilter(domains);

    expect(await urlFilter.checkAddress(address)).toMatchObject({ isAllowed });
  });

  it('blocks an IP address but not search words under "Allow list only"', async () => {
    const { urlFilter } = await createFilter();
    await urlFilter.setAllowListOnly(true);

    expect(await urlFilter.checkAddress('203.0.113.5')).toMatchObject({ reason: 'not_allowed' });
    expect(await urlFilter.checkAddress('cute cats')).toBeNull();
  });

  it('applies the lists without a threat database', async () => {
    const { urlFilter } = (await createFreshApp()).services;
    await urlFilter.addSites('block', 'bad.test');

    expect(await urlFilter.checkAddress('bad.test')).toMatchObject({ reason: 'blocklist' });
    expect(await urlFilter.checkAddress('malware.test')).toMatchObject({ reason: 'no_database' });
    expect(await urlFilter.getCategoryCounts()).toBeNull();
  });
});

describe('category counts', () => {
  it('counts a site in each of its categories, across pages', async () => {
    const entries = Array.from({ length: 12_000 }, (_, index) => [
      `${index}.a.test`,
      index % 2 ? 12 : 4,
    ]);
    const { urlFilter } = await createFilter(Object.fromEntries(entries));

    expect(await urlFilter.getCategoryCounts()).toMatchObject({ adult: 12_001, gambling: 6001 });
  });

  it('counts once per database version', async () => {
    const { app, urlFilter } = await createFilter();
    await urlFilter.getCategoryCounts();
    await restartApp(app);
    const countDomains = jest.spyOn(app.services.threatDb, 'countDomains');

    await app.services.urlFilter.getCategoryCounts();
    expect(countDomains).not.toHaveBeenCalled();

    app.api.publishThreatDb({ upserts: { domains: { 'new.test': 32 } } });
    await app.services.updater.checkForUpdate();
    expect(await app.services.urlFilter.getCategoryCounts()).toMatchObject({ malware: 2 });
  });
});

describe('under parental control', () => {
  it('locks unsupported browsers until the user chooses otherwise', async () => {
    const { urlFilter } = await createFilterUnderParentalControl();

    expect((await urlFilter.getSettings()).locksUnsupportedBrowsers).toBe(true);
    await urlFilter.setUnsupportedBrowsersLocked(false);
    expect((await urlFilter.getSettings()).locksUnsupportedBrowsers).toBe(false);
  });

  it.each<[string, (filter: UrlFilter) => Promise<unknown>]>([
    ['setEnabled', (filter) => filter.setEnabled(false)],
    ['setAllowListOnly', (filter) => filter.setAllowListOnly(false)],
    ['setCategoryBlocked', (filter) => filter.setCategoryBlocked('malware', false)],
    ['setUnsupportedBrowsersLocked', (filter) => filter.setUnsupportedBrowsersLocked(false)],
    ['addSites', (filter) => filter.addSites('allow', 'a.test')],
    ['moveSite', (filter) => filter.moveSite('allow', 'a.test')],
    ['removeSite', (filter) => filter.removeSite('block', 'a.test')],
  ])('refuses %s while settings are locked', async (_name, change) => {
    const { context, urlFilter } = await createFilterUnderParentalControl();
    context.guard.addAccessCheck(async () => false);

    await expect(change(urlFilter)).rejects.toThrow(SettingsLockedError);
  });
});
