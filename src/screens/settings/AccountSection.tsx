import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useLicense } from '../license/useLicense';
import { useEmailFormatter } from '../parental-control/useParentalControl';
import { useStackNavigation } from '../routes';
import { useSession } from '../shared/useSession';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const license = useLicense();
  const formatEmail = useEmailFormatter();
  const icon = <IconTile icon={User} tone="neutral" />;
  return (
    <ListGroup title={t('settings.account')}>
      {session.status === 'signed_in' ? (
        <ListRow
          leading={icon}
          title={formatEmail(session.email)}
          untrusted="title"
          subtitle={license ? t(`license.titles.${license.state}`) : t('settings.signedIn')}
          onPress={() => navigation.navigate('License')}
        />
      ) : (
        <ListRow
          leading={icon}
          title={t('signIn.submit')}
          subtitle={
            session.status === 'expired'
              ? t('settings.sessionExpired', { email: formatEmail(session.email) })
              : t('settings.signInSummary')
          }
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ListGroup>
  );
}
