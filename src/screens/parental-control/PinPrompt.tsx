import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n/i18n';
import type { PinResult } from '../../services/parental-control/pin-store';
import { type Action, Button } from '../../ui/Button';
import { ForgotPin } from './ForgotPin';
import { PinEntry } from './PinEntry';
import { usePinTimers } from './usePinTimers';

interface PinPromptProps {
  picture?: ReactNode;
  title: string;
  message: string;
  close: Action;
  verifyPin: (pin: string) => Promise<PinResult>;
}

function describeResult(result: PinResult): string | null {
  switch (result.type) {
    case 'wrong':
      return i18n.t('parentalControl.prompt.wrong', { count: result.remainingAttemptCount });
    case 'unreadable':
      return i18n.t('parentalControl.prompt.unreadable');
    case 'locked_out':
      // The countdown is the message, and nothing must remain when it ends.
      return '';
    default:
      return null;
  }
}

export function PinPrompt({ verifyPin, ...entryProps }: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const { lockoutMs, resetDelayMs } = usePinTimers();
  const [isRecovering, setIsRecovering] = useState(false);
  const count = Math.ceil(lockoutMs / millisecondsInSecond);

  if (isRecovering) {
    return <ForgotPin onClose={() => setIsRecovering(false)} />;
  }
  return (
    <PinEntry
      {...entryProps}
      disabledMessage={count > 0 ? t('parentalControl.prompt.lockedOut', { count }) : undefined}
      warning={resetDelayMs === null ? undefined : t('parentalControl.prompt.resetPending')}
      footer={
        <Button
          variant="text"
          label={t('parentalControl.prompt.forgot')}
          onPress={() => setIsRecovering(true)}
        />
      }
      onSubmit={async (pin) => describeResult(await verifyPin(pin))}
    />
  );
}
