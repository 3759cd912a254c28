import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Sheet } from '../../ui/Sheet';
import { APP_KINDS, APP_ORDERS, type AppListOptions } from './arrange-apps';

interface AppOptionsSheetProps {
  options: AppListOptions;
  onChange: (options: AppListOptions) => void;
  onClose: () => void;
}

export function AppOptionsSheet({
  options,
  onChange,
  onClose,
}: AppOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('firewall.apps.options')} onClose={onClose}>
      <ChoiceField
        label={t('firewall.apps.sortBy')}
        values={APP_ORDERS}
        value={options.order}
        getLabel={(order) => t(`firewall.apps.orders.${order}`)}
        onChange={(order) => onChange({ ...options, order })}
      />
      <ChoiceField
        label={t('firewall.apps.show')}
        values={APP_KINDS}
        value={options.kind}
        getLabel={(kind) => t(`firewall.apps.kinds.${kind}`)}
        onChange={(kind) => onChange({ ...options, kind })}
      />
      <Button label={t('firewall.apps.done')} onPress={onClose} />
    </Sheet>
  );
}
