const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
