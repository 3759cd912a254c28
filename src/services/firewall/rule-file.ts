import * as z from 'zod';

import { formatPorts, parsePorts, type PortsProblem } from './ports';
import {
  MAX_RULE_COUNT,
  RULE_ACTIONS,
  RULE_DIRECTIONS,
  type RuleContent,
  type RuleSet,
} from './rules';
import { formatTarget, parseTarget, type TargetProblem } from './target';

export const MAX_RULE_FILE_SIZE = 1_000_000;
const MAX_FIELD_NAME_LENGTH = 40;
const FORMAT_NAME = 'parapet-firewall-rules';
const FORMAT_VERSION = 1;

/** `entryNumber` counts from 1. */
export type RuleFileProblem =
  | {
      type:
        | 'too_large'
        | 'not_utf8'
        | 'empty'
        | 'not_json'
        | 'not_rule_file'
        | 'unsupported_version'
        | 'too_many_rules'
        | 'several_files';
    }
  | { type: 'invalid_file_field' | 'unknown_field'; field: string }
  | { type: 'invalid_rule_field' | 'invalid_app_field'; entryNumber: number; field: string }
  | { type: 'invalid_target'; entryNumber: number; problem: TargetProblem }
  | { type: 'invalid_ports'; entryNumber: number; problem: PortsProblem };

export class RuleFileError extends Error {
  override name = 'RuleFileError';
  readonly problem: RuleFileProblem;

  constructor(problem: RuleFileProblem, options?: ErrorOptions) {
    super(`Invalid rule file: ${JSON.stringify(problem)}`, options);
    this.problem = problem;
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown() });
const packageNameSchema = z
  .string()
  .trim()
  .max(255)
  .regex(/^[a-z]\w*(\.[a-z]\w*)*$/i);
const keywordSchema = z.string().trim().toLowerCase();

// Strict, because a misspelled "ports" or "app" would otherwise widen a rule.
const fileSchema = z.strictObject({
  ...headerSchema.shape,
  rules: z.array(
    z.strictObject({
      app: packageNameSchema.nullish(),
      action: keywordSchema.pipe(z.enum(RULE_ACTIONS)),
      target: z.string(),
      ports: z.union([z.string(), z.number()]).nullish(),
      direction: keywordSchema.pipe(z.enum(RULE_DIRECTIONS)).default('both'),
    }),
  ),
  apps: z
    .array(z.strictObject({ app: packageNameSchema, wifi: z.boolean(), mobile: z.boolean() }))
    .default([]),
});

type RuleFile = z.infer<typeof fileSchema>;

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new RuleFileError({ type: 'not_json' }, { cause });
  }
}

function convertIssue(issue: z.core.$ZodIssue | undefined): RuleFileProblem {
  if (issue?.code === 'unrecognized_keys') {
    return { type: 'unknown_field', field: String(issue.keys[0]).slice(0, MAX_FIELD_NAME_LENGTH) };
  }
  const [section, index, field = section] = issue?.path ?? [];
  if (typeof index !== 'number') {
    return { type: 'invalid_file_field', field: String(section) };
  }
  const type = section === 'rules' ? 'invalid_rule_field' : 'invalid_app_field';
  return { type, entryNumber: index + 1, field: String(field) };
}

function parseRule(entry: RuleFile['rules'][number], index: number): RuleContent {
  const entryNumber = index + 1;
  const addresses = parseTarget(entry.target);
  if (!addresses.isValid) {
    throw new RuleFileError({ type: 'invalid_target', entryNumber, problem: addresses.problem });
  }
  const ports = parsePorts(String(entry.ports ?? ''));
  if (!ports.isValid) {
    throw new RuleFileError({ type: 'invalid_ports', entryNumber, problem: ports.problem });
  }
  const { app = null, action, direction } = entry;
  return { packageName: app, action, addresses: addresses.value, ports: ports.value, direction };
}

/** Throws a `RuleFileError` for the first problem. docs/firewall.md defines the format. */
export function parseRuleFile(bytes: Uint8Array): RuleSet {
  if (bytes.length > MAX_RULE_FILE_SIZE) {
    throw new RuleFileError({ type: 'too_large' });
  }
  if (bytes.length === 0) {
    throw new RuleFileError({ type: 'empty' });
  }
  // UTF-16 text and binary files have zero bytes.
  if (bytes.includes(0)) {
    throw new RuleFileError({ type: 'not_utf8' });
  }
  const json = decodeJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new RuleFileError({ type: 'not_rule_file' });
  }
  if (String(header.data.version) !== String(FORMAT_VERSION)) {
    throw new RuleFileError({ type: 'unsupported_version' });
  }
  const file = fileSchema.safeParse(json);
  if (!file.success) {
    throw new RuleFileError(convertIssue(file.error.issues[0]));
  }
  if (file.data.rules.length > MAX_RULE_COUNT) {
    throw new RuleFileError({ type: 'too_many_rules' });
  }
  return {
    rules: file.data.rules.map(parseRule),
    switches: file.data.apps.map(({ app, wifi, mobile }) => ({
      packageName: app,
      isWifiAllowed: wifi,
      isMobileAllowed: mobile,
    })),
  };
}

export function encodeRuleFile({ rules, switches }: RuleSet): Uint8Array {
  const file: RuleFile = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    rules: rules.map((rule) => ({
      app: rule.packageName,
      action: rule.action,
      target: formatTarget(rule.addresses),
      ports: rule.ports && formatPorts(rule.ports),
      direction: rule.direction,
    })),
    apps: switches.map((entry) => ({
      app: entry.packageName,
      wifi: entry.isWifiAllowed,
      mobile: entry.isMobileAllowed,
    })),
  };
  return new TextEncoder().encode(`${JSON.stringify(file, null, 2)}\n`);
}
