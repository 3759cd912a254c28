import { BROWSER, createRule, MAPS } from '../../../dev/testing/test-firewall';
import {
  findHidingRule,
  importRuleSet,
  MAX_RULE_COUNT,
  moveRule,
  putRule,
  RuleLimitError,
} from './rules';

const EMPTY_SETTINGS = { isEnabled: true, rules: [], switches: [], nextRuleNumber: 1 };
const createSettings = (...targets) =>
  targets.reduce((settings, target) => putRule(settings, createRule(target)), EMPTY_SETTINGS);
const THREE_RULES = createSettings('10.0.0.1', '10.0.0.2', '10.0.0.3');
const listIds = ({ rules }) => rules.map(({ id }) => id);

it('keeps the index of an edited rule', () => {
  const editedRule = { ...THREE_RULES.rules[1], action: 'allow' };

  expect(putRule(THREE_RULES, editedRule).rules[1]).toEqual(editedRule);
});

it('inserts a rule before another', () => {
  expect(listIds(putRule(THREE_RULES, createRule('::1'), 'R2'))).toEqual(['R1', 'R4', 'R2', 'R3']);
});

it.each([
  ['R1', 'R3', ['R2', 'R3', 'R1']],
  ['R3', 'R2', ['R1', 'R3', 'R2']],
  ['R3', 'R9', ['R1', 'R2', 'R3']],
])('moves %s past %s', (ruleId, neighborId, expectedIds) => {
  expect(listIds(moveRule(THREE_RULES, ruleId, neighborId))).toEqual(expectedIds);
});

it.each([
  ['add', ['R1', 'R2', 'R3', 'R4']],
  ['replace', ['R4', 'R2']],
])('imports in mode %s without duplicates or reused ids', (mode, expectedIds) => {
  const rules = ['::1', '10.0.0.2', '::1'].map((target) => createRule(target));

  expect(listIds(importRuleSet(THREE_RULES, { rules, switches: [] }, mode))).toEqual(expectedIds);
});

it('refuses a rule past the limit', () => {
  const settings = { ...THREE_RULES, rules: Array(MAX_RULE_COUNT).fill(THREE_RULES.rules[0]) };

  expect(() => putRule(settings, createRule('::1'))).toThrow(RuleLimitError);
});

describe('findHidingRule', () => {
  const laterRule = createRule('10.1.0.0/16', {
    packageName: BROWSER,
    ports: { first: 80, last: 90 },
  });

  it.each([
    ['a wider rule for all apps', createRule('10.0.0.0/8'), 'R1'],
    ['an outgoing rule', createRule('10.0.0.0/8', { direction: 'out' }), 'R1'],
    ['an incoming rule', createRule('10.0.0.0/8', { direction: 'in' }), undefined],
    ['a narrower network', createRule('10.1.0.0/24'), undefined],
    ['the other family', createRule('::/0'), undefined],
    ['fewer ports', createRule('10.0.0.0/8', { ports: { first: 80, last: 80 } }), undefined],
    ['a rule of another app', createRule('10.0.0.0/8', { packageName: MAPS }), undefined],
  ])('after %s', (_name, earlierRule, expectedId) => {
    expect(findHidingRule([{ id: 'R1', ...earlierRule }], laterRule, [BROWSER])?.id).toBe(
      expectedId,
    );
  });

  it('ignores the rules after the edited one', () => {
    const rules = [
      { id: 'R1', ...laterRule },
      { id: 'R2', ...createRule('0.0.0.0/0') },
    ];

    expect(findHidingRule(rules, rules[0], [BROWSER])).toBeUndefined();
  });
});
