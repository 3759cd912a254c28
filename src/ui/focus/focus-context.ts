import { createContext, use } from 'react';

import type { FocusManager, FocusScope } from './focus-manager';

/** Supplied on a TV only. On other devices Android alone moves the focus. */
export const FocusManagerContext = createContext<FocusManager | null>(null);

export const FocusScopeContext = createContext<FocusScope | null>(null);

export function useFocusScope(): FocusScope | null {
  const manager = use(FocusManagerContext);
  const scope = use(FocusScopeContext);
  return manager && (scope ?? manager.rootScope);
}

export function useIsTv(): boolean {
  return use(FocusManagerContext) !== null;
}
