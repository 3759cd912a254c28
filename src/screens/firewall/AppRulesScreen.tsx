import Activity from 'lucide-react-native/icons/activity';
import Layers from 'lucide-react-native/icons/layers';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { isNetworkAllowed, NETWORK_TYPES } from '../../services/firewall/rules';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/Switch';
import type { ScreenProps } from '../routes';
import { AppIcon } from '../shared/AppIcon';
import { useServiceAction } from '../shared/useServiceAction';
import { getGroupTraffic } from './arrange-apps';
import { describeAppTraffic, getGroupLabel } from './describe-firewall';
import { RuleListView } from './RuleListView';
import { useAppLookup, useFirewallSettings, useTrafficSummary } from './useFirewall';

const NETWORK_ICONS = { wifi: Wifi, mobile: Signal };

export function AppRulesScreen({
  route,
  navigation,
}: ScreenProps<'FirewallAppRules'>): ReactElement {
  const { t } = useTranslation();
  const runAction = useServiceAction('firewall');
  const group = useAppLookup()(route.params.packageName);
  const switches = useFirewallSettings().data?.switches ?? [];
  const traffic = getGroupTraffic(group, useTrafficSummary().data);
  const { packageName, packageNames, labels } = group;
  const label = getGroupLabel(group);
  return (
    <RuleListView
      title={replaceControlCharacters(label)}
      subtitle={t('firewall.app.subtitle')}
      headerActions={<AppIcon packageName={packageName} label={label} />}
      group={group}
      beforeRules={
        <>
          <ListGroup>
            {NETWORK_TYPES.map((network) => {
              const isAllowed = isNetworkAllowed(switches, packageNames, network);
              return (
                <SwitchRow
                  key={network}
                  leading={
                    <IconTile icon={NETWORK_ICONS[network]} tone={isAllowed ? 'muted' : 'danger'} />
                  }
                  title={t(`firewall.networks.${network}`)}
                  subtitle={t(isAllowed ? 'firewall.app.allowed' : 'firewall.app.blocked')}
                  isOn={isAllowed}
                  onChange={(isOn) =>
                    runAction((firewall) => firewall.setNetworkAllowed(packageNames, network, isOn))
                  }
                />
              );
            })}
            <ListRow
              leading={<IconTile icon={Activity} tone="firewall" />}
              title={t('firewall.app.log')}
              subtitle={describeAppTraffic(traffic)}
              onPress={() =>
                navigation.navigate('FirewallTraffic', { packageName, initialView: 'history' })
              }
            />
          </ListGroup>
          {labels.length > 1 && (
            <Notice
              icon={Layers}
              tone="muted"
              title={t('firewall.app.sharedTitle')}
              message={t('firewall.app.sharedMessage', { names: labels.join(', ') })}
            />
          )}
        </>
      }
    />
  );
}
