import type { ThreatActions } from '../detections/threat-actions';
import type { ServiceContext } from '../service-context';

/** Permissions and files can change while the user is in another app. Reads them now and on each return. */
export function watchDeviceState(
  { changes, platform }: ServiceContext,
  threatActions: ThreatActions,
): void {
  function refreshDeviceState(): void {
    changes.publishChange('permissions');
    threatActions.resolveStaleDetections().catch((error: unknown) => {
      platform.logger.logError('Cannot check the pending detections', error);
    });
  }

  platform.lifecycle.onForegroundChange((isInForeground) => isInForeground && refreshDeviceState());
  refreshDeviceState();
}
