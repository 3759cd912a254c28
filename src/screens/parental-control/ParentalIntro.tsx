import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function ParentalIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="lead">{t('parentalControl.intro.message')}</Text>
      <ListGroup title={t('parentalControl.intro.title')}>
        <ListRow
          leading={<IconTile icon={LayoutGrid} tone="parentalControl" />}
          title={t('parentalControl.intro.appsTitle')}
          subtitle={t('parentalControl.intro.appsMessage')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="parentalControl" />}
          title={t('parentalControl.intro.settingsTitle')}
          subtitle={t('parentalControl.intro.settingsMessage')}
        />
        <ListRow
          leading={<IconTile icon={Settings} tone="parentalControl" />}
          title={t('parentalControl.systemTitle')}
          subtitle={t('parentalControl.intro.systemMessage')}
        />
      </ListGroup>
    </>
  );
}
