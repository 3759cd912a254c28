import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import type { Services } from '../services/create-services';
import { createProviders } from './create-providers';
import { Startup } from './Startup';

/** Call once per process, before the first render. */
export function createRootComponent(services: Services): ComponentType {
  const { logger } = services.platform;
  const Providers = createProviders(services);
  preventAutoHideAsync().catch((error: unknown) => {
    logger.logError('Cannot hold the splash screen', error);
  });

  return function Root(): ReactElement {
    return (
      <Providers>
        <Startup />
      </Providers>
    );
  };
}
