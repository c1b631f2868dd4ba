const { testEnvironment } = require('@react-native/jest-preset');

/** React Native's environment, with access to Node's own realm: Jest's sandbox cannot load the ESM server or Playwright. */
module.exports = class extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    // RTK Query's cache expiry timers would keep the process alive after the tests.
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
    this.global.nodeRealm = {
      globals: globalThis,
      importModule: specifier => import(specifier),
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
