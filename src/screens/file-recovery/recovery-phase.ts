import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';

export type RecoveryPhase =
  | 'attack'
  | 'off'
  | 'paused'
  | 'damaged'
  | 'copying'
  | 'checking'
  | 'uncovered'
  | 'empty'
  | 'covered';

/** The one fact that matters most, which the tile and the summary card show. */
export function getRecoveryPhase(status: RecoveryStatus): RecoveryPhase {
  const { directories } = status;
  const conditions: [RecoveryPhase, boolean][] = [
    ['attack', status.alertRaisedAt !== null],
    ['off', !status.isEnabled],
    ['paused', directories.length > 0 && !directories.some(({ isAvailable }) => isAvailable)],
    ['damaged', status.damagedCount > 0],
    ['copying', status.pendingCount > 0],
    ['checking', status.checkedAt === null],
    ['uncovered', status.uncoveredCount > 0],
    ['empty', status.copiedCount === 0],
  ];
  return conditions.find(([, isTrue]) => isTrue)?.[0] ?? 'covered';
}
