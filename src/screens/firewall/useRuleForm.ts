import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AppGroup } from '../../services/firewall/app-groups';
import { formatPorts, parsePorts } from '../../services/firewall/ports';
import { findHidingRule, type Rule, type RuleContent } from '../../services/firewall/rules';
import { formatTarget, parseTarget } from '../../services/firewall/target';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { useServiceAction } from '../shared/useServiceAction';
import { describeRange, describeRuleError } from './describe-firewall';

interface RuleFields extends Pick<RuleContent, 'action' | 'direction'> {
  target: string;
  ports: string;
  isPutBeforeHidingRule: boolean;
}

export interface RuleFormOptions {
  rules: Rule[];
  /** The stored rule, or the first values of a new one. */
  initialRule: Partial<Rule>;
  /** Null applies the rule to all apps. */
  packageName: string | null;
  group: AppGroup | null;
}

interface RuleForm {
  fields: RuleFields;
  setFields: (fields: Partial<RuleFields>) => void;
  rangeText: string | undefined;
  targetError: string | undefined;
  portsError: string | undefined;
  hidingRule: Rule | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  /** The rule was saved or deleted. */
  isFinished: boolean;
  saveRule: () => void;
  deleteRule: () => void;
}

export function useRuleForm({ rules, initialRule, packageName, group }: RuleFormOptions): RuleForm {
  const { t } = useTranslation();
  const { firewall } = useServices();
  const showToast = useToast();
  const runAction = useServiceAction('firewall');
  const [initialValues] = useState(() => ({
    packageName,
    fields: {
      action: initialRule.action ?? 'block',
      direction: initialRule.direction ?? 'both',
      target: initialRule.addresses ? formatTarget(initialRule.addresses) : '',
      ports: formatPorts(initialRule.ports ?? null),
      // A rule made from a log row is meant to change that row's verdict.
      isPutBeforeHidingRule: initialRule.id === undefined && initialRule.addresses !== undefined,
    },
  }));
  const [fields, setFields] = useState<RuleFields>(initialValues.fields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const change = useMutation({
    mutationFn: (applyChange: () => Promise<void>) => applyChange(),
    onError: (error) => showToast({ message: describeRuleError(error), isError: true }),
    meta: { showsOwnError: true },
  });

  const { id } = initialRule;
  const { action, direction } = fields;
  const target = parseTarget(fields.target);
  const ports = parsePorts(fields.ports);
  const rule =
    target.isValid && ports.isValid
      ? {
          ...(id === undefined ? {} : { id }),
          packageName,
          action,
          direction,
          addresses: target.value,
          ports: ports.value,
        }
      : undefined;
  const isIdle = change.isIdle || change.isError;
  // After saving, a new rule is in `rules` and would hide itself.
  const hidingRule =
    rule && !change.isSuccess ? findHidingRule(rules, rule, group?.packageNames ?? []) : undefined;

  return {
    fields,
    setFields: (changedFields) => setFields({ ...fields, ...changedFields }),
    rangeText: target.isValid ? describeRange(target.value) : undefined,
    targetError:
      isSubmitted && !target.isValid ? t(`firewall.targetProblems.${target.problem}`) : undefined,
    portsError:
      isSubmitted && !ports.isValid ? t(`firewall.portsProblems.${ports.problem}`) : undefined,
    hidingRule,
    hasChanges: JSON.stringify({ packageName, fields }) !== JSON.stringify(initialValues),
    isSaving: change.isPending,
    isFinished: change.isSuccess,

    saveRule() {
      setIsSubmitted(true);
      // The keyboard could cover an error.
      Keyboard.dismiss();
      if (rule && isIdle) {
        change.mutate(async () => {
          await firewall.saveRule(rule, fields.isPutBeforeHidingRule ? hidingRule?.id : undefined);
          showToast({
            message:
              hidingRule && !fields.isPutBeforeHidingRule
                ? t('firewall.rules.savedHidden', { id: hidingRule.id })
                : t('firewall.rules.saved'),
          });
        });
      }
    },

    deleteRule() {
      const index = rules.findIndex((other) => other.id === id);
      const storedRule = rules[index];
      if (storedRule && isIdle) {
        change.mutate(async () => {
          await firewall.deleteRule(storedRule.id);
          showToast({
            message: t('firewall.rules.deleted', { id: storedRule.id }),
            onUndo: () => runAction(() => firewall.saveRule(storedRule, rules[index + 1]?.id)),
          });
        });
      }
    },
  };
}
