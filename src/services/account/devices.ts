import type { ApiClient } from '../../api/api-client';
import { isApiError } from '../../api/api-error';
import type { components } from '../../api/schema.generated';

export type Device = components['schemas']['DeviceResponse'];

/** Succeeds if the account no longer has the device, whoever removed it. */
export async function deleteDevice(api: ApiClient, token: string, deviceId: string): Promise<void> {
  try {
    await api.request(token, (client, options) =>
      client.DELETE('/devices/{deviceId}', { ...options, params: { path: { deviceId } } }),
    );
  } catch (error) {
    if (!isApiError(error, 'not_found')) {
      throw error;
    }
  }
}
