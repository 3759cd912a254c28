import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { findLastCompletedScan, useFinishedScans, useRunningScanId } from './useScanner';

export function ScannerTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isStorageDenied = useIsPermissionDenied('storage');
  const isScanning = useRunningScanId() !== undefined;
  const lastScan = findLastCompletedScan(useFinishedScans().data ?? []);

  function getValue(): string {
    if (isScanning) {
      return t('scanner.tile.running');
    }
    if (isStorageDenied) {
      return t('scanner.tile.appsOnly');
    }
    return lastScan
      ? t('common.fileCount', { count: lastScan.filesChecked })
      : t('scanner.tile.idle');
  }

  return (
    <Tile
      icon={ScanSearch}
      hue="scanner"
      title={t('scanner.title')}
      value={getValue()}
      caption={t(isStorageDenied ? 'permissions.needed' : 'scanner.tile.caption')}
      needsAttention={isStorageDenied}
      onPress={() => navigation.navigate('Scanner')}
    />
  );
}
