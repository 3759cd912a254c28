import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount, formatSize } from '../../i18n/format';
import { RESERVED_FREE_BYTES } from '../../services/file-recovery/copy-files';
import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';
import { BUDGET_OPTIONS_BYTES } from '../../services/file-recovery/recovery-settings';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { ChoiceGrid } from '../settings/ChoiceGrid';
import { useRealtimeFix, useRealtimeState } from '../settings/useRealtime';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useServiceAction } from '../shared/useServiceAction';
import { DirectoriesSection } from './DirectoriesSection';
import { SummaryCard } from './SummaryCard';
import { useRecoveryStatus } from './useFileRecovery';

function RealtimeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useRealtimeState();
  const fixRealtime = useRealtimeFix();
  return state === 'off' || state === 'stopped' ? (
    <Notice
      icon={TriangleAlert}
      title={t('fileRecovery.realtimeOffTitle')}
      message={t('fileRecovery.realtimeOffMessage')}
      action={{ label: t('home.turnOnRealtime'), onPress: fixRealtime }}
    />
  ) : null;
}

function RecoverySection({ status }: { status: RecoveryStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isRestoring = status.restore.queuedCount > 0;
  return (
    <ListGroup title={t('fileRecovery.recoverySection')}>
      <ListRow
        leading={<IconTile icon={ArchiveRestore} tone="neutral" />}
        title={t(isRestoring ? 'fileRecovery.restore.runningTitle' : 'fileRecovery.restoreRow')}
        subtitle={t('fileRecovery.restoreRowSummary')}
        onPress={() => navigation.navigate(isRestoring ? 'RestoreProgress' : 'Restore')}
      />
      {status.isEnabled && (
        <ListRow
          leading={<IconTile icon={FileX} tone="neutral" />}
          title={t('fileRecovery.uncoveredRow')}
          trailing={<Text color="secondary">{formatCount(status.uncoveredCount)}</Text>}
          onPress={() => navigation.navigate('UncoveredFiles')}
        />
      )}
    </ListGroup>
  );
}

function RecoveryContent({ status }: { status: RecoveryStatus }): ReactElement {
  const { t } = useTranslation();
  const runAction = useServiceAction('fileRecovery');
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const { isEnabled, usedBytes, budgetBytes } = status;
  const usage = { used: formatSize(usedBytes), budget: formatSize(budgetBytes) };

  function turnOff(): void {
    runAction(
      (fileRecovery) => fileRecovery.setEnabled(false),
      () =>
        showToast({
          message: t('fileRecovery.turnedOff'),
          onUndo: () => runAction((fileRecovery) => fileRecovery.setEnabled(true)),
        }),
    );
  }

  return (
    <>
      <SummaryCard status={status} />
      <StoragePermissionNotice />
      {isEnabled && <RealtimeNotice />}
      {(isEnabled || usedBytes > 0) && <RecoverySection status={status} />}
      <DirectoriesSection status={status} />
      <ChoiceGrid
        label={t('fileRecovery.budget')}
        columnCount={4}
        options={BUDGET_OPTIONS_BYTES.map((value) => ({ value, label: formatSize(value) }))}
        value={budgetBytes}
        onChange={(value) => runAction((fileRecovery) => fileRecovery.setBudget(value))}
      />
      <Footnote>
        {t('fileRecovery.usage', { ...usage, reserve: formatSize(RESERVED_FREE_BYTES) })}
      </Footnote>
      <Footnote>{t('fileRecovery.uninstallWarning')}</Footnote>
      {isEnabled && <Button variant="tonal" label={t('fileRecovery.turnOff')} onPress={turnOff} />}
      {!isEnabled && usedBytes > 0 && (
        <Button
          variant="destructive"
          label={t('fileRecovery.deleteAll')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <ConfirmationSheet
          question={t('fileRecovery.deleteAllQuestion')}
          consequence={t('fileRecovery.deleteConsequence')}
          confirmLabel={t('threats.deletePermanently')}
          onConfirm={() => runAction((fileRecovery) => fileRecovery.deleteAllCopies())}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function FileRecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecoveryStatus();
  const runAction = useServiceAction('fileRecovery');
  const status = query.data;
  return (
    <ScrollScreen
      title={t('fileRecovery.title')}
      query={query}
      footer={
        status?.isEnabled === false && (
          <Button
            label={t('fileRecovery.turnOn')}
            isDisabled={status.directories.length === 0}
            onPress={() => runAction((fileRecovery) => fileRecovery.setEnabled(true))}
          />
        )
      }
    >
      {status && <RecoveryContent status={status} />}
    </ScrollScreen>
  );
}
