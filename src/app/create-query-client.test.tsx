import { QueryObserver } from '@tanstack/react-query';

import { createManualClock } from '../../dev/stand-ins/clock';
import { createChangeFeed } from '../services/change-feed';
import { createQueryClient } from './create-query-client';

const READ_DURATION_MS = 30;
const CHANGE_INTERVAL_MS = 10;

/** Changes a count 20 times, faster than a query can read it. */
async function runBurst() {
  const clock = createManualClock();
  const changes = createChangeFeed();
  const client = createQueryClient({ changes, platform: {} }, null);
  let count = 0;
  const observer = new QueryObserver(client, {
    queryKey: ['detections'],
    gcTime: Infinity,
    queryFn() {
      const result = count;
      return new Promise((resolve) => clock.startTimer(READ_DURATION_MS, () => resolve(result)));
    },
  });
  observer.subscribe(() => {});
  while (count < 20) {
    count += 1;
    changes.publishChange('detections');
    await clock.advance(CHANGE_INTERVAL_MS);
  }
  return { clock, observer };
}

it('delivers results during a burst of changes', async () => {
  const { observer } = await runBurst();

  expect(observer.getCurrentResult().data).toBeGreaterThan(10);
});

it('delivers the result of the last change', async () => {
  const { clock, observer } = await runBurst();

  await clock.advance(2 * READ_DURATION_MS);

  expect(observer.getCurrentResult().data).toBe(20);
});
