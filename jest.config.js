/** Packages that are published as ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@audio',
  '@react-navigation',
  '@sayem314',
  'nanoid',
  'onnx-buf',
  'plist',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/TestEnvironment.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [
    '<rootDir>/test/e2e/',
    '<rootDir>/test/hermes/',
    '<rootDir>/test/native/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/mockSafeArea.js',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // A global lookup crosses the sandbox boundary, which slows the signal processing loops.
  sandboxInjectedGlobals: ['Math'],
  // The first render in a file transpiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
