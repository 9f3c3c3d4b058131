const { testEnvironment } = require('jest-expo/jest-preset');

const { TestEnvironment } = require(testEnvironment);

/** Loads the sandbox outside Jest's module system, which resolves packages for React Native. */
module.exports = class AcceptanceEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const { startApi } = await import('@trecho/dev');
    this.global.startApi = startApi;
  }
};
