import { differenceInDays } from 'date-fns/differenceInDays';
import { parseISO } from 'date-fns/parseISO';

import type { InstalledApp } from '../../platform/installed-apps';
import type { SecurityFacts, SettingsPage } from '../../platform/security-settings';
import {
  type AuditCheck,
  type CheckCode,
  createCheck,
  type Fix,
  type Severity,
} from './audit-check';

/** From Android 17, the debugging settings can read as off whatever their value. */
const FIRST_API_LEVEL_WITH_HIDDEN_DEBUGGING = 37;
const OLD_PATCH_DAY_COUNT = 90;
const VERY_OLD_PATCH_DAY_COUNT = 365;

const ROOT_MANAGER_PACKAGES = new Set([
  'com.topjohnwu.magisk',
  'eu.chainfire.supersu',
  'me.bmax.apatch',
  'me.weishu.kernelsu',
]);

export interface DeviceState {
  facts: SecurityFacts;
  apps: readonly InstalledApp[];
  isTv: boolean;
  now: number;
}

function createSettingsFix(page: SettingsPage): Fix {
  return { type: 'settings', page };
}

function checkDebugging({ facts }: DeviceState): AuditCheck[] {
  const isOffReliable = facts.apiLevel < FIRST_API_LEVEL_WITH_HIDDEN_DEBUGGING;
  const checkSetting = (code: CheckCode, severity: Severity, isOn: boolean | null): AuditCheck =>
    createCheck(code, severity, isOn || isOffReliable ? isOn : null, {
      fix: createSettingsFix('developer_options'),
    });
  return [
    checkSetting('developer_options', 'medium', facts.isDeveloperModeOn),
    checkSetting('usb_debugging', 'high', facts.isUsbDebuggingOn),
    checkSetting('wireless_debugging', 'high', facts.isWirelessDebuggingOn),
  ];
}

function checkSecurityPatch({ facts, now }: DeviceState): AuditCheck {
  const dayCount = differenceInDays(now, parseISO(facts.securityPatchDate ?? ''));
  return createCheck(
    'system_update',
    dayCount > VERY_OLD_PATCH_DAY_COUNT ? 'high' : 'medium',
    Number.isNaN(dayCount) ? null : dayCount > OLD_PATCH_DAY_COUNT,
    { fix: createSettingsFix('system_update') },
  );
}

function checkSpecialAccess({ facts, apps }: DeviceState): AuditCheck[] {
  const userApps = apps.filter(({ isSystem }) => !isSystem);

  function checkHolders(
    page: SettingsPage,
    severity: Severity,
    packageNames: string[] | null,
    candidates: readonly InstalledApp[],
  ): AuditCheck {
    const holders = candidates.filter(({ packageName }) => packageNames?.includes(packageName));
    return createCheck(page, severity, packageNames === null ? null : holders.length > 0, {
      fix: createSettingsFix(page),
      apps: holders,
      evidence: holders.map(({ packageName }) => packageName),
    });
  }

  return [
    checkHolders('accessibility', 'high', facts.accessibilityPackages, userApps),
    checkHolders('device_admins', 'medium', facts.deviceAdminPackages, userApps),
    checkHolders('notification_listeners', 'medium', facts.notificationListenerPackages, userApps),
    // A preinstalled browser that may install apps is the usual source of malware, so system apps count here.
    checkHolders('unknown_sources', 'medium', facts.installerPackages, apps),
  ];
}

function checkUserCertificates({ facts: { userCertificates } }: DeviceState): AuditCheck {
  return createCheck(
    'user_certificates',
    'medium',
    userCertificates && userCertificates.length > 0,
    {
      fix: createSettingsFix('user_certificates'),
      evidence: userCertificates ?? [],
    },
  );
}

function checkRoot({ facts, apps }: DeviceState): AuditCheck {
  const managers = apps.filter(({ packageName }) => ROOT_MANAGER_PACKAGES.has(packageName));
  const hasTestKeys = facts.buildTags?.includes('test-keys') ?? false;
  const isRooted = managers.length > 0 || hasTestKeys || facts.hasSuBinary;
  return createCheck('root', 'high', isRooted, { fix: null, apps: managers });
}

function checkHandheldSettings({
  facts: { hasScreenLock, batteryMode },
}: DeviceState): AuditCheck[] {
  return [
    createCheck('screen_lock', 'high', hasScreenLock === null ? null : !hasScreenLock, {
      fix: createSettingsFix('screen_lock'),
    }),
    createCheck(
      'battery',
      batteryMode === 'restricted' ? 'high' : 'low',
      batteryMode === null ? null : batteryMode !== 'unrestricted',
      { fix: createSettingsFix('battery') },
    ),
  ];
}

/** Checks Android's own settings. A TV has no screen lock and no battery. */
export function checkDevice(state: DeviceState): AuditCheck[] {
  return [
    ...(state.isTv ? [] : checkHandheldSettings(state)),
    ...checkDebugging(state),
    checkSecurityPatch(state),
    ...checkSpecialAccess(state),
    checkUserCertificates(state),
    checkRoot(state),
  ];
}
