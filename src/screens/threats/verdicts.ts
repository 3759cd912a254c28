import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Verdict } from '../../services/detections/detection';
import type { Status } from '../../ui/tokens';

export const VERDICT_ICONS: Record<Verdict, { icon: LucideIcon; tone: Status }> = {
  malware: { icon: Bug, tone: 'danger' },
  suspicious: { icon: TriangleAlert, tone: 'warning' },
};
