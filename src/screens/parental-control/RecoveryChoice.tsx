import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maskEmail } from '../../i18n/mask-email';
import { Footnote } from '../../ui/Footnote';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { useServiceQuery } from '../shared/useServiceQuery';

interface RecoveryChoiceProps {
  onChooseCode: () => void;
  onChooseEmail: (maskedEmail: string) => void;
  onBack: () => void;
}

/** Anyone who holds the device can open this, also above the lock screen, so the address is masked. */
export function RecoveryChoice(props: RecoveryChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { data: byEmail } = useServiceQuery(['parental-control', 'email'], ({ parentalControl }) =>
    parentalControl.recovery.getEmailRecovery(),
  );
  return (
    <ScrollScreen title={t('parentalControl.forgot.title')} onBack={props.onBack}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={KeyRound} tone="parentalControl" />}
          title={t('parentalControl.forgot.useCode')}
          subtitle={t('parentalControl.forgot.useCodeMessage')}
          onPress={props.onChooseCode}
        />
        {byEmail?.status === 'available' && (
          <ListRow
            leading={<IconTile icon={Mail} tone="parentalControl" />}
            title={t('parentalControl.forgot.useEmail')}
            subtitle={t('parentalControl.forgot.useEmailMessage')}
            onPress={() => props.onChooseEmail(maskEmail(byEmail.email))}
          />
        )}
      </ListGroup>
      <Footnote>
        {byEmail?.status === 'no_owner' && t('parentalControl.forgot.noOwner')}
        {byEmail?.status === 'signed_out' &&
          t('parentalControl.forgot.signedOut', { email: maskEmail(byEmail.email) })}
      </Footnote>
    </ScrollScreen>
  );
}
