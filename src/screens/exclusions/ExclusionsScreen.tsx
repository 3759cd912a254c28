import EyeOff from 'lucide-react-native/icons/eye-off';
import File from 'lucide-react-native/icons/file';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileName } from '../../services/files/paths';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { useStackNavigation } from '../routes';
import { usePathFormatter } from '../shared/useVolumes';
import { useExclusionRemoval, useExclusions } from './useExclusions';

export function ExclusionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useExclusions();
  const removeExclusion = useExclusionRemoval();
  const formatPath = usePathFormatter();
  return (
    <ListScreen
      title={t('exclusions.title')}
      subtitle={t('exclusions.subtitle')}
      query={query}
      items={query.data}
      getKey={(exclusion) => exclusion.id}
      renderItem={(exclusion) => (
        <ListRow
          leading={<IconTile icon={exclusion.sha256 === null ? FolderMinus : File} tone="muted" />}
          title={getFileName(exclusion.path)}
          subtitle={formatPath(exclusion.path)}
          untrusted="both"
          button={
            <Button
              size="small"
              variant="text"
              label={t('common.remove')}
              aria-label={t('common.removeNamed', { name: getFileName(exclusion.path) })}
              onPress={() => removeExclusion(exclusion)}
            />
          }
        />
      )}
      beforeItems={
        <Button
          variant="tonal"
          icon={Plus}
          label={t('exclusions.add')}
          onPress={() => navigation.navigate('AddExclusion')}
        />
      }
      afterItems={
        query.data?.some(({ sha256 }) => sha256 !== null) && (
          <Footnote>{t('exclusions.contentNote')}</Footnote>
        )
      }
      empty={
        <MessageCard
          icon={EyeOff}
          title={t('exclusions.emptyTitle')}
          message={t('exclusions.emptyMessage')}
        />
      }
    />
  );
}
