import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/format';
import { Notice } from '../../ui/Notice';
import { ListSkeleton } from '../../ui/Skeleton';
import { useToast } from '../../ui/toast-store';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { DeviceList } from './DeviceList';

interface AccountDevicesProps {
  email: string;
  maxDevices: number;
}

export function AccountDevices({ email, maxDevices }: AccountDevicesProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const showToast = useToast();
  const query = useServiceQuery(['devices', email], () => account.listDevices());
  const removal = useMutation({
    mutationFn: (deviceId: string) => account.removeDevice(deviceId),
    onSuccess: () => showToast({ message: t('license.removed') }),
  });
  if (query.isPending) {
    return <ListSkeleton />;
  }
  if (query.isError) {
    return (
      <Notice
        icon={CloudOff}
        tone="muted"
        title={t('license.devicesFailed')}
        message={describeError(query.error)}
        action={{
          label: t('common.tryAgain'),
          isBusy: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  const count = query.data.length;
  return (
    <DeviceList
      title={joinFacts(t('license.devices'), t('license.deviceCount', { count, maxDevices }))}
      devices={query.data}
      busyDeviceId={removal.isPending ? removal.variables : undefined}
      onRemove={removal.mutate}
    />
  );
}
