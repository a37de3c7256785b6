// A scenario drives the app through related states and calls checkState(name)
// in each. The screenshots and the accessibility tests both run all of them.
const SCENARIOS = {
  ...require('./firstUse'),
  ...require('./dailyUse'),
  ...require('./failures'),
};

// The failure scenarios cause these console errors on purpose.
const EXPECTED_ERROR_PATTERN =
  /^Failed to (read|write) (the stored state|a backup)|Simulated render error/;

module.exports = {EXPECTED_ERROR_PATTERN, SCENARIOS};
