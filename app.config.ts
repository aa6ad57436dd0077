// Lets this file import the TypeScript plugins, as Expo's documentation advises.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidBackupDisabled } from './plugins/withAndroidBackupDisabled';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';

const APP_ID = 'app.crinkle.journal';

const config: ExpoConfig = {
  name: 'Crinkle',
  slug: 'crinkle',
  scheme: 'crinkle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  experiments: { reactCompiler: true },
};

export default withAsyncStorageSize(withAndroidBackupDisabled(config), { megabytes: 100 });
