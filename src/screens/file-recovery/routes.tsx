import { Stack } from '../routes';
import { AttackScreen } from './AttackScreen';
import { DirectoryPickerScreen } from './DirectoryPickerScreen';
import { FileRecoveryScreen } from './FileRecoveryScreen';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { RestoreScreen } from './RestoreScreen';
import { UncoveredFilesScreen } from './UncoveredFilesScreen';

declare module '../routes' {
  interface RouteParameters {
    FileRecovery: undefined;
    RecoveryDirectoryPicker: undefined;
    UncoveredFiles: undefined;
    FileAttack: undefined;
    Restore: undefined;
    RestoreProgress: undefined;
  }
}

export const fileRecoveryRoutes = (
  <>
    <Stack.Screen name="FileRecovery" component={FileRecoveryScreen} />
    <Stack.Screen name="RecoveryDirectoryPicker" component={DirectoryPickerScreen} />
    <Stack.Screen name="UncoveredFiles" component={UncoveredFilesScreen} />
    <Stack.Screen name="FileAttack" component={AttackScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
    <Stack.Screen name="RestoreProgress" component={RestoreProgressScreen} />
  </>
);
