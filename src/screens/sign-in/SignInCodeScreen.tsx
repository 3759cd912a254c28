import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import type { ScreenProps } from '../routes';
import { useCodeForm } from './useSignIn';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useCodeForm(email);
  return (
    <ScrollScreen
      isForm
      footer={
        <>
          <Button label={t('signIn.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
          <Button
            variant="text"
            label={t('signIn.resend')}
            isBusy={form.isResending}
            onPress={form.resendCode}
          />
        </>
      }
    >
      <Hero
        picture={<IconTile icon={Mail} tone="neutral" size={72} />}
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email })}
      />
      {/* No `maxLength`: it would truncate a pasted code that contains spaces. */}
      <TextField
        variant="code"
        label={t('signIn.codeLabel')}
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
      />
    </ScrollScreen>
  );
}
