const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isAcceptanceTest = (test) => test.path.endsWith('acceptance.test.tsx');

/**
 * The acceptance checks load the whole app once for each preset. Starting with them makes each
 * worker fill a different preset's transform cache, where two would otherwise compile the same files.
 */
module.exports = class AcceptanceFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isAcceptanceTest(b) - isAcceptanceTest(a));
  }
};
