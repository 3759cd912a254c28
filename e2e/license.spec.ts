import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

/** Signs in as another device of the account does, and returns that device's request headers. */
async function activateOtherDevice(request: APIRequestContext, email: string, name: string) {
  await request.post(`${API_URL}/auth/code`, { data: { email } });
  const mail: { to: string; text: string }[] = await (
    await request.get(`${API_URL}/dev/mail`)
  ).json();
  const code = mail.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  const session = await request.post(`${API_URL}/auth/verify`, { data: { email, code } });
  const headers = { Authorization: `Bearer ${(await session.json()).token}` };
  const data = { installationId: name.replaceAll(' ', '-'), name, platform: 'phone' };
  await expect(await request.post(`${API_URL}/devices/activate`, { headers, data })).toBeOK();
  return headers;
}

test.beforeEach(({ page }) => page.goto('/'));

test(
  'a sixth device is refused with the device list, and activates after one is removed',
  { tag: '@acceptance-10' },
  async ({ request, screens, panel, email }) => {
    const removedHeaders = await activateOtherDevice(request, email, 'Phone 1');
    for (const number of [2, 3, 4, 5]) {
      await activateOtherDevice(request, email, `Phone ${number}`);
    }
    await screens.completeOnboarding();
    await screens.requestCode(email);
    await expect(panel.getSection('Mail').getByText(email)).toHaveCount(6);
    await screens.submitCode(await panel.readSignInCode(email));

    await expect(screens.getText('Device limit reached')).toBeVisible();
    await expect(screens.getButton(/^Remove Phone/)).toHaveCount(5);

    await screens.pressButton('Remove Phone 1');
    await screens.pressButton('Remove device');

    await expect(screens.getText('Protected')).toBeVisible();
    const update = await request.get(`${API_URL}/threatdb`, { headers: removedHeaders });
    expect(update.status()).toBe(401);
  },
);

test('a purchase made offline is recorded later', async ({ screens, panel, email }) => {
  await screens.setUpDevice(email);
  await screens.pressButton('Account and license');
  await panel.selectOption('Network', 'Offline');
  await screens.pressButton('Buy for $29.99');
  await expect(screens.getText('Your purchase is safe')).toBeVisible();

  await panel.selectOption('Network', 'Online');

  await expect(screens.getText('Lifetime license')).toBeVisible();
});

test('a desktop key licenses the account', async ({ app, screens, panel, email }) => {
  await screens.setUpDevice(email);
  await panel.pressButton('Create desktop key');
  const key = await panel.getSection('License').getByRole('status').innerText();

  await screens.pressButton('Account and license');
  await screens.pressButton('Enter a desktop key');
  await app.getByLabel('Desktop key', { exact: true }).fill(key.toLowerCase());
  await screens.pressButton('Activate license');

  await expect(screens.getText('Lifetime license')).toBeVisible();
});

test('the open app follows what another device does', async ({ request, screens, email }) => {
  await screens.setUpDevice(email);
  await screens.pressButton('Account and license');
  await expect(screens.getText('Devices · 1 of 5')).toBeVisible();

  const headers = await activateOtherDevice(request, email, 'Phone 2');
  await expect(screens.getText('Phone 2')).toBeVisible();

  await request.delete(`${API_URL}/account`, { headers });
  await expect(screens.getText('Sign in again')).toBeVisible();
});
