import { startOfDay } from 'date-fns/startOfDay';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useIsPermissionDenied } from '../shared/usePermissions';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useFilterSettings, useHasThreatDb, useUnreadableBrowsers } from './useUrlFilter';

interface TileSummary {
  value?: string;
  caption?: string;
  needsAttention?: boolean;
}

function useTileSummary(): TileSummary {
  const { t } = useTranslation();
  const settings = useFilterSettings().data;
  const isDenied = useIsPermissionDenied('accessibility');
  const hasThreatDb = useHasThreatDb();
  const [unreadableBrowser] = useUnreadableBrowsers();
  const dayStart = startOfDay(useCurrentTime()).getTime();
  const { data: count } = useServiceQuery(
    ['statistics', 'blocked-sites', String(dayStart)],
    async ({ statistics }) => (await statistics.readPeriod(1)).totals.blocked_sites,
  );
  if (settings === undefined) {
    return {};
  }
  if (!settings.isEnabled) {
    return { value: t('urlFilter.tile.off'), caption: t('urlFilter.tile.offCaption') };
  }
  if (isDenied) {
    const caption = t('urlFilter.tile.permissionNeeded');
    return { value: t('urlFilter.tile.off'), caption, needsAttention: true };
  }
  const value = t('urlFilter.tile.on');
  if (unreadableBrowser !== undefined) {
    const caption = t('urlFilter.tile.unreadableBrowser', { name: unreadableBrowser.label });
    return { value, caption, needsAttention: true };
  }
  if (!hasThreatDb) {
    return { value, caption: t('urlFilter.tile.noDatabase'), needsAttention: true };
  }
  return count === undefined
    ? { value }
    : { value, caption: t('urlFilter.tile.blockedToday', { count }) };
}

export function UrlFilterTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { value, caption, needsAttention } = useTileSummary();
  return (
    <Tile
      icon={Globe}
      hue="urlFilter"
      title={t('urlFilter.title')}
      value={value}
      caption={caption}
      needsAttention={needsAttention}
      onPress={() => navigation.navigate('UrlFilter')}
    />
  );
}
