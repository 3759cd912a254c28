import { createEicarBytes } from '../../stand-ins/eicar';
import type { SimulatedDevice } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

const USB_DRIVE = { path: '/storage/1A2B-3C4D', label: 'USB drive', isRemovable: true };

/** Mounts a drive with a film and the test malware. */
export function mountUsbDrive({ files, sharedStorage }: SimulatedDevice): void {
  files.writeFile(`${USB_DRIVE.path}/Films/Holiday.mp4`, 'Holiday');
  files.writeFile(`${USB_DRIVE.path}/player.apk`, createEicarBytes());
  sharedStorage.mountVolume(USB_DRIVE);
}

export const tvScenarios: Record<string, Scenario> = {
  'usb-drive': combineSteps(setUpDevice, runQuickScan, async ({ device }) => mountUsbDrive(device)),
};
