import type { FileContext } from '../analysis/facts';
import type { ApkFacts } from '../apk/apk-facts';
import { isFromStore } from './app-stores';
import { getApparentExtension, normalizeLabel } from './disguises';
import type { Condition, Trait } from './rules';

const RIGHT_TO_LEFT_OVERRIDE = '\u202E';

export interface RuleSubject {
  apk: ApkFacts;
  context: FileContext;
}

/** Null: the outcome depends on code strings that were not searched for. */
export type Outcome = boolean | null;

function hasTrait(trait: Trait, { apk, context }: RuleSubject): boolean {
  switch (trait) {
    case 'from_store':
      return isFromStore(context.installedApp);
    case 'no_launcher_icon':
      return !apk.hasLauncherIcon && !apk.isSplit;
    case 'test_key':
      return apk.signers.some(({ isTestKey }) => isTestKey);
    case 'embedded_apk':
      return apk.embeddedApkPaths.length > 0;
    case 'disguised_embedded_apk':
      return apk.embeddedApkPaths.some((path) => !/\.(apk|jar|zip)$/i.test(path));
    case 'reversed_file_name':
      return context.fileName.includes(RIGHT_TO_LEFT_OVERRIDE);
    default:
      return apk.anomalies.includes(trait);
  }
}

/** Three-valued AND (`decisiveOutcome` false) or OR (`decisiveOutcome` true). */
function combineOutcomes(outcomes: readonly Outcome[], decisiveOutcome: boolean): Outcome {
  if (outcomes.includes(decisiveOutcome)) {
    return decisiveOutcome;
  }
  return outcomes.includes(null) ? null : !decisiveOutcome;
}

function includesAny(values: readonly string[], alternatives: readonly string[]): boolean {
  return alternatives.some((alternative) => values.includes(alternative));
}

export function evaluateCondition(condition: Condition, subject: RuleSubject): Outcome {
  const { apk, context } = subject;
  const evaluateOperand = (operand: Condition): Outcome => evaluateCondition(operand, subject);
  if ('all' in condition) {
    return combineOutcomes(condition.all.map(evaluateOperand), false);
  }
  if ('any' in condition) {
    return combineOutcomes(condition.any.map(evaluateOperand), true);
  }
  if ('not' in condition) {
    const outcome = evaluateOperand(condition.not);
    return outcome === null ? null : !outcome;
  }
  if ('codeString' in condition) {
    const outcomes = condition.codeString.map((text) => apk.codeStrings[text] ?? null);
    return combineOutcomes(outcomes, true);
  }
  if ('permission' in condition) {
    return includesAny([...apk.permissions, ...apk.sdk23Permissions], condition.permission);
  }
  if ('componentPermission' in condition) {
    return includesAny(apk.componentPermissions, condition.componentPermission);
  }
  if ('action' in condition) {
    return includesAny(apk.actions, condition.action);
  }
  if ('priorityAction' in condition) {
    return includesAny(apk.priorityActions, condition.priorityAction);
  }
  if ('packageName' in condition) {
    return condition.packageName.includes(apk.packageName);
  }
  if ('label' in condition) {
    return (
      apk.label !== null && condition.label.map(normalizeLabel).includes(normalizeLabel(apk.label))
    );
  }
  if ('fileExtension' in condition) {
    const extension = getApparentExtension(context.fileName, apk.packageName);
    return condition.fileExtension.includes(extension);
  }
  if ('trait' in condition) {
    return condition.trait.some((trait) => hasTrait(trait, subject));
  }
  // A split APK declares few of its app's activities, and may declare no SDK version.
  if ('targetSdkBelow' in condition) {
    return !apk.isSplit && apk.targetSdk < condition.targetSdkBelow;
  }
  return !apk.isSplit && apk.activityCount < condition.activityCountBelow;
}

export function listCodeStrings(condition: Condition): string[] {
  if ('all' in condition) {
    return condition.all.flatMap(listCodeStrings);
  }
  if ('any' in condition) {
    return condition.any.flatMap(listCodeStrings);
  }
  if ('not' in condition) {
    return listCodeStrings(condition.not);
  }
  return 'codeString' in condition ? condition.codeString : [];
}
