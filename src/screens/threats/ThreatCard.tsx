import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '../../i18n/format';
import type { Detection } from '../../services/detections/detection';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { SPACING } from '../../ui/tokens';
import { AppIcon } from '../shared/AppIcon';
import { usePathFormatter } from '../shared/useVolumes';
import { ThreatExplanation } from './ThreatExplanation';
import { ThreatHeading } from './ThreatHeading';
import type { ThreatAction } from './useThreatActions';
import { VERDICT_ICONS } from './verdicts';

interface ThreatCardProps {
  detection: Detection;
  isBusy: boolean;
  onAction: (action: ThreatAction) => void;
  onShowDetails: () => void;
}

function DetectionHeading({ detection }: Pick<ThreatCardProps, 'detection'>): ReactElement {
  const { t } = useTranslation();
  const formatPath = usePathFormatter();
  const { subject, verdict, action, threatName } = detection;
  const { icon, tone } = VERDICT_ICONS[verdict];
  const tile = <IconTile icon={icon} tone={action === 'pending' ? tone : 'muted'} />;
  const isStillPresent = action === 'ignored' || action === 'restored';
  const badge =
    action === 'pending' ? (
      <Badge status={tone} label={t(`threats.verdicts.${verdict}`)} />
    ) : (
      <Badge
        status={isStillPresent ? 'warning' : 'success'}
        label={t(`threats.outcomes.${action}`)}
      />
    );

  if (subject.type === 'app') {
    return (
      <ThreatHeading
        picture={<AppIcon packageName={subject.packageName} label={subject.label} />}
        title={subject.label}
        subtitle={joinFacts(
          t(subject.isSystem ? 'threats.systemApp' : 'threats.installedApp'),
          threatName,
        )}
        badge={badge}
      />
    );
  }
  const location = subject.type === 'document' ? subject.name : formatPath(detection.path);
  return <ThreatHeading picture={tile} title={threatName} subtitle={location} badge={badge} />;
}

function ThreatButtons({ detection, isBusy, onAction }: ThreatCardProps): ReactElement {
  const { t } = useTranslation();
  const { subject, verdict } = detection;

  function renderButton(action: ThreatAction, isPrimary: boolean): ReactElement {
    const isSystemApp = action === 'uninstall' && subject.type === 'app' && subject.isSystem;
    const primaryVariant = verdict === 'malware' && action !== 'ignore' ? 'filled' : 'tonal';
    return (
      <Button
        size="small"
        variant={isPrimary ? primaryVariant : 'text'}
        label={t(`threats.${isSystemApp ? 'openAppInfo' : action}`)}
        isBusy={isBusy && isPrimary}
        isDisabled={isBusy && !isPrimary}
        onPress={() => onAction(action)}
      />
    );
  }

  if (subject.type === 'document') {
    return renderButton('ignore', true);
  }
  return (
    <ButtonRow primary={renderButton(subject.type === 'app' ? 'uninstall' : 'quarantine', true)}>
      {subject.type === 'file' && renderButton('delete', false)}
      {renderButton('ignore', false)}
    </ButtonRow>
  );
}

export function ThreatCard(props: ThreatCardProps): ReactElement {
  const { detection, onShowDetails } = props;
  return (
    <Card style={styles.card}>
      <DetectionHeading detection={detection} />
      {detection.action === 'pending' && (
        <>
          <ThreatExplanation detection={detection} onShowDetails={onShowDetails} />
          <ThreatButtons {...props} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
