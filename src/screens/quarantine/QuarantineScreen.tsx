import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuarantineItem } from '../../services/quarantine/quarantine-repository';
import { MessageCard } from '../../ui/MessageCard';
import { ListScreen } from '../../ui/screen/ListScreen';
import { DeleteFileSheet } from '../threats/DeleteFileSheet';
import { QuarantineCard } from './QuarantineCard';
import { useQuarantineActions, useQuarantineItems } from './useQuarantine';

export function QuarantineScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuarantineItems();
  const { isBusy, restoreItem, deleteItem } = useQuarantineActions();
  const [itemToDelete, setItemToDelete] = useState<QuarantineItem>();
  const count = query.data?.length;
  return (
    <>
      <ListScreen
        title={t('quarantine.title')}
        subtitle={count ? t('quarantine.subtitle', { count }) : undefined}
        query={query}
        items={query.data}
        layout="cards"
        getKey={(item) => item.id}
        renderItem={(item) => (
          <QuarantineCard
            item={item}
            isBusy={isBusy(item)}
            onRestore={() => restoreItem(item)}
            onDelete={() => setItemToDelete(item)}
          />
        )}
        empty={
          <MessageCard
            icon={Archive}
            title={t('quarantine.emptyTitle')}
            message={t('quarantine.emptyMessage')}
          />
        }
      />
      {itemToDelete && (
        <DeleteFileSheet
          path={itemToDelete.originalPath}
          onConfirm={() => deleteItem(itemToDelete)}
          onClose={() => setItemToDelete(undefined)}
        />
      )}
    </>
  );
}
