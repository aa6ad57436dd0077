// Lets this file and the plugins import TypeScript, as Expo's documentation advises.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedAndroidPermissions';

const APP_ID = 'app.crinkle.journal';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const IMAGE_DIRECTORY = './src/assets/app';

const appConfig: ExpoConfig = {
  name: 'Crinkle',
  slug: 'crinkle',
  scheme: 'crinkle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  primaryColor: '#B02E5C',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: { light: `${IMAGE_DIRECTORY}/icon.png`, dark: `${IMAGE_DIRECTORY}/icon-dark.png` },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: `${IMAGE_DIRECTORY}/adaptive-background.png`,
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-monochrome.png`,
    },
    // Without it, Android 12 and later deliver 5 accelerometer samples a second, which misses a shake.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your journal.' }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
        color: '#B02E5C',
        enableRemoteNotifications: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: '#FFF7F4',
        dark: { image: `${IMAGE_DIRECTORY}/splash-dark.png`, backgroundColor: '#1D1417' },
      },
    ],
    './plugins/withAndroidBackupDisabled.ts',
    ['./plugins/withAndroidShortcuts.ts', { packageName: APP_ID }],
    './plugins/withAppIntents.ts',
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 100 }],
    './plugins/withOfflineAndroidRelease.ts',
    './plugins/withWatchApp.ts',
  ],
  experiments: { reactCompiler: true },
};

export default appConfig;
