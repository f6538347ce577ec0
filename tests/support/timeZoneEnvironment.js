const { testEnvironment } = require('jest-expo/ios/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);
const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Adds the global `setTimeZone`. A test cannot set TZ itself, because its `process` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(INITIAL_TIME_ZONE);
    await super.teardown();
  }
};
