import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AuditCheck, Fix } from '../../services/auditor/audit-check';
import type { AuditReport } from '../../services/auditor/auditor';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { usePermissionRequest } from '../shared/usePermissions';
import { useServiceQuery } from '../shared/useServiceQuery';

export interface AuditActions {
  applyFix: (fix: Fix) => void;
  ignoreIssue: (issue: AuditCheck) => void;
  undoIgnore: (issue: AuditCheck) => void;
}

export function useAuditReport(): UseQueryResult<AuditReport> {
  return useServiceQuery(['audit', 'report'], ({ auditor }) => auditor.runAudit());
}

export function useAuditActions(): AuditActions {
  const { t } = useTranslation();
  const { auditor } = useServices();
  const navigation = useStackNavigation();
  const requestPermission = usePermissionRequest();
  const showToast = useToast();
  const { runOperation } = useKeyedMutation();
  const undoIgnore = ({ code }: AuditCheck): void =>
    runOperation(`undo-${code}`, () => auditor.undoIgnore(code));

  return {
    undoIgnore,
    applyFix(fix) {
      switch (fix.type) {
        case 'settings':
          return runOperation(fix.page, () => auditor.openSettings(fix.page));
        case 'permission':
          return requestPermission(fix.name);
        case 'screen':
          return navigation.navigate(fix.name);
      }
    },
    ignoreIssue: (issue) =>
      runOperation(`ignore-${issue.code}`, async () => {
        await auditor.ignoreIssue(issue);
        showToast({ message: t('auditor.ignoredToast'), onUndo: () => undoIgnore(issue) });
      }),
  };
}
