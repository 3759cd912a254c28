import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { setUpDevice } from './steps';

const GRANTED_PERMISSIONS = [
  ['CAMERA', 'RECORD_AUDIO', 'ACCESS_FINE_LOCATION'],
  ['READ_SMS'],
  ['CAMERA', 'ACCESS_COARSE_LOCATION'],
];

async function addIssues({ device: { apps, securitySettings } }: ScenarioContext): Promise<void> {
  const { packageName } = apps.installApp({
    packageName: 'test.booster',
    label: 'Battery Booster',
  });
  securitySettings.setFacts({
    apiLevel: 37,
    isDeveloperModeOn: true,
    accessibilityPackages: [packageName],
  });
  for (const [index, app] of apps.readApps().entries()) {
    const names = GRANTED_PERMISSIONS[index % GRANTED_PERMISSIONS.length] ?? [];
    securitySettings.addAppGrants(app.packageName, {
      permissions: names.map((name) => `android.permission.${name}`),
      canDrawOverlays: app.packageName === packageName,
    });
  }
}

export const auditorScenarios: Record<string, Scenario> = {
  'audit-issues': combineSteps(setUpDevice, addIssues),
  'audit-clean': combineSteps(setUpDevice, ({ services }) =>
    services.fileRecovery.setEnabled(true),
  ),
};
