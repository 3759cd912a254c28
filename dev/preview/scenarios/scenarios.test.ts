import { createServices } from '../../../src/services/create-services';
import { createApiStandIn } from '../../stand-ins/api-stand-in';
import { createManualClock } from '../../stand-ins/clock';
import { createSimulatedDevice } from '../../stand-ins/simulated-device';
import { addInitialContent } from '../initial-content';
import { runScenario, SCENARIO_NAMES } from './index';

/** These repeat the steps of `usual-size` with larger counts. */
const SLOW_SCENARIO_NAMES = ['tenfold-size', 'full-traffic-log'];
const names = SCENARIO_NAMES.filter((name) => !SLOW_SCENARIO_NAMES.includes(name));

it.each(names)('builds scenario %s without a logged error', async (name) => {
  const clock = createManualClock();
  const api = createApiStandIn({ clock });
  const device = await createSimulatedDevice({ http: api, clock });
  addInitialContent(device);

  await runScenario(name, { device, api, services: createServices(device) });

  expect(device.logger.entries).toEqual([]);
});
