import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { maskEmail } from '../../i18n/mask-email';
import type { InstalledApp } from '../../platform/installed-apps';
import { isAppLocked } from '../../services/parental-control/app-locks';
import type { ParentalStatus } from '../../services/parental-control/parental-control';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

interface LockableApps {
  query: UseQueryResult<InstalledApp[]>;
  apps: (InstalledApp & { isLocked: boolean })[] | undefined;
  lockedCount: number | undefined;
}

export function useParentalStatus(): UseQueryResult<ParentalStatus> {
  return useServiceQuery(['parental-control', 'status'], ({ parentalControl }) =>
    parentalControl.getStatus(),
  );
}

/** Loads nothing while parental control is off. */
export function useLockableApps(): LockableApps {
  const { parentalControl } = useServices();
  const status = useParentalStatus().data;
  // Listing apps is slow, so a switch must not repeat it. This topic changes on each return to Parapet.
  const query = useQuery({
    queryKey: ['permissions', 'lockable-apps'],
    queryFn: () => parentalControl.listApps(),
    enabled: status?.isEnabled === true,
  });
  const apps = status && query.data?.map((app) => ({ ...app, isLocked: isAppLocked(app, status) }));
  return { query, apps, lockedCount: apps?.filter(({ isLocked }) => isLocked).length };
}

/** True unless parental control is known to be off, since the restricted user may then hold the device. */
export function useIsEmailMasked(): boolean {
  return useParentalStatus().data?.isEnabled !== false;
}

/** Returns a function that gives the account's address as a screen may show it. */
export function useEmailFormatter(): (email: string) => string {
  return useIsEmailMasked() ? maskEmail : (email) => email;
}
