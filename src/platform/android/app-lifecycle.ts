import { AppState } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
