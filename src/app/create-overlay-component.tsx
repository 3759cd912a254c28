import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ComponentType, type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import type { OverlayScreenProps } from '../screens/shared/overlay-screen';
import { useServices } from '../screens/shared/services-context';
import type { Services } from '../services/create-services';
import { FONT_ASSETS } from '../ui/font-assets';
import { createProviders } from './create-providers';
import { OVERLAY_ROUTES } from './overlay-routes';
import { RecoveryScreen } from './RecoveryScreen';

function OverlayScreen({ request }: OverlayScreenProps): ReactElement | null {
  const { overlay } = useServices().platform;
  const Screen = OVERLAY_ROUTES[request.route];
  // A screen that throws in its first render never commits, so the native cover stays.
  useEffect(() => overlay.reportDrawn(request.id), [overlay, request.id]);
  if (Screen === undefined) {
    throw new Error(`route "${request.route}" is not in OVERLAY_ROUTES`);
  }
  return <Screen request={request} />;
}

/** Renders nothing until the services have started. Until then, and if they fail, the native cover is shown. */
function OverlayContent(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { logger, overlay } = services.platform;
  const request = useSyncExternalStore(overlay.onChange, overlay.getCurrent);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isSuccess: isStarted } = useQuery({
    queryKey: ['overlay-startup'],
    queryFn: () => services.start().then(() => true),
  });

  if (request === null || !isStarted || (!areFontsLoaded && fontError === null)) {
    return null;
  }
  return (
    <ErrorBoundary
      key={request.id}
      onError={(error) => logger.logError(`Overlay "${request.route}" failed to render`, error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen
          title={t('errors.screenFailed')}
          message={request.cover.failureMessage ?? request.cover.message}
          onRetry={() => resetErrorBoundary()}
        />
      )}
    >
      <OverlayScreen request={request} />
    </ErrorBoundary>
  );
}

/** Creates the root of the overlay Activity. Call once per process. */
export function createOverlayComponent(services: Services): ComponentType {
  const Providers = createProviders(services);
  return function OverlayRoot(): ReactElement {
    return (
      <Providers>
        <OverlayContent />
      </Providers>
    );
  };
}
