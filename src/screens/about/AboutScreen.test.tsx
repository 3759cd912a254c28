import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createFreshApp, createProtectedApp, publishUpdate } from '../../../dev/testing/test-app';

async function openAbout(url) {
  const app = await createProtectedApp();
  const source = { title: 'Community list', license: 'CC BY 4.0', url };
  await publishUpdate(app, { upserts: { sources: { community: source } } });
  await renderApp(app);
  await pressButtons('Settings', /About Parapet/);
}

it('credits a source with its license and address', async () => {
  await openAbout('https://lists.example/community');

  expect(await screen.findByRole('button', { name: /Community list/ })).toHaveTextContent(
    /CC BY 4.0\slists.example\/community/,
  );
});

it("opens a source's website", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openAbout('https://lists.example/community');

  await pressButtons(/Community list/);

  expect(openUrl).toHaveBeenCalledWith('https://lists.example/community');
});

it('does not link to an address that is no website', async () => {
  await openAbout('tel:123');

  await screen.findByText('Community list');

  expect(screen.queryByRole('button', { name: /Community list/ })).toBeNull();
});

it('explains the empty list without a database', async () => {
  const app = await createFreshApp();
  await app.services.permissions.completeOnboarding();
  await renderApp(app);

  await pressButtons('Settings', /About Parapet/);

  expect(await screen.findByText('No data sources yet')).toBeOnTheScreen();
});
