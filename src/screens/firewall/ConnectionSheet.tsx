import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { formatDayAndTime, joinFacts } from '../../i18n/format';
import type { Connection } from '../../platform/firewall';
import { parseTarget } from '../../services/firewall/target';
import { type Action, Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useStackNavigation } from '../routes';
import { describeBytes, describeVerdict, formatEndpoint } from './describe-firewall';

interface ConnectionSheetProps {
  connection: Connection;
  appLabel: string;
  now: number;
  onClose: () => void;
}

export function ConnectionSheet({
  connection,
  appLabel,
  now,
  onClose,
}: ConnectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { packageName, ruleId, verdict } = connection;
  const details = [
    { label: t('firewall.traffic.app'), value: appLabel },
    { label: t('firewall.traffic.hostName'), value: connection.hostName ?? '' },
    {
      label: t('firewall.traffic.address'),
      value: joinFacts(formatEndpoint(connection), connection.protocol.toUpperCase()),
    },
    {
      label: t('firewall.traffic.started'),
      value: joinFacts(
        formatDayAndTime(connection.startedAt, now),
        t(`firewall.networks.${connection.network}`),
      ),
    },
    { label: t('firewall.traffic.volume'), value: describeBytes(connection) },
  ].filter(({ value }) => value !== '');

  const actions: Action[] = [];
  if (ruleId !== null) {
    actions.push({
      label: t('firewall.traffic.openRule', { id: ruleId }),
      onPress: () => navigation.navigate('FirewallRule', { ruleId }),
    });
  } else if (verdict === 'blocked' && packageName !== null) {
    actions.push({
      label: t('firewall.traffic.openApp'),
      onPress: () => navigation.navigate('FirewallAppRules', { packageName }),
    });
  }
  const target = parseTarget(connection.remoteAddress);
  if (target.isValid) {
    const draft = {
      action: verdict === 'blocked' ? 'allow' : 'block',
      addresses: target.value,
    } as const;
    actions.push({
      label: t(`firewall.traffic.createRule.${verdict}`),
      onPress: () => navigation.navigate('FirewallRule', { packageName, draft }),
    });
  }

  return (
    <Sheet title={describeVerdict(connection)} onClose={onClose}>
      <Card>
        {details.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="secondary">{label}</Text>
            <Text variant="row" selectable>
              {replaceControlCharacters(value)}
            </Text>
          </View>
        ))}
      </Card>
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'filled' : 'tonal'}
          label={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
      <Button variant="text" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
