import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ParameterList } from '../screens/routes';
import { useServices } from '../screens/shared/services-context';

/** Opens the screen that a notification or the widget asked for. */
export function useRequestedScreen(
  container: NavigationContainerRef<ParameterList>,
  isReady: boolean,
): void {
  const { requestedScreen } = useServices().notifications;
  const request = useStore(requestedScreen);

  useEffect(() => {
    if (!isReady || request === null) {
      return;
    }
    requestedScreen.setState(null, true);
    // Any other root means that onboarding has not ended.
    if (container.getRootState()?.routes[0]?.name === 'Home') {
      container.dispatch(CommonActions.navigate(request.name, request.parameters, { pop: true }));
    }
  }, [container, isReady, request, requestedScreen]);
}
