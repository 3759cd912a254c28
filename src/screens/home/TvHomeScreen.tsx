import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge, formatDay, joinFacts } from '../../i18n/format';
import { STATUS_TONES } from '../../services/protection/protection-status';
import { Button } from '../../ui/Button';
import { DashboardContext } from '../../ui/dashboard-context';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatusBanner } from '../../ui/StatusBanner';
import { StatusCardSkeleton } from '../../ui/StatusCard';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { Wordmark } from '../../ui/Wordmark';
import { AttackAlertBoundary } from '../file-recovery/AttackCard';
import { RunningScanCard } from '../scanner/RunningScanCard';
import { useRunningScanId, useScanStart } from '../scanner/useScanner';
import { useServices } from '../shared/services-context';
import { useRemovableVolumePaths } from '../shared/useVolumes';
import { UpdateStatus } from '../updates/UpdateStatus';
import { HomeActions, HomeTiles } from './HomeLinks';
import { HomeNotices } from './HomeNotices';
import { useStatusMessage, useMainAction } from './ProtectionCard';
import { type HomeSummary, useHome } from './useHome';

function ScanButtons(): ReactElement {
  const { t } = useTranslation();
  const startScan = useScanStart('navigate');
  // Disabled and not removed, so that the focus can return to the button that started the scan.
  const isScanning = useRunningScanId() !== undefined;
  const paths = useRemovableVolumePaths();
  return (
    <>
      <Button
        variant="tonal"
        isDisabled={isScanning}
        label={t('scanner.types.full')}
        onPress={() => startScan({ type: 'full' })}
      />
      {paths.length > 0 && (
        <Button
          variant="tonal"
          isDisabled={isScanning}
          label={t('home.scanDrives', { count: paths.length })}
          onPress={() => startScan({ type: 'custom', paths })}
        />
      )}
    </>
  );
}

function ProtectionBanner({ summary }: { summary: HomeSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, facts, lastScan, database } = summary;
  const now = facts.currentTime;
  const history = joinFacts(
    lastScan !== undefined &&
      t('home.lastScanAge', { age: formatAge(lastScan.endedAt ?? lastScan.startedAt, now) }),
    database !== null && t('home.databaseDay', { day: formatDay(database.releasedAt, now) }),
  );
  return (
    <StatusBanner
      status={STATUS_TONES[status]}
      title={t(`home.statuses.${status}`)}
      message={useStatusMessage(summary)}
      details={
        <>
          {history !== '' && <Text color="secondary">{history}</Text>}
          <UpdateStatus />
        </>
      }
    >
      <Button {...useMainAction(summary)} />
      {database !== null && <ScanButtons />}
    </StatusBanner>
  );
}

export function TvHomeScreen(): ReactElement {
  const { query, summary } = useHome();
  const { name } = useServices().platform.device;
  return (
    <ScrollScreen
      headerContent={<Wordmark />}
      headerActions={
        <>
          <UntrustedText style={styles.deviceName}>{name}</UntrustedText>
          <HomeActions />
        </>
      }
      query={query}
      skeleton={<StatusCardSkeleton />}
    >
      {summary && (
        <DashboardContext value>
          <View style={styles.banner}>
            <AttackAlertBoundary>
              <ProtectionBanner summary={summary} />
            </AttackAlertBoundary>
          </View>
          <RunningScanCard />
          <HomeNotices status={summary.status} />
          <HomeTiles />
        </DashboardContext>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  deviceName: { maxWidth: 320, marginEnd: SPACING.sm },
  banner: { flexGrow: 1, justifyContent: 'center' },
});
