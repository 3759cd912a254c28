import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime, joinFacts } from '../../i18n/format';
import type { Scan } from '../../services/scanner/scan';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';
import { getScanOutcome } from '../scan/scan-outcome';
import { useCurrentTime } from '../shared/useCurrentTime';

function OutcomeBadge({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  if (scan.threatsFound > 0) {
    return <Badge status="danger" label={t('common.threatCount', { count: scan.threatsFound })} />;
  }
  const outcome = getScanOutcome(scan);
  switch (outcome) {
    case 'clean':
      return <Badge status="success" label={t('scanner.outcomes.clean')} />;
    case 'apps_only':
    case 'nothing_checked':
    case 'cancelled':
      return <Badge status="warning" label={t(`scanner.outcomes.${outcome}`)} />;
    default:
      return <Badge status="warning" label={t('scanner.outcomes.failed')} />;
  }
}

export function RecentScanRow({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  return (
    <ListRow
      title={t(`scanner.types.${scan.type}`)}
      subtitle={joinFacts(
        formatDayAndTime(scan.startedAt, now),
        scan.filesChecked > 0 && t('common.fileCount', { count: scan.filesChecked }),
      )}
      trailing={<OutcomeBadge scan={scan} />}
      onPress={() => navigation.navigate('Scan', { scanId: scan.id })}
    />
  );
}
