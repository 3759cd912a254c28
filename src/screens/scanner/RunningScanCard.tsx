import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatPercent } from '../../i18n/format';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useStackNavigation } from '../routes';
import {
  describeFileProgress,
  describePhase,
  getProgressFraction,
} from '../scan/describe-progress';
import { useServices } from '../shared/services-context';

/** The link to the running scan. Renders nothing while none runs. */
export function RunningScanCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const progress = useStore(useServices().scanner.progress);
  if (progress === null) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ScanSearch} tone="scanner" />}
        title={t('scanner.runningTitle', { type: t(`scanner.types.${progress.type}`) })}
        subtitle={progress.pauseReason ? describePhase(progress) : describeFileProgress(progress)}
        trailing={
          <Text variant="value" isTabular>
            {formatPercent(getProgressFraction(progress))}
          </Text>
        }
        onPress={() => navigation.navigate('Scan', { scanId: progress.scanId })}
      />
    </ListGroup>
  );
}
