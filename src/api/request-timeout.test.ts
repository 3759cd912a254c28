import { createManualClock } from '../../dev/stand-ins/clock';
import { awaitNetwork } from './request-timeout';

it.each([
  [9999, { status: 'fulfilled', value: 'response' }],
  [10_001, { status: 'rejected', reason: { failure: 'timeout' } }],
])('settles a step that takes %i ms as %j', async (durationMs, expectedResult) => {
  const clock = createManualClock();
  const step = new Promise((resolve) => clock.startTimer(durationMs, () => resolve('response')));

  const results = Promise.allSettled([awaitNetwork(clock, new AbortController(), step)]);
  await clock.advance(durationMs);

  expect(await results).toMatchObject([expectedResult]);
});
