import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LEGACY_STORAGE_PERMISSION = /^android\.permission\.(READ|WRITE)_EXTERNAL_STORAGE$/;

/** Expo's template overrides these permissions' `maxSdkVersion` with 32. Only Android 10 (API 29) needs them. */
export const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (LEGACY_STORAGE_PERMISSION.test(attributes['android:name'])) {
        Object.assign(attributes, { 'android:maxSdkVersion': '29' });
      }
    }
    return mod;
  });
