import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/format';
import type { AuditCheck } from '../../services/auditor/audit-check';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { MessageCard } from '../../ui/MessageCard';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { useStackNavigation } from '../routes';
import { CHECK_ICONS } from './check-icons';
import { IssueCard } from './IssueCard';
import { type AuditActions, useAuditActions, useAuditReport } from './useAuditor';

interface GroupProps {
  checks: AuditCheck[];
  actions: AuditActions;
}

function UnverifiedGroup({ checks, actions }: GroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('auditor.unverified')}>
      {checks.map(({ code, fix }) => (
        <ListRow
          key={code}
          leading={<IconTile icon={CHECK_ICONS[code]} tone="muted" />}
          title={t(`auditor.checks.${code}.name`)}
          subtitle={t(fix === null ? 'auditor.hidden' : 'auditor.checkYourself')}
          onPress={fix === null ? undefined : () => actions.applyFix(fix)}
        />
      ))}
    </ListGroup>
  );
}

function IgnoredGroup({ checks, actions }: GroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('auditor.ignored')}>
      {checks.map((check) => {
        const title = t(`auditor.checks.${check.code}.title`);
        return (
          <ListRow
            key={check.code}
            leading={<IconTile icon={CHECK_ICONS[check.code]} tone="muted" />}
            title={title}
            button={
              <Button
                variant="text"
                size="small"
                label={t('auditor.show')}
                aria-label={t('auditor.showNamed', { title })}
                onPress={() => actions.undoIgnore(check)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function AuditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useAuditReport();
  const actions = useAuditActions();
  const { issues = [], ignored = [], unverified = [], passedCount = 0 } = query.data ?? {};
  const summary = joinFacts(
    issues.length > 0 && t('auditor.issueCount', { count: issues.length }),
    t('auditor.passedCount', { count: passedCount }),
  );

  return (
    <ScrollScreen title={t('auditor.title')} subtitle={query.data && summary} query={query}>
      {issues.length === 0 && (
        <MessageCard
          icon={ClipboardCheck}
          tone="success"
          title={t('auditor.noIssues')}
          message={t(unverified.length > 0 ? 'auditor.someUnverified' : 'auditor.noIssuesMessage')}
        />
      )}
      {issues.map((issue) => (
        <IssueCard key={issue.code} issue={issue} actions={actions} />
      ))}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Eye} tone="auditor" />}
          title={t('auditor.privacy.title')}
          subtitle={t('auditor.privacy.hint')}
          onPress={() => navigation.navigate('AppPrivacy')}
        />
      </ListGroup>
      {unverified.length > 0 && <UnverifiedGroup checks={unverified} actions={actions} />}
      {ignored.length > 0 && <IgnoredGroup checks={ignored} actions={actions} />}
    </ScrollScreen>
  );
}
