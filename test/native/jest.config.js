const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/**/*.test.ts'],
  testPathIgnorePatterns: [],
};
