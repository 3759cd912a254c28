import { v4 as createUuid } from 'uuid';

import type { SqlValue } from '../../platform/sqlite';
import type { ServiceContext } from '../service-context';
import type { Detection, DetectionAction, DetectionSubject, Finding } from './detection';

type DetectionRow = Omit<Detection, 'subject'> & { subject: string };

export interface DetectionRepository {
  /** Keeps one pending detection per path and hash, however many scans report it. */
  recordFindings(findings: readonly Finding[], scanId: string): Promise<void>;
  /** Rejects if there is no such detection. */
  getDetection(detectionId: string): Promise<Detection>;
  listPendingDetections(): Promise<Detection[]>;
  countPendingDetections(): Promise<number>;
  /** Includes the detections that have been resolved since. */
  listScanDetections(scanId: string): Promise<Detection[]>;
  setAction(detectionId: string, action: Exclude<DetectionAction, 'pending'>): Promise<void>;
  /** Makes a detection pending again, at `path`. Does nothing if an equal one is already pending. */
  reopenDetection(detectionId: string, path: string): Promise<void>;
}

export function createDetectionRepository(context: ServiceContext): DetectionRepository {
  const { database, changes, platform } = context;

  async function selectDetections(condition: string, parameters: SqlValue[]): Promise<Detection[]> {
    const rows = await database.query<DetectionRow>(
      `SELECT id, path, sha256, size_bytes AS sizeBytes, subject, threat_name AS threatName, kind,
              verdict, action, detected_at AS detectedAt
       FROM detections WHERE ${condition} ORDER BY verdict = 'malware' DESC, rowid`,
      parameters,
    );
    return rows.map((row) => ({ ...row, subject: JSON.parse(row.subject) as DetectionSubject }));
  }

  return {
    async recordFindings(findings, scanId) {
      if (findings.length === 0) {
        return;
      }
      const rows = JSON.stringify(findings.map((finding) => ({ ...finding, id: createUuid() })));
      await database.runTransaction(async (transaction) => {
        // `WHERE true` separates the upsert clause from a join constraint for SQLite's parser.
        const detections = await transaction.query<{ id: string }>(
          `INSERT INTO detections
             (id, path, sha256, size_bytes, subject, threat_name, kind, verdict, action, detected_at)
           SELECT value ->> 'id', value ->> 'path', value ->> 'sha256', value ->> 'sizeBytes',
                  value -> 'subject', value ->> 'threatName', value ->> 'kind', value ->> 'verdict',
                  'pending', ?
           FROM json_each(?) WHERE true
           ON CONFLICT (path, sha256) WHERE action = 'pending' DO UPDATE
             SET threat_name = excluded.threat_name, kind = excluded.kind, verdict = excluded.verdict
           RETURNING id`,
          [platform.clock.getWallTime(), rows],
        );
        await transaction.query(
          `INSERT OR IGNORE INTO scan_detections SELECT ?, value ->> 'id' FROM json_each(?)`,
          [scanId, JSON.stringify(detections)],
        );
      });
      changes.publishChange('detections');
    },

    async getDetection(detectionId) {
      const [detection] = await selectDetections('id = ?', [detectionId]);
      if (detection === undefined) {
        throw new Error(`No detection has id "${detectionId}"`);
      }
      return detection;
    },

    listPendingDetections: () => selectDetections(`action = 'pending'`, []),

    async countPendingDetections() {
      const [row] = await database.query<{ count: number }>(
        `SELECT count(*) AS count FROM detections WHERE action = 'pending'`,
      );
      return row?.count ?? 0;
    },

    listScanDetections: (scanId) =>
      selectDetections('id IN (SELECT detection_id FROM scan_detections WHERE scan_id = ?)', [
        scanId,
      ]),

    async setAction(detectionId, action) {
      await database.query('UPDATE detections SET action = ? WHERE id = ?', [action, detectionId]);
      changes.publishChange('detections');
    },

    async reopenDetection(detectionId, path) {
      await database.query(
        `UPDATE OR IGNORE detections SET action = 'pending', path = ? WHERE id = ?`,
        [path, detectionId],
      );
      changes.publishChange('detections');
    },
  };
}
