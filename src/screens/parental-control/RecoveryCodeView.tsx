import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface RecoveryCodeViewProps {
  code: string;
  onDone: () => void;
}

/** It offers no Copy: the clipboard and the keyboard's history are on the child's device. */
export function RecoveryCodeView({ code, onDone }: RecoveryCodeViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      onBack={onDone}
      footer={<Button label={t('parentalControl.recoveryCode.confirm')} onPress={onDone} />}
    >
      <Hero
        picture={<IconTile icon={KeyRound} tone="parentalControl" size={72} />}
        title={t('parentalControl.recoveryCode.title')}
        message={t('parentalControl.recoveryCode.message')}
      />
      <Card style={styles.card}>
        <Text variant="section" isCentered isTabular style={styles.code}>
          {code}
        </Text>
      </Card>
      <Text variant="secondary" isCentered>
        {t('parentalControl.recoveryCode.advice')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  code: { letterSpacing: 1 },
});
