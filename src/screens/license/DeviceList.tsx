import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAge, joinFacts } from '../../i18n/format';
import type { Device } from '../../services/account/devices';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useCurrentTime } from '../shared/useCurrentTime';

interface DeviceListProps {
  title: string;
  /** This device has no Remove button: signing out removes it. */
  devices: readonly (Device & { isThisDevice?: boolean })[];
  /** The device whose removal is in progress. */
  busyDeviceId: string | undefined;
  /** Called after the user confirms. */
  onRemove: (deviceId: string) => void;
}

export function DeviceList({
  title,
  devices,
  busyDeviceId,
  onRemove,
}: DeviceListProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [deviceToRemove, setDeviceToRemove] = useState<Device>();
  return (
    <>
      <ListGroup title={title}>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<IconTile icon={device.platform === 'tv' ? Tv : Smartphone} tone="neutral" />}
            title={device.name}
            untrusted="title"
            subtitle={joinFacts(
              t(`license.deviceKinds.${device.platform}`),
              device.isThisDevice
                ? t('license.thisDevice')
                : t('license.lastSeen', { age: formatAge(Date.parse(device.lastSeen), now) }),
            )}
            button={
              !device.isThisDevice && (
                <Button
                  size="small"
                  variant="text"
                  label={t('common.remove')}
                  aria-label={t('common.removeNamed', { name: device.name })}
                  isBusy={busyDeviceId === device.id}
                  isDisabled={busyDeviceId !== undefined && busyDeviceId !== device.id}
                  onPress={() => setDeviceToRemove(device)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      {deviceToRemove && (
        <ConfirmationSheet
          question={t('license.removeQuestion')}
          consequence={t('license.removeConsequence', { name: deviceToRemove.name })}
          confirmLabel={t('license.removeConfirm')}
          onConfirm={() => onRemove(deviceToRemove.id)}
          onClose={() => setDeviceToRemove(undefined)}
        />
      )}
    </>
  );
}
