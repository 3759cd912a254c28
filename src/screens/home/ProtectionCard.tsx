import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAge, formatCount, formatDay } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { ProtectionStatus } from '../../services/protection/protection-status';
import { type Action, Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { StatRow } from '../../ui/StatRow';
import { StatusCard } from '../../ui/StatusCard';
import type { Status } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { useRunningScanId, useScanStart } from '../scanner/useScanner';
import { UpdateStatus } from '../updates/UpdateStatus';
import { useUpdateAction } from '../updates/useThreatDb';
import type { HomeSummary } from './useHome';

const STATUS_COLORS: Record<ProtectionStatus, Status> = {
  protected: 'success',
  at_risk: 'danger',
  database_outdated: 'warning',
};

function describeStatus({ status, pendingThreatCount, database, lastScan }: HomeSummary): string {
  switch (status) {
    case 'at_risk':
      return i18n.t('home.atRiskMessage', { count: pendingThreatCount });
    case 'database_outdated':
      return i18n.t(database ? 'home.outdatedMessage' : 'home.noDatabaseMessage');
    case 'protected':
      return i18n.t(lastScan ? 'home.protectedMessage' : 'home.neverScannedMessage');
  }
}

function useMainAction(status: ProtectionStatus): Action {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updateAction = useUpdateAction();
  const startScan = useScanStart('navigate');
  const scanId = useRunningScanId();
  switch (status) {
    case 'at_risk':
      return { label: t('home.reviewThreats'), onPress: () => navigation.navigate('Threats') };
    case 'database_outdated':
      return updateAction;
    case 'protected':
      return scanId === undefined
        ? { label: t('scanner.types.quick'), onPress: () => startScan({ type: 'quick' }) }
        : { label: t('home.viewScan'), onPress: () => navigation.navigate('Scan', { scanId }) };
  }
}

export function ProtectionCard({ summary }: { summary: HomeSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, now, lastScan, database } = summary;
  const mainAction = useMainAction(status);
  return (
    <StatusCard
      status={STATUS_COLORS[status]}
      title={t(`home.statuses.${status}`)}
      message={describeStatus(summary)}
    >
      <UpdateStatus isCentered />
      <Button {...mainAction} />
      <Divider />
      <StatRow
        stats={[
          {
            label: t('home.lastScan'),
            value: lastScan
              ? formatAge(lastScan.endedAt ?? lastScan.startedAt, now)
              : t('home.never'),
          },
          {
            label: t('home.database'),
            value: database ? formatDay(database.releasedAt, now) : t('home.none'),
          },
          { label: t('home.threats'), value: formatCount(summary.pendingThreatCount) },
        ]}
      />
    </StatusCard>
  );
}
