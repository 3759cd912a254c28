import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Code from 'lucide-react-native/icons/code';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import Power from 'lucide-react-native/icons/power';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

import type { reasons } from '../../i18n/en/reasons';

const ICONS_BY_REASON_ID = new Map(
  Object.entries({
    borrowed_name: VenetianMask,
    changes_screen_lock: Lock,
    contains_app: Package,
    controls_screen: Accessibility,
    device_admin: ShieldAlert,
    disguised_extension: VenetianMask,
    draws_over_apps: Layers,
    forged_identity: VenetianMask,
    hides_app: Package,
    hides_messages: MessageSquare,
    installs_apps: Package,
    intercepts_messages: MessageSquare,
    loads_code: Code,
    locks_screen: Lock,
    no_icon: EyeOff,
    reads_call_log: Phone,
    reads_chat_storage: MessageSquare,
    reads_contacts: Users,
    reads_messages: MessageSquare,
    reads_other_apps: Eye,
    records_audio: Mic,
    reversed_file_name: VenetianMask,
    sends_messages: MessageSquare,
    starts_at_boot: Power,
    system_like_name: VenetianMask,
    tampered_manifest: Code,
    tampered_package: Package,
    targets_banks: Landmark,
    tracks_location: MapPin,
    uses_camera: Camera,
    uses_internet: Globe,
    watches_apps: Eye,
  } satisfies Partial<Record<keyof typeof reasons, LucideIcon>>),
);

export function getReasonIcon(reasonId: string): LucideIcon {
  return ICONS_BY_REASON_ID.get(reasonId) ?? CircleAlert;
}
