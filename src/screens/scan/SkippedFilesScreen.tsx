import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import type { ScreenProps } from '../routes';
import { useServiceQuery } from '../shared/useServiceQuery';
import { usePathFormatter } from '../shared/useVolumes';

export function SkippedFilesScreen({ route }: ScreenProps<'SkippedFiles'>): ReactElement {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const formatPath = usePathFormatter();
  const query = useServiceQuery(['scans', 'skipped', scanId], ({ scanner }) =>
    scanner.listSkippedFiles(scanId),
  );
  const count = query.data?.length;
  return (
    <ListScreen
      title={t('scan.skippedTitle')}
      subtitle={count ? t('common.itemCount', { count }) : undefined}
      query={query}
      items={query.data}
      getKey={({ path }) => path}
      renderItem={({ path, reason }) => (
        <ListRow
          leading={<IconTile icon={FileQuestionMark} tone="muted" />}
          title={formatPath(path)}
          untrusted="title"
          subtitle={t(`scan.skipReasons.${reason}`)}
        />
      )}
      empty={<MessageCard icon={FileQuestionMark} title={t('scan.skippedEmpty')} />}
    />
  );
}
