import { existsSync, globSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { setUpPrebuiltProject } from './support/prebuildProject';

const MAIN_DIRECTORY = 'android/app/src/main';
const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const MODULE_DIRECTORY = 'modules/voice-and-watch/android/src/main';
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

const project = setUpPrebuiltProject('android');

function readManifest(relativePath: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(project.root, relativePath));
}

/** Applies the manifest merger's rule: the union of the permissions, without the removed ones. */
async function mergePermissions(manifestPaths: string[]) {
  const manifests = await Promise.all(manifestPaths.map(readManifest));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries.filter(entry => entry.$['tools:node'] === 'remove')) {
    names.delete($['android:name']);
  }
  return [...names].map(name => name.replace('android.permission.', '')).sort();
}

function readShortcuts() {
  return project.readFile(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`);
}

describe('permissions', () => {
  test("the release build, with the npm libraries' manifests, has only those in docs/privacy.md", async () => {
    const libraryManifests = globSync(LIBRARY_MANIFESTS, { cwd: path.join(__dirname, '../../..') });

    expect(
      await mergePermissions([
        RELEASE_MANIFEST,
        MAIN_MANIFEST,
        `${MODULE_DIRECTORY}/AndroidManifest.xml`,
        ...libraryManifests,
      ])
    ).toEqual([
      'DETECT_SCREEN_CAPTURE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test.each([
    ['android.permission.ACCESS_NETWORK_STATE', RELEASE_MANIFEST],
    ['com.google.android.c2dm.permission.RECEIVE', MAIN_MANIFEST],
    ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', MAIN_MANIFEST],
  ])('%s, which a Maven library adds, is removed', async (name, manifestPath) => {
    const { manifest } = await readManifest(manifestPath);

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(
      await mergePermissions(['android/app/src/debug/AndroidManifest.xml', MAIN_MANIFEST])
    ).toContain('INTERNET');
  });
});

describe('storage', () => {
  test('the application disables backup and declares extraction rules', async () => {
    const manifest = await readManifest(MAIN_MANIFEST);

    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async section => {
    const rules = await XML.parseXMLAsync(
      project.readFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)
    );

    expect(rules['data-extraction-rules']).toMatchObject({
      [section]: [{ exclude: expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]) }],
    });
  });

  test("AsyncStorage's database may grow to 100 MB", () => {
    expect(project.readFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=100$/m
    );
  });
});

describe('shortcuts', () => {
  test('the main activity declares them', async () => {
    const manifest = await readManifest(MAIN_MANIFEST);

    expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest)).toHaveProperty('meta-data', [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  test('the main activity handles the crinkle scheme', async () => {
    const manifest = await readManifest(MAIN_MANIFEST);

    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['crinkle']);
  });

  test('both are bound to the assistant capability', async () => {
    const capabilityName = 'actions.intent.OPEN_APP_FEATURE';
    const binding = { 'capability-binding': [{ $: { 'android:key': capabilityName } }] };

    expect((await XML.parseXMLAsync(readShortcuts())).shortcuts).toMatchObject({
      capability: [{ $: { 'android:name': capabilityName } }],
      shortcut: [
        { $: { 'android:shortcutId': 'lay_wrapper' }, ...binding },
        { $: { 'android:shortcutId': 'week_count' }, ...binding },
      ],
    });
  });

  test.each(['LayWrapperActivity', 'WeekCountActivity'])(
    'one targets %s, which runs outside the task of the app',
    async className => {
      const { manifest } = await readManifest(`${MODULE_DIRECTORY}/AndroidManifest.xml`);

      expect(readShortcuts()).toContain(`targetClass="app.crinkle.voiceandwatch.${className}"`);
      expect(manifest.application?.[0]?.activity?.map(({ $ }) => $)).toContainEqual(
        expect.objectContaining({ 'android:name': `.${className}`, 'android:taskAffinity': '' })
      );
    }
  );

  test('every resource that they or the Kotlin code name is in the module', () => {
    const kotlinSource = globSync(`${MODULE_DIRECTORY}/**/*.kt`, { cwd: project.root })
      .map(project.readFile)
      .join();
    const values = globSync(`${MODULE_DIRECTORY}/res/values/*.xml`, { cwd: project.root })
      .map(project.readFile)
      .join();
    const references = [...(readShortcuts() + kotlinSource).matchAll(/(?:"@|\bR\.)\w+[/.](\w+)/g)];

    const missingNames = references
      .map(([, name]) => name)
      .filter(name => !values.includes(`name="${name}"`))
      .filter(
        name => !existsSync(path.join(project.root, MODULE_DIRECTORY, `res/drawable/${name}.xml`))
      );

    expect(references).not.toHaveLength(0);
    expect(missingNames).toEqual([]);
  });
});

test('the module can see the text-to-speech engine', async () => {
  const { manifest } = await readManifest(`${MODULE_DIRECTORY}/AndroidManifest.xml`);

  expect(manifest.queries).toEqual([
    { intent: [{ action: [{ $: { 'android:name': 'android.intent.action.TTS_SERVICE' } }] }] },
  ]);
});

test('the module is autolinked', () => {
  const module = project
    .getAutolinkedModules()
    .find(({ packageName }) => packageName === 'voice-and-watch');

  expect(JSON.stringify(module)).toContain('app.crinkle.voiceandwatch.VoiceAndWatchModule');
});

test.each([
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_background.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
  'drawable-night-xxxhdpi/splashscreen_logo.png',
])('the image %s is generated', resourcePath => {
  expect(existsSync(path.join(project.root, MAIN_DIRECTORY, 'res', resourcePath))).toBe(true);
});
