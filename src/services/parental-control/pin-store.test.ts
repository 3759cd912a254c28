import { pbkdf2Sync } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import {
  answerPrompts,
  createFamilyApp,
  createParentalApp,
  PIN,
  rebootDevice,
  tryPin,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { restartApp, type TestApp } from '../../../dev/testing/test-app';

const LOCKOUT_MS = 60_000;
const LOCKED_OUT = { type: 'locked_out' };
const CORRECT = { type: 'correct' };

async function failAttempts(app: TestApp, attemptCount: number) {
  const results = [];
  for (let index = 0; index < attemptCount; index += 1) {
    results.push(await tryPin(app, WRONG_PIN));
  }
  return results;
}

const readStoredPin = ({ device }: TestApp) =>
  JSON.parse(device.secureStore.items.get('parental-pin')).value.pin;

describe('storage', () => {
  it('stores a salted PBKDF2 hash with its parameters', async () => {
    const [app, otherApp] = [await createParentalApp(), await createParentalApp()];

    const { algorithm, iterationCount, salt, hash } = readStoredPin(app);

    expect(algorithm).toBe('pbkdf2-sha256');
    expect(hash).toBe(pbkdf2Sync(PIN, salt, iterationCount, 32, 'sha256').toString('hex'));
    expect(readStoredPin(otherApp).hash).not.toBe(hash);
  });

  it('accepts a PIN that was hashed with an earlier work factor', async () => {
    const app = await createParentalApp();

    app.device.secretHasher.iterationCount *= 2;

    expect(await tryPin(app, PIN)).toEqual(CORRECT);
  });

  it.each(['', '123', '123456789', '12a4', '1234\n'])('refuses the new PIN %j', async (pin) => {
    const { parentalControl } = (await createFamilyApp()).services;

    await expect(parentalControl.turnOn(pin)).rejects.toThrow(RangeError);
    expect(await parentalControl.isEnabled()).toBe(false);
  });

  it('keeps the leading zeros of an eight-digit PIN', async () => {
    const app = await createFamilyApp();
    await app.services.parentalControl.turnOn('00001234');

    expect(await tryPin(app, '1234')).toMatchObject({ type: 'wrong' });
    expect(await tryPin(app, '00001234')).toEqual(CORRECT);
  });

  it('accepts only the new PIN after a change', async () => {
    const app = await createParentalApp();
    answerPrompts(app, PIN);

    await app.services.parentalControl.changePin('97531');

    expect(await tryPin(app, PIN)).toMatchObject({ type: 'wrong' });
    expect(await tryPin(app, '97531')).toEqual(CORRECT);
  });

  it('stays off if the PIN cannot be stored', async () => {
    const { device, services } = await createFamilyApp();
    device.secureStore.setWriteError(new Error('Keystore failure'));

    await expect(services.parentalControl.turnOn(PIN)).rejects.toThrow('Keystore failure');
    expect(await services.parentalControl.isEnabled()).toBe(false);
  });
});

describe('lockout', () => {
  it('counts down five attempts, then refuses even the right PIN for 60 s', async () => {
    const app = await createParentalApp();

    const results = await failAttempts(app, 5);
    await app.device.clock.advance(LOCKOUT_MS - 1);

    expect(results.map((result) => result.remainingAttemptCount)).toEqual([4, 3, 2, 1, undefined]);
    expect(await tryPin(app, PIN)).toEqual(LOCKED_OUT);
    await app.device.clock.advance(1);
    expect(await tryPin(app, PIN)).toEqual(CORRECT);
  });

  it('accepts the right PIN as the fifth attempt, and counts from zero again', async () => {
    const app = await createParentalApp();
    await failAttempts(app, 4);

    expect(await tryPin(app, PIN)).toEqual(CORRECT);
    expect(await tryPin(app, WRONG_PIN)).toEqual({ type: 'wrong', remainingAttemptCount: 4 });
  });

  it('checks only five of many simultaneous attempts', async () => {
    const app = await createParentalApp();

    const pins = [...Array(5).fill(WRONG_PIN), PIN];
    const results = await Promise.all(pins.map((pin) => tryPin(app, pin)));

    expect(results.at(-1)).toEqual(LOCKED_OUT);
  });

  it('shares the attempts between locked apps and the settings prompt', async () => {
    const app = await createParentalApp();
    await failAttempts(app, 4);

    expect(await app.services.parentalControl.pinRequests.submitPin(WRONG_PIN)).toEqual(LOCKED_OUT);
  });

  it('counts an attempt during which the app was killed', async () => {
    const app = await createParentalApp();
    await failAttempts(app, 4);
    await new Promise<void>((resolve) => {
      jest.spyOn(app.device.secretHasher, 'deriveHash').mockImplementationOnce(() => {
        resolve();
        return new Promise(() => {});
      });
      void tryPin(app, WRONG_PIN);
    });

    await restartApp(app);

    expect(await tryPin(app, PIN)).toEqual(LOCKED_OUT);
  });

  it('checks no PIN while the attempt cannot be stored', async () => {
    const app = await createParentalApp();
    const deriveHash = jest.spyOn(app.device.secretHasher, 'deriveHash');
    app.device.secureStore.setWriteError(new Error('Disk full'));

    await expect(tryPin(app, PIN)).rejects.toThrow('Disk full');
    expect(deriveHash).not.toHaveBeenCalled();
  });

  it.each([millisecondsInDay, -millisecondsInDay])(
    'ignores a clock change of %d ms',
    async (offsetMs) => {
      const app = await createParentalApp();
      await failAttempts(app, 5);

      app.device.clock.setWallTime(app.device.clock.getWallTime() + offsetMs);

      expect((await app.services.parentalControl.getPinTimers()).lockoutMs).toBe(LOCKOUT_MS);
    },
  );

  it('starts the 60 s again after a reboot with a later date', async () => {
    const app = await createParentalApp();
    await failAttempts(app, 5);
    await app.device.clock.advance(LOCKOUT_MS / 2);

    await rebootDevice(app, app.device.clock.getWallTime() + millisecondsInDay);
    await app.device.clock.advance(LOCKOUT_MS - 1);

    expect(await tryPin(app, PIN)).toEqual(LOCKED_OUT);
    await app.device.clock.advance(1);
    expect(await tryPin(app, PIN)).toEqual(CORRECT);
  });

  it('keeps the failure count across a reboot', async () => {
    const app = await createParentalApp();
    await failAttempts(app, 4);

    await rebootDevice(app);

    expect(await tryPin(app, WRONG_PIN)).toEqual(LOCKED_OUT);
  });
});
