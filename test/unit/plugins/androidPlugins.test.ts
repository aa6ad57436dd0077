import type { ExpoConfig } from 'expo/config';
import type { ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';

import withAndroidShortcuts from '../../../plugins/withAndroidShortcuts';
import withAsyncStorageSize from '../../../plugins/withAsyncStorageSize';

// test/unit/native checks a clean prebuild. These cover a prebuild over an existing project.

function createConfig(): ExpoConfig {
  return { name: 'Crinkle', slug: 'crinkle' };
}

async function runAndroidMod(config: ExportedConfig, modName: string, modResults: unknown) {
  const modConfig = { ...config, modResults, modRequest: {} } as ExportedConfigWithProps;
  return (await config.mods!.android![modName](modConfig)).modResults;
}

test('withAsyncStorageSize replaces an earlier size', async () => {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB' };
  const config = withAsyncStorageSize(createConfig(), { megabytes: 100 });

  expect(await runAndroidMod(config, 'gradleProperties', [{ ...property, value: '6' }])).toEqual([
    { ...property, value: '100' },
  ]);
});

test('withAndroidShortcuts keeps other meta-data and does not repeat its own', async () => {
  const metaData = [
    { $: { 'android:name': 'other', 'android:value': '1' } },
    { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
  ];
  const activity = { $: { 'android:name': '.MainActivity' }, 'meta-data': [...metaData] };
  const config = withAndroidShortcuts(createConfig(), { packageName: 'app.crinkle.journal' });

  await runAndroidMod(config, 'manifest', {
    manifest: { application: [{ activity: [activity] }] },
  });

  expect(activity['meta-data']).toEqual(metaData);
});
