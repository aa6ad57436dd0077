import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

const CAPABILITY_NAME = 'actions.intent.OPEN_APP_FEATURE';
const META_DATA_NAME = 'android.app.shortcuts';

/** modules/voice-and-watch holds each shortcut's activity, and its resources named after `id`. */
const SHORTCUTS = [
  { id: 'lay_wrapper', activityClass: 'app.crinkle.voiceandwatch.LayWrapperActivity' },
  { id: 'week_count', activityClass: 'app.crinkle.voiceandwatch.WeekCountActivity' },
];

function createIntentXml(packageName: string, activityClass: string): string {
  return `<intent
      android:action="android.intent.action.VIEW"
      android:targetPackage="${packageName}"
      android:targetClass="${activityClass}" />`;
}

function createShortcutsXml(packageName: string): string {
  const shortcutElements = SHORTCUTS.map(
    ({ id, activityClass }) => `  <shortcut
    android:shortcutId="${id}"
    android:icon="@drawable/shortcut_${id}"
    android:shortcutShortLabel="@string/shortcut_${id}_short"
    android:shortcutLongLabel="@string/shortcut_${id}_long">
    ${createIntentXml(packageName, activityClass)}
    <capability-binding android:key="${CAPABILITY_NAME}">
      <parameter-binding android:key="feature" android:value="@array/shortcut_${id}_phrases" />
    </capability-binding>
  </shortcut>`
  );
  // The assistant runs the shortcut whose phrase matches, and otherwise the capability's intent.
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY_NAME}">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    ${createIntentXml(packageName, `${packageName}.MainActivity`)}
  </capability>
${shortcutElements.join('\n')}
</shortcuts>
`;
}

/** Shortcut XML takes a literal package name, so it cannot be a resource of the module. */
const withAndroidShortcuts: ConfigPlugin<{ packageName: string }> = (config, { packageName }) => {
  const configWithShortcuts = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/shortcuts.xml',
    contents: createShortcutsXml(packageName),
  });
  return withAndroidManifest(configWithShortcuts, manifestConfig => {
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(item => item.$['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return manifestConfig;
  });
};

export default withAndroidShortcuts;
