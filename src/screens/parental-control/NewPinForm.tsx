import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinEntry } from './PinEntry';

interface NewPinFormProps {
  onChoose: (pin: string) => Promise<void>;
  onCancel: () => void;
}

/** Asks for a new PIN twice. */
export function NewPinForm({ onChoose, onCancel }: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function handlePin(pin: string): Promise<string | null> {
    if (firstPin === null) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      await onChoose(pin);
    } else {
      setFirstPin(null);
      return t('parentalControl.newPin.mismatch');
    }
    return null;
  }

  return (
    <PinEntry
      title={t(`parentalControl.newPin.${firstPin === null ? 'title' : 'repeatTitle'}`)}
      message={t(`parentalControl.newPin.${firstPin === null ? 'message' : 'repeatMessage'}`)}
      close={{ label: t('common.cancel'), onPress: onCancel }}
      onSubmit={handlePin}
    />
  );
}
