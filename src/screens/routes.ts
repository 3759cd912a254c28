import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Device } from '../services/account/sign-in';

export type RouteParameters = {
  Onboarding: { stepIndex: number } | undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  DeviceLimit: { devices: Device[] };
  Home: undefined;
  Scanner: undefined;
  FileBrowser: undefined;
  Scan: { scanId: string };
  SkippedFiles: { scanId: string };
  Threats: undefined;
  Quarantine: undefined;
  Exclusions: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
