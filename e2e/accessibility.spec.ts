import { listAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** Each screen's opener on Home, and a text of its content. `generate:screenshots` checks every state of every screen. */
const SCREENS = [
  { opener: 'Review threats', text: 'Ignore' },
  { opener: /^Scanner/, text: 'Recent scans' },
  { opener: /^URL filter/, text: 'Block by category' },
  { opener: /^Firewall/, text: 'Messenger' },
  { opener: /^Security auditor/, text: 'App privacy' },
  { opener: /^Statistics/, text: 'Scans by day' },
  { opener: 'Settings', text: 'Update now' },
];

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: 'reduce' } });

test('the main screens have no WCAG violation and no control under 48 dp', async ({ page }) => {
  async function checkScreen(text: string) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    expect.soft(await listAccessibilityViolations(page), text).toEqual([]);
  }

  await page.goto('/?panel=0&scenario=several-threats');
  await checkScreen('At risk');
  for (const { opener, text } of SCREENS) {
    await page.getByRole('button', { name: opener, exact: true }).click();
    await checkScreen(text);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
