const { TestEnvironment } = require('jest-environment-node');

const NODE_GLOBAL_NAMES = ['fetch', 'URL', 'URLSearchParams', 'TextDecoder', 'structuredClone'];

/** Runs React Native code beside the Node builds of the Firebase SDKs. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    // jest-expo replaces these with versions that need a phone; app-setup.ts puts them back.
    this.global.nodeGlobals = Object.fromEntries(
      NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
  }
};
