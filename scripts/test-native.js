// Syntax-checks all Swift and Kotlin files, compiles each widget model, and
// runs it against __tests__/native/widgetVectors.json.
const assert = require('node:assert/strict');
const {test} = require('node:test');
const {
  selectExpectedFields,
  stateVectors,
  textVectors,
  timelineVectors,
} = require('../__tests__/native/support/widgetVectors');
const {
  checkKotlinSyntax,
  checkSwiftSyntax,
  compileKotlinRunner,
  compileSwiftRunner,
} = require('./native/toolchains');

const buildRunners = () => {
  try {
    checkSwiftSyntax();
    checkKotlinSyntax();
    return {Swift: compileSwiftRunner(), Kotlin: compileKotlinRunner()};
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};

const runVector = (runner, {now, timeZone, snapshot}) => {
  const input = snapshot === null ? '' : JSON.stringify(snapshot);
  return JSON.parse(runner([String(now), timeZone], input));
};

const runners = buildRunners();

for (const [language, runner] of Object.entries(runners)) {
  for (const {title, expected, ...vector} of [
    ...stateVectors,
    ...textVectors,
  ]) {
    test(`${language}: ${title}`, () => {
      const result = runVector(runner, vector);

      assert.deepEqual(selectExpectedFields(result, expected), expected);
    });
  }
}

for (const {title, expected, ...vector} of timelineVectors) {
  test(`Swift: ${title}`, () => {
    const {timelineDates} = runVector(runners.Swift, vector);

    assert.equal(timelineDates.length, expected.dateCount);
    assert.equal(timelineDates[0], vector.now);
    assert.equal(timelineDates.at(-1), Date.parse(expected.lastDate));
    assert.ok(timelineDates.includes(Date.parse(expected.startOfNextDay)));
  });
}
