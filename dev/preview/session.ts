import { createServices, type Services } from '../../src/services/create-services';
import { type ApiStandIn, createApiStandIn } from '../stand-ins/api-stand-in';
import { createRunningClock } from '../stand-ins/clock';
import { createEmitter } from '../stand-ins/emitter';
import { addNetworkFaults, type FaultyTransport } from '../stand-ins/network-faults';
import { createSimulatedDevice, type SimulatedDevice } from '../stand-ins/simulated-device';
import { standardTransport } from '../stand-ins/standard-transport';
import { addInitialContent } from './initial-content';
import type { PreviewOptions } from './options';
import { PERFORMANCE_MARKS } from './performance-marks';
import { deleteSession, loadSession, markRestart, saveSession } from './saved-session';
import { runScenario } from './scenarios';

export interface PreviewSession {
  options: PreviewOptions;
  device: SimulatedDevice;
  /** Receives no requests while `options.serverUrl` is set. */
  api: ApiStandIn;
  network: FaultyTransport;
  services: Services;
  /** Returns a function that removes the listener. Changes are batched. */
  subscribe(listener: () => void): () => void;
  /** Reports a change that the device does not report itself, such as a switch on the API. */
  notifyChange(): void;
  restartApp(): Promise<void>;
  resetDevice(): Promise<void>;
}

const CHANGE_BATCH_MS = 100;

export async function startSession(options: PreviewOptions): Promise<PreviewSession> {
  const { profile, scenarioName, serverUrl } = options;
  const saved = await loadSession(options);
  const clock = createRunningClock(Date.now() + (saved?.clockOffsetMs ?? 0));
  const api = createApiStandIn({ clock, state: saved?.api });
  const network = serverUrl ? addNetworkFaults(standardTransport) : api;
  const device = await createSimulatedDevice({
    http: network,
    clock,
    apiUrl: serverUrl ?? undefined,
    kind: profile.kind,
    name: `Preview ${profile.label}`,
    state: saved?.device,
  });
  if (!saved) {
    addInitialContent(device);
  }
  performance.mark(PERFORMANCE_MARKS.deviceReady);
  const services = createServices(device);
  if (!saved && scenarioName !== null) {
    await runScenario(scenarioName, { device, api, services });
  }

  const changes = createEmitter();
  let batchTimer: number | undefined;
  let isStopped = false;

  async function saveState(): Promise<void> {
    const clockOffsetMs = clock.getWallTime() - Date.now();
    await saveSession(options, { device: device.getState(), api: api.state, clockOffsetMs });
    performance.mark(PERFORMANCE_MARKS.stateSaved);
  }

  function notifyChange(): void {
    batchTimer ??= window.setTimeout(() => {
      batchTimer = undefined;
      if (!isStopped) {
        changes.emit();
        if (!options.isReadOnly) {
          void saveState();
        }
      }
    }, CHANGE_BATCH_MS);
  }

  device.onChange(notifyChange);
  notifyChange();

  return {
    options,
    device,
    api,
    network,
    services,
    subscribe: changes.subscribe,
    notifyChange,
    async restartApp() {
      isStopped = true;
      await saveState();
      markRestart();
      window.location.reload();
    },
    async resetDevice() {
      isStopped = true;
      await deleteSession(options);
      window.location.reload();
    },
  };
}
