const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads the server outside Jest's sandbox, whose module resolution and globals are React Native's. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    await import('tsx/esm');
    this.global.nodeExports = await import('./node-exports.ts');
  }
};
