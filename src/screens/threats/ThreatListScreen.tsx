import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Detection } from '../../services/detections/detection';
import { Button } from '../../ui/Button';
import { ListScreen, type ListScreenProps } from '../../ui/screen/ListScreen';
import { useQuarantineItems } from '../quarantine/useQuarantine';
import { useStackNavigation } from '../routes';
import { BulkQuarantineButton } from './BulkQuarantineButton';
import { DeleteFileSheet } from './DeleteFileSheet';
import { ThreatCard } from './ThreatCard';
import { ThreatDetailsSheet } from './ThreatDetailsSheet';
import { useThreatActions } from './useThreatActions';

type ThreatListScreenProps = Omit<
  ListScreenProps<Detection>,
  'getKey' | 'renderItem' | 'layout' | 'footer'
>;

/** A list of detections with their actions: a scan's result, or every pending threat. */
export function ThreatListScreen(props: ThreatListScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { runAction, isBusy } = useThreatActions();
  const hasQuarantineItems = Boolean(useQuarantineItems().data?.length);
  const [sheet, setSheet] = useState<{ type: 'delete' | 'details'; detection: Detection }>();
  const closeSheet = (): void => setSheet(undefined);
  // A suspicious file may be harmless, so each needs its own decision.
  const malwareFiles = (props.items ?? []).filter(
    ({ action, subject, verdict }) =>
      action === 'pending' && subject.type === 'file' && verdict === 'malware',
  );
  const bulkButton = malwareFiles.length > 1 && <BulkQuarantineButton detections={malwareFiles} />;
  const quarantineButton = hasQuarantineItems && (
    <Button
      variant="text"
      label={t('threats.openQuarantine')}
      onPress={() => navigation.navigate('Quarantine')}
    />
  );

  return (
    <>
      <ListScreen
        {...props}
        layout="cards"
        getKey={(detection) => detection.id}
        renderItem={(detection) => (
          <ThreatCard
            detection={detection}
            isBusy={isBusy(detection)}
            onShowDetails={() => setSheet({ type: 'details', detection })}
            onAction={(action) =>
              action === 'delete'
                ? setSheet({ type: 'delete', detection })
                : runAction(action, detection)
            }
          />
        )}
        footer={
          (bulkButton || quarantineButton) && (
            <>
              {bulkButton}
              {quarantineButton}
            </>
          )
        }
      />
      {sheet?.type === 'details' && (
        <ThreatDetailsSheet detection={sheet.detection} onClose={closeSheet} />
      )}
      {sheet?.type === 'delete' && (
        <DeleteFileSheet
          path={sheet.detection.path}
          onConfirm={() => runAction('delete', sheet.detection)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
