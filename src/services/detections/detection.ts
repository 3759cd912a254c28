export type Verdict = 'malware' | 'suspicious';

/** What a checked file is to the user, which decides the actions that apply to it. */
export type DetectionSubject =
  /** Quarantine, Delete, Ignore. */
  | { type: 'file' }
  /** An APK of an installed app: Uninstall, Ignore. */
  | { type: 'app'; packageName: string; label: string; isSystem: boolean }
  /** A temporary copy from the document picker. The original is out of reach, so only Ignore applies. */
  | { type: 'document'; name: string };

/** `gone`: the file was removed or replaced outside Parapet. */
export type DetectionAction =
  | 'pending'
  | 'quarantined'
  | 'deleted'
  | 'ignored'
  | 'restored'
  | 'gone';

/** A file that matched the threat database. */
export interface Finding {
  path: string;
  sha256: string;
  sizeBytes: number;
  subject: DetectionSubject;
  threatName: string;
  kind: 'signature' | 'heuristic';
  verdict: Verdict;
}

export interface Detection extends Finding {
  id: string;
  action: DetectionAction;
  detectedAt: number;
}
