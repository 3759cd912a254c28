import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

const MAX_PRESS_COUNT = 40;

/** Lists the arrow keys that lead from the focused element toward `target`, the best first. */
function listKeysToward(target: Element) {
  const from = (document.activeElement ?? document.body).getBoundingClientRect();
  const to = target.getBoundingClientRect();
  const isBeside = to.left >= from.right || to.right <= from.left;
  const isLevel = to.top < from.bottom && to.bottom > from.top;
  const horizontalKey = to.left > from.left ? 'ArrowRight' : 'ArrowLeft';
  const verticalKey = to.top > from.top ? 'ArrowDown' : 'ArrowUp';
  return {
    isFocused: target === document.activeElement,
    position: `${Math.round(to.left - from.left)},${Math.round(to.top - from.top)}`,
    keys: isBeside && isLevel ? [horizontalKey, verticalKey] : [verticalKey, horizontalKey],
  };
}

function listElementsWithRing(body: Element) {
  return [...body.querySelectorAll('*')]
    .filter((element) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(element);
      return (
        element.checkVisibility({ visibilityProperty: true }) &&
        outlineStyle === 'solid' &&
        outlineWidth !== '0px'
      );
    })
    .map((element) => (element === document.activeElement ? 'focused' : element.textContent));
}

/** Operates the TV preview with the arrow keys, Enter and Escape alone. */
export class RemoteControl {
  private readonly page: Page;
  private readonly app: Page | FrameLocator;

  constructor(page: Page, app: Page | FrameLocator = page) {
    this.page = page;
    this.app = app;
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true }).first();
  }

  getText(text: string | RegExp) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Asserts that `target` has the focus, is in the viewport and has the only focus ring. */
  async expectFocus(target: Locator = this.app.locator(':focus')) {
    await expect(target).toBeFocused();
    await expect(target).toBeInViewport({ ratio: 0.95 });
    await expect
      .poll(() => this.app.locator('body').evaluate(listElementsWithRing))
      .toEqual(['focused']);
  }

  async moveFocusTo(target: Locator) {
    const visitCounts = new Map<string, number>();
    for (let pressCount = 0; pressCount < MAX_PRESS_COUNT; pressCount += 1) {
      const { isFocused, position, keys } = await target.evaluate(listKeysToward);
      if (isFocused) {
        break;
      }
      // A second visit means that the first key led nowhere.
      const visitCount = visitCounts.get(position) ?? 0;
      visitCounts.set(position, visitCount + 1);
      await this.page.keyboard.press(keys[visitCount % keys.length]);
    }
    await this.expectFocus(target);
  }

  async selectButton(name: string | RegExp) {
    await this.moveFocusTo(this.getButton(name));
    await this.pressSelect();
  }

  async pressSelect() {
    await this.page.keyboard.press('Enter');
  }

  async pressBack() {
    await this.page.keyboard.press('Escape');
  }
}
