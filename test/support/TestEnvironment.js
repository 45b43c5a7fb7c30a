const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Shares the process's Float32Array with the test sandbox. onnxruntime-node
 * creates its outputs outside the sandbox and checks them with `instanceof`.
 */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.Float32Array = Float32Array;
  }
};
