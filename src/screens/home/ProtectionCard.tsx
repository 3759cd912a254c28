import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAge, formatCount, formatDay } from '../../i18n/format';
import { STATUS_TONES } from '../../services/protection/protection-status';
import { describeProtection } from '../../services/protection/status-content';
import { type Action, Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { StatRow } from '../../ui/StatRow';
import { StatusCard } from '../../ui/StatusCard';
import { useStackNavigation } from '../routes';
import { useRunningScanId, useScanStart } from '../scanner/useScanner';
import { useRealtimeFix } from '../settings/useRealtime';
import { useServices } from '../shared/services-context';
import { UpdateStatus } from '../updates/UpdateStatus';
import { useUpdateAction } from '../updates/useThreatDb';
import type { HomeSummary } from './useHome';

export function useMainAction({ status, facts }: HomeSummary): Action {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updateAction = useUpdateAction();
  const startScan = useScanStart('navigate');
  const scanId = useRunningScanId();
  const fixRealtime = useRealtimeFix();
  const { protection } = useServices();
  if (status === 'database_outdated') {
    return updateAction;
  }
  if (facts.pendingThreatCount > 0) {
    return { label: t('home.reviewThreats'), onPress: () => navigation.navigate('Threats') };
  }
  if (facts.realtimeState !== 'running') {
    return { label: t('home.turnOnRealtime'), onPress: fixRealtime };
  }
  if (facts.checkState === 'failed') {
    return { label: t('common.tryAgain'), onPress: () => void protection.retryChecks() };
  }
  return scanId === undefined
    ? { label: t('scanner.types.quick'), onPress: () => startScan({ type: 'quick' }) }
    : { label: t('home.viewScan'), onPress: () => navigation.navigate('Scan', { scanId }) };
}

export function useStatusMessage({ status, facts, lastScan }: HomeSummary): string {
  const { t } = useTranslation();
  const needsFirstScan = status === 'protected' && !lastScan;
  return needsFirstScan ? t('home.neverScannedMessage') : describeProtection(facts);
}

export function ProtectionCard({ summary }: { summary: HomeSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, facts, lastScan, database } = summary;
  const now = facts.currentTime;
  const message = useStatusMessage(summary);
  const mainAction = useMainAction(summary);
  return (
    <StatusCard
      status={STATUS_TONES[status]}
      title={t(`home.statuses.${status}`)}
      message={message}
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
          { label: t('home.threats'), value: formatCount(facts.pendingThreatCount) },
        ]}
      />
    </StatusCard>
  );
}
