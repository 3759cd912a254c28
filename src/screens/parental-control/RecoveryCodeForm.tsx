import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  parseRecoveryCode,
  WrongRecoveryCodeError,
} from '../../services/parental-control/recovery-code';
import { IconTile } from '../../ui/IconTile';
import { describeError } from '../shared/describe-error';
import { FieldFormScreen } from '../shared/FieldFormScreen';
import { useServices } from '../shared/services-context';
import { useFieldForm } from '../shared/useFieldForm';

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
    <FieldFormScreen
      picture={<IconTile icon={KeyRound} tone="parentalControl" size={72} />}
      title={t('parentalControl.forgot.codeTitle')}
      message={t('parentalControl.forgot.codeMessage')}
      form={form}
      field={{
        label: t('parentalControl.forgot.codeLabel'),
        // A keyboard does not learn what is typed into a password field.
        keyboardType: 'visible-password',
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
        enterKeyHint: 'done',
        autoFocus: true,
      }}
      submitLabel={t('parentalControl.continue')}
      onBack={onBack}
    />
  );
}
