import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../i18n/format';
import type { FilterSettings } from '../../services/url-filter/filter-settings';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';

export const LIST_ICONS = { allow: Check, block: Ban };

export function ListsSection({ settings }: { settings: FilterSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const changeFilter = useServiceAction('urlFilter');
  const { lists, isAllowListOnly } = settings;
  const blocksEverySite = isAllowListOnly && lists.allow.length === 0;
  return (
    <ListGroup title={t('urlFilter.lists.title')}>
      {(['block', 'allow'] as const).map((list) => (
        <ListRow
          key={list}
          leading={<IconTile icon={LIST_ICONS[list]} tone="muted" />}
          title={t(`urlFilter.lists.${list}`)}
          subtitle={t(`urlFilter.lists.${list}Subtitle`)}
          trailing={<Text color="secondary">{formatCount(lists[list].length)}</Text>}
          onPress={() => navigation.navigate('SiteList', { list })}
        />
      ))}
      <SwitchRow
        leading={<IconTile icon={ListChecks} tone={blocksEverySite ? 'warning' : 'muted'} />}
        title={t('urlFilter.lists.allowListOnly')}
        subtitle={t(
          `urlFilter.lists.${blocksEverySite ? 'allowListEmpty' : 'allowListOnlySubtitle'}`,
        )}
        isOn={isAllowListOnly}
        onChange={(isOn) => changeFilter((filter) => filter.setAllowListOnly(isOn))}
      />
    </ListGroup>
  );
}
