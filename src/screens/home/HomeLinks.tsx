import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { TileGrid } from '../../ui/Tile';
import { AuditorTile } from '../auditor/AuditorTile';
import { FileRecoveryTile } from '../file-recovery/FileRecoveryTile';
import { FirewallTile } from '../firewall/FirewallTile';
import { AccountButton } from '../license/AccountButton';
import { ParentalControlTile } from '../parental-control/ParentalControlTile';
import { QuarantineTile } from '../quarantine/QuarantineTile';
import { useStackNavigation } from '../routes';
import { ScannerTile } from '../scanner/ScannerTile';
import { StatisticsTile } from '../statistics/StatisticsTile';
import { UrlFilterTile } from '../url-filter/UrlFilterTile';

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <AccountButton />
      <IconButton
        variant="card"
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export function HomeTiles(): ReactElement {
  return (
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
  );
}
