import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReasonText } from '../../i18n/reason-text';
import type { Reason } from '../../services/analysis/judgement';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { getReasonIcon } from './reason-icons';

export function ReasonList({ reasons }: { reasons: readonly Reason[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {reasons.map((reason) => (
        <View key={reason.id} role="listitem" style={styles.row}>
          <View style={styles.icon}>
            <Icon icon={getReasonIcon(reason.id)} color="secondary" size={16} />
          </View>
          <Text style={styles.text}>{getReasonText(reason)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
