import type { InstalledApp } from '../../platform/installed-apps';
import type { PermissionName } from '../../platform/permissions';
import type { SettingsPage } from '../../platform/security-settings';

export type CheckCode =
  | SettingsPage
  | 'usb_debugging'
  | 'wireless_debugging'
  | 'root'
  | 'database'
  | 'file_recovery'
  | `permission_${PermissionName}`;

export type Severity = 'high' | 'medium' | 'low';

export type Fix =
  | { type: 'settings'; page: SettingsPage }
  | { type: 'permission'; name: PermissionName }
  | { type: 'screen'; name: 'Settings' | 'FileRecovery' };

export interface AuditCheck {
  code: CheckCode;
  /** `unknown`: Android does not reveal the setting. It never counts as passed. */
  result: 'issue' | 'clear' | 'unknown';
  severity: Severity;
  /** Null if only advice can be given. */
  fix: Fix | null;
  /** The apps that the issue is about. */
  apps: InstalledApp[];
  /** What exactly was found. An ignored issue returns when it gains an item. */
  evidence: string[];
}

/** `hasIssue` is null if it cannot be determined. */
export function createCheck(
  code: CheckCode,
  severity: Severity,
  hasIssue: boolean | null,
  details: Pick<AuditCheck, 'fix'> & Partial<Pick<AuditCheck, 'apps' | 'evidence'>>,
): AuditCheck {
  const knownResult = hasIssue ? 'issue' : 'clear';
  const result = hasIssue === null ? 'unknown' : knownResult;
  return { code, severity, result, apps: [], evidence: [severity], ...details };
}
