const PLAIN_MODULES = '{utils,storage,locales,project}';

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/{screens,hooks,device}/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreens.js'],
});

module.exports = {
  // The first render in each file compiles React Native, which is slow without a cache.
  testTimeout: 120000,
  projects: [
    {
      displayName: 'plain',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/__tests__/${PLAIN_MODULES}/**/*.test.js`],
      // Without this, each Math call crosses Jest's sandbox and the sweeps take minutes.
      sandboxInjectedGlobals: ['Math', 'Number'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
