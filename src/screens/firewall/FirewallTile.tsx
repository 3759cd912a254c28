import BrickWall from 'lucide-react-native/icons/brick-wall';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useFirewallSettings, useFirewallState, useTrafficSummary } from './useFirewall';

function StatusTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useFirewallState().data?.status;
  const isUnreadable = useFirewallSettings().data?.isUnreadable ?? false;
  const blockedCount = useTrafficSummary().data?.today.blockedCount;
  const runningCaption =
    blockedCount === undefined ? undefined : t('firewall.tile.blocked', { count: blockedCount });
  const captions = {
    off: t('firewall.tile.off'),
    starting: runningCaption,
    running: runningCaption,
    paused: t('firewall.tile.notFiltering'),
    failed: t('firewall.tile.notFiltering'),
    consentNeeded: t('permissions.needed'),
  };
  return (
    <Tile
      icon={BrickWall}
      hue="firewall"
      title={t('firewall.title')}
      value={status && t(`firewall.status.${status === 'consentNeeded' ? 'off' : status}`)}
      caption={isUnreadable ? t('firewall.tile.unreadable') : status && captions[status]}
      needsAttention={
        isUnreadable || status === 'paused' || status === 'failed' || status === 'consentNeeded'
      }
      onPress={() => navigation.navigate('Firewall')}
    />
  );
}

/** A TV has no firewall. */
export function FirewallTile(): ReactElement | null {
  return useServices().platform.device.kind === 'tv' ? null : <StatusTile />;
}
