import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { useServiceQuery } from '../shared/useServiceQuery';
import { FileRow } from './FileRow';

export function UncoveredFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServiceQuery(['file-recovery', 'uncovered'], ({ fileRecovery }) =>
    fileRecovery.listUncoveredFiles(),
  );
  return (
    <ListScreen
      title={t('fileRecovery.uncovered.title')}
      subtitle={t('fileRecovery.uncovered.subtitle')}
      query={query}
      items={query.data}
      getKey={({ path }) => path}
      renderItem={({ path, reason }) => (
        <FileRow path={path} fact={t(`fileRecovery.uncovered.reasons.${reason}`)} />
      )}
      empty={
        <MessageCard
          icon={CircleCheck}
          title={t('fileRecovery.uncovered.emptyTitle')}
          message={t('fileRecovery.uncovered.emptyMessage')}
        />
      }
    />
  );
}
