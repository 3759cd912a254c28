import Archive from 'lucide-react-native/icons/archive';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/format';
import { Tile, TileGrid } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useRunningScanId } from '../scanner/useScanner';
import { useIsPermissionDenied } from '../shared/usePermissions';
import type { HomeSummary } from './useHome';

function ScannerTile({ lastScan }: HomeSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isStorageDenied = useIsPermissionDenied('storage');
  const isScanning = useRunningScanId() !== undefined;

  function getValue(): string {
    if (isScanning) {
      return t('home.scannerRunning');
    }
    if (isStorageDenied) {
      return t('home.scannerAppsOnly');
    }
    return lastScan
      ? t('common.fileCount', { count: lastScan.filesChecked })
      : t('home.scannerIdle');
  }

  return (
    <Tile
      icon={ScanSearch}
      hue="scanner"
      title={t('scanner.title')}
      value={getValue()}
      caption={t(isStorageDenied ? 'home.permissionNeeded' : 'home.scannerCaption')}
      needsAttention={isStorageDenied}
      onPress={() => navigation.navigate('Scanner')}
    />
  );
}

function QuarantineTile({ quarantineItems, now }: HomeSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = quarantineItems.length;
  const oldestTime = quarantineItems.reduce((time, item) => Math.min(time, item.createdAt), now);
  return (
    <Tile
      icon={Archive}
      hue="neutral"
      title={t('quarantine.title')}
      value={count > 0 ? t('common.itemCount', { count }) : t('home.quarantineEmpty')}
      caption={
        count > 0
          ? t('home.quarantineSince', { date: formatDate(oldestTime, now) })
          : t('home.quarantineEmptyCaption')
      }
      onPress={() => navigation.navigate('Quarantine')}
    />
  );
}

export function ModuleTiles({ summary }: { summary: HomeSummary }): ReactElement {
  return (
    <TileGrid>
      <ScannerTile {...summary} />
      <QuarantineTile {...summary} />
    </TileGrid>
  );
}
