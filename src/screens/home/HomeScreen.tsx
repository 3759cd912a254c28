import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatusCardSkeleton } from '../../ui/StatusCard';
import { TileGrid } from '../../ui/Tile';
import { SIZES, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Wordmark } from '../../ui/Wordmark';
import { AuditorTile } from '../auditor/AuditorTile';
import { AttackAlertBoundary } from '../file-recovery/AttackCard';
import { FileRecoveryTile } from '../file-recovery/FileRecoveryTile';
import { FirewallTile } from '../firewall/FirewallTile';
import { AccountButton } from '../license/AccountButton';
import { ParentalControlTile } from '../parental-control/ParentalControlTile';
import { QuarantineTile } from '../quarantine/QuarantineTile';
import { useStackNavigation } from '../routes';
import { RunningScanCard } from '../scanner/RunningScanCard';
import { ScannerTile } from '../scanner/ScannerTile';
import { StatisticsTile } from '../statistics/StatisticsTile';
import { UrlFilterTile } from '../url-filter/UrlFilterTile';
import { HomeNotices } from './HomeNotices';
import { ProtectionCard } from './ProtectionCard';
import { useHome } from './useHome';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, summary } = useHome();
  const { isWide } = useLayout();
  return (
    <ScrollScreen
      headerContent={<Wordmark />}
      headerActions={
        <>
          <AccountButton />
          <IconButton
            variant="card"
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      maxWidth={SIZES.wideColumn}
      query={query}
      skeleton={<StatusCardSkeleton />}
    >
      {summary && (
        <View style={[styles.stack, isWide && styles.panes]}>
          <View style={isWide && styles.pane}>
            <AttackAlertBoundary>
              <ProtectionCard summary={summary} />
            </AttackAlertBoundary>
          </View>
          <View style={[styles.stack, isWide && styles.pane]}>
            <RunningScanCard />
            <HomeNotices status={summary.status} />
            <TileGrid>
              <ScannerTile />
              <UrlFilterTile />
              <FirewallTile />
              <ParentalControlTile />
              <AuditorTile />
              <QuarantineTile />
              <FileRecoveryTile />
              <StatisticsTile />
            </TileGrid>
          </View>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  panes: { flexDirection: 'row', alignItems: 'flex-start' },
  pane: { flex: 1 },
});
