const { default: Sequencer } = require('@jest/test-sequencer');

const LISTENER_TEST_PATTERN = /test\/(screens|acceptance)\//;

/** Runs the tests that hold Firestore listeners last, since each open listener slows every commit in the emulator. */
module.exports = class ListenersLastSequencer extends Sequencer {
  sort(tests) {
    const getRank = test => Number(LISTENER_TEST_PATTERN.test(test.path));
    return super
      .sort(tests)
      .sort((first, second) => getRank(first) - getRank(second));
  }
};
