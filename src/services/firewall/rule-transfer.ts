import type { Platform } from '../../platform/platform';
import { shareBytes } from '../files/share-bytes';
import { encodeRuleFile, MAX_RULE_FILE_SIZE, parseRuleFile, RuleFileError } from './rule-file';
import type { RuleSet } from './rules';

const EXPORT_FILE_NAME = 'parapet-firewall-rules.json';

export function shareRuleFile(platform: Platform, ruleSet: RuleSet): Promise<void> {
  return shareBytes(platform, EXPORT_FILE_NAME, 'application/json', encodeRuleFile(ruleSet));
}

/** Resolves to null if the user cancels. Rejects with a `RuleFileError` for a bad file. */
export async function pickRuleFile({ documentPicker, files }: Platform): Promise<RuleSet | null> {
  const documents = await documentPicker.pickDocuments();
  const [document] = documents;
  try {
    if (documents.length > 1) {
      throw new RuleFileError({ type: 'several_files' });
    }
    return document
      ? parseRuleFile(await files.readRange(document.copyPath, 0, MAX_RULE_FILE_SIZE + 1))
      : null;
  } finally {
    await Promise.all(documents.map(({ copyPath }) => files.deleteFile(copyPath)));
  }
}
