const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/hermes/*.test.ts'],
  testPathIgnorePatterns: [],
};
