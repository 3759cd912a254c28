import { Stack } from '../routes';
import { ScannerScreen } from './ScannerScreen';

declare module '../routes' {
  interface RouteParameters {
    Scanner: undefined;
  }
}

export const scannerRoutes = <Stack.Screen name="Scanner" component={ScannerScreen} />;
