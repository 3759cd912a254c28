import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Switch } from '../../ui/Switch';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { PermissionNotice } from '../shared/PermissionNotice';
import { useServices } from '../shared/services-context';
import { ParentalIntro } from './ParentalIntro';
import { ParentalSettings } from './ParentalSettings';
import { useEntryPin } from './useEntryPin';
import { useParentalStatus } from './useParentalControl';

export function ParentalControlScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { parentalControl } = useServices();
  const showToast = useToast();
  const query = useParentalStatus();
  const status = query.data;
  const turningOff = useMutation({
    mutationFn: () => parentalControl.turnOff(),
    onSuccess: () => showToast({ message: t('parentalControl.turnedOff') }),
  });
  const openSetup = (): void => navigation.navigate('SetPin');
  useEntryPin('requirePin');

  return (
    <ScrollScreen
      title={t('parentalControl.title')}
      headerActions={
        status && (
          <Switch
            label={t('parentalControl.title')}
            isOn={status.isEnabled}
            onChange={(isOn) => (isOn ? openSetup() : turningOff.mutate())}
          />
        )
      }
      footer={
        status?.isEnabled === false && (
          <Button label={t('parentalControl.intro.setPin')} onPress={openSetup} />
        )
      }
      query={query}
    >
      {status?.isEnabled ? (
        <>
          <PermissionNotice
            name="accessibility"
            message={t('parentalControl.accessibilityOff')}
            actionLabel={t('parentalControl.allowAccessibility')}
          />
          <PermissionNotice
            name="deviceAdmin"
            message={t('parentalControl.deviceAdminOff')}
            actionLabel={t('parentalControl.allowDeviceAdmin')}
          />
          <ParentalSettings status={status} />
        </>
      ) : (
        <ParentalIntro />
      )}
    </ScrollScreen>
  );
}
