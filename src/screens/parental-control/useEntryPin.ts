import { useEffect } from 'react';

import { SettingsLockedError } from '../../services/parental-control/settings-guard';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';

/** Asks for the PIN as a screen opens, and leaves the screen without it. The services still check each change. */
export function useEntryPin(check: 'requirePin' | 'requireSettingsAccess'): void {
  const { parentalControl, platform } = useServices();
  const navigation = useStackNavigation();
  useEffect(() => {
    parentalControl[check]().catch((error: unknown) => {
      if (!(error instanceof SettingsLockedError)) {
        platform.logger.logError('Cannot check the access to a screen', error);
      } else if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }, [check, navigation, parentalControl, platform]);
}
