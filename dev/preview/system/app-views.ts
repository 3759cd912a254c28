import type { ComponentType } from 'react';

import type { WindowInfo } from '../../../src/platform/accessibility';
import { LAUNCHER_PACKAGE } from '../../stand-ins/accessibility/windows';
import { isBrowserPackage } from '../../stand-ins/browsers';
import type { PreviewSession } from '../session';
import { Browser } from './Browser';
import { Launcher } from './Launcher';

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
];
