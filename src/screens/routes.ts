import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Maps each route's name to its parameters. Each feature's `routes.tsx` adds its own. */
export interface RouteParameters {}

/** React Navigation needs a type alias: an interface has no implicit index signature. */
export type ParameterList = { [Name in keyof RouteParameters]: RouteParameters[Name] };

export type ScreenProps<Name extends keyof ParameterList> = NativeStackScreenProps<
  ParameterList,
  Name
>;

export const Stack = createNativeStackNavigator<ParameterList>();

export function useStackNavigation(): NativeStackNavigationProp<ParameterList> {
  return useNavigation<NativeStackNavigationProp<ParameterList>>();
}
