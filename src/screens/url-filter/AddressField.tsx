import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui/TextField';

interface AddressFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function AddressField({ onSubmit, ...props }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('urlFilter.editor.field')}
      placeholder={t('urlFilter.editor.placeholder')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
