import type { ListName } from '../../services/url-filter/filter-settings';
import { Stack } from '../routes';
import { BlockHistoryScreen } from './BlockHistoryScreen';
import { LinkCheckScreen } from './LinkCheckScreen';
import { SiteImportScreen } from './SiteImportScreen';
import { SiteListScreen } from './SiteListScreen';
import { UrlFilterScreen } from './UrlFilterScreen';

declare module '../routes' {
  interface RouteParameters {
    UrlFilter: undefined;
    SiteList: { list: ListName };
    SiteImport: { list: ListName; text?: string };
    LinkCheck: undefined;
    BlockHistory: undefined;
  }
}

export const urlFilterRoutes = (
  <>
    <Stack.Screen name="UrlFilter" component={UrlFilterScreen} />
    <Stack.Screen name="SiteList" component={SiteListScreen} />
    <Stack.Screen name="SiteImport" component={SiteImportScreen} />
    <Stack.Screen name="LinkCheck" component={LinkCheckScreen} />
    <Stack.Screen name="BlockHistory" component={BlockHistoryScreen} />
  </>
);
