import FolderSearch from 'lucide-react-native/icons/folder-search';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SectionTitle } from '../../ui/SectionTitle';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { useStackNavigation } from '../routes';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { RecentScanRow } from './RecentScanRow';
import { RunningScanCard } from './RunningScanCard';
import { useFinishedScans, useRunningScanId, useScanStart } from './useScanner';

const SCAN_TYPES = [
  { type: 'quick', icon: Zap },
  { type: 'full', icon: HardDrive },
  { type: 'custom', icon: FolderSearch },
] as const;

function ScanTypeList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const startScan = useScanStart('navigate');
  return (
    <ListGroup>
      {SCAN_TYPES.map(({ type, icon }) => (
        <ListRow
          key={type}
          leading={<IconTile icon={icon} tone="scanner" />}
          title={t(`scanner.types.${type}`)}
          subtitle={t(`scanner.summaries.${type}`)}
          onPress={() =>
            type === 'custom' ? navigation.navigate('FileBrowser') : startScan({ type })
          }
        />
      ))}
    </ListGroup>
  );
}

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFinishedScans();
  const isScanning = useRunningScanId() !== undefined;
  return (
    <ListScreen
      title={t('scanner.title')}
      subtitle={t('scanner.subtitle')}
      query={query}
      items={query.data}
      getKey={(scan) => scan.id}
      renderItem={(scan) => <RecentScanRow scan={scan} />}
      empty={null}
      beforeItems={
        <>
          <StoragePermissionNotice />
          {isScanning ? <RunningScanCard /> : <ScanTypeList />}
          <ListGroup>
            <ExclusionsRow />
          </ListGroup>
          {query.data?.length !== 0 && <SectionTitle>{t('scanner.recentScans')}</SectionTitle>}
        </>
      }
    />
  );
}
