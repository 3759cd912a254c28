import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import type { ServiceContext } from '../service-context';
import { deleteDevice, type Device } from './devices';
import type { Session } from './session';

export type SignInResult = { type: 'signed_in' } | { type: 'device_limit'; devices: Device[] };

/** Pass the results of `parseEmail` and `parseCode`. A failed request rejects with an `ApiError`. */
export interface SignIn {
  requestCode(email: string): Promise<void>;
  /** Verifies the code and activates this device. Can be repeated if activation fails. */
  verifyCode(email: string, code: string): Promise<SignInResult>;
  /** After `device_limit`: removes one of the account's devices and activates this one. */
  replaceDevice(deviceId: string): Promise<SignInResult>;
}

/** A session whose device is not active yet. It is never stored. */
interface VerifiedSession {
  token: string;
  accountId: string;
  email: string;
  code: string;
}

export function createSignIn(
  { platform, guard }: ServiceContext,
  api: ApiClient,
  session: Session,
): SignIn {
  let verifiedSession: VerifiedSession | null = null;

  async function activateDevice({
    token,
    email,
    accountId,
  }: VerifiedSession): Promise<SignInResult> {
    const body = {
      installationId: await session.getInstallationId(),
      name: platform.device.name,
      platform: platform.device.kind,
    };
    try {
      const device = await api.request(token, (client, options) =>
        client.POST('/devices/activate', { ...options, body }),
      );
      await session.saveSession(token, { email, accountId, deviceId: device.id });
    } catch (error) {
      if (error instanceof ApiError && error.body !== null && 'devices' in error.body) {
        return { type: 'device_limit', devices: error.body.devices };
      }
      throw error;
    }
    verifiedSession = null;
    return { type: 'signed_in' };
  }

  return {
    async requestCode(email) {
      await api.request(null, (client, options) =>
        client.POST('/auth/code', { ...options, body: { email } }),
      );
    },

    async verifyCode(email, code) {
      // A code is single use, so a retry after a failed activation reuses the token that the code returned.
      if (verifiedSession?.email !== email || verifiedSession.code !== code) {
        const { token, account } = await api.request(null, (client, options) =>
          client.POST('/auth/verify', { ...options, body: { email, code } }),
        );
        verifiedSession = { token, accountId: account.id, email, code };
      }
      return activateDevice(verifiedSession);
    },

    async replaceDevice(deviceId) {
      if (verifiedSession === null) {
        throw new ApiError('unauthorized');
      }
      const pendingSession = verifiedSession;
      await guard.requireSettingsAccess();
      await deleteDevice(api, pendingSession.token, deviceId);
      return activateDevice(pendingSession);
    },
  };
}
