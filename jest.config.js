// The phone tests run once per platform, since src/native branches on it.
const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  // Jest applies the library mocks in test/phone/__mocks__ to every test.
  roots: ['<rootDir>/test/phone'],
  // Each of these two slow files opens every screen, so each platform runs one.
  testPathIgnorePatterns: [
    platform === 'ios' ? '/uncachedScreens.test.js' : '/screens.test.js',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '/src/services/.+\\.js$': [
      'babel-jest',
      {plugins: [require.resolve('./test/phone/dynamicImportPlugin.cjs')]},
    ],
    '\\.mjs$': 'babel-jest',
  },
  // Metro compiles every dependency, and many of them ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(@babel|lodash|react|react-test-renderer)/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: '100%',
  // The first render compiles React Native's lazily loaded modules.
  testTimeout: 240_000,
};
