import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TextGroup } from '../../ui/TextGroup';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useServices } from '../shared/services-context';

interface StepsCardProps {
  title: string;
  message?: string;
  steps: readonly string[];
}

export function StepsCard({ title, message, steps }: StepsCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && <Text>{message}</Text>}
      {steps.map((step, index) => (
        <TextGroup key={step} style={styles.step}>
          <Text
            variant="value"
            isCentered
            style={[styles.number, { backgroundColor: colors.track }]}
          >
            {index + 1}
          </Text>
          <Text color="text" style={styles.text}>
            {step}
          </Text>
        </TextGroup>
      ))}
    </Card>
  );
}

export function SafeModeCard(): ReactElement {
  const { t } = useTranslation();
  const { kind } = useServices().platform.device;
  return (
    <StepsCard
      title={t('unlockAssistant.safeMode.title')}
      message={t('unlockAssistant.safeMode.message')}
      steps={t(`unlockAssistant.safeMode.${kind}`, { returnObjects: true })}
    />
  );
}

const NUMBER_SIZE = 28;

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: { minWidth: NUMBER_SIZE, paddingVertical: SPACING.xs, borderRadius: NUMBER_SIZE / 2 },
  text: { flex: 1, paddingTop: SPACING.xs },
});
