import { useEffect, useReducer } from 'react';

import type { PreviewSession } from './session';

const CLOCK_REFRESH_MS = 10_000;

/** Renders the component again when the simulated device changes, and as its clock runs. */
export function useSessionChanges(session: PreviewSession): void {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => session.subscribe(renderAgain), [session]);
  useEffect(() => {
    const timer = setInterval(renderAgain, CLOCK_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
}
