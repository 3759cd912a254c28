import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  parseRecoveryCode,
  WrongRecoveryCodeError,
} from '../../services/parental-control/recovery-code';
import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useFieldForm } from '../sign-in/useFieldForm';

interface RecoveryCodeFormProps {
  onVerified: (resetPin: (pin: string) => Promise<string>) => void;
  onBack: () => void;
}

export function RecoveryCodeForm({ onVerified, onBack }: RecoveryCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { recovery } = useServices().parentalControl;
  const form = useFieldForm({
    initialInput: '',
    parseInput: parseRecoveryCode,
    invalidMessage: t('parentalControl.forgot.codeMalformed'),
    submitValue: (code) => recovery.verifyRecoveryCode(code),
    onSuccess: (resetPin) => onVerified(resetPin),
    describeFailure: (error) =>
      error instanceof WrongRecoveryCodeError
        ? t('parentalControl.forgot.codeRefused')
        : describeError(error),
  });
  return (
    <ScrollScreen
      isForm
      onBack={onBack}
      footer={
        <Button
          label={t('parentalControl.continue')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Hero
        picture={<IconTile icon={KeyRound} tone="parentalControl" size={72} />}
        title={t('parentalControl.forgot.codeTitle')}
        message={t('parentalControl.forgot.codeMessage')}
      />
      <TextField
        label={t('parentalControl.forgot.codeLabel')}
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
        // A keyboard does not learn what is typed into a password field.
        keyboardType="visible-password"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
    </ScrollScreen>
  );
}
