import { useMutation } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { usePinTimers } from './usePinTimers';

export function PinResetNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { parentalControl } = useServices();
  const showToast = useToast();
  const { resetDelayMs } = usePinTimers();
  const cancellation = useMutation({
    // Any correct PIN cancels the reset.
    mutationFn: () => parentalControl.confirmPin(),
    onSuccess: () => showToast({ message: t('parentalControl.reset.cancelled') }),
  });
  if (resetDelayMs === null) {
    return null;
  }
  const count = Math.ceil(resetDelayMs / millisecondsInHour);
  return (
    <Notice
      icon={Hourglass}
      title={t('parentalControl.reset.title')}
      message={t('parentalControl.reset.message', { count })}
      action={{ label: t('parentalControl.reset.cancel'), onPress: () => cancellation.mutate() }}
    />
  );
}
