const { TestEnvironment } = require('jest-environment-node');

const NODE_GLOBAL_NAMES = ['fetch', 'URL', 'URLSearchParams', 'TextDecoder', 'structuredClone'];

/** Runs React Native code beside the Node builds of the Firebase SDKs. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces these with versions that need a phone; app-setup.ts puts them back.
    this.global.nodeGlobals = Object.fromEntries(
      NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
    this.global.setTimeout = new Proxy(this.global.setTimeout, {
      apply: (startTimer, _receiver, timerArguments) => {
        const timer = startTimer(...timerArguments);
        this.timers.push(timer);
        return timer;
      },
    });
  }

  /** Request timeouts and cache timers end with the app on a phone, but would keep Jest running. */
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
