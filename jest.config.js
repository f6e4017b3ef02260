const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'reicon-react-native|immer|react-redux|stemmer|@noble';

function createPlatformProject(platform) {
  const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    // React's scheduler keeps the setImmediate that it saw at import, so that one must be real.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/fail-on-console-output.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^reicon-react-native/icons/(.*)$': '<rootDir>/node_modules/reicon-react-native/icons/$1.js',
    },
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
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

module.exports = {
  projects: [plainProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
