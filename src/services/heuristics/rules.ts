import * as z from 'zod';

import { APK_ANOMALIES } from '../apk/apk-facts';

const TRAITS = [
  ...APK_ANOMALIES,
  'from_store',
  'no_launcher_icon',
  'test_key',
  'embedded_apk',
  'disguised_embedded_apk',
  'reversed_file_name',
] as const;

export type Trait = (typeof TRAITS)[number];

/** A list holds alternatives: the condition is met if one of them matches. */
export type Condition =
  | { all: Condition[] }
  | { any: Condition[] }
  | { not: Condition }
  | { permission: string[] }
  | { componentPermission: string[] }
  | { action: string[] }
  | { priorityAction: string[] }
  | { packageName: string[] }
  | { label: string[] }
  | { fileExtension: string[] }
  | { codeString: string[] }
  | { trait: Trait[] }
  | { targetSdkBelow: number }
  | { activityCountBelow: number };

const namesSchema = z.array(z.string().min(1)).min(1);

// Objects are strict, because ignoring a property from a newer format could widen a rule.
// One object of optional properties parses several times faster than a union of 14 objects.
const conditionSchema: z.ZodType<Condition> = z.lazy(() =>
  z
    .strictObject({
      all: z.array(conditionSchema).min(1),
      any: z.array(conditionSchema).min(1),
      not: conditionSchema,
      permission: namesSchema,
      componentPermission: namesSchema,
      action: namesSchema,
      priorityAction: namesSchema,
      packageName: namesSchema,
      label: namesSchema,
      fileExtension: namesSchema,
      codeString: z.array(z.string().min(4).max(200)).min(1),
      trait: z.array(z.enum(TRAITS)).min(1),
      targetSdkBelow: z.int(),
      activityCountBelow: z.int(),
    })
    .partial()
    .refine((condition) => Object.keys(condition).length === 1),
) as z.ZodType<Condition>;

const ruleSchema = z.strictObject({
  threatName: z.string().min(1),
  threshold: z.int().positive(),
  requires: conditionSchema.optional(),
  signals: z.array(
    z.union([
      z.strictObject({
        when: conditionSchema,
        weight: z.int().positive(),
        reason: z.string().min(1),
        text: z.string().min(1),
      }),
      z.strictObject({ when: conditionSchema, weight: z.int().negative() }),
    ]),
  ),
});

export type Rule = z.infer<typeof ruleSchema>;

/** Leaves out each rule that this build does not fully understand. */
export function loadRules(rulesById: ReadonlyMap<string, unknown>): Rule[] {
  return [...rulesById.values()].flatMap((rule) => ruleSchema.safeParse(rule).data ?? []);
}
