import { useMutation } from '@tanstack/react-query';
import User from 'lucide-react-native/icons/user';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/toast-store';
import { useEmailFormatter } from '../parental-control/useParentalControl';
import { useServices } from '../shared/services-context';
import { useHomeReset } from '../shared/useHomeReset';

type AccountAction = 'signOut' | 'deleteAccount';

export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const showToast = useToast();
  const resetToHome = useHomeReset();
  const formatEmail = useEmailFormatter();
  const [actionToConfirm, setActionToConfirm] = useState<AccountAction>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: AccountAction) => account[action](),
    onSuccess(_result, action) {
      resetToHome();
      showToast({ message: t(`license.${action}.done`) });
    },
  });
  const getButtonProps = (action: AccountAction): ComponentProps<typeof Button> => ({
    label: t(`license.${action}.label`),
    isBusy: isPending && variables === action,
    isDisabled: isPending && variables !== action,
    onPress: () => setActionToConfirm(action),
  });
  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          leading={<IconTile icon={User} tone="neutral" />}
          title={formatEmail(email)}
          untrusted="title"
          subtitle={t('settings.signedIn')}
        />
      </ListGroup>
      <Button variant="tonal" {...getButtonProps('signOut')} />
      <Button variant="text" {...getButtonProps('deleteAccount')} />
      {actionToConfirm && (
        <ConfirmationSheet
          question={t(`license.${actionToConfirm}.question`)}
          consequence={t(`license.${actionToConfirm}.consequence`)}
          confirmLabel={t(`license.${actionToConfirm}.confirm`)}
          onConfirm={() => mutate(actionToConfirm)}
          onClose={() => setActionToConfirm(undefined)}
        />
      )}
    </>
  );
}
