import EyeOff from 'lucide-react-native/icons/eye-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scan } from '../../services/scanner/scan';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';

/** Links to what a scan did not check. */
export function ScanOmissions({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListGroup>
      {scan.skippedCount > 0 && (
        <ListRow
          leading={<IconTile icon={FileQuestionMark} tone="muted" />}
          title={t('scan.skipped', { count: scan.skippedCount })}
          subtitle={t('scan.skippedSummary')}
          onPress={() => navigation.navigate('SkippedFiles', { scanId: scan.id })}
        />
      )}
      {scan.excludedCount > 0 && (
        <ListRow
          leading={<IconTile icon={EyeOff} tone="muted" />}
          title={t('scan.excluded', { count: scan.excludedCount })}
          subtitle={t('scan.excludedSummary')}
          onPress={() => navigation.navigate('Exclusions')}
        />
      )}
    </ListGroup>
  );
}
