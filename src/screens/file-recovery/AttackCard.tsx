import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/screen/QueryFallback';
import { StatusCard, StatusCardSkeleton } from '../../ui/StatusCard';
import type { Status } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useRecoveryStatus } from './useFileRecovery';

export function describeAttack(damagedCount: number): {
  tone: Status;
  title: string;
  message: string;
} {
  const { t } = i18n;
  return damagedCount > 0
    ? {
        tone: 'danger',
        title: t('fileRecovery.alert.title'),
        message: t('fileRecovery.alert.message', { count: damagedCount }),
      }
    : {
        tone: 'warning',
        title: t('fileRecovery.alert.restoredTitle'),
        message: t('fileRecovery.alert.restoredMessage'),
      };
}

function AttackCard({ damagedCount }: { damagedCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: threatCount = 0 } = useServiceQuery(
    ['detections', 'pending-count'],
    ({ detections }) => detections.countPendingDetections(),
  );
  const { tone, ...texts } = describeAttack(damagedCount);
  return (
    <StatusCard status={tone} {...texts}>
      <Button
        label={t('fileRecovery.alert.review')}
        onPress={() => navigation.navigate('FileAttack')}
      />
      {threatCount > 0 && (
        <Button
          variant="tonal"
          label={t('home.reviewThreats')}
          onPress={() => navigation.navigate('Threats')}
        />
      )}
    </StatusCard>
  );
}

/** Shows the alert instead of `children`, so that no status card claims safety during an attack. */
export function AttackAlertBoundary({ children }: PropsWithChildren): ReactNode {
  const query = useRecoveryStatus();
  if (!query.isSuccess) {
    return <QueryFallback query={query} skeleton={<StatusCardSkeleton />} />;
  }
  const { alertRaisedAt, damagedCount } = query.data;
  return alertRaisedAt === null ? children : <AttackCard damagedCount={damagedCount} />;
}
