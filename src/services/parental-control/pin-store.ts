import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';
import * as z from 'zod';

import { createDocumentStore } from '../../storage/document-store';
import type { ServiceContext } from '../service-context';
import { countdownSchema, getRemainingMs, startCountdown } from './countdown';
import { hashSecret, matchesSecret, type SecretHash, secretHashSchema } from './secret-hash';

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 8;
export const LOCKOUT_MS = millisecondsInMinute;
export const RESET_DELAY_MS = millisecondsInDay;
const MAX_FAILURE_COUNT = 5;

const pinStateSchema = z.object({
  pin: secretHashSchema.nullable(),
  /** Attempts since the last success or lockout. */
  failureCount: z.number(),
  lockout: countdownSchema.nullable(),
  pendingReset: z.object({ pin: secretHashSchema, delay: countdownSchema }).nullable(),
});

type PinState = z.infer<typeof pinStateSchema>;

export type PinResult =
  | { type: 'correct' }
  | { type: 'wrong'; remainingAttemptCount: number }
  | { type: 'locked_out' }
  /** The Keystore has lost the hash. Only a reset helps. */
  | { type: 'unreadable' };

export interface PinTimers {
  /** 0 while input is accepted. */
  lockoutMs: number;
  /** The time until a reset by e-mail takes effect, or null if none is pending. */
  resetDelayMs: number | null;
}

export interface PinStore {
  hasPin(): Promise<boolean>;
  /** Also ends a lockout and a pending reset. Null removes the PIN. */
  setPin(pin: string | null): Promise<void>;
  /** A correct PIN cancels a pending reset. If the attempt cannot be stored, this rejects without checking it. */
  verifyPin(pin: string): Promise<PinResult>;
  /** Makes `pin` the PIN after `RESET_DELAY_MS`. Replaces a pending reset, whose delay starts again. */
  scheduleReset(pin: string): Promise<void>;
  /** Stores the remaining delay of a pending reset, which a reboot would otherwise discard. */
  saveResetProgress(): Promise<void>;
  getTimers(): Promise<PinTimers>;
}

function createState(pin: SecretHash | null): PinState {
  return { pin, failureCount: 0, lockout: null, pendingReset: null };
}

export function createPinStore({ platform, changes }: ServiceContext): PinStore {
  const { clock, logger, secretHasher, secureStore } = platform;
  const enqueue = pLimit(1);
  const document = createDocumentStore(secureStore, logger).openDocument({
    key: 'parental-pin',
    version: 1,
    schema: pinStateSchema,
    createDefault: () => createState(null),
  });

  async function writeState(state: PinState): Promise<PinState> {
    await document.replace(state);
    changes.publishChange('parental-control');
    return state;
  }

  /** A value that the Keystore cannot decrypt counts as a lost PIN, so that a reset can replace it. */
  function readState(): Promise<PinState> {
    return document.read().catch((error: unknown) => {
      logger.logError('Cannot read the PIN state', error);
      return createState(null);
    });
  }

  /** Operations run one at a time, each after a reset whose delay has elapsed is applied. */
  function runWithState<Result>(operation: (state: PinState) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      const state = await readState();
      const { pendingReset } = state;
      const isDue = pendingReset !== null && getRemainingMs(clock, pendingReset.delay) === 0;
      return operation(isDue ? await writeState(createState(pendingReset.pin)) : state);
    });
  }

  function hashPin(pin: string): Promise<SecretHash> {
    if (!new RegExp(`^\\d{${PIN_MIN_LENGTH},${PIN_MAX_LENGTH}}$`).test(pin)) {
      throw new RangeError(`pin must have ${PIN_MIN_LENGTH} to ${PIN_MAX_LENGTH} digits`);
    }
    return hashSecret(secretHasher, pin);
  }

  async function checkAttempt(state: PinState, pin: string): Promise<PinResult> {
    if (getRemainingMs(clock, state.lockout) > 0) {
      return { type: 'locked_out' };
    }
    if (state.pin === null) {
      return { type: 'unreadable' };
    }
    // The attempt counts as a failure until it has passed, so it still counts if the process ends in between.
    const remainingAttemptCount = MAX_FAILURE_COUNT - state.failureCount - 1;
    await writeState(
      remainingAttemptCount > 0
        ? { ...state, failureCount: state.failureCount + 1, lockout: null }
        : { ...state, failureCount: 0, lockout: startCountdown(clock, LOCKOUT_MS) },
    );
    if (await matchesSecret(secretHasher, pin, state.pin)) {
      await writeState(createState(state.pin));
      return { type: 'correct' };
    }
    return remainingAttemptCount > 0
      ? { type: 'wrong', remainingAttemptCount }
      : { type: 'locked_out' };
  }

  return {
    hasPin: async () => (await readState()).pin !== null,
    verifyPin: (pin) => runWithState((state) => checkAttempt(state, pin)),

    setPin: (pin) =>
      enqueue(async () => {
        await writeState(createState(pin === null ? null : await hashPin(pin)));
      }),

    scheduleReset: (pin) =>
      runWithState(async (state) => {
        const pendingReset = {
          pin: await hashPin(pin),
          delay: startCountdown(clock, RESET_DELAY_MS),
        };
        await writeState({ ...state, pendingReset });
      }),

    saveResetProgress: () =>
      runWithState(async ({ pendingReset, ...state }) => {
        if (pendingReset !== null) {
          const delay = startCountdown(clock, getRemainingMs(clock, pendingReset.delay));
          await writeState({ ...state, pendingReset: { ...pendingReset, delay } });
        }
      }),

    getTimers: () =>
      runWithState(async ({ lockout, pendingReset }) => ({
        lockoutMs: getRemainingMs(clock, lockout),
        resetDelayMs: pendingReset && getRemainingMs(clock, pendingReset.delay),
      })),
  };
}
