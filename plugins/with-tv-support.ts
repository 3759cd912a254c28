import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const BANNER_SOURCE_PATH = 'assets/tv-banner.png';
const BANNER_RESOURCE_NAME = 'tv_banner';
const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';
const TV_LAUNCHER_CATEGORY = 'android.intent.category.LEANBACK_LAUNCHER';

/** Google Play hides an app from a device that lacks a required or implied feature. */
const OPTIONAL_FEATURES = [
  'android.software.leanback',
  'android.hardware.touchscreen',
  'android.hardware.faketouch',
  'android.hardware.wifi',
  'android.hardware.screen.portrait',
];

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** Idempotent, because prebuild can run on an existing project. */
export function addTvEntries(androidManifest: Manifest): Manifest {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const { manifest } = androidManifest;
  getMainApplicationOrThrow(androidManifest).$['android:banner'] =
    `@drawable/${BANNER_RESOURCE_NAME}`;

  for (const { category = [] } of getMainActivityOrThrow(androidManifest)['intent-filter'] ?? []) {
    const names = category.map(({ $ }) => $['android:name']);
    if (names.includes(LAUNCHER_CATEGORY) && !names.includes(TV_LAUNCHER_CATEGORY)) {
      category.push({ $: { 'android:name': TV_LAUNCHER_CATEGORY } });
    }
  }

  manifest['uses-feature'] = [
    ...(manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
    ),
    ...OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    })),
  ];
  return androidManifest;
}

/** Makes the same build installable on Android TV, with an entry and a banner in its launcher. */
export const withTvSupport: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    mod.modResults = addTvEntries(mod.modResults);
    return mod;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, BANNER_SOURCE_PATH),
        path.join(
          platformProjectRoot,
          `app/src/main/res/drawable-xhdpi/${BANNER_RESOURCE_NAME}.png`,
        ),
      );
      return mod;
    },
  ]);
};
