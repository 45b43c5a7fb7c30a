module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testMatch: ['**/*.test.ts'],
  globalSetup: '<rootDir>/test/e2e/startServer.ts',
  globalTeardown: '<rootDir>/test/e2e/stopServer.ts',
  // Above the pages' own timeout, whose error names the missing element.
  testTimeout: 240_000,
};
