import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createFreshApp, createProtectedApp } from '../../../dev/testing/test-app';
import { createBrowsingApp, runBrowserSessions } from '../../../dev/testing/test-browser';
import { MISSED_SESSION_LIMIT } from '../../services/url-filter/address-bar-health';

async function openFilter({ allow = '', block = '' } = {}) {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('accessibility', 'granted');
  await app.services.urlFilter.addSites('allow', allow);
  await app.services.urlFilter.addSites('block', block);
  await renderApp(app);
  await pressButtons(/^URL filter/);
  return { ...app, getLists: async () => (await app.services.urlFilter.getSettings()).lists };
}

describe('the overview', () => {
  it('shows the size of each category, and says when one is empty', async () => {
    const { api, services } = await openFilter();
    api.publishThreatDb({ deletes: { domains: ['drugs.test'] } });

    await act(() => services.updater.checkForUpdate());

    expect(await screen.findByRole('switch', { name: /No sites/ })).toHaveTextContent(/Drugs/);
    expect(screen.getByRole('switch', { name: 'Malware' })).toHaveTextContent(/1 site/);
  });

  it.each([
    ['permission', /cannot see or block sites/],
    ['database', 'Categories are not working'],
  ])('says what is off without the %s', async (_name, expectedText) => {
    const app = await createFreshApp();
    await app.services.permissions.completeOnboarding();
    await renderApp(app);

    await pressButtons(/^URL filter/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names a browser whose address bar cannot be read, also on Home', async () => {
    const app = await createBrowsingApp();
    app.device.browsers.setQuirks({ hidesAddressBar: true });
    await runBrowserSessions(app, MISSED_SESSION_LIMIT);
    await renderApp(app);

    expect(await screen.findByText('Check Chrome')).toBeOnTheScreen();
    await pressButtons(/^URL filter/);
    expect(await screen.findByText('Chrome may not be filtered')).toBeOnTheScreen();
  });

  it('warns that an empty allow list blocks every site', async () => {
    await openFilter();

    fireEvent.press(await screen.findByRole('switch', { name: /Allow list only/ }));

    expect(await screen.findByText(/every site is blocked/)).toBeOnTheScreen();
  });
});

describe('a list', () => {
  it('keeps a refused entry in the field, with the reason', async () => {
    await openFilter();
    await pressButtons(/^Block list/);

    await fillField('Site or link', 'co.uk');
    await pressButtons('Add');

    expect(await screen.findByRole('alert')).toHaveTextContent(/co\.uk is an ending/);
    expect(screen.getByDisplayValue('co.uk')).toBeOnTheScreen();
  });

  it('offers to move an entry from the other list', async () => {
    const { getLists } = await openFilter({ allow: 'a.test' });
    await pressButtons(/^Block list/);

    await fillField('Site or link', 'https://A.test/');
    await pressButtons('Add', 'Move to block list');

    expect(await getLists()).toEqual({ allow: [], block: ['a.test'] });
  });

  it('removes an entry and restores it on Undo', async () => {
    const { getLists } = await openFilter({ block: 'a.test' });

    await pressButtons(/^Block list/, 'Remove a.test');
    expect(await screen.findByText('No blocked sites')).toBeOnTheScreen();
    await pressButtons('Undo');

    expect((await getLists()).block).toEqual(['a.test']);
  });

  it('finds an entry by its Unicode name', async () => {
    await openFilter({ block: 'a.test bücher.test' });
    await pressButtons(/^Block list/);

    await fillField('Search this list', 'BÜCH');

    expect(screen.getByText('xn--bcher-kva.test')).toBeOnTheScreen();
    expect(screen.queryByText('a.test')).toBeNull();
  });

  it('marks a blocked site that the allow list overrides', async () => {
    await openFilter({ allow: 'news.test', block: 'games.news.test' });

    await pressButtons(/^Block list/);

    expect(
      await screen.findByText('Not blocked: news.test is on the allow list'),
    ).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('reports each rejected line', async () => {
    await openFilter();
    await pressButtons(/^Block list/, 'Add many');

    await fillField('Sites, one on each line', '0.0.0.0 a.test\nnonsense\nb.test');
    await pressButtons('Add sites');

    expect(await screen.findByText('2 sites added')).toBeOnTheScreen();
    expect(screen.getByText(/Line 2.*not a site/)).toBeOnTheScreen();
  });

  it('reads a file', async () => {
    const { device, getLists } = await openFilter();
    device.documentPicker.setNextDocuments([{ name: 'hosts', bytes: '0.0.0.0 a.test' }]);

    await pressButtons(/^Block list/, 'Add many', 'Import a file', 'Done');

    expect((await getLists()).block).toEqual(['a.test']);
  });

  it('asks before it discards typed sites', async () => {
    await openFilter();
    await pressButtons(/^Block list/, 'Add many');

    await fillField('Sites, one on each line', 'a.test');
    await pressButtons('Back', 'Discard');

    expect(await screen.findByText('No blocked sites')).toBeOnTheScreen();
  });
});

it.each([
  ['https://good.test@cdn.bad.test/a', 'bad.test is on the block list.'],
  ['malware.test', 'malware.test is known to spread malware.'],
  ['news.test', 'It is on no list and in no blocked category.'],
  ['cute cats', 'This is not a site. Enter one like example.com.'],
])('checks the link %s', async (address, expected) => {
  await openFilter({ block: 'bad.test' });
  await pressButtons(/^Check a link/);

  await fillField('Site or link', address);
  await pressButtons('Check');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
