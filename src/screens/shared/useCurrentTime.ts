import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

import { useServices } from './services-context';

/** Returns the wall time, and renders again each minute so that "5 min ago" stays true. */
export function useCurrentTime(): number {
  const { clock } = useServices().platform;
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return clock.getWallTime();
}
