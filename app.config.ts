// Expo transpiles only this file; tsx handles the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildSettings } from './plugins/build-settings';
import { withLegacyStorageLimit } from './plugins/with-legacy-storage-limit';
import { withNoBackup } from './plugins/with-no-backup';
import { withReleaseGuard } from './plugins/with-release-guard';
import { withTvSupport } from './plugins/with-tv-support';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/tokens';

export default function createConfig(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  const isDevelopment = settings.buildProfile === 'development';

  const config: ExpoConfig = {
    name: 'Parapet',
    slug: 'parapet',
    version,
    platforms: ['android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    android: {
      package: 'app.parapet',
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        // Android uses only the alpha channel of a themed icon.
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: LIGHT_COLORS.filled,
      },
      // Expo's template and libraries declare these.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        {
          android: {
            minSdkVersion: 29,
            compileSdkVersion: 36,
            targetSdkVersion: 36,
            usesCleartextTraffic: isDevelopment,
          },
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 112,
          backgroundColor: LIGHT_COLORS.page,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.page },
        },
      ],
    ],
    extra: settings,
  };

  return withReleaseGuard(
    withLegacyStorageLimit(withNoBackup(withTvSupport(config))),
    settings.buildProfile,
  );
}
