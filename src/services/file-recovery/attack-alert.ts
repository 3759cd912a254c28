import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '../../i18n/i18n';
import type { InstalledApp } from '../../platform/installed-apps';
import type { Platform } from '../../platform/platform';
import type { SqlExecutor } from '../../storage/database';
import { isFromStore } from '../heuristics/app-stores';
import { createOpenScreenAction } from '../notifications/notifications';
import type { ServiceContext } from '../service-context';

export const ALERT_NOTIFICATION_ID = 'file-recovery-alert';
export const BURST_WINDOW_MS = 10 * millisecondsInMinute;
const BURST_FILE_COUNT = 10;
const SLOW_WINDOW_MS = 30 * millisecondsInDay;
const SLOW_FILE_COUNT = 20;
const MAX_LIKELY_APP_COUNT = 5;

/** Returns when the alert was raised, or null. While there is one, no copy is added, replaced or pruned. */
export async function findAlertTime(executor: SqlExecutor): Promise<number | null> {
  const [row] = await executor.query<{ raised_at: number }>('SELECT raised_at FROM recovery_alert');
  return row?.raised_at ?? null;
}

/** Raises the alert if the evidence suffices, and returns true if it is new. */
export async function updateAlert(transaction: SqlExecutor, now: number): Promise<boolean> {
  const wasRaised = (await findAlertTime(transaction)) !== null;
  if (!wasRaised) {
    const [counts] = await transaction.query<{ burstCount: number; slowCount: number }>(
      `SELECT total(evidence_at >= ?) AS burstCount, total(status = 'damaged') AS slowCount
       FROM recovery_files WHERE evidence_at >= ?`,
      [now - BURST_WINDOW_MS, now - SLOW_WINDOW_MS],
    );
    if (!counts || (counts.burstCount < BURST_FILE_COUNT && counts.slowCount < SLOW_FILE_COUNT)) {
      return false;
    }
    await transaction.query('INSERT INTO recovery_alert VALUES (1, ?)', [now]);
  }
  // During an attack, a suspicious change or a deletion is taken to be part of it.
  await transaction.query(
    `UPDATE recovery_files SET status = 'damaged'
     WHERE (status = 'pending' AND evidence_at IS NOT NULL)
        OR (status = 'missing' AND changed_at >= (SELECT raised_at - ? FROM recovery_alert))`,
    [BURST_WINDOW_MS],
  );
  return !wasRaised;
}

/** Damaged files keep their copies, but no longer count toward an alert. */
export async function clearAlert(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    'UPDATE recovery_files SET evidence_at = NULL WHERE evidence_at IS NOT NULL; DELETE FROM recovery_alert',
  );
}

export function showAlertNotification({ notifications }: ServiceContext): void {
  notifications.show({
    id: ALERT_NOTIFICATION_ID,
    channel: 'threats',
    title: i18n.t('fileRecovery.alert.title'),
    text: i18n.t('fileRecovery.alert.notification'),
    pressAction: createOpenScreenAction('FileAttack'),
    buttons: [],
  });
}

/** Android does not tell which app wrote a file. Apps from outside a store come first, then the newest. */
export async function listLikelyApps({ apps, recoveryStorage }: Platform): Promise<InstalledApp[]> {
  const writerPackages = new Set(await recoveryStorage.listWriterPackages());
  return (await apps.listApps())
    .filter(({ isSystem, packageName }) => !isSystem && writerPackages.has(packageName))
    .sort(
      (left, right) =>
        Number(isFromStore(left)) - Number(isFromStore(right)) ||
        right.installedAt - left.installedAt,
    )
    .slice(0, MAX_LIKELY_APP_COUNT);
}
