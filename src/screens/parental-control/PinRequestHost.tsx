import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FocusBoundary } from '../../ui/focus/FocusBoundary';
import { useServices } from '../shared/services-context';
import { PinPrompt } from './PinPrompt';

/** Shows the prompt when a service needs the PIN. Each React root mounts one. */
export function PinRequestHost(): ReactElement | null {
  const { t } = useTranslation();
  const { pinRequests } = useServices().parentalControl;
  const hostId = useId();
  const isPrompting = useStore(pinRequests.promptingHostId) === hostId;
  useEffect(() => pinRequests.addHost(hostId), [pinRequests, hostId]);

  if (!isPrompting) {
    return null;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('parentalControl.title')}
      onRequestClose={pinRequests.cancelRequest}
    >
      {/* A modal is a separate native window, whose insets the outer provider does not reach. */}
      <SafeAreaProvider>
        <FocusBoundary isModal>
          <PinPrompt
            title={t('parentalControl.prompt.settingsTitle')}
            message={t('parentalControl.prompt.settingsMessage')}
            close={{ label: t('common.cancel'), onPress: pinRequests.cancelRequest }}
            verifyPin={pinRequests.submitPin}
          />
        </FocusBoundary>
      </SafeAreaProvider>
    </Modal>
  );
}
