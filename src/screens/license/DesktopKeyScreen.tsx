import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import { parseDesktopKey } from '../../services/license/desktop-key';
import { IconTile } from '../../ui/IconTile';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { describeError } from '../shared/describe-error';
import { FieldFormScreen } from '../shared/FieldFormScreen';
import { useServices } from '../shared/services-context';
import { useFieldForm } from '../shared/useFieldForm';

function describeFailure(error: unknown): string {
  const failure = error instanceof ApiError && error.failure;
  switch (failure) {
    case 'invalid_key':
    case 'already_licensed':
    case 'entitlement_in_use':
    case 'entitlement_revoked':
      return i18n.t(`license.keyRefusals.${failure}`);
    default:
      return describeError(error);
  }
}

export function DesktopKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const { license } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const form = useFieldForm({
    initialInput: '',
    parseInput: parseDesktopKey,
    invalidMessage: t('license.keyMalformed'),
    submitValue: (key) => license.redeemDesktopKey(key),
    onSuccess() {
      navigation.goBack();
      showToast({ message: t('license.licensed') });
    },
    describeFailure,
  });
  return (
    <FieldFormScreen
      picture={<IconTile icon={KeyRound} tone="neutral" size={72} />}
      title={t('license.keyTitle')}
      message={t('license.keyMessage')}
      form={form}
      field={{
        label: t('license.keyLabel'),
        placeholder: t('license.keyPlaceholder'),
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
        enterKeyHint: 'done',
        autoFocus: true,
      }}
      submitLabel={t('license.keySubmit')}
    />
  );
}
