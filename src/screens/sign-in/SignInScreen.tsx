import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Mark } from '../../ui/Mark';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { useIsEmailMasked, useParentalStatus } from '../parental-control/useParentalControl';
import { FieldFormScreen } from '../shared/FieldFormScreen';
import { useHomeReset } from '../shared/useHomeReset';
import { useSession } from '../shared/useSession';
import { useEmailForm } from './useSignIn';

function EmailForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const resetToHome = useHomeReset();
  const isExpired = useSession().status === 'expired';
  const form = useEmailForm(initialEmail);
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

export function SignInScreen(): ReactElement {
  const session = useSession();
  const parentalStatus = useParentalStatus();
  const isEmailMasked = useIsEmailMasked();
  if (session.status === 'expired' && parentalStatus.isPending) {
    return <ScrollScreen query={parentalStatus} />;
  }
  const initialEmail = session.status === 'expired' && !isEmailMasked ? session.email : '';
  return <EmailForm initialEmail={initialEmail} />;
}
