import BrickWall from 'lucide-react-native/icons/brick-wall';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import { PERMISSION_ICONS } from '../shared/permission-icons';
import { useServiceAction } from '../shared/useServiceAction';
import { useFirewallState } from './useFirewall';

const ICONS = {
  off: BrickWall,
  paused: CirclePause,
  consentNeeded: PERMISSION_ICONS.vpn.icon,
  failed: TriangleAlert,
};

/** Renders nothing while the firewall filters traffic. */
export function StateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useServiceAction('firewall');
  const status = useFirewallState().data?.status;
  if (status === undefined || status === 'running' || status === 'starting') {
    return null;
  }
  return (
    <Notice
      icon={ICONS[status]}
      tone={status === 'off' ? 'muted' : 'warning'}
      title={t(`firewall.notices.${status}.title`)}
      message={t(`firewall.notices.${status}.message`)}
      action={{
        label: t(`firewall.notices.${status}.action`),
        onPress: () =>
          runAction((firewall) =>
            status === 'off' ? firewall.setEnabled(true) : firewall.resumeFirewall(),
          ),
      }}
    />
  );
}
