import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsTv } from '../../ui/focus/focus-context';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatusCardSkeleton } from '../../ui/StatusCard';
import { SIZES, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Wordmark } from '../../ui/Wordmark';
import { AttackAlertBoundary } from '../file-recovery/AttackCard';
import { RunningScanCard } from '../scanner/RunningScanCard';
import { HomeActions, HomeTiles } from './HomeLinks';
import { HomeNotices } from './HomeNotices';
import { ProtectionCard } from './ProtectionCard';
import { TvHomeScreen } from './TvHomeScreen';
import { useHome } from './useHome';

function HandheldHomeScreen(): ReactElement {
  const { query, summary } = useHome();
  const { width, height } = useWindowDimensions();
  const hasPanes = useLayout().isWide && width > height;
  return (
    <ScrollScreen
      headerContent={<Wordmark />}
      headerActions={<HomeActions />}
      maxWidth={hasPanes ? SIZES.wideColumn : SIZES.column}
      query={query}
      skeleton={<StatusCardSkeleton />}
    >
      {summary && (
        <View style={[styles.stack, hasPanes && styles.panes]}>
          <View style={hasPanes && styles.pane}>
            <AttackAlertBoundary>
              <ProtectionCard summary={summary} />
            </AttackAlertBoundary>
          </View>
          <View style={[styles.stack, hasPanes && styles.pane]}>
            <RunningScanCard />
            <HomeNotices status={summary.status} />
            <HomeTiles />
          </View>
        </View>
      )}
    </ScrollScreen>
  );
}

export function HomeScreen(): ReactElement {
  return useIsTv() ? <TvHomeScreen /> : <HandheldHomeScreen />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  panes: { flexDirection: 'row', alignItems: 'flex-start' },
  pane: { flex: 1 },
});
