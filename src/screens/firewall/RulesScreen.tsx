import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../ui/ActionBar';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { RuleListView } from './RuleListView';
import { useFirewallSettings } from './useFirewall';
import { useRuleImport } from './useRuleImport';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { firewall } = useServices();
  const { runOperation, isRunning } = useKeyedMutation();
  const { startImport, isBusy, sheet } = useRuleImport();
  const { rules = [], switches = [] } = useFirewallSettings().data ?? {};
  return (
    <>
      <RuleListView
        title={t('firewall.rules.title')}
        subtitle={rules.length > 0 ? t('firewall.ruleCount', { count: rules.length }) : undefined}
        beforeRules={
          <ActionBar
            actions={[
              { icon: Download, label: t('firewall.file.import'), isBusy, onPress: startImport },
              {
                icon: Share2,
                label: t('firewall.file.export'),
                isBusy: isRunning('export'),
                isDisabled: rules.length + switches.length === 0,
                onPress: () => runOperation('export', firewall.exportRules),
              },
            ]}
          />
        }
      />
      {sheet}
    </>
  );
}
