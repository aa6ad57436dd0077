import { version } from '../../../package.json';
import { setUpPrebuiltProject } from './support/prebuildProject';
import { readXcodeTargets } from './support/readXcodeTargets';

const APPLE_TEAM_ID = 'ABCDE12345';

const project = setUpPrebuiltProject('ios', APPLE_TEAM_ID);

function findTarget(targetName: string) {
  return readXcodeTargets(project.root).find(({ name }) => name === targetName);
}

test('with an Apple team id the watch target is a companion of the phone app', () => {
  expect(findTarget('CrinkleWatch')?.releaseSettings).toMatchObject({
    SDKROOT: 'watchos',
    PRODUCT_BUNDLE_IDENTIFIER: 'app.crinkle.journal.watchkitapp',
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.crinkle.journal',
    DEVELOPMENT_TEAM: APPLE_TEAM_ID,
  });
});

test("the watch target has the phone app's version", () => {
  expect(findTarget('CrinkleWatch')?.releaseSettings.MARKETING_VERSION).toBe(version);
});

test('the phone app embeds the watch app', () => {
  expect(findTarget('Crinkle')?.buildFiles).toContain('CrinkleWatch.app in Embed Watch Content');
});

test('the intents stay in the app target', () => {
  expect(findTarget('Crinkle')?.buildFiles).toContain('CrinkleAppIntents.swift in Sources');
});

test("the watch compiles the module's snapshot type", () => {
  expect(project.readFile('targets/watch/WeekCountSnapshot.swift')).toBe(
    project.readFile('modules/voice-and-watch/ios/WeekCountSnapshot.swift')
  );
});

test.each([
  'AppIcon.appiconset',
  'drop.imageset',
  'containerBackground.colorset',
  '$accent.colorset',
])("the watch's asset catalog has %s", assetName => {
  expect(project.readFile(`targets/watch/Assets.xcassets/${assetName}/Contents.json`)).toMatch(
    /"(filename|color)"/
  );
});
