import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppGroup } from '../../services/firewall/app-groups';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { AppIcon } from '../shared/AppIcon';
import { getGroupLabel } from './describe-firewall';

interface AppChoiceRowProps {
  /** Null means all apps. */
  group: AppGroup | null;
  onPress: () => void;
}

export function AppChoiceRow({ group, onPress }: AppChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const label = group ? getGroupLabel(group) : t('firewall.allApps');
  return (
    <ListRow
      leading={
        group ? (
          <AppIcon packageName={group.packageName} label={label} />
        ) : (
          <IconTile icon={LayoutGrid} tone="firewall" />
        )
      }
      title={label}
      untrusted="title"
      onPress={onPress}
    />
  );
}
