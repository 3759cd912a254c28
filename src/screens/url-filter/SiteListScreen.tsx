import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { formatCount } from '../../i18n/format';
import { findCoveringEntry } from '../../services/url-filter/decide-access';
import { getUnicodeName } from '../../services/url-filter/domains';
import type { ListName } from '../../services/url-filter/filter-settings';
import { MAX_LIST_ENTRY_COUNT } from '../../services/url-filter/site-lists';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import { useToast } from '../../ui/toast-store';
import type { ScreenProps } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { AddSiteForm } from './AddSiteForm';
import { describeRejection } from './describe-rejection';
import { LIST_ICONS } from './ListsSection';
import { searchHosts } from './search-hosts';
import { SiteRow } from './SiteRow';
import { useFilterSettings } from './useUrlFilter';

function useSiteRemoval(list: ListName): (host: string) => void {
  const { t } = useTranslation();
  const changeFilter = useServiceAction('urlFilter');
  const showToast = useToast();

  function restoreSite(host: string): void {
    changeFilter(async (filter) => {
      const [rejection] = (await filter.addSites(list, host)).rejections;
      if (rejection !== undefined) {
        showToast({ message: describeRejection(rejection, list), isError: true });
      }
    });
  }

  return (host) =>
    changeFilter(async (filter) => {
      await filter.removeSite(list, host);
      const message = t('urlFilter.editor.removed', { host });
      showToast({ message, onUndo: () => restoreSite(host) });
    });
}

export function SiteListScreen({ route }: ScreenProps<'SiteList'>): ReactElement {
  const { list } = route.params;
  const { t } = useTranslation();
  const query = useFilterSettings();
  const removeSite = useSiteRemoval(list);
  const [search, setSearch] = useState('');
  const hosts = query.data?.lists[list] ?? [];
  const overridingHosts = new Set(list === 'block' ? query.data?.lists.allow : []);

  function getNote(host: string): string | undefined {
    const entry = findCoveringEntry(host, overridingHosts);
    return entry === undefined ? getUnicodeName(host) : t('urlFilter.editor.overridden', { entry });
  }

  return (
    <GestureHandlerRootView>
      <ListScreen
        title={t(`urlFilter.lists.${list}`)}
        subtitle={t('urlFilter.editor.fillLevel', {
          used: formatCount(hosts.length),
          limit: formatCount(MAX_LIST_ENTRY_COUNT),
        })}
        query={query}
        items={searchHosts(hosts, search)}
        getKey={(host) => host}
        renderItem={(host) => (
          <SiteRow host={host} note={getNote(host)} onRemove={() => removeSite(host)} />
        )}
        beforeItems={
          <>
            <AddSiteForm list={list} />
            {hosts.length > 0 && (
              <SearchField
                label={t('urlFilter.editor.search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        empty={
          hosts.length > 0 ? (
            <MessageCard icon={Search} title={t('urlFilter.editor.noMatch')} />
          ) : (
            <MessageCard
              icon={LIST_ICONS[list]}
              title={t(`urlFilter.editor.emptyTitle.${list}`)}
              message={t('urlFilter.editor.emptyMessage')}
            />
          )
        }
      />
    </GestureHandlerRootView>
  );
}
