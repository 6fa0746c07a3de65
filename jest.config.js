const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|dist-native)/'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup/console.ts'],
  clearMocks: true,
};

const buildTimePaths = ['scripts/', 'tests/config.test.ts', 'tests/lint.test.ts'];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The preset picks the ES module build, which it does not transform.
    '^uuid$': require.resolve('uuid'),
  },
  testEnvironment: '<rootDir>/tests/setup/environment.js',
  setupFiles: ['<rootDir>/tests/setup/nativeModules.ts'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/setup/freshPhone.ts'],
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', ...buildTimePaths.map((at) => `<rootDir>/${at}`)],
});

const buildTime = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!kdbush/)'],
  testMatch: buildTimePaths.map((at) => `<rootDir>/${at.replace(/\/$/, '/**/*.test.ts')}`),
};

module.exports = {
  projects: [phone('ios'), phone('android'), buildTime],
  // The first render in a file compiles the whole app.
  testTimeout: 120_000,
};
