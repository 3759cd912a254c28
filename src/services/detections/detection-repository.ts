import { v4 as createUuid } from 'uuid';

import type { SqlValue } from '../../platform/sqlite';
import type { SqlExecutor } from '../../storage/database';
import { FACTS_VERSION, type FileFacts } from '../analysis/facts';
import type { Threat } from '../analysis/judgement';
import type { ServiceContext } from '../service-context';
import { incrementCounters } from '../statistics/daily-counters';
import type {
  Detection,
  DetectionAction,
  DetectionOrigin,
  DetectionSubject,
  Finding,
} from './detection';

type DetectionRow = Omit<Detection, 'subject' | 'reasons'> & { subject: string; reasons: string };
type DetectionListener = (detections: Detection[], origin: DetectionOrigin) => void;

export interface FindingSource {
  origin: DetectionOrigin;
  /** The scan whose result lists the findings. */
  scanId?: string;
}

export interface DetectionRepository {
  /** Keeps one pending detection per path and hash, however often it is found. Returns the new ones. */
  recordFindings(findings: readonly Finding[], source: FindingSource): Promise<Detection[]>;
  /** Calls `listener` with what each `recordFindings` returns, unless that is empty. Returns a function that removes it. */
  onNewDetections(listener: DetectionListener): () => void;
  /** Rejects if there is no such detection. */
  getDetection(detectionId: string): Promise<Detection>;
  /** Returns the facts on which a detection was judged, or null if they have an older `FACTS_VERSION`. */
  findFacts(detectionId: string): Promise<FileFacts | null>;
  listPendingDetections(): Promise<Detection[]>;
  countPendingDetections(): Promise<number>;
  /** Includes the detections that have been resolved since. */
  listScanDetections(scanId: string): Promise<Detection[]>;
  setAction(detectionId: string, action: Exclude<DetectionAction, 'pending'>): Promise<void>;
  /** Replaces the threat of a pending detection, or withdraws the detection if `threat` is null. */
  reviseThreat(detectionId: string, threat: Threat | null): Promise<void>;
  /** Makes a detection pending again, at `path`. Does nothing if an equal one is already pending. */
  reopenDetection(detectionId: string, path: string): Promise<void>;
}

async function selectDetections(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Detection[]> {
  const rows = await executor.query<DetectionRow>(
    `SELECT id, path, sha256, size_bytes AS sizeBytes, subject, threat_name AS threatName, kind,
            verdict, reasons, member_path AS memberPath, action, detected_at AS detectedAt
     FROM detections WHERE ${condition} ORDER BY verdict = 'malware' DESC, rowid`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    subject: JSON.parse(row.subject) as DetectionSubject,
    reasons: JSON.parse(row.reasons) as Threat['reasons'],
  }));
}

async function insertFindings(
  transaction: SqlExecutor,
  findings: readonly Finding[],
  scanId: string | undefined,
  now: number,
): Promise<Detection[]> {
  const rows = findings.map(({ threat, ...file }) => ({ ...file, ...threat, id: createUuid() }));
  // `WHERE true` separates the upsert clause from a join constraint for SQLite's parser.
  const pendingRows = await transaction.query<{ id: string }>(
    `INSERT INTO detections
       (id, path, sha256, size_bytes, subject, threat_name, kind, verdict, reasons, member_path,
        facts, facts_version, action, detected_at)
     SELECT value ->> 'id', value ->> 'path', value ->> '$.facts.sha256', value ->> 'sizeBytes',
            value -> 'subject', value ->> 'threatName', value ->> 'kind', value ->> 'verdict',
            value -> 'reasons', value ->> 'memberPath', value -> 'facts', ?, 'pending', ?
     FROM json_each(?) WHERE true
     ON CONFLICT (path, sha256) WHERE action = 'pending' DO UPDATE
       SET threat_name = excluded.threat_name, kind = excluded.kind, verdict = excluded.verdict,
           reasons = excluded.reasons, member_path = excluded.member_path,
           facts = excluded.facts, facts_version = excluded.facts_version
     RETURNING id`,
    [FACTS_VERSION, now, JSON.stringify(rows)],
  );
  if (scanId !== undefined) {
    await transaction.query(
      `INSERT OR IGNORE INTO scan_detections SELECT ?, value ->> 'id' FROM json_each(?)`,
      [scanId, JSON.stringify(pendingRows)],
    );
  }
  // A row that was already pending keeps its id, so only the new rows have one of these.
  const detections = await selectDetections(transaction, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(rows.map(({ id }) => id)),
  ]);
  await incrementCounters(transaction, now, { threats: detections.length });
  return detections;
}

export function createDetectionRepository(context: ServiceContext): DetectionRepository {
  const { database, changes, logs, platform } = context;
  const listeners = new Set<DetectionListener>();

  async function changeDetections(sql: string, parameters: SqlValue[] = []): Promise<void> {
    await database.query(sql, parameters);
    changes.publishChange('detections');
  }

  logs.addClearHandler(() =>
    changeDetections(
      `DELETE FROM detections
       WHERE action != 'pending' AND id NOT IN (SELECT detection_id FROM quarantine_items)`,
    ),
  );

  return {
    async recordFindings(findings, { origin, scanId }) {
      if (findings.length === 0) {
        return [];
      }
      const detections = await database.runTransaction((transaction) =>
        insertFindings(transaction, findings, scanId, platform.clock.getWallTime()),
      );
      changes.publishChange('detections');
      if (detections.length > 0) {
        listeners.forEach((listener) => listener(detections, origin));
      }
      return detections;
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

    async findFacts(detectionId) {
      const [row] = await database.query<{ facts: string }>(
        'SELECT facts FROM detections WHERE id = ? AND facts_version = ?',
        [detectionId, FACTS_VERSION],
      );
      return row ? (JSON.parse(row.facts) as FileFacts) : null;
    },

    listPendingDetections: () => selectDetections(database, `action = 'pending'`),

    async countPendingDetections() {
      const [row] = await database.query<{ count: number }>(
        `SELECT count(*) AS count FROM detections WHERE action = 'pending'`,
      );
      return row?.count ?? 0;
    },

    listScanDetections: (scanId) =>
      selectDetections(
        database,
        'id IN (SELECT detection_id FROM scan_detections WHERE scan_id = ?)',
        [scanId],
      ),

    setAction: (detectionId, action) =>
      changeDetections('UPDATE detections SET action = ? WHERE id = ?', [action, detectionId]),

    reviseThreat(detectionId, threat) {
      if (threat === null) {
        return changeDetections(
          `UPDATE detections SET action = 'withdrawn' WHERE id = ? AND action = 'pending'`,
          [detectionId],
        );
      }
      const { threatName, kind, verdict, reasons, memberPath } = threat;
      return changeDetections(
        `UPDATE detections SET threat_name = ?, kind = ?, verdict = ?, reasons = ?, member_path = ?
         WHERE id = ? AND action = 'pending'`,
        [threatName, kind, verdict, JSON.stringify(reasons), memberPath, detectionId],
      );
    },

    reopenDetection: (detectionId, path) =>
      changeDetections(
        `UPDATE OR IGNORE detections SET action = 'pending', path = ? WHERE id = ?`,
        [path, detectionId],
      ),
  };
}
