import { type ApkOptions, buildApk, type ComponentOptions } from './apk';

export const DEVICE_ADMIN: ComponentOptions = { tag: 'receiver', permission: 'BIND_DEVICE_ADMIN' };
export const ACCESSIBILITY_SERVICE: ComponentOptions = {
  tag: 'service',
  permission: 'BIND_ACCESSIBILITY_SERVICE',
};
export const SMS_INTERCEPTOR: ComponentOptions = {
  tag: 'receiver',
  actions: ['android.provider.Telephony.SMS_RECEIVED'],
  priority: 999,
};

const SAMPLE_OPTIONS = {
  locker: () => ({
    label: 'Video Player',
    extraActivityCount: 0,
    permissions: ['SYSTEM_ALERT_WINDOW', 'RECEIVE_BOOT_COMPLETED'],
    components: [DEVICE_ADMIN],
    codeStrings: ['resetPassword', 'lockNow'],
  }),
  bankingOverlay: () => ({
    label: 'Parcel Tracker',
    permissions: ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'RECEIVE_SMS', 'QUERY_ALL_PACKAGES'],
    components: [ACCESSIBILITY_SERVICE],
    codeStrings: ['webinject'],
  }),
  stalkerware: () => ({
    label: 'Sync Service',
    hasLauncherIcon: false,
    permissions: ['INTERNET', 'ACCESS_FINE_LOCATION', 'RECORD_AUDIO', 'READ_SMS', 'READ_CALL_LOG'],
  }),
  smsFraud: () => ({
    label: 'Free Ringtones',
    permissions: ['SEND_SMS', 'RECEIVE_SMS', 'INTERNET', 'READ_PHONE_STATE'],
    components: [SMS_INTERCEPTOR],
    codeStrings: ['abortBroadcast'],
  }),
  dropper: () => ({
    label: 'PDF Reader',
    permissions: ['REQUEST_INSTALL_PACKAGES'],
    extraEntries: [{ name: 'assets/font.dat', content: buildApk() }],
  }),
  impersonator: () => ({ label: 'WhatsApp' }),
  tamperedPackage: () => ({ label: 'Cleaner', manifestEntry: { hasEncryptionFlag: true } }),
} satisfies Record<string, () => ApkOptions>;

export type SampleFamily = keyof typeof SAMPLE_OPTIONS;

/** Builds an inert APK with the traits of a malware family. */
export function buildSample(family: SampleFamily, overrides: ApkOptions = {}): Uint8Array {
  const packageName = `test.parapet.${family.toLowerCase()}`;
  return buildApk({ packageName, ...SAMPLE_OPTIONS[family](), ...overrides });
}
