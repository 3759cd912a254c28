import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { CHROME_PACKAGE } from '../stand-ins/browsers';
import { INTERNAL_STORAGE_PATH, type SimulatedDevice } from '../stand-ins/simulated-device';

/** `#` in a name stands for the file's number. */
const FILE_SERIES = [
  { name: 'DCIM/Camera/IMG_#.jpg', count: 164 },
  { name: 'DCIM/Camera/VID_#.mp4', count: 18 },
  { name: 'Pictures/Screenshots/Screenshot_#.png', count: 46 },
  { name: 'Android/media/test.parapet.messenger/Images/IMG-#.jpg', count: 72 },
  { name: 'Music/Track #.mp3', count: 38 },
  { name: 'Recordings/Voice memo #.m4a', count: 7 },
  { name: 'Documents/Invoices/Invoice #.pdf', count: 14 },
  { name: 'Documents/Household budget.xlsx', count: 1 },
  { name: 'Documents/Rental agreement.pdf', count: 1 },
  { name: 'Download/Bank statement #.pdf', count: 6 },
  { name: 'Download/Boarding pass.pdf', count: 1 },
  { name: 'Download/Holiday photos.zip', count: 1 },
];

const SYSTEM_APPS = ['Browser', 'Calculator', 'Camera', 'Chrome', 'Clock', 'Phone', 'Settings'];
const STORE_APPS = ['Bank', 'Maps', 'Messenger', 'Music', 'Notes', 'Puzzle', 'Weather'];

/** Fills a new device with small generated files and apps. The result is the same on every run. */
export function addInitialContent({ apps, clock, files }: SimulatedDevice): void {
  const now = clock.getWallTime();
  for (const { name, count } of FILE_SERIES) {
    for (let index = 0; index < count; index += 1) {
      const path = `${INTERNAL_STORAGE_PATH}/${name.replace('#', String(1001 + index))}`;
      const content = `${path}\n`.repeat(20 + ((index * 37) % 80));
      files.writeFile(path, content, now - (count - index) * 19 * millisecondsInHour);
    }
  }
  [...SYSTEM_APPS, ...STORE_APPS].forEach((label, index) => {
    const isSystem = SYSTEM_APPS.includes(label);
    apps.installApp({
      packageName: label === 'Chrome' ? CHROME_PACKAGE : `test.parapet.${label.toLowerCase()}`,
      label,
      isSystem,
      installerPackageName: isSystem ? null : 'com.android.vending',
      installedAt: now - (400 - index * 30) * millisecondsInDay,
    });
  });
}
