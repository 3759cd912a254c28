import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bell from 'lucide-react-native/icons/bell';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldUser from 'lucide-react-native/icons/shield-user';

import type { PermissionName } from '../../platform/permissions';
import type { Hue } from '../../ui/tokens';

export const PERMISSION_ICONS: Record<PermissionName, { icon: LucideIcon; tone: Hue }> = {
  storage: { icon: FolderSearch, tone: 'scanner' },
  deviceAdmin: { icon: ShieldUser, tone: 'neutral' },
  accessibility: { icon: Accessibility, tone: 'parentalControl' },
  vpn: { icon: KeyRound, tone: 'firewall' },
  notifications: { icon: Bell, tone: 'auditor' },
};
