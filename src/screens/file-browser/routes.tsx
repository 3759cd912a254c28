import { Stack } from '../routes';
import { FileBrowserScreen } from './FileBrowserScreen';

declare module '../routes' {
  interface RouteParameters {
    FileBrowser: undefined;
  }
}

export const fileBrowserRoutes = <Stack.Screen name="FileBrowser" component={FileBrowserScreen} />;
