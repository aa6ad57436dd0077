import {
  type Bundle,
  findBundleProblems,
  MAX_ANDROID_BYTE_COUNT,
} from '../../../scripts/findBundleProblems';

const VALID_BUNDLE: Bundle = {
  platform: 'android',
  fileName: 'index.hbc',
  byteCount: MAX_ANDROID_BYTE_COUNT - 1,
  sources: ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('a small bundle of app and library code has no problem', () => {
  expect(findBundleProblems(VALID_BUNDLE)).toEqual([]);
});

test.each(['/dev/index.tsx', '/test/fakes/fakeClock.ts'])('%s is reported', source => {
  const bundle = { ...VALID_BUNDLE, sources: [...VALID_BUNDLE.sources, source] };

  expect(findBundleProblems(bundle)).toEqual([`${source} must not be in a production bundle`]);
});

test('source paths in another format are reported', () => {
  const bundle = { ...VALID_BUNDLE, sources: ['src/App.tsx', 'dev/index.tsx'] };

  expect(findBundleProblems(bundle)).toEqual(['sources must include /src/App.tsx']);
});

test('a bundle that is not bytecode is reported', () => {
  expect(findBundleProblems({ ...VALID_BUNDLE, fileName: 'index.js' })).toEqual([
    'the bundle must be Hermes bytecode (.hbc), received index.js',
  ]);
});

test('Android bytecode at the limit is reported', () => {
  expect(findBundleProblems({ ...VALID_BUNDLE, byteCount: 6_500_000 })).toEqual([
    'byteCount must be under 6500000, received 6500000',
  ]);
});
