import type { SimulatedDevice } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

const USB_DRIVE = { path: '/storage/1A2B-3C4D', label: 'USB drive', isRemovable: true };

export function mountUsbDrive({ files, sharedStorage }: SimulatedDevice): void {
  files.writeFile(`${USB_DRIVE.path}/Films/Holiday.mp4`, 'Holiday');
  sharedStorage.mountVolume(USB_DRIVE);
}

export const tvScenarios: Record<string, Scenario> = {
  'usb-drive': combineSteps(setUpDevice, runQuickScan, async ({ device }) => mountUsbDrive(device)),
};
