import { createManualClock } from '../../../dev/stand-ins/clock';
import { createProgressPublisher } from './scan-progress';

it('publishes 10 times a second, however often the progress changes', async () => {
  const clock = createManualClock();
  const publish = jest.fn();
  const publisher = createProgressPublisher(clock, publish);

  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 5) {
    publisher.schedulePublish();
    await clock.advance(5);
  }

  expect(publish).toHaveBeenCalledTimes(10);
});
