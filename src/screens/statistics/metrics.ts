import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Bug from 'lucide-react-native/icons/bug';
import Globe from 'lucide-react-native/icons/globe';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import { i18n } from '../../i18n/i18n';
import type { Counts } from '../../services/statistics/statistics';
import type { Hue } from '../../ui/tokens';

export interface Metric {
  counter: 'scans' | 'threats' | 'blocked_sites' | 'connections';
  icon: LucideIcon;
  hue: Hue;
  describeTotals(totals: Counts): string;
}

export const SCANS_METRIC: Metric = {
  counter: 'scans',
  icon: ScanSearch,
  hue: 'scanner',
  describeTotals: (totals) => i18n.t('statistics.filesChecked', { count: totals.files_checked }),
};

const METRICS: readonly Metric[] = [
  SCANS_METRIC,
  {
    counter: 'threats',
    icon: Bug,
    hue: 'neutral',
    describeTotals: (totals) => i18n.t('statistics.threatsFound', { count: totals.threats }),
  },
  {
    counter: 'blocked_sites',
    icon: Globe,
    hue: 'urlFilter',
    describeTotals: (totals) =>
      i18n.t('statistics.malwareSites', { count: totals.blocked_malware_sites }),
  },
  {
    counter: 'connections',
    icon: BrickWall,
    hue: 'firewall',
    describeTotals: (totals) =>
      i18n.t('statistics.blockedConnections', { count: totals.blocked_connections }),
  },
];

/** A TV has no firewall, and so no connections. */
export function listMetrics(isTv: boolean): Metric[] {
  return METRICS.filter(({ counter }) => !isTv || counter !== 'connections');
}
