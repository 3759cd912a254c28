import { type ComponentType, type ReactElement, useEffect, useSyncExternalStore } from 'react';

import type { OverlayScreenProps } from '../screens/shared/overlay-screen';
import { useServices } from '../screens/shared/services-context';
import { useCoverAction } from '../screens/shared/useCoverAction';
import type { Services } from '../services/create-services';
import { Button } from '../ui/Button';
import { createProviders } from './create-providers';
import { OVERLAY_ROUTES } from './overlay-routes';
import { RecoveryBoundary } from './RecoveryBoundary';
import { useStartup } from './useStartup';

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

function CoverActionButton({ request }: OverlayScreenProps): ReactElement {
  return <Button variant="tonal" {...useCoverAction(request)} />;
}

/** Renders nothing until the services have started. Until then, and if they fail, the native cover is shown. */
function OverlayContent(): ReactElement | null {
  const { overlay } = useServices().platform;
  const request = useSyncExternalStore(overlay.onChange, overlay.getCurrent);
  const startup = useStartup(async () => null);

  if (request === null || !startup?.isSuccess) {
    return null;
  }
  return (
    <RecoveryBoundary
      key={request.id}
      name={`Overlay "${request.route}"`}
      message={request.cover.failureMessage ?? request.cover.message}
      footer={<CoverActionButton request={request} />}
    >
      <OverlayScreen request={request} />
    </RecoveryBoundary>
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
