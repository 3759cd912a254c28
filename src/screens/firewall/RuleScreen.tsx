import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rule } from '../../services/firewall/rules';
import { MessageCard } from '../../ui/MessageCard';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import type { ScreenProps } from '../routes';
import { RuleForm } from './RuleForm';
import { useAppLookup, useFirewallSettings } from './useFirewall';

export function RuleScreen({ route }: ScreenProps<'FirewallRule'>): ReactElement {
  const { t } = useTranslation();
  const { ruleId, draft } = route.params;
  const query = useFirewallSettings();
  const findGroup = useAppLookup();
  const rules = query.data?.rules;
  // Kept once found, so that the form stays mounted while it deletes its rule.
  const [initialRule, setInitialRule] = useState<Partial<Rule> | undefined>(
    ruleId === undefined ? { ...draft } : undefined,
  );
  const storedRule = rules?.find(({ id }) => id === ruleId);
  if (initialRule === undefined && storedRule !== undefined) {
    setInitialRule(storedRule);
  }

  if (rules === undefined || initialRule === undefined) {
    const title =
      ruleId === undefined
        ? t('firewall.form.newTitle')
        : t('firewall.form.editTitle', { id: ruleId });
    return (
      <ScrollScreen title={title} query={query}>
        <MessageCard
          icon={ListOrdered}
          title={t('firewall.form.missingTitle')}
          message={t('firewall.form.missingMessage')}
        />
      </ScrollScreen>
    );
  }
  const { packageName = initialRule.packageName ?? null } = route.params;
  return (
    <RuleForm
      rules={rules}
      initialRule={initialRule}
      packageName={packageName}
      group={packageName === null ? null : findGroup(packageName)}
    />
  );
}
