import { answerPrompts, createParentalApp, PIN } from '../../../dev/testing/parental-app';
import { createFreshApp, createProtectedApp, restartApp } from '../../../dev/testing/test-app';

async function createFilter(domains: Record<string, number> = {}) {
  const app = await createProtectedApp();
  app.api.publishThreatDb({ upserts: { domains } });
  await app.services.updater.checkForUpdate();
  return { app, urlFilter: app.services.urlFilter };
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

  it.each([
    ['203.0.113.5', 'not_allowed'],
    ['cute cats', undefined],
  ])('under "Allow list only", decides %j by %s', async (address, reason) => {
    const { urlFilter } = await createFilter();
    await urlFilter.setAllowListOnly(true);

    expect((await urlFilter.checkAddress(address))?.reason).toBe(reason);
  });

  it('applies the lists without a threat database', async () => {
    const { urlFilter } = (await createFreshApp()).services;
    await urlFilter.addSites('block', 'bad.test');

    expect(await urlFilter.checkAddress('bad.test')).toMatchObject({ reason: 'blocklist' });
    expect(await urlFilter.checkAddress('malware.test')).toMatchObject({ reason: 'no_database' });
  });
});

describe('category counts', () => {
  it('are null without a threat database', async () => {
    const { urlFilter } = (await createFreshApp()).services;

    expect(await urlFilter.getCategoryCounts()).toBeNull();
  });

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

it('locks unsupported browsers under parental control, until the user chooses otherwise', async () => {
  const app = await createParentalApp();
  const { urlFilter } = app.services;
  expect((await urlFilter.getSettings()).locksUnsupportedBrowsers).toBe(true);
  answerPrompts(app, PIN);

  await urlFilter.setUnsupportedBrowsersLocked(false);

  expect((await urlFilter.getSettings()).locksUnsupportedBrowsers).toBe(false);
});
