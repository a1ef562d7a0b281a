const SHARED_CONFIG = {
  modulePathIgnorePatterns: ['<rootDir>/output'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/cleanup.ts'],
};

function createScreenProject(platform) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{screens,adapters}/**/*.test.ts?(x)'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/__tests__/support/nativeMocks.ts',
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@gorhom|@shopify|standard-navigation))',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = {
  // With an empty cache, the first screen test also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: [
    {
      ...SHARED_CONFIG,
      displayName: 'node',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(screens|adapters)/'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
