import type { SqlValue } from '../../platform/sqlite';
import { FACTS_VERSION, type FileFacts } from '../analysis/facts';
import type { Threat } from '../analysis/judgement';
import type { ServiceContext } from '../service-context';
import type { Detection, DetectionAction, DetectionOrigin, Finding } from './detection';
import { insertFindings, selectDetections } from './detection-rows';

const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';

type DetectionListener = (detections: Detection[], origin: DetectionOrigin) => void;

export interface FindingSource {
  origin: DetectionOrigin;
  /** The scan whose result lists the findings. */
  scanId?: string;
}

export interface PendingSummary {
  count: number;
  hasMalwareFile: boolean;
  /** True from the loss of the database to the end of the re-check that finds its pending detections again. */
  isRecheckPending: boolean;
}

export interface DetectionRepository {
  /**
   * Keeps one pending detection per path and hash, however often it is found. Returns the new ones. If it rejects,
   * the findings stay in memory for `retryUnsavedFindings`.
   */
  recordFindings(findings: readonly Finding[], source: FindingSource): Promise<Detection[]>;
  listUnsavedFindings(): Finding[];
  retryUnsavedFindings(): Promise<void>;
  /** Calls `listener` with what each `recordFindings` returns, unless that is empty. Returns a function that removes it. */
  onNewDetections(listener: DetectionListener): () => void;
  /** Rejects if there is no such detection. */
  getDetection(detectionId: string): Promise<Detection>;
  /** Returns the facts on which the detections were judged, by id. Omits those with an older `FACTS_VERSION`. */
  findFacts(detectionIds: readonly string[]): Promise<Map<string, FileFacts>>;
  /** With `paths`, only the detections at or below one of them. */
  listPendingDetections(paths?: readonly string[]): Promise<Detection[]>;
  countPendingDetections(): Promise<number>;
  getPendingSummary(): Promise<PendingSummary>;
  /** Includes the detections that have been resolved since. */
  listScanDetections(scanId: string): Promise<Detection[]>;
  setAction(
    detectionIds: readonly string[],
    action: Exclude<DetectionAction, 'pending'>,
  ): Promise<void>;
  /** Leaves the detections that are no longer pending as they are. */
  dismissDetections(detectionIds: readonly string[], action: 'gone' | 'withdrawn'): Promise<void>;
  /** Replaces the threats of pending detections. */
  reviseThreats(revisions: readonly (Threat & { id: string })[]): Promise<void>;
  /** Makes a detection pending again, at `path`. Does nothing if an equal one is already pending. */
  reopenDetection(detectionId: string, path: string): Promise<void>;
}

export function createDetectionRepository(context: ServiceContext): DetectionRepository {
  const { database, changes, logs, platform } = context;
  const listeners = new Set<DetectionListener>();
  const unsavedFindingsByPath = new Map<string, Finding>();

  async function changeDetections(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await database.query(sql, parameters);
    changes.publishChange('detections');
  }

  async function saveFindings(findings: readonly Finding[], scanId?: string): Promise<Detection[]> {
    try {
      const detections = await database.runTransaction((transaction) =>
        insertFindings(transaction, findings, scanId, platform.clock.getWallTime()),
      );
      findings.forEach(({ path }) => unsavedFindingsByPath.delete(path));
      return detections;
    } catch (error) {
      findings.forEach((finding) => unsavedFindingsByPath.set(finding.path, finding));
      throw error;
    } finally {
      changes.publishChange('detections');
    }
  }

  async function recordFindings(
    findings: readonly Finding[],
    { origin, scanId }: FindingSource,
  ): Promise<Detection[]> {
    const detections = findings.length === 0 ? [] : await saveFindings(findings, scanId);
    if (detections.length > 0) {
      listeners.forEach((listener) => listener(detections, origin));
    }
    return detections;
  }

  async function getPendingSummary(): Promise<PendingSummary> {
    // One statement, so that the count and the flag are never from different database files.
    const [row] = await database.query<Record<keyof PendingSummary, number>>(
      `SELECT count(*) AS count, EXISTS (SELECT 1 FROM pending_recheck) AS isRecheckPending,
              EXISTS (SELECT 1 FROM detections WHERE action = 'pending' AND verdict = 'malware'
                      AND subject ->> 'type' = 'file') AS hasMalwareFile
       FROM detections WHERE action = 'pending'`,
    );
    return {
      count: row?.count ?? 0,
      hasMalwareFile: row?.hasMalwareFile === 1,
      isRecheckPending: row?.isRecheckPending === 1,
    };
  }

  logs.addClearHandler(() =>
    changeDetections(
      `DELETE FROM detections
       WHERE action != 'pending' AND id NOT IN (SELECT detection_id FROM quarantine_items)`,
    ),
  );

  return {
    recordFindings,
    getPendingSummary,
    countPendingDetections: async () => (await getPendingSummary()).count,
    listUnsavedFindings: () => [...unsavedFindingsByPath.values()],

    async retryUnsavedFindings() {
      await recordFindings([...unsavedFindingsByPath.values()], { origin: 'instant_check' });
    },

    onNewDetections(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async getDetection(detectionId) {
      const [detection] = await selectDetections(database, 'id = ?', [detectionId]);
      if (detection === undefined) {
        throw new Error(`No detection has id "${detectionId}"`);
      }
      return detection;
    },

    async findFacts(detectionIds) {
      const rows = await database.query<{ id: string; facts: string }>(
        `SELECT id, facts FROM detections WHERE ${HAS_LISTED_ID} AND facts_version = ?`,
        [JSON.stringify(detectionIds), FACTS_VERSION],
      );
      return new Map(rows.map(({ id, facts }) => [id, JSON.parse(facts) as FileFacts]));
    },

    listPendingDetections(paths) {
      if (paths === undefined) {
        return selectDetections(database, `action = 'pending'`);
      }
      // '0' is the character after '/'.
      return selectDetections(
        database,
        `rowid IN (SELECT found.rowid FROM json_each(?) AS root CROSS JOIN detections AS found
                   WHERE action = 'pending' AND found.path >= value AND found.path < value || '0'
                     AND (found.path = value OR found.path > value || '/'))`,
        [JSON.stringify(paths)],
      );
    },

    listScanDetections: (scanId) =>
      selectDetections(
        database,
        'id IN (SELECT detection_id FROM scan_detections WHERE scan_id = ?)',
        [scanId],
      ),

    setAction: (detectionIds, action) =>
      changeDetections(`UPDATE detections SET action = ? WHERE ${HAS_LISTED_ID}`, [
        action,
        JSON.stringify(detectionIds),
      ]),

    async dismissDetections(detectionIds, action) {
      if (detectionIds.length > 0) {
        await changeDetections(
          `UPDATE detections SET action = ? WHERE ${HAS_LISTED_ID} AND action = 'pending'`,
          [action, JSON.stringify(detectionIds)],
        );
      }
    },

    async reviseThreats(revisions) {
      if (revisions.length > 0) {
        await changeDetections(
          `UPDATE detections
           SET threat_name = value ->> 'threatName', kind = value ->> 'kind', verdict = value ->> 'verdict',
               reasons = value -> 'reasons', member_path = value ->> 'memberPath'
           FROM json_each(?) WHERE detections.id = value ->> 'id' AND action = 'pending'`,
          [JSON.stringify(revisions)],
        );
      }
    },

    reopenDetection: (detectionId, path) =>
      changeDetections(
        `UPDATE OR IGNORE detections SET action = 'pending', path = ? WHERE id = ?`,
        [path, detectionId],
      ),
  };
}
