import type { Services } from '../../../src/services/create-services';
import type { ApiStandIn } from '../../stand-ins/api-stand-in';
import type { SimulatedDevice } from '../../stand-ins/simulated-device';

export interface ScenarioContext {
  device: SimulatedDevice;
  api: ApiStandIn;
  /** Already started. The app then runs on this same instance. */
  services: Services;
}

/** Brings a new device to a state through the real services, before the app is shown. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export function combineSteps(...steps: Scenario[]): Scenario {
  return async (context) => {
    for (const step of steps) {
      await step(context);
    }
  };
}
