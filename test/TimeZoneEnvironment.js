const { TestEnvironment } = require('jest-environment-node');

/** Exposes setTimeZone, because a test sees only a copy of process.env and cannot change TZ. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
