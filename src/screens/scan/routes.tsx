import { Stack } from '../routes';
import { ScanScreen } from './ScanScreen';
import { SkippedFilesScreen } from './SkippedFilesScreen';

declare module '../routes' {
  interface RouteParameters {
    Scan: { scanId: string };
    SkippedFiles: { scanId: string };
  }
}

export const scanRoutes = (
  <>
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="SkippedFiles" component={SkippedFilesScreen} />
  </>
);
