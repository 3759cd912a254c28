import { millisecondsInDay } from 'date-fns/constants';
import pLimit from 'p-limit';

import type { ApiClient, SendRequest } from '../../api/api-client';
import { ApiError, type ApiFailure, isApiError } from '../../api/api-error';
import type { BillingStatus } from '../../platform/billing';
import type { Session } from '../account/session';
import type { ServiceContext } from '../service-context';
import { allowsUpdates, getLicenseState, type LicenseCheck } from './license-state';
import { createLicenseStore, type LicenseRecord, type LicenseResponse } from './license-store';

const CHECK_INTERVAL_MS = millisecondsInDay;

/** The server's final answers to a receipt. After any other failure the receipt is sent again. */
const RECEIPT_REFUSALS: readonly ApiFailure[] = [
  'invalid_receipt',
  'entitlement_in_use',
  'entitlement_revoked',
];

/** `pending`: paid, and recorded by a later license check. `no_receipt`: cancelled, or nothing to restore. */
export type PurchaseResult = 'licensed' | 'pending' | 'no_receipt';

export class BillingError extends Error {
  override name = 'BillingError';
}

/** The offline grace period has ended, and the license could not be checked. */
export class LicenseUnverifiedError extends Error {
  override name = 'LicenseUnverifiedError';
}

/** A failed request rejects with an `ApiError`, and a failure of the store with a `BillingError`. */
export interface LicenseService {
  /** Reads the device's copy. Null while signed out. */
  getRecord(): Promise<LicenseRecord | null>;
  getBillingStatus(): Promise<BillingStatus>;
  /** Records a pending purchase, then asks the server for the license. */
  checkLicense(): Promise<LicenseCheck>;
  /** Resolves if an update may be requested. Checks the license daily, and whenever it stops updates. */
  requireUpdateAccess(): Promise<void>;
  /** Pass the result of `parseDesktopKey`. */
  redeemDesktopKey(key: string): Promise<void>;
  purchaseLicense(): Promise<PurchaseResult>;
  restorePurchase(): Promise<PurchaseResult>;
}

function throwBillingError(cause: unknown): never {
  throw new BillingError('The store request failed', { cause });
}

export function createLicenseService(
  context: ServiceContext,
  api: ApiClient,
  session: Session,
): LicenseService {
  const { billing, clock, logger } = context.platform;
  const store = createLicenseStore(context);
  // An older answer never overwrites a newer one, and no check runs during a payment.
  const enqueue = pLimit(1);

  function runForAccount<Result>(run: (accountId: string) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      const identity = await session.getIdentity();
      if (identity === null) {
        throw new ApiError('unauthorized');
      }
      return run(identity.accountId);
    });
  }

  async function requestLicense(
    accountId: string,
    send: SendRequest<LicenseResponse>,
  ): Promise<LicenseCheck> {
    const { check: previous } = await store.readRecord(accountId);
    const response = await session.runAuthorized((token) => api.request(token, send));
    const check = await store.saveCheck(accountId, response);
    const wereUpdatesStopped = previous !== null && !allowsUpdatesNow(previous);
    if (wereUpdatesStopped && allowsUpdatesNow(check)) {
      context.changes.publishChange('available-updates');
    }
    return check;
  }

  function allowsUpdatesNow(check: LicenseCheck): boolean {
    return allowsUpdates(getLicenseState(check, clock.getWallTime()));
  }

  /** Ends the pending state, unless the server gave no final answer. */
  async function settlePurchase(
    accountId: string,
    receipt: string | null,
  ): Promise<PurchaseResult> {
    try {
      if (receipt !== null) {
        await requestLicense(accountId, (client, options) =>
          client.POST('/license/purchase', { ...options, body: { receipt } }),
        );
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!RECEIPT_REFUSALS.includes(error.failure)) {
        return 'pending';
      }
      await store.setPurchasePending(accountId, false);
      throw error;
    }
    await store.setPurchasePending(accountId, false);
    return receipt === null ? 'no_receipt' : 'licensed';
  }

  function recordReceipt(obtainReceipt: () => Promise<string | null>): Promise<PurchaseResult> {
    return runForAccount(async (accountId) => {
      // Stored first: Android can end the process while the store's payment screen is open, and a
      // store can report a failure after it has charged the user.
      await store.setPurchasePending(accountId, true);
      try {
        return await settlePurchase(accountId, await obtainReceipt().catch(throwBillingError));
      } finally {
        // The payment changes the store's status even if it changes nothing on the device.
        context.changes.publishChange('license');
      }
    });
  }

  async function settlePendingPurchase(accountId: string): Promise<void> {
    try {
      const status = await billing.getStatus();
      await settlePurchase(accountId, status.type === 'active' ? status.receipt : null);
    } catch (error) {
      // The license check goes on, since a failing store must not stop updates.
      logger.logError('Cannot record the pending purchase', error);
    }
  }

  function checkLicense(): Promise<LicenseCheck> {
    return runForAccount(async (accountId) => {
      if ((await store.readRecord(accountId)).isPurchasePending) {
        await settlePendingPurchase(accountId);
      }
      return requestLicense(accountId, (client, options) => client.GET('/license', options));
    });
  }

  async function getRecord(): Promise<LicenseRecord | null> {
    const identity = await session.getIdentity();
    return identity && store.readRecord(identity.accountId);
  }

  async function requireUpdateAccess(): Promise<void> {
    const { check = null, isPurchasePending = false } = (await getRecord()) ?? {};
    const now = clock.getWallTime();
    const isRecent = check !== null && Math.abs(now - check.checkedAt) < CHECK_INTERVAL_MS;
    if (isRecent && allowsUpdatesNow(check) && !isPurchasePending) {
      return;
    }
    const state = check && getLicenseState(check, now);
    const currentCheck = await checkLicense().catch((error: unknown) => {
      if (state === 'unverified' && !isApiError(error, 'unauthorized')) {
        throw new LicenseUnverifiedError('The last license check is over 30 days old', {
          cause: error,
        });
      }
      // Within the grace period the last answer stands. Other failures would also fail the update.
      if (check !== null && isApiError(error, 'server_error')) {
        return check;
      }
      throw error;
    });
    if (!allowsUpdatesNow(currentCheck)) {
      throw new ApiError('license_required');
    }
  }

  return {
    getRecord,
    getBillingStatus: () => billing.getStatus().catch(throwBillingError),
    checkLicense,
    requireUpdateAccess,
    async redeemDesktopKey(key) {
      await runForAccount((accountId) =>
        requestLicense(accountId, (client, options) =>
          client.POST('/license/desktop-key', { ...options, body: { key } }),
        ),
      );
    },
    purchaseLicense: () => recordReceipt(() => billing.purchaseLifetime()),
    restorePurchase: () => recordReceipt(() => billing.restore()),
  };
}
