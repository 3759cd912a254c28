import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import type { ScreenProps } from '../routes';
import { AppChoiceRow } from './AppChoiceRow';
import { arrangeApps, searchApps } from './arrange-apps';
import { useAppGroups } from './useFirewall';

export function AppPickerScreen({
  route,
  navigation,
}: ScreenProps<'FirewallAppPicker'>): ReactElement {
  const { t } = useTranslation();
  const query = useAppGroups();
  const [searchText, setSearchText] = useState('');
  const groups = useMemo(
    () => arrangeApps(query.data ?? [], { order: 'name', kind: 'all' }),
    [query.data],
  );
  const choices = searchText.trim() === '' ? [null, ...groups] : searchApps(groups, searchText);
  return (
    <ListScreen
      title={t('firewall.apps.choose')}
      query={query}
      beforeItems={
        <SearchField
          label={t('firewall.apps.searchAll')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      items={choices.map((group) => ({ group, packageName: group?.packageName ?? null }))}
      getKey={({ packageName }) => packageName ?? '*'}
      renderItem={({ group, packageName }) => (
        <AppChoiceRow
          group={group}
          onPress={() => navigation.popTo(route.params.returnTo, { packageName }, { merge: true })}
        />
      )}
      empty={<MessageCard icon={SearchX} title={t('firewall.apps.noMatch')} />}
    />
  );
}
