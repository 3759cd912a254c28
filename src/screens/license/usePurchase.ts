import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import type { BillingStatus } from '../../platform/billing';
import { BillingError } from '../../services/license/license-service';
import { useToast } from '../../ui/toast-store';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

type PurchaseKind = 'buy' | 'restore';

export interface Purchase {
  /** Undefined while loading, and if the store failed. */
  store: BillingStatus | undefined;
  startPurchase: (kind: PurchaseKind) => void;
  runningKind: PurchaseKind | undefined;
  errorMessage: string | undefined;
}

function describeFailure(error: unknown): string {
  if (error instanceof BillingError) {
    return i18n.t('license.storeFailed');
  }
  const failure = error instanceof ApiError && error.failure;
  return failure === 'invalid_receipt' ||
    failure === 'entitlement_in_use' ||
    failure === 'entitlement_revoked'
    ? i18n.t(`license.purchaseRefusals.${failure}`)
    : describeError(error);
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const { license } = useServices();
  const showToast = useToast();
  const storeQuery = useServiceQuery(['license', 'billing'], () => license.getBillingStatus());
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (kind: PurchaseKind) =>
      kind === 'buy' ? license.purchaseLicense() : license.restorePurchase(),
    onSuccess(result, kind) {
      if (result === 'licensed') {
        showToast({ message: t('license.licensed') });
      } else if (result === 'no_receipt' && kind === 'restore') {
        showToast({ message: t('license.nothingToRestore') });
      }
    },
    meta: { showsOwnError: true },
  });
  const failure = error ?? storeQuery.error;
  return {
    store: storeQuery.data,
    startPurchase: mutate,
    runningKind: isPending ? variables : undefined,
    errorMessage: failure ? describeFailure(failure) : undefined,
  };
}
