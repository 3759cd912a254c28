import type { Reason } from '../analysis/judgement';
import { evaluateCondition, listCodeStrings, type RuleSubject } from './conditions';
import type { Rule } from './rules';

export interface RuleMatch {
  threatName: string;
  /** The score as a multiple of the rule's threshold. */
  strength: number;
  reasons: Reason[];
}

export interface Evaluation {
  /** The strongest first. */
  matches: RuleMatch[];
  /** The code strings of every rule that they could tip either way. Empty if the facts leave no doubt. */
  undecidedStrings: string[];
}

function sumWeights(signals: Rule['signals']): number {
  return signals.reduce((sum, { weight }) => sum + weight, 0);
}

function evaluateRule(rule: Rule, subject: RuleSubject): RuleMatch | 'no_match' | 'undecided' {
  const requirement = rule.requires ? evaluateCondition(rule.requires, subject) : true;
  if (requirement === false) {
    return 'no_match';
  }
  const outcomes = rule.signals.map(({ when }) => evaluateCondition(when, subject));
  const metSignals = rule.signals.filter((_, index) => outcomes[index] === true);
  const unknownSignals = rule.signals.filter((_, index) => outcomes[index] === null);
  const score = sumWeights(metSignals);
  const maxScore = score + sumWeights(unknownSignals.filter(({ weight }) => weight > 0));
  const minScore = score + sumWeights(unknownSignals.filter(({ weight }) => weight < 0));
  if (maxScore < rule.threshold) {
    return 'no_match';
  }
  if (minScore < rule.threshold || requirement === null) {
    return 'undecided';
  }
  const reasons = metSignals
    .filter((signal) => 'reason' in signal)
    .sort((first, second) => second.weight - first.weight)
    .map(({ reason, text }) => ({ id: reason, text }));
  return { threatName: rule.threatName, strength: score / rule.threshold, reasons };
}

function listRuleStrings({ requires, signals }: Rule): string[] {
  const conditions = signals.map(({ when }) => when);
  return (requires ? [requires, ...conditions] : conditions).flatMap(listCodeStrings);
}

export function evaluateRules(rules: readonly Rule[], subject: RuleSubject): Evaluation {
  const applicableRules = subject.context.installedApp?.isSystem ? [] : rules;
  const results = applicableRules.map((rule) => evaluateRule(rule, subject));
  const undecidedRules = applicableRules.filter((_, index) => results[index] === 'undecided');
  return {
    matches: results
      .filter((result) => typeof result === 'object')
      .sort((first, second) => second.strength - first.strength),
    undecidedStrings: [...new Set(undecidedRules.flatMap(listRuleStrings))],
  };
}
