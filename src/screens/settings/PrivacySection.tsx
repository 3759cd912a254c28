import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { logs } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearLogs } = useMutation({
    mutationFn: () => logs.clearLogs(),
    onSuccess: () => showToast({ message: t('settings.logsCleared') }),
  });
  return (
    <>
      <ListGroup title={t('settings.privacy')}>
        <ListRow
          leading={<IconTile icon={Eraser} tone="neutral" />}
          title={t('settings.clearLogs')}
          subtitle={t('settings.clearLogsHint')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmationSheet
          question={t('settings.clearLogsQuestion')}
          consequence={t('settings.clearLogsConsequence')}
          confirmLabel={t('settings.clearLogsConfirm')}
          onConfirm={() => clearLogs()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
