import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount, formatDayAndTime, formatDuration } from '../../i18n/format';
import type { Detection } from '../../services/detections/detection';
import type { Scan } from '../../services/scanner/scan';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { MessageCard } from '../../ui/MessageCard';
import { Notice } from '../../ui/Notice';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatRow } from '../../ui/StatRow';
import { StatusCard, StatusCardSkeleton } from '../../ui/StatusCard';
import { useStackNavigation } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { ThreatListScreen } from '../threats/ThreatListScreen';
import { getScanOutcome, type ScanOutcome } from './scan-outcome';
import { ScanOmissions } from './ScanOmissions';
import { ScanRemedy } from './ScanRemedy';
import { useScanResult } from './useScanResult';

interface ThreatResultProps {
  scan: Scan;
  detections: Detection[];
  query: ScreenQuery;
}

function ThreatResult({ scan, detections, query }: ThreatResultProps): ReactElement {
  const { t } = useTranslation();
  const outcome = getScanOutcome(scan);
  const subtitle =
    scan.endedAt === null
      ? undefined
      : t('scan.checkedIn', {
          count: scan.filesChecked,
          duration: formatDuration(scan.endedAt - scan.startedAt),
        });
  return (
    <ThreatListScreen
      title={t('scan.threatsFound', { count: Math.max(detections.length, scan.threatsFound) })}
      subtitle={subtitle}
      query={query}
      items={detections}
      empty={null}
      beforeItems={
        outcome !== 'threats_found' &&
        outcome !== 'clean' && (
          <Notice
            icon={TriangleAlert}
            title={t(`scan.outcomes.${outcome}.title`)}
            message={t(`scan.outcomes.${outcome}.message`)}
          />
        )
      }
      afterItems={<ScanOmissions scan={scan} />}
    />
  );
}

interface SummaryResultProps {
  scan: Scan;
  outcome: Exclude<ScanOutcome, 'threats_found'>;
}

function SummaryResult({ scan, outcome }: SummaryResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const isClean = outcome === 'clean';
  return (
    <ScrollScreen
      title={t(`scanner.types.${scan.type}`)}
      subtitle={formatDayAndTime(scan.startedAt, now)}
      footer={
        <Button
          variant={isClean ? 'filled' : 'text'}
          label={t('scan.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <StatusCard
        status={isClean ? 'success' : 'warning'}
        title={t(`scan.outcomes.${outcome}.title`)}
        message={t(`scan.outcomes.${outcome}.message`)}
      >
        {!isClean && <ScanRemedy scan={scan} />}
        {scan.endedAt !== null && scan.filesChecked > 0 && (
          <>
            <Divider />
            <StatRow
              stats={[
                { label: t('scan.filesChecked'), value: formatCount(scan.filesChecked) },
                { label: t('scan.duration'), value: formatDuration(scan.endedAt - scan.startedAt) },
              ]}
            />
          </>
        )}
      </StatusCard>
      <ScanOmissions scan={scan} />
    </ScrollScreen>
  );
}

export function ScanResultView({ scanId }: { scanId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useScanResult(scanId);
  if (!query.isSuccess || query.data.scan === null) {
    return (
      <ScrollScreen title={t('scan.resultTitle')} query={query} skeleton={<StatusCardSkeleton />}>
        <MessageCard icon={ScanSearch} title={t('scan.missing')} />
      </ScrollScreen>
    );
  }
  const { scan, detections } = query.data;
  const outcome = getScanOutcome(scan);
  return outcome === 'threats_found' || detections.length > 0 ? (
    <ThreatResult scan={scan} detections={detections} query={query} />
  ) : (
    <SummaryResult scan={scan} outcome={outcome} />
  );
}
