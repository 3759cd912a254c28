import { v4 as createUuid } from 'uuid';

import type { Billing } from '../../src/platform/billing';

/** Also in server/dev/receipts.py. */
export const RECEIPT_PREFIX = 'dev-store-receipt:';

/** `none`: the next payment succeeds. `active`: the store account has paid. */
export type BillingMode = 'none' | 'active' | 'fail' | 'cancel' | 'unavailable';

export interface BillingRecord {
  mode: BillingMode;
  receipt: string;
}

export interface SimulatedBilling extends Billing {
  getMode(): BillingMode;
  setMode(mode: BillingMode): void;
}

export function createBillingRecord(): BillingRecord {
  return { mode: 'none', receipt: RECEIPT_PREFIX + createUuid() };
}

export function createBilling(
  record = createBillingRecord(),
  onChange: () => void = () => {},
): SimulatedBilling {
  function setMode(mode: BillingMode): void {
    record.mode = mode;
    onChange();
  }

  async function restore(): Promise<string | null> {
    if (record.mode === 'fail' || record.mode === 'unavailable') {
      throw new Error(`The simulated store is in mode "${record.mode}"`);
    }
    return record.mode === 'active' ? record.receipt : null;
  }

  return {
    getMode: () => record.mode,
    setMode,
    async getStatus() {
      if (record.mode === 'unavailable') {
        return { type: 'unavailable' };
      }
      return record.mode === 'active'
        ? { type: 'active', receipt: record.receipt }
        : { type: 'none', price: '$29.99' };
    },
    purchaseLifetime() {
      if (record.mode === 'none') {
        setMode('active');
      }
      return restore();
    },
    restore,
  };
}
