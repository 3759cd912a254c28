import FolderClock from 'lucide-react-native/icons/folder-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useStackNavigation } from '../routes';
import { findLastCompletedScan, useFinishedScans } from '../scanner/useScanner';
import { useServiceAction } from '../shared/useServiceAction';
import { useRecoveryStatus } from './useFileRecovery';

/** Shown on Home from the first completed scan until it is answered. */
export function RecoveryOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runAction = useServiceAction('fileRecovery');
  const status = useRecoveryStatus().data;
  const lastScan = findLastCompletedScan(useFinishedScans().data ?? []);
  if (status === undefined || status.isOfferDismissed || lastScan === undefined) {
    return null;
  }
  return (
    <Notice
      icon={FolderClock}
      tone="recovery"
      title={t('fileRecovery.offer.title')}
      message={t('fileRecovery.offer.message')}
    >
      <ButtonRow
        primary={
          <Button
            variant="tonal"
            size="small"
            label={t('fileRecovery.offer.accept')}
            onPress={() => navigation.navigate('FileRecovery')}
          />
        }
      >
        <Button
          variant="text"
          size="small"
          label={t('fileRecovery.offer.decline')}
          onPress={() => runAction((fileRecovery) => fileRecovery.dismissOffer())}
        />
      </ButtonRow>
    </Notice>
  );
}
