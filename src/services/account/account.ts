import type { ApiClient } from '../../api/api-client';
import { isApiError } from '../../api/api-error';
import type { ServiceContext } from '../service-context';
import { deleteDevice, type Device } from './devices';
import type { Session } from './session';

export interface AccountDevice extends Device {
  isThisDevice: boolean;
}

/** Each method needs the server. It rejects with an `ApiError`, and then changes nothing. */
export interface Account {
  /** This device first, then the most recently seen. */
  listDevices(): Promise<AccountDevice[]>;
  removeDevice(deviceId: string): Promise<void>;
  /** Revokes the session and removes this device. The installed threat database stays. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccount(
  { changes, guard }: ServiceContext,
  api: ApiClient,
  session: Session,
): Account {
  return {
    async listDevices() {
      const identity = await session.getIdentity();
      const devices = await session.runAuthorized((token) =>
        api.request(token, (client, options) => client.GET('/devices', options)),
      );
      return devices
        .map((device) => ({ ...device, isThisDevice: device.id === identity?.deviceId }))
        .sort((a, b) => Number(b.isThisDevice) - Number(a.isThisDevice));
    },

    async removeDevice(deviceId) {
      await guard.requireSettingsAccess();
      await session.runAuthorized((token) => deleteDevice(api, token, deviceId));
      changes.publishChange('devices');
    },

    async signOut() {
      await guard.requireSettingsAccess();
      await session.endSession(async (token) => {
        try {
          await api.request(token, (client, options) => client.POST('/auth/sign-out', options));
        } catch (error) {
          // A refused token is already revoked.
          if (!isApiError(error, 'unauthorized')) {
            throw error;
          }
        }
      });
    },

    async deleteAccount() {
      await guard.requireSettingsAccess();
      await session.endSession((token) =>
        api.request(token, (client, options) => client.DELETE('/account', options)),
      );
    },
  };
}
