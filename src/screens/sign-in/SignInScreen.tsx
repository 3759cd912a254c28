import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { Mark } from '../../ui/Mark';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import { useHomeReset } from '../shared/useHomeReset';
import { useSession } from '../shared/useSession';
import { useEmailForm } from './useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const resetToHome = useHomeReset();
  const isExpired = session.status === 'expired';
  const form = useEmailForm(isExpired ? session.email : '');
  return (
    <ScrollScreen
      isForm
      footer={
        <>
          <Button
            label={t('signIn.sendCode')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          <Button variant="text" label={t('signIn.notNow')} onPress={resetToHome} />
        </>
      }
    >
      <Hero
        picture={<Mark size={72} />}
        title={t(isExpired ? 'signIn.expiredTitle' : 'signIn.title')}
        message={t(isExpired ? 'signIn.expiredMessage' : 'signIn.message')}
      />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </ScrollScreen>
  );
}
