import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './tokens';

interface ConfirmationSheetProps {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before an irreversible action. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  function confirmAndClose(): void {
    props.onConfirm();
    props.onClose();
  }
  return (
    <Sheet title={props.question} onClose={props.onClose}>
      <Text>{props.consequence}</Text>
      <View style={styles.buttons}>
        <Button variant="destructive" label={props.confirmLabel} onPress={confirmAndClose} />
        <Button variant="text" label={t('common.cancel')} onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.md, marginTop: SPACING.md } });
