const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
};

function createPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    // Reanimated is mocked, and its Babel plugin takes a third of an uncached transform.
    presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    // These library builds are already CommonJS. Skipping Babel for them shortens an uncached run.
    transformIgnorePatterns: [...transformIgnorePatterns, '/lib/commonjs/.*\\.js$'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/{domain,store,release}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/setup.ts'],
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { ...sharedConfig, displayName: 'bundles', testMatch: ['<rootDir>/test/bundles/*.test.ts'] },
  ],
};
