import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test(
  'a new account is outdated until its first update finishes, then protected',
  { tag: '@acceptance-01' },
  async ({ page, screens, email }) => {
    const updateRequest = page.waitForRequest('**/threatdb*', { timeout: 0 });
    let releaseUpdate = () => {};
    const updateReleased = new Promise<void>((resolve) => {
      releaseUpdate = resolve;
    });
    await page.route('**/threatdb*', (route) => updateReleased.then(() => route.continue()));

    await screens.completeOnboarding();
    await screens.signIn(email);
    await updateRequest;
    await expect(screens.getText('Database outdated')).toBeVisible();

    releaseUpdate();
    await expect(screens.getText('Protected')).toBeVisible();
  },
);

test('a wrong code is refused, and the right one then signs in', async ({
  screens,
  panel,
  email,
}) => {
  await screens.completeOnboarding();
  await screens.requestCode(email);
  const code = await panel.readSignInCode(email);

  await screens.submitCode(code === '000000' ? '000001' : '000000');
  await expect(screens.getText(/^That code is wrong/)).toBeVisible();

  await screens.submitCode(code);
  await expect(screens.getText('Protected')).toBeVisible();
});

test('four days offline make the database outdated', async ({ screens, panel, email }) => {
  await screens.setUpDevice(email);

  await panel.selectOption('Network', 'Offline');
  await panel.pressButton('+4 days');

  await expect(screens.getText('Database outdated')).toBeVisible();
});
