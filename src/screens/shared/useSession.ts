import { useStore } from 'zustand';

import type { SessionState } from '../../services/account/session';
import { useServices } from './services-context';

export function useSession(): SessionState {
  return useStore(useServices().session.state);
}
