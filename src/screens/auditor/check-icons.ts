import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Code from 'lucide-react-native/icons/code';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import FileKey from 'lucide-react-native/icons/file-key';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Usb from 'lucide-react-native/icons/usb';
import UserCog from 'lucide-react-native/icons/user-cog';
import Wifi from 'lucide-react-native/icons/wifi';

import type { CheckCode } from '../../services/auditor/audit-check';
import { PERMISSION_ICONS } from '../shared/permission-icons';

export const CHECK_ICONS: Record<CheckCode, LucideIcon> = {
  developer_options: Code,
  usb_debugging: Usb,
  wireless_debugging: Wifi,
  screen_lock: LockOpen,
  system_update: RefreshCw,
  unknown_sources: Download,
  device_admins: UserCog,
  accessibility: Accessibility,
  notification_listeners: BellRing,
  user_certificates: FileKey,
  root: ShieldOff,
  battery: BatteryLow,
  database: Database,
  file_recovery: RotateCcw,
  permission_storage: PERMISSION_ICONS.storage.icon,
  permission_deviceAdmin: PERMISSION_ICONS.deviceAdmin.icon,
  permission_accessibility: PERMISSION_ICONS.accessibility.icon,
  permission_vpn: PERMISSION_ICONS.vpn.icon,
  permission_notifications: PERMISSION_ICONS.notifications.icon,
};
