import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportMode, RuleSet } from '../../services/firewall/rules';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { describeRuleError } from './describe-firewall';
import { useFirewallSettings } from './useFirewall';

interface RuleImport {
  startImport: () => void;
  isBusy: boolean;
  /** Asks how to import the picked file, or says why it was refused. */
  sheet: ReactElement | null;
}

export function useRuleImport(): RuleImport {
  const { t } = useTranslation();
  const { firewall } = useServices();
  const showToast = useToast();
  const settings = useFirewallSettings().data;
  const fileChoice = useMutation({
    mutationFn: () => firewall.pickRuleFile(),
    meta: { showsOwnError: true },
  });
  const ruleImport = useMutation({
    mutationFn: ({ ruleSet, mode }: { ruleSet: RuleSet; mode: ImportMode }) =>
      firewall.importRules(ruleSet, mode),
    onSuccess: () => showToast({ message: t('firewall.file.imported') }),
    meta: { showsOwnError: true },
  });

  function closeSheet(): void {
    fileChoice.reset();
    ruleImport.reset();
  }

  function renderQuestion(ruleSet: RuleSet): ReactElement {
    const hasOwnRules =
      settings !== undefined && settings.rules.length + settings.switches.length > 0;
    function applyImport(mode: ImportMode): void {
      fileChoice.reset();
      ruleImport.mutate({ ruleSet, mode });
    }
    return (
      <Sheet title={t('firewall.file.question')} onClose={closeSheet}>
        <Text>
          {t(`firewall.file.${ruleSet.switches.length > 0 ? 'contentWithApps' : 'content'}`, {
            rules: t('firewall.ruleCount', { count: ruleSet.rules.length }),
            apps: t('firewall.file.appCount', { count: ruleSet.switches.length }),
          })}
        </Text>
        {settings?.isUnreadable && <Text>{t('firewall.unreadable.consequence')}</Text>}
        {hasOwnRules && <Text>{t('firewall.file.consequence')}</Text>}
        <Button
          label={t(hasOwnRules ? 'firewall.file.add' : 'firewall.file.confirm')}
          onPress={() => applyImport('add')}
        />
        {hasOwnRules && (
          <Button
            variant="destructive"
            label={t('firewall.file.replace')}
            onPress={() => applyImport('replace')}
          />
        )}
        <Button variant="text" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    );
  }

  const error = fileChoice.error ?? ruleImport.error;
  const errorSheet = error && (
    <Sheet title={t('firewall.file.refused')} onClose={closeSheet}>
      <Text>{describeRuleError(error)}</Text>
      <Button variant="tonal" label={t('common.close')} onPress={closeSheet} />
    </Sheet>
  );
  return {
    startImport: () => fileChoice.mutate(),
    isBusy: fileChoice.isPending || ruleImport.isPending,
    sheet: fileChoice.data ? renderQuestion(fileChoice.data) : errorSheet,
  };
}
