// @ts-check
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-widgets always asks for push and Live Activities, and the app uses neither. Plugins change
 * files last to first, so this one is listed before it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
