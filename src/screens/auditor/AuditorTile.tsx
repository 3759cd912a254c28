import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useAuditReport } from './useAuditor';

export function AuditorTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const report = useAuditReport().data;
  const severeCount = report?.issues.filter(({ severity }) => severity === 'high').length ?? 0;
  const caption =
    severeCount > 0
      ? t('auditor.severeCount', { count: severeCount })
      : t('auditor.passedCount', { count: report?.passedCount ?? 0 });
  return (
    <Tile
      icon={ClipboardCheck}
      hue="auditor"
      title={t('auditor.title')}
      value={report && t('auditor.issueCount', { count: report.issues.length })}
      caption={report && caption}
      needsAttention={severeCount > 0}
      onPress={() => navigation.navigate('Auditor')}
    />
  );
}
