import { createFocusManager, FocusScope } from './focus-manager';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, 16);
  globalThis.cancelAnimationFrame = clearTimeout;
});
afterEach(() => jest.useRealTimers());

/** A window in which, as on Android, a request moves the focus and reports both events. */
function createWindow() {
  const manager = createFocusManager();
  let focused;

  function openScope(isModal = false) {
    const scope = new FocusScope();
    const close = manager.openScope(scope, isModal);
    function addControl(name, priority) {
      const control = {
        name,
        setFocusRequested: (isRequested) => isRequested && control.focus(),
        focus() {
          focused?.blur();
          focused = control;
          scope.reportFocus(control);
        },
        blur: () => scope.reportBlur(control),
      };
      return Object.assign(control, { remove: scope.addTarget(control, priority) });
    }
    return { addControl, close };
  }

  function readFocusedName() {
    jest.runAllTimers();
    return focused?.name;
  }
  return { openScope, readFocusedName };
}

it('moves to a main action that loads later', () => {
  const { openScope, readFocusedName } = createWindow();
  const { addControl } = openScope();
  addControl('Back', 'fallback');
  expect(readFocusedName()).toBe('Back');

  addControl('Scan', 'main');

  expect(readFocusedName()).toBe('Scan');
});

it('overrides the focus that Android assigns to a new screen', () => {
  const { openScope, readFocusedName } = createWindow();
  const { addControl } = openScope();
  addControl('Scan', 'main');

  addControl('Back', 'fallback').focus();

  expect(readFocusedName()).toBe('Scan');
});

it('keeps the focus where the user moved it when a main action appears', () => {
  const { openScope, readFocusedName } = createWindow();
  const { addControl } = openScope();
  addControl('first', 'control');
  const second = addControl('second', 'control');
  readFocusedName();
  second.focus();

  addControl('Scan', 'main');

  expect(readFocusedName()).toBe('second');
});

it.each([
  [1, 'c'],
  [2, 'b'],
])('moves from the removed row at index %i to row %s', (index, expected) => {
  const { openScope, readFocusedName } = createWindow();
  const { addControl } = openScope();
  const rows = ['a', 'b', 'c'].map((name) => addControl(name, 'control'));
  readFocusedName();
  rows[index].focus();

  rows[index].remove();
  rows[0].focus();

  expect(readFocusedName()).toBe(expected);
});

it('returns the focus when the covering screen closes', () => {
  const { openScope, readFocusedName } = createWindow();
  const home = openScope();
  home.addControl('Scan', 'main');
  const tile = home.addControl('tile', 'control');
  readFocusedName();
  tile.focus();
  const details = openScope();
  details.addControl('Restore', 'main');
  expect(readFocusedName()).toBe('Restore');

  details.close();

  expect(readFocusedName()).toBe('tile');
});

it('keeps the focus in a modal when a screen opens behind it', () => {
  const { openScope, readFocusedName } = createWindow();
  openScope(true).addControl('Cancel', 'secondary');

  openScope().addControl('Scan', 'main');

  expect(readFocusedName()).toBe('Cancel');
});
