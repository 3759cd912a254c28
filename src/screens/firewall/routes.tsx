import type { RuleContent } from '../../services/firewall/rules';
import { Stack } from '../routes';
import { AppPickerScreen } from './AppPickerScreen';
import { AppRulesScreen } from './AppRulesScreen';
import { FirewallScreen } from './FirewallScreen';
import { RuleScreen } from './RuleScreen';
import { RulesScreen } from './RulesScreen';
import { TrafficScreen } from './TrafficScreen';

/** A null `packageName` means all apps. `FirewallAppPicker` sets it on the screen that it returns to. */
declare module '../routes' {
  interface RouteParameters {
    Firewall: undefined;
    FirewallAppRules: { packageName: string };
    FirewallRules: undefined;
    FirewallRule: {
      ruleId?: string;
      packageName?: string | null;
      draft?: Pick<RuleContent, 'action' | 'addresses'>;
    };
    FirewallTraffic: { packageName: string | null; initialView?: 'history' };
    FirewallAppPicker: { returnTo: 'FirewallRule' | 'FirewallTraffic' };
  }
}

export const firewallRoutes = (
  <>
    <Stack.Screen name="Firewall" component={FirewallScreen} />
    <Stack.Screen name="FirewallAppRules" component={AppRulesScreen} />
    <Stack.Screen name="FirewallRules" component={RulesScreen} />
    <Stack.Screen name="FirewallRule" component={RuleScreen} />
    <Stack.Screen name="FirewallTraffic" component={TrafficScreen} />
    <Stack.Screen name="FirewallAppPicker" component={AppPickerScreen} />
  </>
);
