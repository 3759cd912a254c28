import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Detection } from '../../services/detections/detection';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';

/** Quarantines the files one by one, and stops at the first storage error. Its progress renders only this button again. */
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
      let quarantinedCount = 0;
      for (const [index, { id }] of detections.entries()) {
        setFileNumber(index + 1);
        const result = await quarantine.quarantineFile(id);
        quarantinedCount += Number(result.type === 'quarantined');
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
