import { setUpPrebuiltProject } from './support/prebuildProject';
import { readXcodeTargets } from './support/readXcodeTargets';

const project = setUpPrebuiltProject('ios');

function readCompactPlist(fileName: string) {
  return project.readFile(`ios/Crinkle/${fileName}`).replace(/>\s+</g, '><');
}

test('without an Apple team id the phone app is the only target', () => {
  expect(readXcodeTargets(project.root).map(({ name }) => name)).toEqual(['Crinkle']);
});

test.each(['CrinkleAppIntents.swift in Sources', 'PrivacyInfo.xcprivacy in Resources'])(
  'the app target has %s',
  buildFile => {
    expect(readXcodeTargets(project.root)[0]?.buildFiles).toContain(buildFile);
  }
);

describe('App Intents', () => {
  function readIntents() {
    return project.readFile('ios/Crinkle/CrinkleAppIntents.swift');
  }

  function readStruct(name: string) {
    return new RegExp(`^struct ${name}:.*?^}`, 'ms').exec(readIntents())?.[0];
  }

  test("every Siri phrase contains the app's name", () => {
    const phrases = [...readIntents().matchAll(/phrases: \[(.*?)\]/gs)].flatMap(([, list]) =>
      list!.split(',')
    );

    expect(phrases).toHaveLength(6);
    expect(phrases.filter(phrase => !phrase.includes('\\(.applicationName)'))).toEqual([]);
  });

  test('LayWrapperIntent opens the app', () => {
    expect(readStruct('LayWrapperIntent')).toContain('openAppWhenRun: Bool = true');
  });

  test('WeekCountIntent does not open the app', () => {
    expect(readStruct('WeekCountIntent')).not.toContain('openAppWhenRun');
  });

  test('WeekCountIntent requires an unlocked phone', () => {
    expect(readStruct('WeekCountIntent')).toContain('= .requiresLocalDeviceAuthentication');
  });
});

describe('privacy', () => {
  test('the app has no entitlement', () => {
    expect(readCompactPlist('Crinkle.entitlements')).toContain('<plist version="1.0"><dict/>');
  });

  test('Face ID is the only usage description', () => {
    expect(readCompactPlist('Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSFaceIDUsageDescription',
    ]);
  });

  test('the app has no background mode', () => {
    expect(readCompactPlist('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('the journal is excluded from iCloud backup', () => {
    expect(readCompactPlist('Info.plist')).toContain(
      '<key>RCTAsyncStorageExcludeFromBackup</key><true/>'
    );
  });

  test.each([
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyTrackingDomains</key><array/>',
  ])('the privacy manifest declares %s', declaration => {
    expect(readCompactPlist('PrivacyInfo.xcprivacy')).toContain(declaration);
  });
});

test('the app handles the crinkle scheme', () => {
  expect(readCompactPlist('Info.plist')).toContain(
    '<key>CFBundleURLSchemes</key><array><string>crinkle</string>'
  );
});

describe('autolinking', () => {
  test('includes the module under the name that the intents import', () => {
    expect(project.getAutolinkedModules()).toContainEqual(
      expect.objectContaining({
        packageName: 'voice-and-watch',
        swiftModuleNames: ['VoiceAndWatch'],
        modules: [expect.objectContaining({ class: 'VoiceAndWatchModule' })],
      })
    );
  });

  test('excludes the native code of the target generator', () => {
    expect(project.getAutolinkedModules().map(({ packageName }) => packageName)).not.toContain(
      '@bacons/apple-targets'
    );
  });
});
