import { v4 as createUuid } from 'uuid';

import type { SqlValue } from '../../platform/sqlite';
import type { SqlExecutor } from '../../storage/database';
import { FACTS_VERSION } from '../analysis/facts';
import type { Threat } from '../analysis/judgement';
import { incrementCounters } from '../statistics/daily-counters';
import type { Detection, DetectionSubject, Finding } from './detection';

type DetectionRow = Omit<Detection, 'subject' | 'reasons'> & { subject: string; reasons: string };

export async function selectDetections(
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

/** Returns the detections that were not pending before. */
export async function insertFindings(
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
