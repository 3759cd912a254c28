import type { Verdict } from '../detections/detection';
import type { FileContext, FileFacts } from './facts';

export interface Reason {
  id: string;
  /** The rule's own wording, for an `id` that this build has no string for. Null for a signature match. */
  text: string | null;
}

export interface Threat {
  verdict: Verdict;
  threatName: string;
  kind: 'signature' | 'heuristic';
  /** The weightiest first. Never empty. */
  reasons: Reason[];
  /** The `MemberFacts.path` of the member that matched, or null if the file itself did. */
  memberPath: string | null;
}

export interface JudgedFile {
  facts: FileFacts;
  context: FileContext;
}

export interface Judgement {
  /** The most severe threat in the file. Null if there is none. */
  threat: Threat | null;
  /**
   * True if a rule's outcome depends on code strings that the facts lack: read the file again and judge the new
   * facts. It is never true for facts that were read with the same context and database version, unless their
   * `skipReason` is `unreadable`.
   */
  needsReading: boolean;
}
