import type { Session } from '../account/session';
import type { DetectionRepository } from '../detections/detection-repository';
import { createOutdatedNotification } from '../notifications/outdated-notification';
import { connectScanNotifications } from '../notifications/scan-notifications';
import { createThreatNotifications } from '../notifications/threat-notifications';
import { createRealtime, type Realtime, type RealtimeDependencies } from '../realtime/realtime';
import type { Recheck } from '../scanner/recheck';
import type { Scanner } from '../scanner/scanner';
import { pauseScansOnLowBattery } from '../schedule/battery-pause';
import { createScanScheduler } from '../schedule/scan-scheduler';
import type { ServiceContext } from '../service-context';
import { createSettings, type Settings } from '../settings/settings';
import type { StartupSteps } from '../startup/startup';
import { createUpdateScheduler } from '../threat-db/update-scheduler';
import type { Updater } from '../threat-db/updater';
import { type CheckMonitor, createCheckMonitor } from './check-monitor';
import { createServiceController, type ServiceController } from './service-controller';

/** Everything that protects the device while no screen is open. */
export interface Protection extends CheckMonitor, ServiceController {
  realtime: Realtime;
  settings: Settings;
  /** Run them after the session and the threat database have loaded. */
  startupSteps: StartupSteps;
}

interface Dependencies extends RealtimeDependencies {
  detections: DetectionRepository;
  recheck: Recheck;
  scanner: Scanner;
  session: Session;
  updater: Updater;
}

export function createProtection(context: ServiceContext, services: Dependencies): Protection {
  const settings = createSettings(context);
  const threatNotifications = createThreatNotifications(context, services);
  const dependencies = { ...services, settings, threatNotifications };
  const realtime = createRealtime(context, dependencies);
  const checkMonitor = createCheckMonitor(context, { ...services, realtime });
  const controller = createServiceController(context, { ...dependencies, checkMonitor });
  const updateScheduler = createUpdateScheduler(context, dependencies);
  const scanScheduler = createScanScheduler(context, dependencies);
  const outdatedNotification = createOutdatedNotification(context, services.updater);
  connectScanNotifications(context, dependencies);
  pauseScansOnLowBattery(context, services.scanner);

  return {
    ...checkMonitor,
    ...controller,
    realtime,
    settings,
    startupSteps: {
      settings: settings.loadSettings,
      updateScheduler: updateScheduler.start,
      realtime: realtime.start,
      serviceController: controller.start,
      scanScheduler: scanScheduler.start,
      outdatedNotification: outdatedNotification.start,
    },
  };
}
