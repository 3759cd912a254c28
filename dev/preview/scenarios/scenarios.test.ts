import { createServices } from '../../../src/services/create-services';
import { createApiStandIn } from '../../stand-ins/api-stand-in';
import { createManualClock } from '../../stand-ins/clock';
import { createSimulatedDevice } from '../../stand-ins/simulated-device';
import { addInitialContent } from '../initial-content';
import { runScenario, SCENARIO_NAMES } from './index';

it.each(SCENARIO_NAMES)('builds scenario %s without a logged error', async (name) => {
  const clock = createManualClock();
  const api = createApiStandIn({ clock });
  const device = await createSimulatedDevice({ http: api, clock });
  addInitialContent(device);

  await runScenario(name, { device, api, services: createServices(device) });

  expect(device.logger.entries).toEqual([]);
});
