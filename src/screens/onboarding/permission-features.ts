import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Bug from 'lucide-react-native/icons/bug';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import type { onboarding } from '../../i18n/en/onboarding';
import type { PermissionName } from '../../platform/permissions';
import type { Hue } from '../../ui/tokens';

interface Feature {
  name: keyof typeof onboarding.features;
  icon: LucideIcon;
  hue: Hue;
}

export const PERMISSION_FEATURES: Record<PermissionName, Feature[]> = {
  storage: [
    { name: 'scanner', icon: ScanSearch, hue: 'scanner' },
    { name: 'quarantine', icon: Archive, hue: 'neutral' },
  ],
  deviceAdmin: [{ name: 'removalProtection', icon: Lock, hue: 'parentalControl' }],
  accessibility: [
    { name: 'urlFilter', icon: Globe, hue: 'urlFilter' },
    { name: 'appLock', icon: Lock, hue: 'parentalControl' },
    { name: 'unlockAssistant', icon: LockOpen, hue: 'recovery' },
  ],
  vpn: [
    { name: 'firewall', icon: BrickWall, hue: 'firewall' },
    { name: 'trafficMonitor', icon: Activity, hue: 'firewall' },
  ],
  notifications: [{ name: 'threatAlerts', icon: Bug, hue: 'scanner' }],
};
