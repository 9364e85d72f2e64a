/**
 * Config plugin: removes the push entitlement that expo-notifications always adds. The alarm is a local
 * notification. Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
const { withEntitlementsPlist } = require("expo/config-plugins");

module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
