import { v4 as createUuid } from 'uuid';

import { i18n } from '../../i18n/i18n';
import type { Platform } from '../../platform/platform';
import type { RebuildContext } from '../../storage/app-database';
import { listFiles } from '../files/file-checks';
import { getFileName, joinPath } from '../files/paths';

interface SalvagedItem {
  id: string;
  path: string;
  sha256: string;
  threatName: string;
  verdict: string;
}

/** Records each quarantined file that has no row, with its path and threat if the corrupt database yields them. */
export async function reindexItems(
  { files, clock, privateDirectories, sharedStorage }: Platform,
  { transaction, salvageRows }: RebuildContext,
): Promise<void> {
  const rows = await transaction.query<{ id: string }>('SELECT id FROM quarantine_items');
  const indexedIds = new Set(rows.map(({ id }) => id));
  const storedFiles = (await listFiles(files, privateDirectories.quarantine)).filter(
    ({ path }) => !indexedIds.has(getFileName(path)),
  );
  if (storedFiles.length === 0) {
    return;
  }
  const salvagedItems = await salvageRows<SalvagedItem>(
    `SELECT item.id, original_path AS path, sha256, threat_name AS threatName, verdict
     FROM quarantine_items AS item JOIN detections ON detections.id = detection_id
     WHERE original_path LIKE '/%' AND threat_name IS NOT NULL AND verdict IN ('malware', 'suspicious')`,
  );
  const salvagedItemsById = new Map(salvagedItems.map((item) => [item.id, item]));
  const hashes = await files.hashFiles(storedFiles.map(({ path }) => path));
  const downloadsDirectory = await sharedStorage.getDownloadsDirectory();
  const now = clock.getWallTime();

  for (const [index, { path: storedPath, sizeBytes }] of storedFiles.entries()) {
    const itemId = getFileName(storedPath);
    // One unreadable file must not keep the database from opening. Its restore reports a damaged copy.
    const hash = hashes[index];
    const sha256 = hash !== undefined && 'sha256' in hash ? hash.sha256 : '';
    const candidate = salvagedItemsById.get(itemId);
    const salvaged = candidate?.sha256 === sha256 ? candidate : null;
    const { path, threatName, verdict } = salvaged ?? {
      path: joinPath(downloadsDirectory, `quarantined-${itemId.slice(0, 8)}`),
      threatName: i18n.t('storageDamage.unknownThreat'),
      verdict: 'malware',
    };
    const detectionId = createUuid();
    await transaction.query(
      `INSERT INTO detections
         (id, path, sha256, size_bytes, subject, threat_name, kind, verdict, reasons, facts, facts_version,
          action, detected_at)
       VALUES (?, ?, ?, ?, '{"type":"file"}', ?, 'signature', ?, ?, '{}', 0, 'quarantined', ?)`,
      [
        detectionId,
        path,
        sha256,
        sizeBytes,
        threatName,
        verdict,
        JSON.stringify([{ id: 'reindexed', text: i18n.t('storageDamage.unknownThreatReason') }]),
        now,
      ],
    );
    await transaction.query(
      `INSERT INTO quarantine_items (id, detection_id, original_path, state, created_at)
       VALUES (?, ?, ?, 'stored', ?)`,
      [itemId, detectionId, path, now],
    );
  }
}
