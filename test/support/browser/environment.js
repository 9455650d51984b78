const { TestEnvironment } = require('jest-environment-node');

/** Exposes `hasTestFailed`, since Jest does not tell an afterEach hook the test's result. */
module.exports = class BrowserTestEnvironment extends TestEnvironment {
  handleTestEvent({ name }, { currentlyRunningTest }) {
    if (name === 'hook_start') {
      this.global.hasTestFailed = currentlyRunningTest?.errors.length > 0;
    }
  }
};
