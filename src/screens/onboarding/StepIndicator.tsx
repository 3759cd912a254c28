import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getProgressAccessibilityProps } from '../../ui/progress';
import { TextGroup } from '../../ui/TextGroup';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const step = stepIndex + 1;
  const label = t('onboarding.progress', { step, stepCount });
  return (
    <TextGroup
      {...getProgressAccessibilityProps({ label, fraction: step / stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < step ? colors.filled : colors.border },
          ]}
        />
      ))}
    </TextGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: SPACING.xs, borderRadius: RADII.pill },
});
