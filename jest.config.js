const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'reicon-react-native|immer|react-redux|stemmer|@noble';

/** Libraries that need none of the Babel preset's plugins once Reanimated is mocked. */
const ESBUILD_PACKAGES = `${ES_MODULE_PACKAGES}|@react-navigation|react-native-(reanimated|worklets|gesture-handler|svg|screens|modalize)`;

/** Babel keeps test files, whose `jest.mock` calls it hoists, and React Native and Expo themselves. */
const ESBUILD_TRANSFORM = {
  [`/node_modules/(${ESBUILD_PACKAGES})/.*\\.[jt]sx?$`]: '<rootDir>/test/esbuild-transformer.js',
  '^(?!.*(/node_modules/|\\.test\\.|mock-native-modules)).*\\.tsx?$':
    '<rootDir>/test/esbuild-transformer.js',
};

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/src/platform/**/*.test.ts?(x)',
];

function createPlatformProject(platform, testMatch) {
  const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...BOTH_PLATFORM_TESTS, ...testMatch],
    // React's scheduler keeps the setImmediate that it saw at import, so that one must be real.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
    setupFiles: ['<rootDir>/test/mock-native-modules.ts', '<rootDir>/test/set-phone-dimensions.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/fail-on-console-output.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^reicon-react-native/(.*)$': '<rootDir>/node_modules/reicon-react-native/$1.js',
    },
    transform: ESBUILD_TRANSFORM,
    transformIgnorePatterns: [
      dependencyPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

/** Code that imports no React Native module behaves equally on both platforms, so it runs once. */
const plainProject = {
  displayName: 'plain',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { ...ESBUILD_TRANSFORM, '\\.tsx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

module.exports = {
  projects: [
    plainProject,
    createPlatformProject('ios', ['<rootDir>/**/!(*.android).test.tsx']),
    createPlatformProject('android', ['<rootDir>/**/*.android.test.tsx']),
  ],
  testSequencer: '<rootDir>/test/acceptance-first-sequencer.js',
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
