import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../ui/Notice';
import { useServices } from '../shared/services-context';

export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const damageKinds = useStore(services.damageKinds);
  const hasFailedSteps = useStore(services.failedStartupSteps).length > 0;
  const dismissal = useMutation({ mutationFn: services.dismissDamage });
  return (
    <>
      {hasFailedSteps && (
        <Notice
          icon={TriangleAlert}
          title={t('storageDamage.startupTitle')}
          message={t('storageDamage.startupMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => void services.start() }}
        />
      )}
      {damageKinds.map((kind) => (
        <Notice
          key={kind}
          icon={TriangleAlert}
          title={t(`storageDamage.${kind}.title`)}
          message={t(`storageDamage.${kind}.message`)}
          action={{ label: t('storageDamage.dismiss'), onPress: () => dismissal.mutate(kind) }}
        />
      ))}
    </>
  );
}
