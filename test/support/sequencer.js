const { default: DefaultSequencer } = require("@jest/test-sequencer");

/**
 * Starts one test file of each phone, then the logic tests, then the rest. With an empty cache, a phone's first file
 * takes over a minute to compile the app, and every file that starts beside it repeats that work.
 */
module.exports = class Sequencer extends DefaultSequencer {
    sort(tests) {
        const sortedTests = super.sort(tests);
        const isInProject = (test, name) => test.context.config.displayName.name === name;
        const findAppTest = (name) =>
            sortedTests.find((test) => isInProject(test, name) && test.path.includes("screens"));
        const firstTests = [findAppTest("ios"), findAppTest("android")].filter((test) => test !== undefined);
        const logicTests = sortedTests.filter((test) => isInProject(test, "logic"));
        return [...new Set([...firstTests, ...logicTests, ...sortedTests])];
    }
};
