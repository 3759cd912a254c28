import type { FileContext, FileFacts } from '../analysis/facts';
import type { Threat } from '../analysis/judgement';
import { getFileName } from '../files/paths';

export type Verdict = 'malware' | 'suspicious';

/** What a checked file is to the user, which decides the actions that apply to it. */
export type DetectionSubject =
  /** Quarantine, Delete, Ignore. */
  | { type: 'file' }
  /** An APK of an installed app: Uninstall, Ignore. */
  | {
      type: 'app';
      packageName: string;
      label: string;
      isSystem: boolean;
      installerPackageName: string | null;
      /** False for the app's base APK. */
      isSplit: boolean;
    }
  /** A temporary copy from the document picker. The original is out of reach, so only Ignore applies. */
  | { type: 'document'; name: string };

/**
 * - `gone`: the file was removed or replaced outside Parapet.
 * - `withdrawn`: the threat database no longer flags it.
 */
export type DetectionAction =
  | 'pending'
  | 'quarantined'
  | 'deleted'
  | 'ignored'
  | 'restored'
  | 'gone'
  | 'withdrawn';

/** `recheck`: a database update flagged a file that had been checked before. */
export type DetectionOrigin = 'scan' | 'instant_check' | 'recheck';

export interface Detection extends Threat {
  id: string;
  path: string;
  sha256: string;
  sizeBytes: number;
  subject: DetectionSubject;
  action: DetectionAction;
  detectedAt: number;
}

/** A threat in a file, before it is recorded. */
export interface Finding {
  path: string;
  sizeBytes: number;
  subject: DetectionSubject;
  facts: FileFacts;
  threat: Threat;
}

export function getFileContext(path: string, subject: DetectionSubject): FileContext {
  return {
    fileName: subject.type === 'document' ? subject.name : getFileName(path),
    installedApp: subject.type === 'app' ? subject : null,
  };
}
