const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the `fetch` mode; expo-background-task needs only `processing`. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
