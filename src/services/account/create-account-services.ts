import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import type { ServerEvent } from '../../api/server-events';
import { createLicenseService, type LicenseService } from '../license/license-service';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { type Account, createAccount } from './account';
import { startLiveEvents } from './live-events';
import type { Session } from './session';

export interface AccountServices {
  account: Account;
  license: LicenseService;
}

interface Dependencies {
  api: ApiClient;
  session: Session;
  threatDb: ThreatDatabase;
}

export function createAccountServices(
  context: ServiceContext,
  { api, session, threatDb }: Dependencies,
): AccountServices & { startLiveEvents(): void } {
  const { changes, platform } = context;
  const license = createLicenseService(context, api, session);

  function handleEvent({ type, threatDbVersion }: ServerEvent): void {
    if (threatDbVersion !== null && threatDbVersion > (threatDb.getInfo()?.version ?? 0)) {
      changes.publishChange('available-updates');
    }
    if (type === 'ready' || type === 'devices_changed') {
      changes.publishChange('devices');
    }
    if (type === 'ready' || type === 'license_changed') {
      license.checkLicense().catch((error: unknown) => {
        // After a failed request, the next update check or connection tries again.
        if (!(error instanceof ApiError)) {
          platform.logger.logError('Cannot check the license', error);
        }
      });
    }
  }

  return {
    account: createAccount(context, api, session),
    license,
    startLiveEvents: () => startLiveEvents(context, session, handleEvent),
  };
}
