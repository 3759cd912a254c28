import { millisecondsInHour } from 'date-fns/constants';

import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import type { Session } from '../account/session';
import type { ServiceContext } from '../service-context';
import type { SettingsDocument } from './parental-settings';
import type { PinStore } from './pin-store';
import { formatRecoveryCode, generateRecoveryCode, WrongRecoveryCodeError } from './recovery-code';
import { hashSecret, matchesSecret } from './secret-hash';

const RESET_PROGRESS_TASK = 'pin-reset-progress';

export type EmailRecovery =
  | { status: 'available' | 'signed_out'; email: string }
  /** Nobody was signed in when the PIN was set. */
  | { status: 'no_owner' };

/** Each successful check returns the only function that can set the PIN without the old one. */
export interface PinRecovery {
  /** Rejects with `WrongRecoveryCodeError`. The result sets the PIN at once, and resolves to the next code. */
  verifyRecoveryCode(code: string): Promise<(pin: string) => Promise<string>>;
  getEmailRecovery(): Promise<EmailRecovery>;
  /** This and `verifyEmailCode` reject with an `ApiError`. */
  requestEmailCode(): Promise<void>;
  /** The returned function sets the PIN after `RESET_DELAY_MS`. */
  verifyEmailCode(code: string): Promise<(pin: string) => Promise<void>>;
}

interface RecoveryDependencies {
  api: ApiClient;
  pins: PinStore;
  session: Session;
  settings: SettingsDocument;
}

interface RecoveryServices {
  recovery: PinRecovery;
  /** Invalidates the previous code. Only its hash is stored, so the result can be shown once. */
  replaceRecoveryCode(): Promise<string>;
  trackResetProgress(): Promise<void>;
}

export function createPinRecovery(
  { platform, tasks }: ServiceContext,
  { api, pins, session, settings }: RecoveryDependencies,
): RecoveryServices {
  const { backgroundTasks, clock, secretHasher } = platform;

  async function replaceRecoveryCode(): Promise<string> {
    const code = generateRecoveryCode(secretHasher);
    const recoveryCode = await hashSecret(secretHasher, code);
    await settings.update((value) => ({ ...value, recoveryCode }));
    return formatRecoveryCode(code);
  }

  /** A reboot loses the progress since the last run, so this runs hourly while a reset is pending. */
  async function trackResetProgress(): Promise<void> {
    await pins.saveResetProgress();
    const { resetDelayMs } = await pins.getTimers();
    if (resetDelayMs !== null) {
      const startAt = clock.getWallTime() + Math.min(resetDelayMs, millisecondsInHour);
      backgroundTasks.scheduleTask(RESET_PROGRESS_TASK, { startAt });
    }
  }

  async function getEmailRecovery(): Promise<EmailRecovery> {
    const { owner } = await settings.read();
    if (owner === null) {
      return { status: 'no_owner' };
    }
    const isSignedIn =
      session.state.getState().status === 'signed_in' &&
      (await session.getIdentity())?.accountId === owner.accountId;
    return { status: isSignedIn ? 'available' : 'signed_out', email: owner.email };
  }

  tasks.addHandler(RESET_PROGRESS_TASK, trackResetProgress);
  tasks.addHandler(DEVICE_STATE_TASK, trackResetProgress);

  const recovery: PinRecovery = {
    getEmailRecovery,

    async verifyRecoveryCode(code) {
      const { recoveryCode } = await settings.read();
      if (recoveryCode === null || !(await matchesSecret(secretHasher, code, recoveryCode))) {
        throw new WrongRecoveryCodeError('code does not match the stored recovery code');
      }
      return async (pin) => {
        await pins.setPin(pin);
        return replaceRecoveryCode();
      };
    },

    async requestEmailCode() {
      await session.runAuthorized((token) =>
        api.request(token, (client, options) =>
          client.POST('/auth/pin-reset/code', { ...options }),
        ),
      );
    },

    async verifyEmailCode(code) {
      const { accountId } = await session.runAuthorized((token) =>
        api.request(token, (client, options) =>
          client.POST('/auth/pin-reset/verify', { ...options, body: { code } }),
        ),
      );
      // Anyone can sign in with an account of their own.
      if (accountId !== (await settings.read()).owner?.accountId) {
        throw new ApiError('invalid_code');
      }
      return async (pin) => {
        await pins.scheduleReset(pin);
        await trackResetProgress();
      };
    },
  };

  return { recovery, replaceRecoveryCode, trackResetProgress };
}
