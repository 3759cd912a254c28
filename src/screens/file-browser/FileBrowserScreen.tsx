import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { i18n } from '../../i18n/i18n';
import { isFileError } from '../../platform/file-system';
import { getParentDirectory } from '../../services/files/paths';
import { Button } from '../../ui/Button';
import { useIsTv } from '../../ui/focus/focus-context';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { usePathFormatter } from '../shared/useVolumes';
import { EntryRow } from './EntryRow';
import { useFileBrowser } from './useFileBrowser';

export function describeListingError(error: unknown): string | undefined {
  if (isFileError(error, 'not_found')) {
    return i18n.t('fileBrowser.directoryMissing');
  }
  return isFileError(error, 'permission_denied')
    ? i18n.t('fileBrowser.directoryProtected')
    : undefined;
}

export function FileBrowserScreen(): ReactElement {
  const { t } = useTranslation();
  const browser = useFileBrowser();
  const { directory, query, selectedCount } = browser;
  const now = useCurrentTime();
  const formatPath = usePathFormatter();
  const isStorageDenied = useIsPermissionDenied('storage');
  // Android TV has no document picker.
  const pickerRow = !useIsTv() && (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={LayoutGrid} tone="neutral" />}
        title={t('fileBrowser.pickTitle')}
        subtitle={t('fileBrowser.pickSummary')}
        onPress={browser.pickDocuments}
      />
    </ListGroup>
  );
  if (isStorageDenied) {
    return (
      <ScrollScreen title={t('fileBrowser.title')}>
        <StoragePermissionNotice />
        {pickerRow}
      </ScrollScreen>
    );
  }

  const subtitle =
    directory?.type === 'directory'
      ? t('fileBrowser.location', { path: formatPath(getParentDirectory(directory.path)) })
      : t('fileBrowser.subtitle');
  return (
    <ListScreen
      title={directory ? replaceControlCharacters(directory.name) : t('fileBrowser.title')}
      subtitle={subtitle}
      listKey={directory?.path}
      query={query}
      errorMessage={describeListingError(query.error)}
      items={query.data}
      getKey={(entry) => entry.path}
      renderItem={(entry) => (
        <EntryRow
          entry={entry}
          now={now}
          isSelected={browser.isSelected(entry.path)}
          onToggle={() => browser.toggleSelection(entry.path)}
          onOpen={() => browser.openDirectory(entry)}
        />
      )}
      empty={
        <MessageCard
          icon={FolderOpen}
          title={t(directory ? 'fileBrowser.emptyTitle' : 'fileBrowser.noVolumesTitle')}
        />
      }
      afterItems={!directory && pickerRow}
      footer={
        <Button
          label={t('fileBrowser.scanSelection', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          // Otherwise it would take a TV's focus whenever a directory opens.
          focusPriority="secondary"
          onPress={browser.scanSelection}
        />
      }
    />
  );
}
