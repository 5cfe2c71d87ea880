const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Cancels a test file's pending timers when it ends, as closing an app does.
 * Library timers, such as a toast's or the query persister's, would otherwise
 * keep the worker process alive.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...parameters) => {
        const timer = startTimer(...parameters);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
