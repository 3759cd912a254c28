import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RULE_ACTIONS, RULE_DIRECTIONS } from '../../services/firewall/rules';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';
import { useStackNavigation } from '../routes';
import { DiscardGuard } from '../shared/DiscardGuard';
import { AppChoiceRow } from './AppChoiceRow';
import { summarizeRule } from './describe-firewall';
import { type RuleFormOptions, useRuleForm } from './useRuleForm';

export function RuleForm(options: RuleFormOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useRuleForm(options);
  const { fields, setFields, hidingRule, isFinished } = form;
  const { id } = options.initialRule;
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const fieldProps = {
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: form.saveRule,
  } as const;
  return (
    <>
      <ScrollScreen
        title={
          id === undefined ? t('firewall.form.newTitle') : t('firewall.form.editTitle', { id })
        }
        headerActions={
          id !== undefined && (
            <IconButton
              variant="card"
              icon={Trash}
              label={t('firewall.form.delete')}
              onPress={form.deleteRule}
            />
          )
        }
        footer={
          <Button label={t('firewall.form.save')} isBusy={form.isSaving} onPress={form.saveRule} />
        }
      >
        <SegmentedControl
          label={t('firewall.form.action')}
          options={RULE_ACTIONS.map((value) => ({
            value,
            label: t(`firewall.form.actions.${value}`),
          }))}
          value={fields.action}
          onChange={(action) => setFields({ action })}
        />
        <TextField
          {...fieldProps}
          label={t('firewall.form.target')}
          placeholder={t('firewall.form.targetExample')}
          // Android's number pads lack the colon and the letters of IPv6; this keyboard has a row of digits.
          keyboardType="visible-password"
          value={fields.target}
          errorMessage={form.targetError}
          onChangeText={(target) => setFields({ target })}
        />
        {form.rangeText !== undefined && (
          <Text aria-live="polite" variant="secondary" style={styles.hint}>
            {form.rangeText}
          </Text>
        )}
        <TextField
          {...fieldProps}
          label={t('firewall.form.ports')}
          placeholder={t('firewall.form.portsExample')}
          // The phone pad has a hyphen, and accepts it between digits.
          inputMode="tel"
          value={fields.ports}
          errorMessage={form.portsError}
          onChangeText={(ports) => setFields({ ports })}
        />
        {hidingRule && (
          <ListGroup>
            <ListRow
              leading={<IconTile icon={EyeOff} tone="warning" />}
              title={t('firewall.form.hiddenTitle', { id: hidingRule.id })}
              subtitle={t('firewall.form.hiddenMessage', { summary: summarizeRule(hidingRule) })}
            />
            <SwitchRow
              title={t('firewall.form.putBefore', { id: hidingRule.id })}
              isOn={fields.isPutBeforeHidingRule}
              onChange={(isOn) => setFields({ isPutBeforeHidingRule: isOn })}
            />
          </ListGroup>
        )}
        <ListGroup title={t('firewall.form.app')}>
          <AppChoiceRow
            group={options.group}
            onPress={() => navigation.navigate('FirewallAppPicker', { returnTo: 'FirewallRule' })}
          />
        </ListGroup>
        <ChoiceField
          label={t('firewall.form.direction')}
          values={RULE_DIRECTIONS}
          value={fields.direction}
          getLabel={(direction) => t(`firewall.form.directions.${direction}`)}
          onChange={(direction) => setFields({ direction })}
        />
        <Text variant="secondary" style={styles.hint}>
          {t(`firewall.form.directionHints.${fields.direction}`)}
        </Text>
      </ScrollScreen>
      <DiscardGuard
        hasChanges={form.hasChanges && !isFinished}
        question={t('firewall.form.discardQuestion')}
        consequence={t('firewall.form.discardConsequence')}
        confirmLabel={t('firewall.form.discard')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
