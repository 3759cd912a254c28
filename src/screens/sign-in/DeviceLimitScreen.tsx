import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAge } from '../../i18n/format';
import type { Device } from '../../services/account/sign-in';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useHomeReset } from '../shared/useHomeReset';
import { useDeviceReplacement } from './useSignIn';

export function DeviceLimitScreen({ route }: ScreenProps<'DeviceLimit'>): ReactElement {
  const { t } = useTranslation();
  const { devices } = route.params;
  const now = useCurrentTime();
  const resetToHome = useHomeReset();
  const { replaceDevice, busyDeviceId } = useDeviceReplacement();
  const [deviceToRemove, setDeviceToRemove] = useState<Device>();
  return (
    <ScrollScreen
      title={t('signIn.limitTitle')}
      footer={<Button variant="text" label={t('signIn.notNow')} onPress={resetToHome} />}
    >
      <Text variant="lead">{t('signIn.limitMessage', { count: devices.length })}</Text>
      <ListGroup title={t('signIn.devices')}>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<IconTile icon={device.platform === 'tv' ? Tv : Smartphone} tone="neutral" />}
            title={device.name}
            untrusted="title"
            subtitle={t('signIn.lastSeen', { age: formatAge(Date.parse(device.lastSeen), now) })}
            control={
              <Button
                size="small"
                variant="text"
                label={t('common.remove')}
                aria-label={t('common.removeNamed', { name: device.name })}
                isBusy={busyDeviceId === device.id}
                isDisabled={busyDeviceId !== undefined && busyDeviceId !== device.id}
                onPress={() => setDeviceToRemove(device)}
              />
            }
          />
        ))}
      </ListGroup>
      {deviceToRemove && (
        <ConfirmationSheet
          question={t('signIn.removeQuestion')}
          consequence={t('signIn.removeConsequence', { name: deviceToRemove.name })}
          confirmLabel={t('signIn.removeConfirm')}
          onConfirm={() => replaceDevice(deviceToRemove.id)}
          onClose={() => setDeviceToRemove(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
