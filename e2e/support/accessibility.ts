import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZES } from '../../src/ui/tokens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the browser's page and its keyboard scrolling, which Android does not have. */
const BROWSER_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];
const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=radio], [role=switch], input):visible';

async function listSmallControls(page: Page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height } = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      return { name, size: Math.round(Math.min(width, height)) };
    }),
  );
  return controls
    .filter(({ size }) => size < SIZES.touchTarget)
    .map(({ name, size }) => `target-size: "${name}" is ${size} dp`);
}

/** Returns the current screen's WCAG A and AA violations, and its controls that are smaller than `SIZES.touchTarget`. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_RULES)
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
    ),
    ...(await listSmallControls(page)),
  ];
}
