import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  getLicenseState,
  type LicenseCheck,
  type LicenseState,
} from '../../services/license/license-state';
import type { Action } from '../../ui/Button';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useSession } from '../shared/useSession';

export interface LicenseSummary {
  state: LicenseState;
  check: LicenseCheck;
  isPurchasePending: boolean;
  now: number;
}

/** Reads the device's copy of the license. Null while signed out, loading or never checked. */
export function useLicense(): LicenseSummary | null {
  const now = useCurrentTime();
  const session = useSession();
  const email = session.status === 'signed_in' ? session.email : null;
  const { data } = useServiceQuery(['license', 'record', email], ({ license }) =>
    license.getRecord(),
  );
  if (email === null || !data?.check) {
    return null;
  }
  const { check, isPurchasePending } = data;
  return { state: getLicenseState(check, now), check, isPurchasePending, now };
}

export function useCheckAction(): Action {
  const { t } = useTranslation();
  const { license } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => license.checkLicense() });
  return { label: t('license.checkNow'), isBusy: isPending, onPress: () => mutate() };
}
