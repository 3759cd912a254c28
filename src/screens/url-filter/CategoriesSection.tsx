import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Database from 'lucide-react-native/icons/database';
import Dices from 'lucide-react-native/icons/dices';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pill from 'lucide-react-native/icons/pill';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, type Category } from '../../services/url-filter/filter-settings';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/Switch';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { useServiceQuery } from '../shared/useServiceQuery';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  malware: Bug,
  adult: EyeOff,
  drugs: Pill,
  gambling: Dices,
  violence: Swords,
  weapons: Crosshair,
};

interface CategoriesSectionProps {
  blockedCategories: readonly Category[];
}

export function CategoriesSection({ blockedCategories }: CategoriesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const changeFilter = useServiceAction('urlFilter');
  const { data: counts, isError } = useServiceQuery(
    ['threat-db', 'category-counts'],
    ({ urlFilter }) => urlFilter.getCategoryCounts(),
  );

  function describeCount(count: number | undefined): string {
    if (count === undefined) {
      return t(`urlFilter.categories.${isError ? 'countFailed' : 'counting'}`);
    }
    return count === 0 ? t('urlFilter.categories.empty') : t('urlFilter.siteCount', { count });
  }

  return (
    <>
      {counts === null && (
        <Notice
          icon={Database}
          title={t('urlFilter.categories.noDatabaseTitle')}
          message={t('urlFilter.categories.noDatabaseMessage')}
          action={{
            label: t('urlFilter.categories.getDatabase'),
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
      <ListGroup title={t('urlFilter.categories.title')}>
        {CATEGORIES.map((category) => {
          const count = counts === undefined ? undefined : (counts?.[category] ?? 0);
          const isBlocked = blockedCategories.includes(category);
          const blockedTone = count === 0 ? 'warning' : 'urlFilter';
          return (
            <SwitchRow
              key={category}
              leading={
                <IconTile
                  icon={CATEGORY_ICONS[category]}
                  tone={isBlocked ? blockedTone : 'muted'}
                />
              }
              title={t(`urlFilter.categories.${category}`)}
              subtitle={describeCount(count)}
              isOn={isBlocked}
              onChange={(isOn) =>
                changeFilter((filter) => filter.setCategoryBlocked(category, isOn))
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
