import { v4 as createUuid } from 'uuid';

import type { SqlValue } from '../../platform/sqlite';
import type { Detection, Verdict } from '../detections/detection';
import { joinPath } from '../files/paths';
import type { ServiceContext } from '../service-context';

/**
 * Each state is recorded before the file operation that it names, so it tells recovery what may have happened.
 *
 * - `copying`: the private copy may be partial. The original is untouched.
 * - `removing_original`: the private copy is verified. The original may or may not exist.
 * - `stored`: at rest.
 * - `restoring`: a temporary file, or the finished file, may exist for `restorePath`.
 * - `discarding`: the private copy is no longer needed.
 */
export type QuarantineState =
  | 'copying'
  | 'removing_original'
  | 'stored'
  | 'restoring'
  | 'discarding';

export interface QuarantineItem {
  id: string;
  detectionId: string;
  originalPath: string;
  storedPath: string;
  sha256: string;
  sizeBytes: number;
  threatName: string;
  verdict: Verdict;
  createdAt: number;
  state: QuarantineState;
  restorePath: string | null;
}

export interface QuarantineRepository {
  /** The new items are in the state `copying`. */
  createItems(detections: readonly Detection[]): Promise<QuarantineItem[]>;
  findItem(itemId: string): Promise<QuarantineItem | null>;
  /** The items that have a verified private copy, newest first. */
  listItems(): Promise<QuarantineItem[]>;
  listUnfinishedItems(): Promise<QuarantineItem[]>;
  setState(itemIds: readonly string[], state: QuarantineState, restorePath?: string): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
}

export function createQuarantineRepository(context: ServiceContext): QuarantineRepository {
  const { database, changes, platform } = context;

  async function selectItems(condition: string, parameters: SqlValue[]): Promise<QuarantineItem[]> {
    const rows = await database.query<Omit<QuarantineItem, 'storedPath'>>(
      `SELECT item.id, detection_id AS detectionId, original_path AS originalPath, sha256,
              size_bytes AS sizeBytes, threat_name AS threatName, verdict, created_at AS createdAt,
              state, restore_path AS restorePath
       FROM quarantine_items AS item JOIN detections ON detections.id = detection_id
       WHERE ${condition} ORDER BY item.rowid DESC`,
      parameters,
    );
    // Derived, not stored: Android changes the private directory when the app moves to another volume.
    const directory = platform.privateDirectories.quarantine;
    return rows.map((row) => ({ ...row, storedPath: joinPath(directory, row.id) }));
  }

  async function findItem(itemId: string): Promise<QuarantineItem | null> {
    const [item] = await selectItems('item.id = ?', [itemId]);
    return item ?? null;
  }

  return {
    findItem,
    listItems: () => selectItems(`state NOT IN ('copying', 'discarding')`, []),
    listUnfinishedItems: () =>
      selectItems(`state IN ('copying', 'removing_original', 'restoring', 'discarding')`, []),

    async createItems(detections) {
      const rows = JSON.stringify(detections.map(({ id, path }) => [createUuid(), id, path]));
      await database.query(
        `INSERT INTO quarantine_items (id, detection_id, original_path, state, created_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, 'copying', ? FROM json_each(?)`,
        [platform.clock.getWallTime(), rows],
      );
      return selectItems('item.id IN (SELECT value ->> 0 FROM json_each(?))', [rows]);
    },

    async setState(itemIds, state, restorePath) {
      await database.query(
        'UPDATE quarantine_items SET state = ?, restore_path = ? WHERE id IN (SELECT value FROM json_each(?))',
        [state, restorePath ?? null, JSON.stringify(itemIds)],
      );
      changes.publishChange('quarantine');
    },

    async deleteItem(itemId) {
      await database.query('DELETE FROM quarantine_items WHERE id = ?', [itemId]);
      changes.publishChange('quarantine');
    },
  };
}
