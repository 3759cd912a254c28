import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import type { components } from '../../api/schema.generated';
import type { ServiceContext } from '../service-context';
import type { Session } from './session';

export type Device = components['schemas']['DeviceResponse'];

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
  email: string;
  code: string;
}

export function createSignIn(
  { platform }: ServiceContext,
  api: ApiClient,
  session: Session,
): SignIn {
  let verified: VerifiedSession | null = null;

  async function activateDevice({ token, email }: VerifiedSession): Promise<SignInResult> {
    const body = {
      installationId: await session.getInstallationId(),
      name: platform.device.name,
      platform: platform.device.kind,
    };
    try {
      await api.request(token, (client, options) =>
        client.POST('/devices/activate', { ...options, body }),
      );
    } catch (error) {
      if (error instanceof ApiError && error.body !== null && 'devices' in error.body) {
        return { type: 'device_limit', devices: error.body.devices };
      }
      throw error;
    }
    await session.saveSession(token, email);
    verified = null;
    return { type: 'signed_in' };
  }

  return {
    async requestCode(email) {
      await api.request(null, (client, options) =>
        client.POST('/auth/code', { ...options, body: { email } }),
      );
    },

    async verifyCode(email, code) {
      // A code is single use, so a retry after a failed activation reuses the token that the code bought.
      if (verified?.email !== email || verified.code !== code) {
        const { token } = await api.request(null, (client, options) =>
          client.POST('/auth/verify', { ...options, body: { email, code } }),
        );
        verified = { token, email, code };
      }
      return activateDevice(verified);
    },

    async replaceDevice(deviceId) {
      if (verified === null) {
        throw new ApiError('unauthorized');
      }
      const pendingSession = verified;
      try {
        await api.request(pendingSession.token, (client, options) =>
          client.DELETE('/devices/{deviceId}', { ...options, params: { path: { deviceId } } }),
        );
      } catch (error) {
        // An earlier attempt, or another device, has already removed it.
        if (!(error instanceof ApiError && error.failure === 'not_found')) {
          throw error;
        }
      }
      return activateDevice(pendingSession);
    },
  };
}
