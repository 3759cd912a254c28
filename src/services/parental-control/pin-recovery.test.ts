import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import {
  answerPrompts,
  CALCULATOR,
  createParentalApp,
  type ParentalApp,
  PIN,
  rebootDevice,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { restartApp } from '../../../dev/testing/test-app';
import { RESET_DELAY_MS } from './pin-store';
import { parseRecoveryCode, WrongRecoveryCodeError } from './recovery-code';

const NEW_PIN = '7777';
const CHILD_EMAIL = 'child@parapet.test';

let app: ParentalApp;

beforeEach(async () => {
  app = await createParentalApp();
});

const getRecovery = () => app.services.parentalControl.recovery;
const tryPin = async (pin: string) =>
  (await app.services.parentalControl.unlockApp(CALCULATOR, pin)).type;
const getResetDelay = async () => (await app.services.parentalControl.getPinTimers()).resetDelayMs;

async function resetWithCode(code: string) {
  const resetPin = await getRecovery().verifyRecoveryCode(parseRecoveryCode(code));
  return resetPin(NEW_PIN);
}

async function resetByEmail(email = TEST_EMAIL) {
  await getRecovery().requestEmailCode();
  const scheduleReset = await getRecovery().verifyEmailCode(app.api.getLatestCode(email));
  await scheduleReset(NEW_PIN);
}

async function signInAsChild() {
  await app.services.signIn.requestCode(CHILD_EMAIL);
  await app.services.signIn.verifyCode(CHILD_EMAIL, app.api.getLatestCode(CHILD_EMAIL));
}

describe('the recovery code', () => {
  it('resets the PIN at once, offline and during a lockout', async () => {
    app.api.setFailure('offline');
    await Promise.all(Array(5).fill(WRONG_PIN).map(tryPin));

    await resetWithCode(app.recoveryCode);

    expect([await tryPin(PIN), await tryPin(NEW_PIN)]).toEqual(['wrong', 'correct']);
  });

  it('is not stored in clear text', () => {
    const { keyValueStore, secureStore } = app.device;

    const storedText = [...keyValueStore.items.values(), ...secureStore.items.values()].join();

    expect(app.recoveryCode).toMatch(/^(\w{4}-){3}\w{4}$/);
    expect(storedText.replaceAll('-', '')).not.toContain(parseRecoveryCode(app.recoveryCode));
  });

  it('works once, and is replaced by the next one', async () => {
    const nextCode = await resetWithCode(app.recoveryCode);

    await expect(resetWithCode(app.recoveryCode)).rejects.toThrow(WrongRecoveryCodeError);
    await expect(resetWithCode(nextCode)).resolves.not.toBe(nextCode);
  });

  it('resets the PIN after the Keystore has lost it', async () => {
    app.device.secureStore.items.clear();
    await restartApp(app);
    expect(await tryPin(PIN)).toBe('unreadable');

    await resetWithCode(app.recoveryCode);

    expect(await tryPin(NEW_PIN)).toBe('correct');
  });

  it.each([
    ['7k2m 9qxd 4h10 w3r1', '7K2M9QXD4H10W3R1'],
    ['\u200e7K2M–9QXD–4HIO–W3Rl\n', '7K2M9QXD4H10W3R1'],
    ['7K2M-9QXD', null],
  ])('reads %j as %j', (input, expected) => {
    expect(parseRecoveryCode(input)).toBe(expected);
  });
});

describe('a reset by e-mail', () => {
  it('takes effect only after 24 h', async () => {
    await resetByEmail();

    app.device.clock.skipTime(RESET_DELAY_MS - 1);
    expect(await tryPin(NEW_PIN)).toBe('wrong');
    app.device.clock.skipTime(1);

    expect([await tryPin(PIN), await tryPin(NEW_PIN)]).toEqual(['wrong', 'correct']);
  });

  it('is cancelled by the PIN', async () => {
    await resetByEmail();

    await tryPin(PIN);
    app.device.clock.skipTime(RESET_DELAY_MS);

    expect(await tryPin(NEW_PIN)).toBe('wrong');
  });

  it('is not shortened by a date change, with or without a reboot', async () => {
    await resetByEmail();
    const laterTime = app.device.clock.getWallTime() + 2 * millisecondsInDay;

    app.device.clock.setWallTime(laterTime);
    app.device.backgroundTasks.reevaluateTriggers();
    await app.device.clock.advance(0);
    expect(await getResetDelay()).toBe(RESET_DELAY_MS);
    await rebootDevice(app, laterTime);

    expect(await getResetDelay()).toBe(RESET_DELAY_MS);
  });

  it('keeps its progress across a reboot', async () => {
    await resetByEmail();
    await app.device.clock.advance(3 * millisecondsInHour);

    await rebootDevice(app);

    expect(await getResetDelay()).toBe(21 * millisecondsInHour);
  });

  it('needs the mailed code', async () => {
    await getRecovery().requestEmailCode();

    await expect(getRecovery().verifyEmailCode('wrong')).rejects.toMatchObject({
      failure: 'invalid_code',
    });
  });

  it('is refused to another account', async () => {
    await signInAsChild();

    await expect(resetByEmail(CHILD_EMAIL)).rejects.toMatchObject({ failure: 'invalid_code' });
    expect(await getResetDelay()).toBeNull();
  });

  it('stays with the first account when the PIN is changed under another', async () => {
    await signInAsChild();
    answerPrompts(app, PIN);

    await app.services.parentalControl.changePin(NEW_PIN);

    expect(await getRecovery().getEmailRecovery()).toEqual({
      status: 'signed_out',
      email: TEST_EMAIL,
    });
  });
});
