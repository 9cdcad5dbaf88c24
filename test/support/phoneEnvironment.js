const { testEnvironment } = require('@react-native/jest-preset');
const { withTimeZone } = require('./withTimeZone');

module.exports = withTimeZone(require(testEnvironment));
