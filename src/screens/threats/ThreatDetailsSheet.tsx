import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayAndTime, formatSize, joinFacts } from '../../i18n/format';
import type { Detection } from '../../services/detections/detection';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useCurrentTime } from '../shared/useCurrentTime';
import { CopyableValue } from './CopyableValue';
import { ReasonList } from './ReasonList';

interface ThreatDetailsSheetProps {
  detection: Detection;
  onClose: () => void;
}

export function ThreatDetailsSheet({ detection, onClose }: ThreatDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { subject, memberPath } = detection;
  const isDocument = subject.type === 'document';
  return (
    <Sheet title={detection.threatName} onClose={onClose}>
      <Text>
        {joinFacts(
          t(`threats.verdicts.${detection.verdict}`),
          formatSize(detection.sizeBytes),
          formatDayAndTime(detection.detectedAt, now),
        )}
      </Text>
      <Text variant="label">{t(`threats.reasonsTitles.${detection.verdict}`)}</Text>
      <ReasonList reasons={detection.reasons} />
      <ListGroup>
        <CopyableValue
          label={t(isDocument ? 'threats.details.name' : 'threats.details.path')}
          copyLabel={t(isDocument ? 'threats.details.copyName' : 'threats.details.copyPath')}
          value={isDocument ? subject.name : detection.path}
        />
        {memberPath !== null && (
          <CopyableValue
            label={t('threats.details.member')}
            copyLabel={t('threats.details.copyMember')}
            value={memberPath}
          />
        )}
        <CopyableValue
          label={t('threats.details.hash')}
          copyLabel={t('threats.details.copyHash')}
          value={detection.sha256}
        />
      </ListGroup>
      <Button variant="tonal" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
