const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_ZONE = 'UTC';

/**
 * React Native's test environment, plus a way to switch time zone. A test only sees a copy of
 * `process.env`, so the switch has to be made out here, where Node notices it.
 */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_ZONE;
    this.global.switchTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_ZONE;
  }
};
