import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Detection } from '../../services/detections/detection';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { ReasonList } from './ReasonList';

/** The details sheet has the rest. */
const MAX_REASON_COUNT = 4;

interface ThreatExplanationProps {
  detection: Detection;
  onShowDetails: () => void;
}

/** Advice for known malware, and the reasons of highest weight for a suspicion. */
export function ThreatExplanation({
  detection,
  onShowDetails,
}: ThreatExplanationProps): ReactElement {
  const { t } = useTranslation();
  const { subject, verdict, threatName, reasons, memberPath } = detection;
  const isSuspicious = verdict === 'suspicious';
  const omittedCount = reasons.length - MAX_REASON_COUNT;
  return (
    <View style={styles.explanation}>
      <View style={styles.texts}>
        {isSuspicious ? (
          <>
            <Text variant="label">{t('threats.reasonsTitles.suspicious')}</Text>
            <ReasonList reasons={reasons.slice(0, MAX_REASON_COUNT)} />
            {omittedCount > 0 && (
              <Text variant="secondary">{t('threats.moreReasons', { count: omittedCount })}</Text>
            )}
          </>
        ) : (
          <Text>
            {t(`threats.${memberPath === null ? 'advice' : 'containerAdvice'}.${subject.type}`)}
          </Text>
        )}
        {memberPath !== null && (
          <UntrustedText variant="secondary">
            {t('threats.member', { path: memberPath })}
          </UntrustedText>
        )}
        {isSuspicious && subject.type === 'document' && <Text>{t('threats.documentHint')}</Text>}
      </View>
      <IconButton
        icon={Info}
        label={t('threats.details.open', { name: threatName })}
        onPress={onShowDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
});
