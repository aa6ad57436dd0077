const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const APP_SOURCE_PATTERN = '^(?!.*node_modules).*[\\\\/]src[\\\\/].+\\.tsx?$';
const COVERAGE_THRESHOLD = { statements: 95, branches: 95, functions: 95, lines: 95 };

/** Metro runs the React Compiler on the app's source and never on node_modules. */
function addReactCompiler(transform) {
  const [transformer, options] = transform[SCRIPT_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { [APP_SOURCE_PATTERN]: [transformer, { ...options, caller }], ...transform };
}

function createProject(displayName, preset, testMatch) {
  const { maxWorkers, passWithNoTests, watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName,
    testMatch: [testMatch],
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: addReactCompiler(preset.transform),
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|@shopify/flash-list|standard-navigation|fast-check))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockNativeLibraries.ts',
      '<rootDir>/test/setup/failOnConsoleOutput.ts',
    ],
  };
}

function createAppProject(displayName, preset, testMatch) {
  return { ...createProject(displayName, preset, testMatch), fakeTimers: { enableGlobally: true } };
}

const INTEGRATION_TESTS = '<rootDir>/test/integration/**/*.test.{ts,tsx}';

// Reassure sets REASSURE_OUTPUT_FILE in the Jest process that it starts.
const projects = process.env.REASSURE_OUTPUT_FILE
  ? [createProject('renders', getIOSPreset(), '<rootDir>/test/perf/**/*.perf.tsx')]
  : [
      createProject('unit', getIOSPreset(), '<rootDir>/test/unit/**/*.test.{ts,tsx}'),
      createAppProject('ios', getIOSPreset(), INTEGRATION_TESTS),
      createAppProject('android', getAndroidPreset(), INTEGRATION_TESTS),
    ];

module.exports = {
  projects,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  // The default of 500 ms is too short for a worker that holds React Native on a busy machine.
  workerGracefulExitTimeout: 30_000,
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 180_000,
  watchman: false,
  collectCoverageFrom: ['src/{domain,storage,store}/**/*.ts'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: {
    './src/domain/': COVERAGE_THRESHOLD,
    './src/storage/': COVERAGE_THRESHOLD,
    './src/store/': COVERAGE_THRESHOLD,
  },
};
