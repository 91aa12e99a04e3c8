const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the remote push entitlement, but the app shows only local notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
