import { i18n } from '../../../src/i18n/i18n';
import type { SimulatedDevice } from '../../stand-ins/simulated-device';
import { type Direction, findNextFocus } from './focus-search';
import { addAndroidFocusProps, PREFERRED_FOCUS_ATTRIBUTE } from './view-props';

const DIRECTIONS: Partial<Record<string, Direction>> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

/** What Android shows as separate windows, topmost first. */
const WINDOW_SELECTORS = [
  'dialog[open]',
  '[aria-modal="true"]',
  '.native-cover',
  '.overlay-activity',
  '#root:not([data-hidden])',
  '.app-window',
];
const FOCUSABLE_SELECTOR =
  ':is(button, input, textarea, [tabindex="0"]):not([aria-disabled="true"])';
/** The space that the TV Home's row keeps beside the focused tile, and a list above or below a ring. */
const SCROLL_MARGIN = '8px 48px';

function findTopWindow(): Element {
  const windows = WINDOW_SELECTORS.map((selector) =>
    [...document.querySelectorAll(selector)].at(-1),
  );
  return windows.find(Boolean) ?? document.body;
}

function listFocusables(parent: Element): HTMLElement[] {
  return [...parent.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
}

function focusElement(element: HTMLElement): void {
  element.focus({ preventScroll: true });
  element.style.scrollMargin = SCROLL_MARGIN;
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

function findVerticalScroller(element: Element | null): Element | null {
  if (element === null || getComputedStyle(element).overflowY === 'auto') {
    return element;
  }
  return findVerticalScroller(element.parentElement);
}

/** Like Android's ScrollView, tries its own controls, then scrolls half a page. Returns false at its end. */
function moveInsideScroller(source: Element, direction: 'up' | 'down'): boolean {
  const scroller = findVerticalScroller(source);
  if (scroller === null) {
    return false;
  }
  const next = findNextFocus(source, listFocusables(scroller), direction);
  if (next) {
    focusElement(next);
    return true;
  }
  const { scrollTop, clientHeight } = scroller;
  scroller.scrollTop += ((direction === 'down' ? 1 : -1) * clientHeight) / 2;
  return scroller.scrollTop !== scrollTop;
}

function moveFocus(source: Element, direction: Direction): void {
  if ((direction === 'up' || direction === 'down') && moveInsideScroller(source, direction)) {
    return;
  }
  const next = findNextFocus(source, listFocusables(findTopWindow()), direction);
  if (next) {
    focusElement(next);
  }
}

function canMoveCursor(source: Element, direction: Direction): boolean {
  if (!(source instanceof HTMLInputElement || source instanceof HTMLTextAreaElement)) {
    return false;
  }
  // An e-mail input has no selection.
  const index = source.selectionStart ?? source.value.length;
  return (
    (direction === 'left' && index > 0) || (direction === 'right' && index < source.value.length)
  );
}

/** A dialog or modal handles Escape itself. A browser has no Back event, so the screen's button stands in. */
function pressBack(device: SimulatedDevice): void {
  const topWindow = findTopWindow();
  if (topWindow.id === 'root') {
    listFocusables(topWindow)
      .find((element) => element.ariaLabel === i18n.t('common.back'))
      ?.click();
  } else if (!topWindow.matches('dialog, [aria-modal]')) {
    device.screen.pressBack();
  }
}

/** As on Android, each window remembers its focus, and a lost focus goes to the window's first view. */
function keepFocusInTopWindow(): void {
  const focusByWindow = new WeakMap<Element, Element>();
  function restoreFocus(): void {
    const topWindow = findTopWindow();
    const { activeElement } = document;
    if (
      activeElement &&
      topWindow.contains(activeElement) &&
      activeElement.checkVisibility({ visibilityProperty: true })
    ) {
      focusByWindow.set(topWindow, activeElement);
    } else if (document.hasFocus()) {
      const focusables = listFocusables(topWindow);
      const previous = focusables.find((element) => element === focusByWindow.get(topWindow));
      (previous ?? focusables[0])?.focus({ preventScroll: true });
    }
    requestAnimationFrame(restoreFocus);
  }
  restoreFocus();
}

/** Stands in for Android's D-pad handling: arrow keys move the focus, Enter is Select, Escape is Back. */
export function connectRemoteControl(device: SimulatedDevice): void {
  addAndroidFocusProps();
  keepFocusInTopWindow();
  new MutationObserver((records) => {
    for (const { target } of records) {
      if (target instanceof HTMLElement && target.hasAttribute(PREFERRED_FOCUS_ATTRIBUTE)) {
        focusElement(target);
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: [PREFERRED_FOCUS_ATTRIBUTE] });

  // In the capture phase, because a text input stops the propagation of its key events.
  document.addEventListener(
    'keydown',
    (event) => {
      const direction = DIRECTIONS[event.key];
      const source = document.activeElement ?? document.body;
      if (event.key === 'Escape') {
        pressBack(device);
      } else if (direction && !canMoveCursor(source, direction)) {
        event.preventDefault();
        moveFocus(source, direction);
      }
    },
    { capture: true },
  );
  window.focus();
}
