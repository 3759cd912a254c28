import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../platform/permissions';
import { Notice } from '../../ui/Notice';
import { PERMISSION_ICONS } from './permission-icons';
import { useIsPermissionDenied, usePermissionRequest } from './usePermissions';

interface PermissionNoticeProps {
  name: PermissionName;
  /** What is off without the permission. */
  message: string;
  actionLabel: string;
}

/** Renders nothing unless the permission is denied. */
export function PermissionNotice({
  name,
  message,
  actionLabel,
}: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useIsPermissionDenied(name);
  const requestPermission = usePermissionRequest();
  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      icon={PERMISSION_ICONS[name].icon}
      title={t('permissions.off')}
      message={message}
      action={{ label: actionLabel, onPress: () => requestPermission(name) }}
    />
  );
}

export function StoragePermissionNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionNotice
      name="storage"
      message={t('permissions.storageOff')}
      actionLabel={t('permissions.allowStorage')}
    />
  );
}
