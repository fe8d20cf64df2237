const { TestEnvironment } = require('jest-environment-node');

/** Tests receive a copy of `process.env`, so only the environment can set the real `TZ`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_done') process.env.TZ = 'UTC';
  }
};
