import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Mark } from '../../ui/Mark';
import { FieldFormScreen } from '../shared/FieldFormScreen';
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
    <FieldFormScreen
      picture={<Mark size={72} />}
      title={t(isExpired ? 'signIn.expiredTitle' : 'signIn.title')}
      message={t(isExpired ? 'signIn.expiredMessage' : 'signIn.message')}
      form={form}
      field={{
        label: t('signIn.emailLabel'),
        placeholder: t('signIn.emailPlaceholder'),
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'send',
      }}
      submitLabel={t('signIn.sendCode')}
      secondaryButton={<Button variant="text" label={t('signIn.notNow')} onPress={resetToHome} />}
    />
  );
}
