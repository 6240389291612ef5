// Lets Node load the TypeScript modules and config plugins below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import configureCamera from 'expo-camera/plugin';
import configureImagePicker from 'expo-image-picker/plugin';
import configureLocalization from 'expo-localization/plugin';
import configureNotifications from 'expo-notifications/plugin';
import configureRouter from 'expo-router/plugin';
import configureSharing from 'expo-sharing/plugin';
import configureSplashScreen from 'expo-splash-screen/plugin';
import configureWidgets from 'expo-widgets/plugin';

import { version } from './package.json';
import { createNativeLocales } from './plugins/nativeLocales';
import { listAndroidWidgets, listIosWidgets } from './plugins/widgetDefinitions';
import { CATALOGS } from './src/i18n/catalogs';
import { ACCENT_COLORS, SURFACE_COLORS } from './src/theme/palettes';

const APP_ID = 'app.brimful';
const APP_GROUP_ID = `group.${APP_ID}`;

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const { cameraPermission, photosPermission } = CATALOGS.en.native;

const config: ExpoConfig = {
  name: 'Brimful',
  slug: 'brimful',
  version,
  scheme: 'app',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  locales: createNativeLocales(),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: './assets/icons/app.png', dark: './assets/icons/app-dark.png' },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    // Otherwise a phone restored from a backup would have the photos but no wishes.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and the app group's defaults that the widgets read.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without it, Android 12 and later can delay a reminder by an hour or more.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  // Mods run in reverse order: a plugin that edits another plugin's output is listed before it.
  plugins: [
    './plugins/withoutPushCapabilities.ts',
    './plugins/withWidgetStrings.ts',
    './plugins/withWatchStrings.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withAsyncStorageSize.ts',
    './plugins/withIosSourceMap.ts',
    configureRouter({ sitemap: false }),
    configureLocalization({ supportedLocales: Object.keys(CATALOGS) }),
    configureSplashScreen({
      image: './assets/icons/splash-light.png',
      imageWidth: 160,
      backgroundColor: SURFACE_COLORS.sakura.light.background,
      dark: {
        image: './assets/icons/splash-dark.png',
        backgroundColor: SURFACE_COLORS.sakura.dark.background,
      },
    }),
    configureCamera({
      cameraPermission,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    }),
    configureImagePicker({ cameraPermission, photosPermission, microphonePermission: false }),
    configureNotifications({
      icon: './assets/icons/notification.png',
      color: ACCENT_COLORS.pink.light,
    }),
    configureSharing({ android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }),
    configureWidgets({
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: APP_GROUP_ID,
      widgets: listIosWidgets(),
    }),
    ['react-native-android-widget', { widgets: listAndroidWidgets() }],
    '@bacons/apple-targets',
  ],
};

export default config;
