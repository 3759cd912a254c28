import Activity from 'lucide-react-native/icons/activity';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { joinFacts } from '../../i18n/format';
import type { Connection } from '../../platform/firewall';
import { Button } from '../../ui/Button';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchBar } from '../../ui/SearchBar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { ScreenProps } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { ConnectionRow } from './ConnectionRow';
import { ConnectionSheet } from './ConnectionSheet';
import { getGroupLabel } from './describe-firewall';
import { LogFilterSheet } from './LogFilterSheet';
import { StateNotice } from './StateNotice';
import { useAppLookup } from './useFirewall';
import { useTraffic } from './useTraffic';

const VIEWS = ['live', 'history'] as const;

export function TrafficScreen({ route, navigation }: ScreenProps<'FirewallTraffic'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const findGroup = useAppLookup();
  const group = route.params.packageName === null ? null : findGroup(route.params.packageName);
  const [view, setView] = useState<(typeof VIEWS)[number]>(route.params.initialView ?? 'live');
  const isLive = view === 'live';
  const { query, connections, filter, setFilter, loadOlderRows } = useTraffic(isLive, group);
  const [selectedConnection, setSelectedConnection] = useState<Connection>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const getAppLabel = ({ packageName }: Connection): string =>
    packageName === null ? t('firewall.unknownApp') : getGroupLabel(findGroup(packageName));
  const { verdict, network, address = '' } = isLive ? {} : filter;
  const filterText = joinFacts(
    group !== null && replaceControlCharacters(getGroupLabel(group)),
    verdict && t(`firewall.traffic.verdicts.${verdict}`),
    network && t(`firewall.networks.${network}`),
  );
  function clearFilters(): void {
    setFilter({});
    navigation.setParams({ packageName: null });
  }

  const emptyKey = isLive ? 'noLive' : 'noHistory';
  const isNarrowed = Boolean(verdict ?? network ?? address.trim());
  return (
    <>
      <ListScreen
        title={t('firewall.traffic.title')}
        subtitle={
          isLive
            ? t('firewall.traffic.liveCount', { count: connections?.length ?? 0 })
            : t('firewall.traffic.retention')
        }
        query={query}
        beforeItems={
          <>
            <StateNotice />
            <SegmentedControl
              label={t('firewall.traffic.title')}
              options={VIEWS.map((value) => ({
                value,
                label: t(`firewall.traffic.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
            {!isLive && (
              <SearchBar
                label={t('firewall.traffic.search')}
                value={address}
                onChangeText={(text) => setFilter({ ...filter, address: text })}
                button={{
                  icon: ListFilter,
                  label: t('firewall.traffic.filter'),
                  onPress: () => setIsFilterOpen(true),
                }}
              />
            )}
            {filterText !== '' && (
              <Button
                variant="tonal"
                size="small"
                icon={X}
                label={filterText}
                aria-label={joinFacts(t('firewall.traffic.clearFilters'), filterText)}
                onPress={clearFilters}
                style={styles.activeFilter}
              />
            )}
          </>
        }
        items={connections}
        getKey={({ id }) => id}
        renderItem={(connection) => (
          <ConnectionRow
            connection={connection}
            appLabel={getAppLabel(connection)}
            now={now}
            onPress={() => setSelectedConnection(connection)}
          />
        )}
        onEndReached={loadOlderRows}
        empty={
          isNarrowed ? (
            <MessageCard
              icon={SearchX}
              title={t('firewall.traffic.noMatch')}
              action={{ label: t('firewall.traffic.clearFilters'), onPress: clearFilters }}
            />
          ) : (
            <MessageCard
              icon={Activity}
              title={t(`firewall.traffic.${emptyKey}Title`)}
              message={t(`firewall.traffic.${emptyKey}Message`)}
            />
          )
        }
      />
      {selectedConnection && (
        <ConnectionSheet
          connection={selectedConnection}
          appLabel={getAppLabel(selectedConnection)}
          now={now}
          onClose={() => setSelectedConnection(undefined)}
        />
      )}
      {isFilterOpen && (
        <LogFilterSheet
          group={group}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ activeFilter: { alignSelf: 'flex-start', maxWidth: '100%' } });
