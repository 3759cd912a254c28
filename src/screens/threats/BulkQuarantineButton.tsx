import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Detection } from '../../services/detections/detection';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';

/** Quarantines every file that it can, and reports the first storage error. Its progress renders only this button again. */
export function BulkQuarantineButton({
  detections,
}: {
  detections: readonly Detection[];
}): ReactElement {
  const { t } = useTranslation();
  const { quarantine } = useServices();
  const showToast = useToast();
  const [fileNumber, setFileNumber] = useState(1);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      setFileNumber(1);
      const { quarantinedCount, errors } = await quarantine.quarantineFiles(
        detections,
        setFileNumber,
      );
      if (errors.length > 0) {
        throw errors[0];
      }
      showToast({ message: t('threats.filesQuarantined', { count: quarantinedCount }) });
    },
    meta: { defersRefresh: true },
  });
  const count = detections.length;
  return (
    <Button
      variant="tonal"
      label={
        isPending
          ? t('threats.quarantineProgress', { fileNumber, count })
          : t('threats.quarantineFiles', { count })
      }
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
