const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications adds, since reminders are local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
