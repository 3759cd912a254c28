import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '../../services/parental-control/pin-store';
import { describeError } from '../shared/describe-error';
import { useHaptics } from './useHaptics';

/** Resolves to null if the PIN is accepted, and otherwise to the reason in the user's words. */
export type PinHandler = (pin: string) => Promise<string | null>;

interface PinInput {
  digitCount: number;
  rejectionCount: number;
  errorMessage: string | null;
  isBusy: boolean;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitPin: () => void;
}

export function usePinInput(handlePin: PinHandler): PinInput {
  const { t } = useTranslation();
  const playEffect = useHaptics();
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);

  function showOutcome(message: string | null): void {
    playEffect(message === null ? 'confirm' : 'reject');
    setErrorMessage(message);
    setRejectionCount((count) => (message === null ? count : count + 1));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: handlePin,
    onSuccess: showOutcome,
    onError: (error) => showOutcome(describeError(error)),
    onSettled: () => setDigits(''),
    // The cache would otherwise keep the PIN for minutes.
    gcTime: 0,
    meta: { showsOwnError: true },
  });

  function editDigits(edit: (digits: string) => string): void {
    if (!isPending) {
      playEffect('key');
      setDigits(edit);
    }
  }

  return {
    digitCount: digits.length,
    rejectionCount,
    errorMessage,
    isBusy: isPending,
    appendDigit: (digit) => editDigits((value) => (value + digit).slice(0, PIN_MAX_LENGTH)),
    deleteDigit: () => editDigits((value) => value.slice(0, -1)),
    submitPin() {
      if (digits.length < PIN_MIN_LENGTH) {
        showOutcome(t('parentalControl.prompt.tooShort'));
      } else if (!isPending) {
        mutate(digits);
      }
    },
  };
}
