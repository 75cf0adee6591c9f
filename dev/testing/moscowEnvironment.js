const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Runs a test file in Moscow time. A test cannot set TZ itself: its `process.env` is a copy. */
module.exports = class MoscowEnvironment extends ReactNativeEnvironment {
  async setup() {
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = "Europe/Moscow";
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
  }
};
