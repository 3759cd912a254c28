import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../i18n/format';
import { RETENTION_DAY_COUNT } from '../../services/file-recovery/prune-copies';
import { VERSION_GROUPS, type VersionGroup } from '../../services/file-recovery/recovery-queries';
import { Button } from '../../ui/Button';
import { CheckboxMark } from '../../ui/Checkbox';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Footnote } from '../../ui/Footnote';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceAction } from '../shared/useServiceAction';
import { FileRow } from './FileRow';
import { useRecoveryStatus, useRestoreStart } from './useFileRecovery';
import { useVersionSelection } from './useVersionSelection';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const runAction = useServiceAction('fileRecovery');
  const startRestore = useRestoreStart();
  const selection = useVersionSelection();
  const { group, query, search, listedVersions, targetVersions, hasSelection } = selection;
  const [idsToDelete, setIdsToDelete] = useState<number[]>();
  const count = targetVersions.length;
  // During an attack these may be the only intact copies.
  const canDelete = useRecoveryStatus().data?.alertRaisedAt === null;
  const hasVersions = Boolean(query.data?.length);
  return (
    <>
      <ListScreen
        title={t('fileRecovery.restore.title')}
        query={query}
        items={listedVersions}
        getKey={({ id }) => String(id)}
        beforeItems={
          <>
            <SegmentedControl<VersionGroup>
              label={t('fileRecovery.restore.groupLabel')}
              options={VERSION_GROUPS.map((value) => ({
                value,
                label: t(`fileRecovery.restore.groups.${value}`),
              }))}
              value={group}
              onChange={selection.setGroup}
            />
            <Footnote>
              {t(`fileRecovery.restore.hints.${group}`, { days: RETENTION_DAY_COUNT })}
            </Footnote>
            {hasVersions && (
              <SearchField
                label={t('fileRecovery.restore.search')}
                value={search}
                onChangeText={selection.setSearch}
              />
            )}
          </>
        }
        renderItem={({ id, path, copiedAt }) => (
          <FileRow
            path={path}
            fact={formatDayAndTime(copiedAt, now)}
            trailing={<CheckboxMark isChecked={selection.isSelected(id)} />}
            toggle={{ role: 'checkbox', isChecked: selection.isSelected(id) }}
            onPress={() => selection.toggleVersion(id)}
          />
        )}
        empty={
          <MessageCard
            icon={FileClock}
            title={t(
              hasVersions
                ? 'fileRecovery.restore.noMatch'
                : `fileRecovery.restore.emptyTitles.${group}`,
            )}
          />
        }
        footer={
          count > 0 && (
            <>
              <Button
                label={t(`fileRecovery.restore.${hasSelection ? 'selected' : 'all'}`, { count })}
                onPress={() => startRestore(targetVersions)}
              />
              {canDelete && (
                <Button
                  variant="text"
                  label={t('fileRecovery.restore.deleteCopies', { count })}
                  onPress={() => setIdsToDelete(targetVersions.map(({ id }) => id))}
                />
              )}
            </>
          )
        }
      />
      {idsToDelete && (
        <ConfirmationSheet
          question={t('fileRecovery.restore.deleteQuestion', { count: idsToDelete.length })}
          consequence={t('fileRecovery.deleteConsequence')}
          confirmLabel={t('threats.deletePermanently')}
          onConfirm={() => runAction((fileRecovery) => fileRecovery.deleteVersions(idsToDelete))}
          onClose={() => setIdsToDelete(undefined)}
        />
      )}
    </>
  );
}
