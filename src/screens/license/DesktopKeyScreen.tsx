import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import { parseDesktopKey } from '../../services/license/desktop-key';
import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useFieldForm } from '../sign-in/useFieldForm';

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
    <ScrollScreen
      isForm
      footer={
        <Button
          label={t('license.keySubmit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Hero
        picture={<IconTile icon={KeyRound} tone="neutral" size={72} />}
        title={t('license.keyTitle')}
        message={t('license.keyMessage')}
      />
      <TextField
        label={t('license.keyLabel')}
        placeholder={t('license.keyPlaceholder')}
        value={form.input}
        errorMessage={form.errorMessage}
        onChangeText={form.setInput}
        onSubmitEditing={form.submitForm}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
    </ScrollScreen>
  );
}
