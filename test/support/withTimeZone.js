/** Extends a Jest environment to start in the project's zone, with a global `setTimeZone`. */
function withTimeZone(Environment) {
  return class extends Environment {
    constructor(config, context) {
      super(config, context);
      // Only the real `process.env` changes the zone; a test sees a copy of it.
      this.global.setTimeZone = (zone = config.projectConfig.testEnvironmentOptions.timeZone) => {
        process.env.TZ = zone;
      };
      this.global.setTimeZone();
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') this.global.setTimeZone();
    }
  };
}

module.exports = { withTimeZone };
