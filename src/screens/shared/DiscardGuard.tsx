import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { useStackNavigation } from '../routes';

interface DiscardGuardProps {
  hasChanges: boolean;
  question: string;
  consequence: string;
  confirmLabel: string;
}

/** Asks before the screen is left with unsaved input. */
export function DiscardGuard({ hasChanges, ...texts }: DiscardGuardProps): ReactElement | null {
  const navigation = useStackNavigation();
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingExit(data.action));
  return (
    pendingExit && (
      <ConfirmationSheet
        {...texts}
        onConfirm={() => navigation.dispatch(pendingExit)}
        onClose={() => setPendingExit(null)}
      />
    )
  );
}
