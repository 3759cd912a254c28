import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { DeviceList } from '../license/DeviceList';
import type { ScreenProps } from '../routes';
import { useHomeReset } from '../shared/useHomeReset';
import { useDeviceReplacement } from './useSignIn';

export function DeviceLimitScreen({ route }: ScreenProps<'DeviceLimit'>): ReactElement {
  const { t } = useTranslation();
  const { devices } = route.params;
  const resetToHome = useHomeReset();
  const { replaceDevice, busyDeviceId } = useDeviceReplacement();
  return (
    <ScrollScreen
      title={t('signIn.limitTitle')}
      footer={<Button variant="text" label={t('signIn.notNow')} onPress={resetToHome} />}
    >
      <Text variant="lead">{t('signIn.limitMessage', { count: devices.length })}</Text>
      <DeviceList
        title={t('signIn.devices')}
        devices={devices}
        busyDeviceId={busyDeviceId}
        onRemove={replaceDevice}
      />
    </ScrollScreen>
  );
}
