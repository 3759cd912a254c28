import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime, joinFacts } from '../../i18n/format';
import type { BlockEvent } from '../../services/url-filter/block-history';
import { describeBlockReason } from '../../services/url-filter/describe-block';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchField } from '../../ui/SearchField';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { CATEGORY_ICONS } from './CategoriesSection';
import { normalizeSearch } from './search-hosts';

const PAGE_ROW_COUNT = 500;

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
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const term = normalizeSearch(search);
  const query = useQuery({
    queryKey: ['blocked-sites', 'list', term, rowCount],
    queryFn: () => blockHistory.listEvents(term, rowCount),
    placeholderData: keepPreviousData,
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
      afterItems={
        query.data?.length === rowCount && (
          <Button
            variant="tonal"
            label={t('urlFilter.history.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )
      }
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
