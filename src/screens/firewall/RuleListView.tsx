import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppGroup } from '../../services/firewall/app-groups';
import { appliesToApp } from '../../services/firewall/rules';
import { Button } from '../../ui/Button';
import { MessageCard } from '../../ui/MessageCard';
import { combineQueries } from '../../ui/screen/combine-queries';
import { ListScreen } from '../../ui/screen/ListScreen';
import type { ScreenHeaderProps } from '../../ui/screen/ScreenHeader';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { RuleRow } from './RuleRow';
import { StateNotice } from './StateNotice';
import { useAppGroups, useAppLookup, useFirewallSettings } from './useFirewall';

interface RuleListViewProps extends ScreenHeaderProps {
  /** Lists this app's rules and those for all apps. Without it, lists every rule. */
  group?: AppGroup;
  beforeRules?: ReactNode;
}

export function RuleListView({
  group,
  beforeRules,
  ...headerProps
}: RuleListViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runAction = useServiceAction('firewall');
  const settingsQuery = useFirewallSettings();
  const appsQuery = useAppGroups();
  const findGroup = useAppLookup();
  const [isReordering, setIsReordering] = useState(false);
  const rules = (settingsQuery.data?.rules ?? []).filter(
    (rule) => group === undefined || appliesToApp(rule, group.packageNames),
  );
  return (
    <ListScreen
      {...headerProps}
      query={combineQueries(settingsQuery, appsQuery)}
      beforeItems={
        <>
          <StateNotice />
          {beforeRules}
          {rules.length > 0 && (
            <View style={styles.heading}>
              <Text role="heading" variant="label" style={styles.title}>
                {t('firewall.rules.order')}
              </Text>
              {rules.length > 1 && (
                <Button
                  variant="text"
                  size="small"
                  label={t(isReordering ? 'firewall.apps.done' : 'firewall.rules.reorder')}
                  onPress={() => setIsReordering(!isReordering)}
                />
              )}
            </View>
          )}
        </>
      }
      items={rules}
      getKey={({ id }) => id}
      renderItem={(rule) => (
        <RuleRow
          rule={rule}
          rules={rules}
          group={rule.packageName === null ? null : findGroup(rule.packageName)}
          isReordering={isReordering && rules.length > 1}
          onOpen={() => navigation.navigate('FirewallRule', { ruleId: rule.id })}
          onMove={(neighborId) => runAction((firewall) => firewall.moveRule(rule.id, neighborId))}
        />
      )}
      empty={
        <MessageCard
          icon={ListOrdered}
          title={t('firewall.rules.emptyTitle')}
          message={t('firewall.rules.emptyMessage')}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('firewall.rules.add')}
          onPress={() => navigation.navigate('FirewallRule', { packageName: group?.packageName })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
