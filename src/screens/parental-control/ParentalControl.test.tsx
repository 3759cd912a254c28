import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LAUNCHER_PACKAGE } from '../../../dev/stand-ins/accessibility/windows';
import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import {
  CALCULATOR,
  createFamilyApp,
  createParentalApp,
  handOverDevice,
  NOTES,
  PIN,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { renderOverlay } from '../../../dev/testing/render-overlay';
import { createOpenScreenAction } from '../../services/notifications/notifications';

const TILE = /Parental control/;

const enterPin = (pin: string) => pressButtons(...pin.split(''), 'OK');

async function pressSwitch(name: string | RegExp) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
}

describe('setup', () => {
  async function setPin() {
    const app = await createFamilyApp();
    await renderApp(app);
    await pressButtons(TILE, 'Set PIN');
    await enterPin(PIN);
    await screen.findByText('Enter it again');
    await enterPin(PIN);
    return app;
  }

  it('shows the recovery code once the PIN is entered twice', async () => {
    await setPin();

    expect(await screen.findByText(/^(\w{4}-){3}\w{4}$/)).toBeOnTheScreen();
  });

  it('finds an app by its name in any case and with any accents', async () => {
    await setPin();
    await pressButtons('I wrote it down', /Locked apps/);

    await fillField('Search apps', ' NÖT ');

    expect(await screen.findByText('Notes')).toBeOnTheScreen();
    expect(screen.queryByText('Calculator')).toBeNull();
  });

  it('locks an app with its switch', async () => {
    const app = await setPin();
    await pressButtons('I wrote it down', /Locked apps/);

    await pressSwitch(/Notes/);

    await screen.findByRole('switch', { name: /Notes/, checked: true });
    expect((await app.services.parentalControl.getStatus()).lockedPackages).toEqual([NOTES]);
  });

  it.each([
    [['123'], 'A PIN has 4 to 8 digits.'],
    [[PIN, WRONG_PIN], 'The PINs did not match. Start again.'],
  ])('refuses the entries %j', async (entries, message) => {
    const app = await createFamilyApp();
    await renderApp(app);
    await pressButtons(TILE, 'Set PIN');

    for (const entry of entries) {
      await enterPin(entry);
    }

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await app.services.parentalControl.isEnabled()).toBe(false);
  });
});

describe('over a locked app', () => {
  async function openCalculator() {
    const app = await createParentalApp();
    app.device.screen.openApp(CALCULATOR);
    renderOverlay(app);
    await screen.findByText('Calculator is locked');
    return app;
  }

  it('replaces the native cover', async () => {
    const { device } = await openCalculator();

    expect(device.overlay.isCoverShown()).toBe(false);
  });

  it('opens the app with the PIN', async () => {
    const { device } = await openCalculator();

    await enterPin(PIN);

    await waitFor(() => expect(device.overlay.getCurrent()).toBeNull());
  });

  it('keeps the native cover for a route that does not exist', async () => {
    const { device } = await openCalculator();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await act(() => device.overlay.show({ ...device.overlay.getCurrent(), route: 'Missing' }));

    expect(device.overlay.isCoverShown()).toBe(true);
  });

  it('reports a wrong PIN with haptics', async () => {
    const { device } = await openCalculator();

    await enterPin(WRONG_PIN);

    expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    expect(device.haptics.playedEffects).toEqual(['key', 'key', 'key', 'key', 'reject']);
  });

  it('disables the keys with a countdown after five failures', async () => {
    const { device } = await openCalculator();
    for (let index = 0; index < 5; index += 1) {
      await enterPin(WRONG_PIN);
    }
    await screen.findByText('Too many tries. Try again in 60 s.');
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    await act(async () => device.clock.skipTime(1000));
    await screen.findByText('Too many tries. Try again in 59 s.');
    await act(async () => device.clock.skipTime(59_000));

    await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
  });

  it('goes home on request', async () => {
    const { device } = await openCalculator();

    await pressButtons('Go home');

    expect(device.screen.readStack()[0].packageName).toBe(LAUNCHER_PACKAGE);
  });

  it('masks the address that a reset code is sent to', async () => {
    await openCalculator();

    await pressButtons('Forgot PIN?', /Get a code by e-mail/);

    expect(await screen.findByText(/Send a code to o•••@p•••\.test,/)).toBeOnTheScreen();
  });

  it('resets the PIN with the recovery code', async () => {
    const { device, recoveryCode } = await openCalculator();
    await pressButtons('Forgot PIN?', /Use the recovery code/);
    await fillField('Recovery code', 'AAAA-AAAA-AAAA-AAAA');
    await pressButtons('Continue');
    await screen.findByText('That is not the current recovery code.');

    await fillField('Recovery code', recoveryCode.toLowerCase());
    await pressButtons('Continue');
    await enterPin('7777');
    await enterPin('7777');
    await pressButtons('I wrote it down');
    await enterPin('7777');

    await waitFor(() => expect(device.overlay.getCurrent()).toBeNull());
  });
});

describe('inside Parapet', () => {
  async function openApp() {
    const app = await createParentalApp();
    await renderApp(app);
    return app;
  }

  it.each(['Settings', TILE])('leaves %s if the prompt is cancelled', async (name) => {
    await openApp();

    await pressButtons(name, 'Cancel');

    expect(await screen.findByRole('button', { name: 'Quick scan' })).toBeOnTheScreen();
  });

  it('asks for the PIN when a notification opens Settings', async () => {
    const { device } = await openApp();

    await act(() => device.notifier.pressAction(createOpenScreenAction('Settings')));

    expect(await screen.findByText('Enter the PIN')).toBeOnTheScreen();
  });

  it('masks the address on the License screen, which needs no PIN', async () => {
    await openApp();

    await pressButtons(/license/i);

    expect(await screen.findByText('o•••@p•••.test')).toBeOnTheScreen();
  });

  it('does not fill in the address of an expired session', async () => {
    const { api } = await openApp();
    api.revokeSessions();

    await pressButtons(/license/i);

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  it('treats a cancelled prompt as no change, not as an error', async () => {
    const app = await openApp();
    await pressButtons(TILE);
    await enterPin(PIN);
    await act(async () => handOverDevice(app));

    await pressSwitch(/Lock app settings/);
    await pressButtons('Cancel');

    expect(await screen.findByRole('status')).toHaveTextContent(/Nothing was changed/);
    expect(app.device.logger.entries).toEqual([]);
  });

  it('turns off after the PIN', async () => {
    await openApp();
    await pressButtons(TILE);
    await enterPin(PIN);

    await pressSwitch('Parental control');
    await enterPin(PIN);

    expect(await screen.findByRole('button', { name: 'Set PIN' })).toBeOnTheScreen();
  });

  it('shows a reset by e-mail on Home until the PIN cancels it', async () => {
    const { api } = await openApp();
    await pressButtons('Settings', 'Forgot PIN?', /Get a code by e-mail/, 'Send code');
    await screen.findByText(/A code is on its way/);
    await fillField('Code from the e-mail', api.getLatestCode(TEST_EMAIL));
    await pressButtons('Continue');
    await enterPin('7777');
    await enterPin('7777');
    await pressButtons('Done', 'Cancel');
    await screen.findByText(/A new PIN takes over in 24 hours/);

    await pressButtons('Cancel the reset');
    await enterPin(PIN);

    await waitFor(() => expect(screen.queryByText('A PIN reset was requested')).toBeNull());
  });
});
