import type { ApiClient } from '../../api/api-client';
import type { Session } from '../account/session';
import type { ServiceContext } from '../service-context';
import { type AppLocks, createAppLocks } from './app-locks';
import { openParentalSettings, type ParentalSettings } from './parental-settings';
import { createPinRecovery, type PinRecovery } from './pin-recovery';
import { createPinAccess, type PinRequests } from './pin-requests';
import { createPinStore, type PinResult, type PinTimers } from './pin-store';
import { SettingsLockedError } from './settings-guard';

export type ParentalStatus = Omit<ParentalSettings, 'recoveryCode'>;

/**
 * While parental control is on, each change asks for the PIN and rejects with `SettingsLockedError` without it.
 * `unlockSystemApps` is the exception: its caller decides whether the PIN is needed.
 */
export interface ParentalControl extends Pick<
  AppLocks,
  'listApps' | 'setAppLocked' | 'setNewAppsLocked' | 'unlockSystemApps'
> {
  pinRequests: PinRequests;
  recovery: PinRecovery;
  start(): Promise<void>;
  isEnabled(): Promise<boolean>;
  getStatus(): Promise<ParentalStatus>;
  getPinTimers(): Promise<PinTimers>;
  /** Asks for the PIN if parental control is on, whatever "Lock app settings" says. */
  requirePin(): Promise<void>;
  /** Like `requirePin`, but asks even if the PIN was entered a moment ago. */
  confirmPin(): Promise<void>;
  /** Asks for the PIN if "Lock app settings" is in force. */
  requireSettingsAccess(): Promise<void>;
  /** Resolves to the recovery code. */
  turnOn(pin: string): Promise<string>;
  /** Removes the PIN. The choice of apps is kept. */
  turnOff(): Promise<void>;
  changePin(pin: string): Promise<void>;
  renewRecoveryCode(): Promise<string>;
  setSettingsLocked(areLocked: boolean): Promise<void>;
  /** Opens that app only: it grants no access to Parapet's settings. */
  unlockApp(packageName: string, pin: string): Promise<PinResult>;
}

export function createParentalControl(
  context: ServiceContext,
  { api, session }: { api: ApiClient; session: Session },
): ParentalControl {
  const { platform, guard } = context;
  const pins = createPinStore(context);
  const settings = openParentalSettings(context, pins.hasPin);
  const access = createPinAccess(platform, pins);
  const locks = createAppLocks(platform, settings);
  const { recovery, replaceRecoveryCode, trackResetProgress } = createPinRecovery(context, {
    api,
    pins,
    session,
    settings,
  });

  const isEnabled = async (): Promise<boolean> => (await settings.read()).isEnabled;

  async function updateSettings(changes: Partial<ParentalSettings>): Promise<void> {
    await settings.update((value) => ({ ...value, ...changes }));
  }

  async function requirePin(): Promise<void> {
    if ((await isEnabled()) && !(await access.requestAccess())) {
      throw new SettingsLockedError('The parental control PIN was not entered');
    }
  }

  function confirmPin(): Promise<void> {
    access.revokeAccess();
    return requirePin();
  }

  async function savePin(pin: string): Promise<void> {
    const identity = await session.getIdentity();
    const { owner } = await settings.read();
    // Signing in needs no PIN, so a change of PIN must not replace `owner` with a later account.
    if (identity !== null && (owner === null || owner.email === identity.email)) {
      await updateSettings({ owner: { accountId: identity.accountId, email: identity.email } });
    }
    // The last write, so that the old PIN is still valid if this rejects.
    await pins.setPin(pin);
  }

  guard.addAccessCheck(async () => {
    const value = await settings.read();
    return !(value.isEnabled && value.areSettingsLocked) || access.requestAccess();
  });

  return {
    pinRequests: access,
    recovery,
    isEnabled,
    requirePin,
    confirmPin,
    requireSettingsAccess: guard.requireSettingsAccess,
    getStatus: settings.read,
    getPinTimers: pins.getTimers,
    listApps: locks.listApps,
    unlockSystemApps: locks.unlockSystemApps,

    async start() {
      await Promise.all([settings.syncMirror(), trackResetProgress()]);
    },

    // Turning on writes `isEnabled` last and turning off writes it first, so no crash leaves a lock without a PIN.
    async turnOn(pin) {
      await confirmPin();
      // A PIN without stored settings would mean that they were lost.
      await updateSettings({});
      await savePin(pin);
      const recoveryCode = await replaceRecoveryCode();
      await updateSettings({ isEnabled: true });
      access.grantAccess();
      return recoveryCode;
    },

    async turnOff() {
      await confirmPin();
      await updateSettings({ isEnabled: false, recoveryCode: null, owner: null });
      await pins.setPin(null);
    },

    async changePin(pin) {
      await requirePin();
      await savePin(pin);
    },

    async renewRecoveryCode() {
      await confirmPin();
      return replaceRecoveryCode();
    },

    async setSettingsLocked(areSettingsLocked) {
      await requirePin();
      await updateSettings({ areSettingsLocked });
    },

    async setAppLocked(packageName, isLocked) {
      await requirePin();
      await locks.setAppLocked(packageName, isLocked);
    },

    async setNewAppsLocked(areLocked) {
      await requirePin();
      await locks.setNewAppsLocked(areLocked);
    },

    async unlockApp(packageName, pin) {
      const result = await pins.verifyPin(pin);
      if (result.type === 'correct') {
        await locks.unlockApp(packageName);
      }
      return result;
    },
  };
}
