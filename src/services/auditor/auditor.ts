import * as z from 'zod';

import type { SettingsPage } from '../../platform/security-settings';
import type { ChangeTopic } from '../change-feed';
import type { PermissionService } from '../permissions/permission-service';
import { isDatabaseCurrent } from '../protection/protection-status';
import type { ServiceContext } from '../service-context';
import type { Updater } from '../threat-db/updater';
import { type AppPrivacy, listAppPrivacy } from './app-privacy';
import type { AuditCheck, CheckCode, Severity } from './audit-check';
import { checkDevice } from './device-checks';
import { checkParapet } from './parapet-checks';

/** `permissions` is also published on each return from another app, such as Settings. */
const SOURCE_TOPICS: readonly ChangeTopic[] = ['file-recovery', 'permissions', 'threat-db'];
const SEVERITY_ORDER: readonly Severity[] = ['high', 'medium', 'low'];

export interface AuditReport {
  /** Most severe first. */
  issues: AuditCheck[];
  ignored: AuditCheck[];
  unverified: AuditCheck[];
  passedCount: number;
}

export interface Auditor {
  runAudit(): Promise<AuditReport>;
  /** Hides the issue until it gains new evidence, such as another app or a higher severity. */
  ignoreIssue(issue: AuditCheck): Promise<void>;
  undoIgnore(code: CheckCode): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  listAppPrivacy(): Promise<AppPrivacy[]>;
}

interface Dependencies {
  fileRecovery: { isEnabled(): Promise<boolean> };
  permissions: PermissionService;
  updater: Updater;
}

export function createAuditor(context: ServiceContext, dependencies: Dependencies): Auditor {
  const { platform, changes, documents, guard } = context;
  const ignoredEvidence = documents.openDocument<Record<string, string[]>>(
    {
      key: 'ignored-audit-issues',
      hasBackup: true,
      version: 1,
      schema: z.record(z.string(), z.array(z.string())),
      createDefault: () => ({}),
    },
    () => changes.publishChange('audit'),
  );
  changes.subscribe((topic) => {
    if (SOURCE_TOPICS.includes(topic)) {
      changes.publishChange('audit');
    }
  });

  async function runChecks(): Promise<AuditCheck[]> {
    const [facts, apps, permissions, { info, lastCheckedAt }, isFileRecoveryOn] = await Promise.all(
      [
        platform.securitySettings.readFacts(),
        platform.apps.listApps(),
        dependencies.permissions.listPermissions(),
        dependencies.updater.getStatus(),
        dependencies.fileRecovery.isEnabled(),
      ],
    );
    const now = platform.clock.getWallTime();
    const database = { hasDatabase: info !== null, lastCheckedAt, currentTime: now };
    return [
      ...checkDevice({ facts, apps, now, isTv: platform.device.kind === 'tv' }),
      ...checkParapet({
        permissions,
        isFileRecoveryOn,
        isDatabaseCurrent: isDatabaseCurrent(database),
      }),
    ];
  }

  return {
    openSettings: (page) => platform.securitySettings.openPage(page),
    listAppPrivacy: () => listAppPrivacy(platform),

    async runAudit() {
      const [checks, evidenceByCode] = await Promise.all([runChecks(), ignoredEvidence.read()]);
      const isIgnored = ({ code, evidence }: AuditCheck): boolean =>
        evidence.every((item) => evidenceByCode[code]?.includes(item));
      const issues = SEVERITY_ORDER.flatMap((severity) =>
        checks.filter((check) => check.result === 'issue' && check.severity === severity),
      );
      return {
        issues: issues.filter((check) => !isIgnored(check)),
        ignored: issues.filter(isIgnored),
        unverified: checks.filter(({ result }) => result === 'unknown'),
        passedCount: checks.filter(({ result }) => result === 'clear').length,
      };
    },

    async ignoreIssue({ code, evidence }) {
      await guard.requireSettingsAccess();
      await ignoredEvidence.update((evidenceByCode) => ({ ...evidenceByCode, [code]: evidence }));
    },

    async undoIgnore(code) {
      await ignoredEvidence.update((evidenceByCode) => ({ ...evidenceByCode, [code]: [] }));
    },
  };
}
