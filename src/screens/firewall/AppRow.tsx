import Ban from 'lucide-react-native/icons/ban';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NetworkType } from '../../platform/firewall';
import type { AppGroup } from '../../services/firewall/app-groups';
import {
  type FirewallSettings,
  isNetworkAllowed,
  NETWORK_TYPES,
} from '../../services/firewall/rules';
import type { Traffic } from '../../services/firewall/traffic-log';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { UntrustedText } from '../../ui/UntrustedText';
import { useLayout } from '../../ui/useLayout';
import { AppIcon } from '../shared/AppIcon';
import { describeAppTraffic, getGroupLabel } from './describe-firewall';

const NETWORK_ICONS = { wifi: { on: Wifi, off: WifiOff }, mobile: { on: Signal, off: Ban } };

interface AppRowProps {
  group: AppGroup;
  settings: FirewallSettings;
  traffic: Traffic;
  onOpen: () => void;
  onSwitch: (network: NetworkType, isAllowed: boolean) => void;
}

export function AppRow({ group, settings, traffic, onOpen, onSwitch }: AppRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const name = getGroupLabel(group);
  const ruleCount = settings.rules.filter(
    ({ packageName }) => packageName !== null && group.packageNames.includes(packageName),
  ).length;
  return (
    <View style={styles.row}>
      <Touchable hasInsetRing onPress={onOpen} style={styles.content}>
        {!hasLargeText && <AppIcon packageName={group.packageName} label={name} />}
        <View style={styles.texts}>
          <UntrustedText variant="row">{name}</UntrustedText>
          <Text variant="secondary">{describeAppTraffic(traffic, ruleCount)}</Text>
        </View>
      </Touchable>
      {NETWORK_TYPES.map((network) => {
        const isAllowed = isNetworkAllowed(settings.switches, group.packageNames, network);
        return (
          <Touchable
            key={network}
            role="switch"
            aria-label={t('firewall.apps.switchLabel', {
              network: t(`firewall.networks.${network}`),
              name,
            })}
            aria-checked={isAllowed}
            hasInsetRing
            onPress={() => onSwitch(network, !isAllowed)}
            style={[
              styles.switch,
              {
                backgroundColor: isAllowed ? colors.track : colors.dangerTint,
                borderColor: colors.card,
              },
            ]}
          >
            <Icon
              icon={NETWORK_ICONS[network][isAllowed ? 'on' : 'off']}
              color={isAllowed ? 'text' : 'danger'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.list,
  },
  texts: { flex: 1, gap: 1 },
  switch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
