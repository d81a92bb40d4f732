const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in a time zone. A test cannot set TZ, as it sees a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    this.global.TIME_ZONE = process.env.TZ;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
