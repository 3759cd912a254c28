import Activity from 'lucide-react-native/icons/activity';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../ui/ActionBar';
import { MessageCard } from '../../ui/MessageCard';
import { combineQueries } from '../../ui/screen/combine-queries';
import { ListScreen } from '../../ui/screen/ListScreen';
import { SearchBar } from '../../ui/SearchBar';
import { Switch } from '../../ui/Switch';
import type { ScreenProps } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { AppOptionsSheet } from './AppOptionsSheet';
import { AppRow } from './AppRow';
import { getGroupTraffic, searchApps } from './arrange-apps';
import { describeState } from './describe-firewall';
import { StateNotice } from './StateNotice';
import { TodayCard } from './TodayCard';
import { UnreadableRulesView } from './UnreadableRulesView';
import { useAppList } from './useAppList';
import {
  useAppGroups,
  useFirewallSettings,
  useFirewallState,
  useTrafficSummary,
} from './useFirewall';

export function FirewallScreen({ navigation }: ScreenProps<'Firewall'>): ReactElement {
  const { t } = useTranslation();
  const runAction = useServiceAction('firewall');
  const settingsQuery = useFirewallSettings();
  const appsQuery = useAppGroups();
  const state = useFirewallState().data;
  const summary = useTrafficSummary().data;
  const { groups, options, setOptions } = useAppList(appsQuery.data, summary);
  const [searchText, setSearchText] = useState('');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const settings = settingsQuery.data;
  const subtitle = state && describeState(state);

  if (settings?.isUnreadable) {
    return <UnreadableRulesView subtitle={subtitle} />;
  }
  const appCount = groups.reduce((count, { packageNames }) => count + packageNames.length, 0);
  const rows = settings && searchApps(groups, searchText).map((group) => ({ group, settings }));
  return (
    <>
      <ListScreen
        title={t('firewall.title')}
        subtitle={subtitle}
        headerActions={
          settings && (
            <Switch
              label={t('firewall.title')}
              isOn={settings.isEnabled}
              onChange={(isOn) => runAction((firewall) => firewall.setEnabled(isOn))}
            />
          )
        }
        query={combineQueries(settingsQuery, appsQuery)}
        beforeItems={
          <>
            {/* A search needs the height above the keyboard for its results. */}
            {searchText === '' && (
              <>
                <StateNotice />
                {summary && <TodayCard summary={summary} />}
                <ActionBar
                  actions={[
                    {
                      icon: Activity,
                      label: t('firewall.traffic.title'),
                      onPress: () => navigation.navigate('FirewallTraffic', { packageName: null }),
                    },
                    {
                      icon: ListOrdered,
                      label: t('firewall.rules.title'),
                      onPress: () => navigation.navigate('FirewallRules'),
                    },
                  ]}
                />
              </>
            )}
            <SearchBar
              label={
                appCount > 0
                  ? t('firewall.apps.search', { count: appCount })
                  : t('firewall.apps.searchAll')
              }
              value={searchText}
              onChangeText={setSearchText}
              button={{
                icon: ArrowUpDown,
                label: t('firewall.apps.options'),
                onPress: () => setAreOptionsOpen(true),
              }}
            />
          </>
        }
        items={rows}
        getKey={({ group }) => group.packageName}
        renderItem={(row) => (
          <AppRow
            {...row}
            traffic={getGroupTraffic(row.group, summary)}
            onOpen={() =>
              navigation.navigate('FirewallAppRules', { packageName: row.group.packageName })
            }
            onSwitch={(network, isAllowed) =>
              runAction((firewall) =>
                firewall.setNetworkAllowed(row.group.packageNames, network, isAllowed),
              )
            }
          />
        )}
        empty={<MessageCard icon={SearchX} title={t('firewall.apps.noMatch')} />}
      />
      {areOptionsOpen && (
        <AppOptionsSheet
          options={options}
          onChange={setOptions}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}
