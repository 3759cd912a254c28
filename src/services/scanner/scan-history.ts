import { z } from 'zod';

import type { ServiceContext } from '../service-context';
import { type Scan, scanSchema, type SkippedFile } from './scan';

const MAX_SCAN_COUNT = 50;

export interface ScanHistory {
  /** The last 50 scans, newest first. */
  listScans(): Promise<Scan[]>;
  listSkippedFiles(scanId: string): Promise<SkippedFile[]>;
  /** Inserts or replaces `scan`, and drops the details of the scans that fall out of the history. */
  saveScan(scan: Scan, skippedFiles: readonly SkippedFile[]): Promise<void>;
  /** Call at process start, when no scan can be running. */
  failInterruptedScans(): Promise<void>;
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
      const otherScans = (await document.read()).filter(({ id }) => id !== scan.id);
      const scans = [scan, ...otherScans].slice(0, MAX_SCAN_COUNT);
      const scanIds = JSON.stringify(scans.map(({ id }) => id));
      await database.runTransaction(async (transaction) => {
        await transaction.query(
          `INSERT OR REPLACE INTO skipped_files
           SELECT ?, value ->> 'path', value ->> 'reason' FROM json_each(?)`,
          [scan.id, JSON.stringify(skippedFiles)],
        );
        for (const table of ['skipped_files', 'scan_detections']) {
          await transaction.query(
            `DELETE FROM ${table} WHERE scan_id NOT IN (SELECT value FROM json_each(?))`,
            [scanIds],
          );
        }
      });
      await document.update(() => scans);
    },

    async failInterruptedScans() {
      if ((await document.read()).some(({ state }) => state === 'running')) {
        await document.update((scans) =>
          scans.map((scan) =>
            scan.state === 'running' ? { ...scan, state: 'failed', failure: 'interrupted' } : scan,
          ),
        );
      }
    },
  };
}
