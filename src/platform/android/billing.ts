import type { Billing } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing status is "unavailable": this build has no store'));
}

/** Parapet sells through no store, so the License screen offers only the desktop key. */
export const billing: Billing = {
  getStatus: async () => ({ type: 'unavailable' }),
  purchaseLifetime: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
