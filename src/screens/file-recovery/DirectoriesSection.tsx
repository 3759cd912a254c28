import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceControlCharacters } from '../../i18n/control-characters';
import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { usePathFormatter } from '../shared/useVolumes';

export function DirectoriesSection({ status }: { status: RecoveryStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatPath = usePathFormatter();
  const runAction = useServiceAction('fileRecovery');
  const [pathToRemove, setPathToRemove] = useState<string>();
  const formatName = (path: string): string => replaceControlCharacters(formatPath(path));
  const removeDirectory = (path: string): void =>
    runAction((fileRecovery) => fileRecovery.removeDirectory(path));
  return (
    <>
      <ListGroup title={t('fileRecovery.directories')}>
        {status.directories.map(({ path, isAvailable }) => (
          <ListRow
            key={path}
            leading={<IconTile icon={Folder} tone={isAvailable ? 'recovery' : 'muted'} />}
            title={formatPath(path)}
            untrusted="title"
            subtitle={isAvailable ? undefined : t('fileRecovery.directoryUnavailable')}
            control={
              <IconButton
                icon={X}
                label={t('common.removeNamed', { name: formatName(path) })}
                onPress={() => (status.usedBytes > 0 ? setPathToRemove : removeDirectory)(path)}
              />
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={FolderPlus} tone="muted" />}
          title={t('fileRecovery.addDirectory')}
          onPress={() => navigation.navigate('RecoveryDirectoryPicker')}
        />
      </ListGroup>
      {pathToRemove !== undefined && (
        <ConfirmationSheet
          question={t('fileRecovery.removeDirectoryQuestion', { name: formatName(pathToRemove) })}
          consequence={t('fileRecovery.removeDirectoryConsequence')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeDirectory(pathToRemove)}
          onClose={() => setPathToRemove(undefined)}
        />
      )}
    </>
  );
}
