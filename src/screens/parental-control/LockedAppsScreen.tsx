import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../ui/Footnote';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import { SwitchRow } from '../../ui/Switch';
import { AppIcon } from '../shared/AppIcon';
import { normalizeSearchText } from '../shared/normalize-search-text';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { useLockableApps } from './useParentalControl';

export function LockedAppsScreen(): ReactElement {
  const { t } = useTranslation();
  const { parentalControl } = useServices();
  const { runOperation } = useKeyedMutation();
  const [searchText, setSearchText] = useState('');
  const { query, apps, lockedCount: count } = useLockableApps();
  const searchTerm = normalizeSearchText(searchText);
  return (
    <ListScreen
      title={t('parentalControl.lockedApps')}
      subtitle={count === undefined ? '' : t('parentalControl.lockedAppCount', { count })}
      query={query}
      items={apps?.filter(({ label }) => normalizeSearchText(label).includes(searchTerm))}
      getKey={({ packageName }) => packageName}
      renderItem={({ packageName, label, isLocked }) => (
        <SwitchRow
          leading={<AppIcon packageName={packageName} label={label} />}
          title={label}
          untrusted="title"
          isOn={isLocked}
          onChange={(isOn) =>
            runOperation(packageName, () => parentalControl.setAppLocked(packageName, isOn))
          }
        />
      )}
      beforeItems={
        <SearchField
          label={t('parentalControl.apps.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      afterItems={<Footnote>{t('parentalControl.apps.note')}</Footnote>}
      empty={
        <MessageCard
          icon={SearchX}
          title={t('parentalControl.apps.noMatchTitle')}
          message={t('parentalControl.apps.noMatchMessage')}
        />
      }
    />
  );
}
