import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';

import type { PinTimers } from '../../services/parental-control/pin-store';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

const IDLE_TIMERS: PinTimers = { lockoutMs: 0, resetDelayMs: null };

/** Counts down while a lockout or a reset is running. The service, not this hook, enforces both. */
export function usePinTimers(): PinTimers {
  const { clock } = useServices().platform;
  const { data = IDLE_TIMERS, refetch } = useServiceQuery(
    ['parental-control', 'timers'],
    ({ parentalControl }) => parentalControl.getPinTimers(),
  );

  useEffect(() => {
    if (data.lockoutMs === 0 && data.resetDelayMs === null) {
      return undefined;
    }
    const delayMs =
      data.lockoutMs > 0
        ? data.lockoutMs % millisecondsInSecond || millisecondsInSecond
        : millisecondsInMinute;
    return clock.startTimer(delayMs, () => void refetch());
  }, [clock, data, refetch]);

  return data;
}
