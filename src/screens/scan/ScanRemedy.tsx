import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scan } from '../../services/scanner/scan';
import { Button } from '../../ui/Button';
import { useStackNavigation } from '../routes';
import { useRunningScanId, useScanStart } from '../scanner/useScanner';
import { useIsPermissionDenied, usePermissionRequest } from '../shared/usePermissions';
import { UpdateStatus } from '../updates/UpdateStatus';
import { useThreatDbStatus, useUpdateAction } from '../updates/useThreatDb';
import { getScanOutcome } from './scan-outcome';

/** The next step after an incomplete scan: remove the cause if it persists, then scan again. */
export function ScanRemedy({ scan }: { scan: Scan }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isStorageDenied = useIsPermissionDenied('storage');
  const requestPermission = usePermissionRequest();
  const isDatabaseMissing = useThreatDbStatus().data?.info === null;
  const updateAction = useUpdateAction();
  const startScan = useScanStart('replace');
  const isScanning = useRunningScanId() !== undefined;
  const outcome = getScanOutcome(scan);

  if (isStorageDenied && (outcome === 'apps_only' || outcome === 'storage_unreadable')) {
    return (
      <Button label={t('permissions.allowStorage')} onPress={() => requestPermission('storage')} />
    );
  }
  if (isDatabaseMissing) {
    return (
      <>
        <UpdateStatus isCentered />
        <Button {...updateAction} />
      </>
    );
  }
  if (isScanning) {
    return null;
  }
  const { type } = scan;
  return (
    <Button
      label={t('scan.scanAgain')}
      onPress={() => (type === 'custom' ? navigation.replace('FileBrowser') : startScan({ type }))}
    />
  );
}
