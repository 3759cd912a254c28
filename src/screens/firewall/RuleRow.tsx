import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceControlCharacters } from '../../i18n/control-characters';
import { joinFacts } from '../../i18n/format';
import type { AppGroup } from '../../services/firewall/app-groups';
import { findHidingRule, type Rule } from '../../services/firewall/rules';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SIZES } from '../../ui/tokens';
import { getGroupLabel, summarizeRule } from './describe-firewall';

interface RuleRowProps {
  rule: Rule;
  /** The rules of this list, in order. */
  rules: Rule[];
  /** Null for a rule for all apps. */
  group: AppGroup | null;
  isReordering: boolean;
  onOpen: () => void;
  onMove: (neighborId: string) => void;
}

export function RuleRow({
  rule,
  rules,
  group,
  isReordering,
  onOpen,
  onMove,
}: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const index = rules.indexOf(rule);
  const hidingRule = findHidingRule(rules, rule, group?.packageNames ?? []);
  const moves = [
    { key: 'moveUp', icon: ArrowUp, neighbor: rules[index - 1] },
    { key: 'moveDown', icon: ArrowDown, neighbor: rules[index + 1] },
  ] as const;
  const tone = rule.action === 'block' ? 'danger' : 'success';
  return (
    <ListRow
      leading={
        !isReordering && (
          <IconTile
            icon={rule.action === 'block' ? Ban : Check}
            tone={hidingRule ? 'muted' : tone}
          />
        )
      }
      title={summarizeRule(rule)}
      subtitle={joinFacts(
        rule.id,
        group ? replaceControlCharacters(getGroupLabel(group)) : t('firewall.allApps'),
        rule.direction !== 'both' && t(`firewall.form.directions.${rule.direction}`),
        hidingRule && t('firewall.rules.hiddenBy', { id: hidingRule.id }),
      )}
      onPress={isReordering ? undefined : onOpen}
      control={
        isReordering &&
        moves.map(({ key, icon, neighbor }) => (
          <View key={key} style={styles.move}>
            {neighbor && (
              <IconButton
                icon={icon}
                label={t(`firewall.rules.${key}`, { id: rule.id })}
                onPress={() => onMove(neighbor.id)}
              />
            )}
          </View>
        ))
      }
    />
  );
}

const styles = StyleSheet.create({ move: { width: SIZES.touchTarget } });
