import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { SwitchRow } from '../../ui/Switch';
import { useStackNavigation } from '../routes';
import { PermissionNotice } from '../shared/PermissionNotice';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { useServiceAction } from '../shared/useServiceAction';
import { BrowsersSection } from './BrowsersSection';
import { CategoriesSection } from './CategoriesSection';
import { ListsSection } from './ListsSection';
import { UnreadableBrowserNotices } from './UnreadableBrowserNotices';
import { useFilterSettings } from './useUrlFilter';

export function UrlFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useFilterSettings();
  const changeFilter = useServiceAction('urlFilter');
  const isDenied = useIsPermissionDenied('accessibility');
  const settings = query.data;
  const onSubtitle = isDenied ? t('urlFilter.tile.permissionNeeded') : t('urlFilter.masterOn');
  return (
    <ScrollScreen title={t('urlFilter.title')} query={query}>
      {settings && (
        <>
          <PermissionNotice
            name="accessibility"
            message={t('urlFilter.permissionOff')}
            actionLabel={t('urlFilter.allowAccessibility')}
          />
          {settings.isEnabled && !isDenied && <UnreadableBrowserNotices />}
          <ListGroup>
            <SwitchRow
              leading={<IconTile icon={Globe} tone="urlFilter" />}
              title={t('urlFilter.master')}
              subtitle={settings.isEnabled ? onSubtitle : t('urlFilter.masterOff')}
              isOn={settings.isEnabled}
              // A repeated Select must not turn off the module that it has just opened.
              focusPriority="secondary"
              onChange={(isOn) => changeFilter((filter) => filter.setEnabled(isOn))}
            />
            <ListRow
              leading={<IconTile icon={Link} tone="muted" />}
              title={t('urlFilter.check.title')}
              subtitle={t('urlFilter.check.subtitle')}
              onPress={() => navigation.navigate('LinkCheck')}
            />
            <ListRow
              leading={<IconTile icon={History} tone="muted" />}
              title={t('urlFilter.history.title')}
              subtitle={t('urlFilter.history.subtitle')}
              onPress={() => navigation.navigate('BlockHistory')}
            />
          </ListGroup>
          <ListsSection settings={settings} />
          <CategoriesSection blockedCategories={settings.blockedCategories} />
          <BrowsersSection settings={settings} />
        </>
      )}
    </ScrollScreen>
  );
}
