import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import type { ScreenProps } from '../routes';
import { FieldFormScreen } from '../shared/FieldFormScreen';
import { useCodeForm } from './useSignIn';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useCodeForm(email);
  return (
    <FieldFormScreen
      picture={<IconTile icon={Mail} tone="neutral" size={72} />}
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email })}
      form={form}
      // No `maxLength`: it would truncate a pasted code that contains spaces.
      field={{
        variant: 'code',
        label: t('signIn.codeLabel'),
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        enterKeyHint: 'done',
        autoFocus: true,
      }}
      submitLabel={t('signIn.submit')}
      secondaryButton={
        <Button
          variant="text"
          label={t('signIn.resend')}
          isBusy={form.isResending}
          onPress={form.resendCode}
        />
      }
    />
  );
}
