import { act, screen } from '@testing-library/react-native';

import { pressButtons } from '../../../dev/testing/render-app';
import { renderOverlay } from '../../../dev/testing/render-overlay';
import { createProtectedApp } from '../../../dev/testing/test-app';

async function visitSite(address: string) {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('accessibility', 'granted');
  await app.services.urlFilter.setCategoryBlocked('gambling', true);
  renderOverlay(app);
  app.device.browsers.visit('news.test');
  app.device.browsers.visit(address);
  await act(() => app.device.clock.advance(0));
  return app;
}

it.each([
  ['malware.test', 'Malware'],
  ['gambling.test', 'Gambling'],
])('names %s and the reason %s', async (host, reasonName) => {
  await visitSite(`https://${host}/page`);

  expect(await screen.findByText(host)).toBeOnTheScreen();
  expect(screen.getByText(reasonName)).toBeOnTheScreen();
});

it('returns to the previous page on Back', async () => {
  const { device } = await visitSite('malware.test');

  await pressButtons('Back');

  expect(device.browsers.readAddress()).toBe('news.test');
  expect(screen.queryByText('This site is blocked')).toBeNull();
});
