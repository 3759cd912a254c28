import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime, joinFacts } from '../../i18n/format';
import type { BlockEvent } from '../../services/url-filter/block-history';
import { describeBlockReason } from '../../services/url-filter/describe-block';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useLogRows } from '../shared/useLogRows';
import { CATEGORY_ICONS } from './CategoriesSection';
import { normalizeSearch } from './search-hosts';

function EventRow({ event, now }: { event: BlockEvent; now: number }): ReactElement {
  const { host, reason, category, at } = event;
  const listIcon = reason === 'blocklist' ? Ban : ListChecks;
  return (
    <ListRow
      leading={
        <IconTile
          icon={category === null ? listIcon : CATEGORY_ICONS[category]}
          tone={reason === 'malware' ? 'danger' : 'muted'}
        />
      }
      title={host}
      untrusted="title"
      subtitle={joinFacts(describeBlockReason(reason, category), formatDayAndTime(at, now))}
    />
  );
}

export function BlockHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { blockHistory } = useServices();
  const now = useCurrentTime();
  const [search, setSearch] = useState('');
  const term = normalizeSearch(search);
  const { query, loadOlderRows } = useLogRows({
    queryKey: ['blocked-sites', 'list', term],
    readNewestRows: (rowLimit) => blockHistory.listEvents(term, rowLimit),
  });
  return (
    <ListScreen
      title={t('urlFilter.history.title')}
      subtitle={t('urlFilter.history.subtitle')}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={(event) => <EventRow event={event} now={now} />}
      beforeItems={
        (search !== '' || query.isPlaceholderData || Boolean(query.data?.length)) && (
          <SearchField
            label={t('urlFilter.history.search')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
      onEndReached={loadOlderRows}
      empty={
        search === '' ? (
          <MessageCard
            icon={History}
            title={t('urlFilter.history.emptyTitle')}
            message={t('urlFilter.history.emptyMessage')}
          />
        ) : (
          <MessageCard icon={Search} title={t('urlFilter.editor.noMatch')} />
        )
      }
    />
  );
}
