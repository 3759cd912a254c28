import * as z from 'zod';

import type { components } from '../../api/schema.generated';
import type { ServiceContext } from '../service-context';
import { type LicenseCheck, licenseCheckSchema } from './license-state';

export type LicenseResponse = components['schemas']['LicenseResponse'];

export interface LicenseRecord {
  /** Null until the account's first successful check on this device. */
  check: LicenseCheck | null;
  /** The store's payment flow was started, and the server has not recorded its outcome. */
  isPurchasePending: boolean;
}

export interface LicenseStore {
  readRecord(accountId: string): Promise<LicenseRecord>;
  saveCheck(accountId: string, response: LicenseResponse): Promise<LicenseCheck>;
  setPurchasePending(accountId: string, isPending: boolean): Promise<void>;
}

export function createLicenseStore({ documents, changes, platform }: ServiceContext): LicenseStore {
  const document = documents.openDocument(
    {
      key: 'license',
      version: 1,
      schema: z.object({
        lastCheck: z.object({ accountId: z.string(), check: licenseCheckSchema }).nullable(),
        purchasingAccountId: z.string().nullable(),
      }),
      createDefault: () => ({ lastCheck: null, purchasingAccountId: null }),
    },
    () => changes.publishChange('license'),
  );

  return {
    async readRecord(accountId) {
      const { lastCheck, purchasingAccountId } = await document.read();
      return {
        check: lastCheck?.accountId === accountId ? lastCheck.check : null,
        isPurchasePending: purchasingAccountId === accountId,
      };
    },

    async saveCheck(accountId, { status, source, maxDevices, purchasedAt, trialEndsAt }) {
      const check = {
        status,
        source,
        maxDevices,
        purchasedAt: purchasedAt === null ? null : Date.parse(purchasedAt),
        trialEndsAt: Date.parse(trialEndsAt),
        checkedAt: platform.clock.getWallTime(),
      };
      await document.update((value) => ({ ...value, lastCheck: { accountId, check } }));
      return check;
    },

    async setPurchasePending(accountId, isPending) {
      await document.update((value) => ({
        ...value,
        purchasingAccountId: isPending ? accountId : null,
      }));
    },
  };
}
