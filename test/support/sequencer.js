const { default: Sequencer } = require('@jest/test-sequencer');
const path = require('node:path');

function isLargeTest(test) {
  return path.basename(path.dirname(test.path)) === 'large';
}

/**
 * Runs the tests in `large/` last. They store thousands of documents, and each
 * later query in the emulator scans those, even after they are deleted.
 */
module.exports = class LargeLastSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => isLargeTest(first) - isLargeTest(second));
  }
};
