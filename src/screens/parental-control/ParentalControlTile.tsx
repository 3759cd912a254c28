import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { useLockableApps, useParentalStatus } from './useParentalControl';

export function ParentalControlTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useParentalStatus().data;
  const count = useLockableApps().lockedCount;
  const isBlocked = useIsPermissionDenied('accessibility') && status?.isEnabled === true;

  function describeStatus(): string | undefined {
    if (isBlocked) {
      return t('permissions.needed');
    }
    if (status?.isEnabled === false) {
      return t('parentalControl.tileOffCaption');
    }
    return count === undefined ? undefined : t('parentalControl.lockedAppCount', { count });
  }

  return (
    <Tile
      icon={Lock}
      hue="parentalControl"
      title={t('parentalControl.title')}
      value={status && t(`parentalControl.${status.isEnabled && !isBlocked ? 'on' : 'off'}`)}
      caption={describeStatus()}
      needsAttention={isBlocked}
      onPress={() => navigation.navigate('ParentalControl')}
    />
  );
}
