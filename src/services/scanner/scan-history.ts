import * as z from 'zod';

import type { SqlExecutor } from '../../storage/database';
import type { ServiceContext } from '../service-context';
import { incrementCounters } from '../statistics/daily-counters';
import { type Scan, scanSchema, type SkippedFile } from './scan';

const MAX_SCAN_COUNT = 50;

export interface ScanHistory {
  /** The last 50 scans, newest first. */
  listScans(): Promise<Scan[]>;
  listSkippedFiles(scanId: string): Promise<SkippedFile[]>;
  /** Inserts or replaces `scan`. An ended scan is added to the daily counters, so save it only once. */
  saveScan(scan: Scan, skippedFiles: readonly SkippedFile[]): Promise<void>;
  clearFinishedScans(): Promise<void>;
  /** Fails each scan that is stored as running, except `activeScanId`. */
  failInterruptedScans(activeScanId?: string): Promise<void>;
}

async function deleteOtherDetails(transaction: SqlExecutor, scans: readonly Scan[]): Promise<void> {
  for (const table of ['skipped_files', 'scan_detections']) {
    await transaction.query(
      `DELETE FROM ${table} WHERE scan_id NOT IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(scans.map(({ id }) => id))],
    );
  }
}

export function createScanHistory({ database, documents, changes }: ServiceContext): ScanHistory {
  const document = documents.openDocument(
    { key: 'scan-history', version: 1, schema: z.array(scanSchema), createDefault: () => [] },
    () => changes.publishChange('scans'),
  );

  return {
    listScans: () => document.read(),

    listSkippedFiles: (scanId) =>
      database.query('SELECT path, reason FROM skipped_files WHERE scan_id = ?', [scanId]),

    async saveScan(scan, skippedFiles) {
      const addScan = (scans: Scan[]): Scan[] =>
        [scan, ...scans.filter(({ id }) => id !== scan.id)].slice(0, MAX_SCAN_COUNT);
      const { endedAt } = scan;
      if (endedAt !== null) {
        const scans = addScan(await document.read());
        await database.runTransaction(async (transaction) => {
          await transaction.query(
            `INSERT OR REPLACE INTO skipped_files
             SELECT ?, value ->> 'path', value ->> 'reason' FROM json_each(?)`,
            [scan.id, JSON.stringify(skippedFiles)],
          );
          await deleteOtherDetails(transaction, scans);
          await incrementCounters(transaction, endedAt, {
            scans: scan.state === 'completed' ? 1 : 0,
            files_checked: scan.filesChecked,
          });
        });
      }
      await document.update(addScan);
    },

    async clearFinishedScans() {
      const scans = await document.update((all) => all.filter(({ state }) => state === 'running'));
      await database.runTransaction((transaction) => deleteOtherDetails(transaction, scans));
    },

    async failInterruptedScans(activeScanId) {
      const isInterrupted = ({ id, state }: Scan): boolean =>
        state === 'running' && id !== activeScanId;
      if ((await document.read()).some(isInterrupted)) {
        await document.update((scans) =>
          scans.map((scan) =>
            isInterrupted(scan) ? { ...scan, state: 'failed', failure: 'interrupted' } : scan,
          ),
        );
      }
    },
  };
}
