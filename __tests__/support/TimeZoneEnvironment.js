const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test sees a copy of process.env, so assigning TZ there has no effect on
// Date. The global setTimeZone assigns it on the real process.
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
