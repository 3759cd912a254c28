import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/api-error';
import { parseCode } from '../../services/account/sign-in-input';
import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useFieldForm } from '../shared/useFieldForm';

interface EmailCodeFormProps {
  maskedEmail: string;
  onVerified: (scheduleReset: (pin: string) => Promise<void>) => void;
  onBack: () => void;
}

/** Sending is a separate step: leaving to read the mail closes the prompt, and the code must still work afterwards. */
export function EmailCodeForm({
  maskedEmail,
  onVerified,
  onBack,
}: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { recovery } = useServices().parentalControl;
  const sending = useMutation({
    mutationFn: () => recovery.requestEmailCode(),
    meta: { showsOwnError: true },
  });
  const form = useFieldForm({
    initialInput: '',
    parseInput: parseCode,
    invalidMessage: t('signIn.codeMalformed'),
    submitValue: (code) => recovery.verifyEmailCode(code),
    onSuccess: (scheduleReset) => onVerified(scheduleReset),
    describeFailure: (error) =>
      isApiError(error, 'invalid_code') ? t('signIn.codeRefused') : describeError(error),
  });
  const canContinue = sending.isSuccess || form.input !== '';
  return (
    <ScrollScreen
      isForm
      onBack={onBack}
      footer={
        <>
          {canContinue && (
            <Button
              label={t('parentalControl.continue')}
              isBusy={form.isSubmitting}
              onPress={form.submitForm}
            />
          )}
          <Button
            variant={canContinue ? 'text' : 'filled'}
            label={t(canContinue ? 'signIn.resend' : 'parentalControl.forgot.sendCode')}
            isBusy={sending.isPending}
            onPress={() => sending.mutate()}
          />
        </>
      }
    >
      <Hero
        picture={<IconTile icon={Mail} tone="parentalControl" size={72} />}
        title={t('parentalControl.forgot.emailTitle')}
        message={t(`parentalControl.forgot.${sending.isSuccess ? 'emailSent' : 'emailMessage'}`, {
          email: maskedEmail,
        })}
      />
      <TextField
        variant="code"
        label={t('signIn.codeLabel')}
        value={form.input}
        errorMessage={
          form.errorMessage ?? (sending.error ? describeError(sending.error) : undefined)
        }
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
      />
    </ScrollScreen>
  );
}
