import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileName } from '../../services/files/paths';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

interface DeleteFileSheetProps {
  path: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteFileSheet({ path, ...handlers }: DeleteFileSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      question={t('threats.deleteQuestion')}
      consequence={t('threats.deleteConsequence', { name: getFileName(path) })}
      confirmLabel={t('threats.deletePermanently')}
      {...handlers}
    />
  );
}
