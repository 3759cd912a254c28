import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreProgress } from '../../services/file-recovery/recovery-queries';
import { Button } from '../../ui/Button';
import { MessageCard } from '../../ui/MessageCard';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { combineQueries } from '../../ui/screen/combine-queries';
import { ListScreen } from '../../ui/screen/ListScreen';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { useServiceQuery } from '../shared/useServiceQuery';
import { FileRow } from './FileRow';
import { useRecoveryStatus, useRestoreStart } from './useFileRecovery';

interface ProgressCardProps extends RestoreProgress {
  onRetry: () => void;
}

function ProgressCard(props: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { queuedCount, restoredCount, failedCount } = props;
  if (queuedCount > 0) {
    const done = restoredCount + failedCount;
    const total = done + queuedCount;
    const title = t('fileRecovery.restore.runningTitle');
    const message = t('fileRecovery.restore.runningMessage', { done, total });
    return (
      <Notice icon={ArchiveRestore} tone="recovery" title={title} message={message}>
        <ProgressBar label={title} fraction={done / total} />
      </Notice>
    );
  }
  return failedCount > 0 ? (
    <Notice
      icon={TriangleAlert}
      title={t('fileRecovery.restore.failedTitle', { count: failedCount })}
      message={t('fileRecovery.restore.failedMessage')}
      action={{ label: t('common.tryAgain'), onPress: props.onRetry }}
    />
  ) : (
    <MessageCard
      icon={CircleCheck}
      tone="success"
      title={t('fileRecovery.restore.doneTitle', { count: restoredCount })}
      message={t('fileRecovery.restore.doneMessage')}
    />
  );
}

export function RestoreProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runAction = useServiceAction('fileRecovery');
  const startRestore = useRestoreStart();
  const status = useRecoveryStatus();
  const failures = useServiceQuery(['file-recovery', 'failed-restores'], ({ fileRecovery }) =>
    fileRecovery.listFailedRestores(),
  );
  const progress = status.data?.restore;
  return (
    <ListScreen
      title={t('fileRecovery.restore.title')}
      query={combineQueries(status, failures)}
      beforeItems={
        progress && <ProgressCard {...progress} onRetry={() => startRestore(failures.data ?? [])} />
      }
      items={failures.data}
      getKey={({ id }) => String(id)}
      renderItem={({ path, failure }) => (
        <FileRow path={path} fact={t(`fileRecovery.restore.failures.${failure}`)} />
      )}
      empty={null}
      footer={
        progress?.queuedCount ? (
          <Button
            variant="tonal"
            label={t('fileRecovery.restore.stop')}
            onPress={() => runAction((fileRecovery) => fileRecovery.cancelRestore())}
          />
        ) : (
          <Button label={t('fileRecovery.restore.done')} onPress={() => navigation.goBack()} />
        )
      }
    />
  );
}
