import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

import { useServices } from './services-context';

/** Returns the wall time, and renders again each minute so that "5 min ago" stays true. */
export function useCurrentTime(): number {
  const { clock } = useServices().platform;
  const [tickCount, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(millisecondsInMinute, renderAgain), [clock, tickCount]);
  return clock.getWallTime();
}
