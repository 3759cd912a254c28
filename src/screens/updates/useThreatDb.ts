import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ThreatDbStatus, UpdateState } from '../../services/threat-db/updater';
import type { Action } from '../../ui/Button';
import { useToast } from '../../ui/toast-store';
import { useLicense } from '../license/useLicense';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useSession } from '../shared/useSession';

export function useThreatDbStatus(): UseQueryResult<ThreatDbStatus> {
  return useServiceQuery(['threat-db', 'status'], ({ updater }) => updater.getStatus());
}

export function useUpdateState(): UpdateState {
  return useStore(useServices().updater.state);
}

/** "Update now", or the step that updates need first. Show it with `UpdateStatus`, which reports a failure. */
export function useUpdateAction(): Action {
  const { t } = useTranslation();
  const { updater } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const session = useSession();
  const licenseState = useLicense()?.state;
  const isBusy = useStore(updater.state, ({ phase }) => phase !== 'idle' && phase !== 'failed');
  const { mutate } = useMutation({
    mutationFn: () => updater.checkForUpdate(),
    onSuccess(result) {
      if (result === 'updated' || result === 'current') {
        showToast({ message: t(`updates.${result}`) });
      }
    },
  });
  if (session.status !== 'signed_in') {
    return { label: t('signIn.submit'), onPress: () => navigation.navigate('SignIn') };
  }
  if (licenseState === 'trial_ended' || licenseState === 'revoked') {
    return { label: t('license.getLicense'), onPress: () => navigation.navigate('License') };
  }
  return { label: t('updates.updateNow'), isBusy, onPress: () => mutate() };
}
