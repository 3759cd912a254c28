import type { ComponentType } from 'react';

import type { WindowInfo } from '../../../src/platform/accessibility';
import { LAUNCHER_PACKAGE } from '../../stand-ins/accessibility/windows';
import { isBrowserPackage } from '../../stand-ins/browsers';
import { LOCKER_PACKAGE } from '../../stand-ins/locker/test-locker';
import type { PreviewSession } from '../session';
import { Browser } from './Browser';
import { Launcher } from './Launcher';
import { Locker } from './Locker';

export interface AppViewProps {
  session: PreviewSession;
  window: WindowInfo;
}

interface AppView {
  matches(packageName: string): boolean;
  View: ComponentType<AppViewProps>;
}

/** The content of simulated apps. Any other app shows only its name. */
export const APP_VIEWS: AppView[] = [
  { matches: (packageName) => packageName === LAUNCHER_PACKAGE, View: Launcher },
  { matches: isBrowserPackage, View: Browser },
  { matches: (packageName) => packageName === LOCKER_PACKAGE, View: Locker },
];
