import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { describeListingError } from '../file-browser/FileBrowserScreen';
import { useDirectoryStack } from '../file-browser/useFileBrowser';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';

export function DirectoryPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runAction = useServiceAction('fileRecovery');
  const { directory, query, openDirectory } = useDirectoryStack();
  return (
    <ListScreen
      title={directory ? replaceControlCharacters(directory.name) : t('fileRecovery.addDirectory')}
      subtitle={t('fileRecovery.picker.subtitle')}
      listKey={directory?.path}
      query={query}
      errorMessage={describeListingError(query.error)}
      items={query.data?.filter(({ type }) => type !== 'file')}
      getKey={(entry) => entry.path}
      renderItem={(entry) => (
        <ListRow
          leading={<IconTile icon={Folder} tone="recovery" />}
          title={entry.name}
          untrusted="title"
          onPress={() => openDirectory(entry)}
        />
      )}
      empty={<MessageCard icon={FolderOpen} title={t('fileRecovery.picker.emptyTitle')} />}
      footer={
        directory && (
          <Button
            label={t('fileRecovery.picker.confirm')}
            isDisabled={!query.isSuccess}
            onPress={() =>
              runAction(
                (fileRecovery) => fileRecovery.addDirectory(directory.path),
                () => navigation.popTo('FileRecovery'),
              )
            }
          />
        )
      }
    />
  );
}
