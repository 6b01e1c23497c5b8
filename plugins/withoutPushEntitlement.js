const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets and expo-notifications always add `aps-environment`, and the app uses no remote
 * push. Mods run in reverse order, so this plugin must precede both in `plugins`.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
